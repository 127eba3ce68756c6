import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';

export function RunDetailScreen(_: ScreenProps<'RunDetail'>): ReactElement {
  return <Screen title="Run" />;
}
