import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { TabProps } from '@/app/navigation/routes';

export function TodayScreen(_: TabProps<'Today'>): ReactElement {
  return <Screen title="Today" />;
}
