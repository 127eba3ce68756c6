import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

function findChromium() {
  const found = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((dir) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(dir, name)),
    )
    .find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
};

/** A small phone in Melbourne. */
export const phoneOptions = {
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  locale: 'en-AU',
  timezoneId: 'Australia/Melbourne',
} satisfies BrowserContextOptions;
