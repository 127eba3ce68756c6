import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { TabProps } from '@/app/navigation/routes';

export function MessagesScreen(_: TabProps<'Messages'>): ReactElement {
  return <Screen title="Messages" />;
}
