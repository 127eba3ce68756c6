/** A driver's steps at a stop, in the browser. */
import { expect, type Page } from '@playwright/test';
import { button, heading, openRun, openStop, shown, signIn, syncPill } from './browserApp';
import type { createCamera } from './browserCamera';
import type { Morning } from './fixtures';

type Camera = ReturnType<typeof createCamera>;
type Keg = { code: string };

export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const kegRow = (page: Page, { code }: Keg) => group(page, `Keg ${code}`);
export const refusalOf = (page: Page, { code }: Keg) => group(page, `Not counted: ${code}`);
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
export const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

export const expectSynced = (page: Page) => expect(syncPill(page)).toContainText('Synced');

export async function reachFirstStop(page: Page, { driver, run, stops }: Morning) {
  await signIn(page, driver);
  await openRun(page, run);
  await openStop(page, stops[0]!);
  return stops[0]!;
}

/** In the Scanner: shows each label until its row appears. The last stays in view. */
export async function scanEach(page: Page, camera: Camera, kegs: Keg[]) {
  for (const keg of kegs) {
    await camera.showLabel(keg.code);
    await expect(kegRow(page, keg)).toBeVisible();
  }
}

export async function typeCode(page: Page, text: string) {
  await field(page, 'Keg code').fill(text);
  await page.keyboard.press('Enter');
}

/** From Stop and back to it: delivers and collects all that was planned. */
export async function scanStop(page: Page, camera: Camera, stop: Morning['stops'][number]) {
  await button(page, 'Scan to deliver').click();
  await scanEach(page, camera, stop.full);
  await button(page, 'Scan to collect').click();
  await scanEach(page, camera, stop.empties);
  await camera.showNothing();
  await button(page, 'Done').click();
}

/** From Stop to Run Detail. */
export async function confirmStop(page: Page, note?: string) {
  await button(page, 'Confirm stop').click();
  await expect(heading(page, 'Confirm this stop')).toBeVisible();
  if (note) await field(page, 'Why is the count different?').fill(note);
  await button(page, 'Complete stop').click();
  await expect(shown(page, 'On the van')).toBeVisible();
}

/** Resolves once the decoder has been through so many more frames. */
export function letFramesPass(page: Page, frames: number) {
  return page.evaluate(
    (left) =>
      new Promise<void>((resolve) => {
        const { prototype } = (window as any).BarcodeDetector;
        const { detect } = prototype;
        prototype.detect = function (frame: ImageBitmap) {
          if (left-- === 0) {
            prototype.detect = detect;
            resolve();
          }
          return detect.call(this, frame);
        };
      }),
    frames,
  );
}
