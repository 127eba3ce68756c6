import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './tests/support/browserOptions';

// The tests and their server share the phone's idea of today.
process.env.TZ = phoneOptions.timezoneId;

export default defineConfig({
  testDir: 'tests/acceptance',
  tsconfig: './tsconfig.json',
  globalSetup: './tests/support/browserExport.ts',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: { ...phoneOptions, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
