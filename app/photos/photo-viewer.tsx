import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';

export function PhotoViewerScreen(_: ScreenProps<'PhotoViewer'>): ReactElement {
  return <Screen title="Photo" />;
}
