/** The demo in a phone-sized window, and under someone else's automation. */
import { expect, test, type Page } from '@playwright/test';
import express from 'express';
import { toDataURL } from 'qrcode';
import { ROUNDS } from '@/dev/demo/rounds';
import logins from '@/dev/logins.json' with { type: 'json' };
import {
  addPageSettings,
  button,
  openRun,
  openStop,
  shown,
  signIn,
  syncPill,
} from '@/tests/support/browserApp';
import { EXPORT_DIR } from '@/tests/support/browserExport';
import { confirmStop, expectSynced, kegRow, toggle, typeCode } from '@/tests/support/browserStop';
import { standAt } from '@/tests/support/browserTracking';
import { createDemo, type Demo } from '@/tests/support/demo';

// The codes that dev/README.md gives for the first stop.
const FULL = ['KG-20104', 'KG-20111'];
const EMPTY = 'KG-20475';
const [round] = ROUNDS;
const [firstCall] = round.calls;

let demo: Demo;
test.beforeEach(async ({ page }) => {
  test.slow();
  demo = await createDemo(express.static(EXPORT_DIR));
  await demo.start();
  await addPageSettings(page, { apiUrl: demo.apiUrl });
});
test.afterEach(() => demo.remove());

async function startRun(page: Page, address: string) {
  await page.goto(demo.appUrl + address);
  await signIn(page, logins[0]);
  await openRun(page, round);
  await button(page, 'Start run').click();
}

async function openScanner(page: Page) {
  await openStop(page, { venue: { name: firstCall.venue } });
  await button(page, 'Scan to deliver').click();
}

async function flip(page: Page, name: string) {
  await button(page, 'Demo panel').click();
  await toggle(page, name).click();
  await button(page, 'Close the demo panel').click();
}

test('the panel refuses each permission, and a stop is then done by typing', async ({ page }) => {
  await startRun(page, '/');
  await flip(page, 'Location permission');
  await expect(shown(page, 'Fleet tracking is off')).toBeVisible();
  await flip(page, 'Location permission');
  await expect(shown(page, 'Fleet tracking is off')).toHaveCount(0);

  await openScanner(page);
  await flip(page, 'Camera permission');
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  for (const code of FULL) await typeCode(page, code);
  await button(page, 'Scan to collect').click();
  await typeCode(page, EMPTY);
  await expect(kegRow(page, { code: EMPTY })).toBeVisible();
  await button(page, 'Done').click();
  await confirmStop(page);
  await expectSynced(page);
});

test('permissions that the browser refuses stay refused beside the panel', async ({
  page,
  context,
}) => {
  // Chromium refuses whatever is left out of this list.
  await context.grantPermissions(['local-network-access']);
  await startRun(page, '/');
  await expect(shown(page, 'Fleet tracking is off')).toBeVisible();
  await openScanner(page);
  await expect(shown(page, 'Camera access is off')).toBeVisible();
});

for (const [address, handles] of [
  ['/', 1],
  ['/?panel=off', 0],
] as const) {
  test(`${address} follows a script’s own camera, position and network`, async ({
    page,
    context,
  }) => {
    await page.addInitScript(
      (label) => {
        navigator.mediaDevices.getUserMedia = async () => {
          const canvas = Object.assign(document.createElement('canvas'), {
            width: 400,
            height: 400,
          });
          const image = Object.assign(new Image(), { src: label });
          setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 100);
          return canvas.captureStream();
        };
      },
      await toDataURL(FULL[0], { width: 400 }),
    );
    await standAt(page, round.calls.at(-1)!);
    await startRun(page, address);
    await expect(button(page, 'Demo panel')).toHaveCount(handles);
    await standAt(page, firstCall);
    await expect(button(page, new RegExp(firstCall.venue))).toContainText('Arrived');
    await expectSynced(page);

    await context.setOffline(true);
    await expect(shown(page, 'No signal')).toBeVisible();
    await openScanner(page);
    await expect(kegRow(page, { code: FULL[0] })).toContainText('Pending');
    await expect(syncPill(page)).toContainText('pending');
    await context.setOffline(false);
    await expectSynced(page);
  });
}
