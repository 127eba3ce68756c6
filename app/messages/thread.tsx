import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';

export function ThreadScreen(_: ScreenProps<'Thread'>): ReactElement {
  return <Screen title="Messages" />;
}
