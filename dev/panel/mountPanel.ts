import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { StackRoutes } from '@/app/navigation/routes';
import { launch, type Launch } from '@/contexts/launch';
import type { CanvasCamera } from '@/dev/camera/canvasCamera';
import type { Device } from '@/services/device/types';

interface PanelParts {
  device: Device;
  camera: CanvasCamera;
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>;
}

export function mountPanel({ device }: PanelParts): Launch {
  return launch(device);
}
