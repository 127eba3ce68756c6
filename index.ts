import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { createApp } from '@/app/root';
import { createRouteMap } from '@/components/map/createRouteMap';
import { launch } from '@/contexts/launch';
import { locationDevice } from '@/services/device/expo/locationDevice';
import { photoDevice } from '@/services/device/expo/photoDevice';
import { createPortableDevice } from '@/services/device/expo/portableDevice';
import { secrets } from '@/services/device/expo/secrets';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL in .env, then run `npm run phone` again.');

const launching = launch({
  ...createPortableDevice(apiUrl),
  secrets,
  openSettings,
  photos: photoDevice,
  location: locationDevice,
});

const RouteMap = createRouteMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

registerRootComponent(createApp({ launching, views: { RouteMap } }));
