import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { TabProps } from '@/app/navigation/routes';

export function ProfileScreen(_: TabProps<'Profile'>): ReactElement {
  return <Screen title="Profile" />;
}
