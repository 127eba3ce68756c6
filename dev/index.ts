/** The app in a browser: the real adapters where a browser can run them, stand-ins elsewhere. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { createApp } from '@/app/root';
import { launch } from '@/contexts/launch';
import { createPortableDevice } from '@/services/device/expo/portableDevice';
import { openBrowserDatabase } from './browserDatabase';
import { installCanvasCamera } from './camera/canvasCamera';
import { installQrDecoder } from './camera/qrDecoder';
import { readPageSettings } from './pageSettings';
import { mountPanel } from './panel/mountPanel';
import { locationDevice } from './standIns/location';
import { photoDevice } from './standIns/photoDevice';
import { pushGateway } from './standIns/push';
import { RouteMap } from './standIns/RouteMap';
import { secrets } from './standIns/secrets';
import { openSettings } from './standIns/settingsLink';

const settings = readPageSettings();
const apiUrl = settings.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

installQrDecoder();
const camera = installCanvasCamera(settings.cameraScene);
window.kegarooCamera = camera;

const device = {
  ...createPortableDevice(apiUrl),
  openDatabase: openBrowserDatabase,
  secrets,
  openSettings,
  photos: photoDevice,
  location: locationDevice,
  push: pushGateway,
};
const launching =
  settings.panel === false ? launch(device) : mountPanel({ device, camera, navigationRef });

registerRootComponent(createApp({ launching, views: { RouteMap } }));
