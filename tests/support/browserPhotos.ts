import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { button } from './browserApp';
import type { TestServer } from './server';

/** From a screen with an Add photo tile. A browser calls its camera ready before the first frame. */
export async function openCamera(page: Page) {
  await button(page, 'Add photo').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
}

export async function addPhoto(page: Page) {
  await openCamera(page);
  await button(page, 'Take photo').click();
  await button(page, 'Use photo').click();
  await expect(button(page, 'Use photo')).toHaveCount(0);
}

/** Has the next capture be this very file, with its EXIF, as a phone's camera would give it. */
export function captureAsFile(page: Page, jpeg: Buffer) {
  return page.evaluate(
    (url) => {
      const { prototype } = HTMLCanvasElement;
      const { toDataURL } = prototype;
      prototype.toDataURL = () => {
        prototype.toDataURL = toDataURL;
        return url;
      };
    },
    `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  );
}

/** The width of the picture that has loaded into this image, or 0. */
export function loadedWidth(page: Page, name: string) {
  const image = page.getByRole('img', { name, exact: true }).last();
  return image.evaluate((element: HTMLImageElement) => element.naturalWidth);
}

export async function storedPhotos(server: TestServer, driver: { id: string }) {
  const rows = await server.database.rows(
    'SELECT * FROM photos WHERE driver_id = $1 AND removed_at IS NULL ORDER BY received_at',
    [driver.id],
  );
  const read = (path: string) => readFile(join(server.settings.photoDir, path));
  return Promise.all(rows.map(async (row) => ({ ...row, file: await read(row.storage_path) })));
}
