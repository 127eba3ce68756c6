import type { Page } from '@playwright/test';
import type { Coordinates } from '@/domain/model';

/** Allows location, and puts the browser there. */
export async function standAt(page: Page, { lat, lng }: Coordinates) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
  await page.context().grantPermissions(['geolocation']);
}
