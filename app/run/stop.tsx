import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';

export function StopScreen(_: ScreenProps<'Stop'>): ReactElement {
  return <Screen title="Stop" />;
}
