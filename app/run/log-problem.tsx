import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';

export function LogProblemScreen(_: ScreenProps<'LogProblem'>): ReactElement {
  return <Screen title="Log problem" />;
}
