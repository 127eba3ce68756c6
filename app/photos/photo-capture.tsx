import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';

export function PhotoCaptureScreen(_: ScreenProps<'PhotoCapture'>): ReactElement {
  return <Screen title="Take a photo" />;
}
