import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { z } from 'zod';
import { createApp } from '@/app/root';
import { createRouteMap } from '@/components/map/createRouteMap';
import { launch } from '@/contexts/launch';
import { locationDevice } from '@/services/device/expo/locationDevice';
import { photoDevice } from '@/services/device/expo/photoDevice';
import { createPortableDevice } from '@/services/device/expo/portableDevice';
import { secrets } from '@/services/device/expo/secrets';

const { apiUrl, mapboxToken } = z
  .object({
    apiUrl: z.string('Set API_URL to the server’s address, then start the app again.'),
    mapboxToken: z.string().optional(),
  })
  .parse(Constants.expoConfig?.extra);

const launching = launch({
  ...createPortableDevice(apiUrl),
  secrets,
  openSettings,
  photos: photoDevice,
  location: locationDevice,
});

registerRootComponent(createApp({ launching, views: { RouteMap: createRouteMap(mapboxToken) } }));
