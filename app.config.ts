import type { ConfigContext, ExpoConfig } from 'expo/config';
import colours from './theme/colours.json' with { type: 'json' };

const APP_ID = 'au.com.kegaroo.driver';
const CAMERA_REASON = 'Kegaroo uses the camera to scan keg labels and take pickup photos.';
const LOCATION_REASON =
  'While a run is active, Kegaroo shares your position with your dairy and notices when you reach a stop.';
// The App Store refuses a build without this, since expo-location links the motion framework.
const MOTION_REASON = 'Kegaroo does not read your motion or fitness activity.';

// The address goes in the bundle and not in `extra`, which a step with another environment writes.
function requireHttps(apiUrl = ''): void {
  if (apiUrl.trim().startsWith('https://') && URL.canParse(apiUrl)) return;
  throw new Error(
    "A release build needs EXPO_PUBLIC_API_URL set to the server's https address, such as https://api.kegaroo.example",
  );
}

const phoneConfig: Partial<ExpoConfig> = {
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  backgroundColor: colours.page,
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A restored backup would bring back an old queue without the sign-in that owns it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colours.primary,
    },
    // Location updates arrive as persisted jobs, which Android refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-asset',
    'expo-font',
    'expo-sqlite',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-location',
      {
        // Tracking starts while the app is open, so "while using" carries on in the background.
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: './assets/tracking-icon.png',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 120, backgroundColor: colours.page },
    ],
  ],
};

export default ({ config }: ConfigContext): Partial<ExpoConfig> => {
  // Expo sets NODE_ENV to production whenever it bundles for a release.
  if (process.env.NODE_ENV === 'production') requireHttps(process.env.EXPO_PUBLIC_API_URL);
  return { ...config, ...phoneConfig };
};
