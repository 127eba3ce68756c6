/** Exports the production entry for both phones, and checks what went into each bundle. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import logins from '@/dev/logins.json';

const API_URL = 'https://api.kegaroo.example';
const PLATFORMS = ['ios', 'android'];
const ADAPTERS = ['secrets', 'database', 'photoDevice', 'locationDevice'];
const NOT_SHIPPED = /^\/(dev|tests|bench|server)\/|\/node_modules\/(kegaroo-|react-native-web\/)/;

const out = mkdtempSync(join(tmpdir(), 'kegaroo-bundles-'));
try {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformFlags, '--source-maps', '--output-dir', out], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });

  for (const platform of PLATFORMS) {
    const folder = join(out, '_expo/static/js', platform);
    const bundleName = readdirSync(folder).find((name) => name.endsWith('.hbc'));
    const bundle = readFileSync(join(folder, bundleName));
    const { sources } = JSON.parse(readFileSync(join(folder, `${bundleName}.map`), 'utf8'));

    assert(bundle.includes(API_URL), 'The server’s address is missing');
    for (const adapter of ADAPTERS) {
      assert(sources.includes(`/services/device/expo/${adapter}.ts`), `${adapter} is missing`);
    }
    assert.deepEqual(
      sources.filter((source) => NOT_SHIPPED.test(source)),
      [],
    );
    for (const { email, password } of logins) {
      assert(!bundle.includes(email) && !bundle.includes(password), `${email} is in the bundle`);
    }
    const megabytes = (bundle.length / 1e6).toFixed(1);
    console.log(`${platform}: ${sources.length} modules, ${megabytes} MB, nothing from dev/`);
  }
} finally {
  rmSync(out, { recursive: true, force: true });
}
