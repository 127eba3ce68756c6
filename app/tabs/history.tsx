import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { TabProps } from '@/app/navigation/routes';

export function HistoryScreen(_: TabProps<'History'>): ReactElement {
  return <Screen title="History" />;
}
