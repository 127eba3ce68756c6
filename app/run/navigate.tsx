import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';

export function NavigateScreen(_: ScreenProps<'Navigate'>): ReactElement {
  return <Screen title="Navigate" />;
}
