import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterEach, expect, test, vi } from 'vitest';
import configure from '@/app.config';

function configureFor(mode: string, apiUrl: string | undefined) {
  vi.stubEnv('NODE_ENV', mode);
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  return configure({ config: {} } as never);
}

afterEach(() => void vi.unstubAllEnvs());

test.each([undefined, '', 'http://192.168.1.20:4000', 'api.kegaroo.example', 'https://'])(
  'a release refuses the server address %j',
  (apiUrl) => {
    expect(() => configureFor('production', apiUrl)).toThrow(/EXPO_PUBLIC_API_URL.*https/);
  },
);

test.each([
  ['production', 'https://api.kegaroo.example'],
  ['development', 'http://192.168.1.20:4000'],
])('a %s build takes %s, and leaves it out of the embedded config', (mode, apiUrl) => {
  expect(JSON.stringify(configureFor(mode, apiUrl))).not.toContain(apiUrl);
});

test('the plugins declare only the permissions that the docs explain', async () => {
  const command = ['expo', 'config', '--type', 'introspect', '--json'];
  const { stdout } = await promisify(execFile)('npx', command, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  });
  const { ios, android } = JSON.parse(stdout);

  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location']);
  expect(android.permissions.map((name) => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
  ]);
}, 120_000);
