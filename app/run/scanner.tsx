import type { ReactElement } from 'react';
import { Screen } from '@/app/frame/screen';
import type { ScreenProps } from '@/app/navigation/routes';

export function ScannerScreen(_: ScreenProps<'Scanner'>): ReactElement {
  return <Screen title="Scanner" />;
}
