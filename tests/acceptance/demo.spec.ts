import { expect, test } from '@playwright/test';
import express from 'express';
import { expectAccessible } from '@/tests/support/browserAccess';
import {
  addPageSettings,
  button,
  heading,
  openRun,
  openStop,
  openTab,
  shown,
  syncPill,
} from '@/tests/support/browserApp';
import { EXPORT_DIR } from '@/tests/support/browserExport';
import { createDemo, type Demo } from '@/tests/support/demo';

let demo: Demo;
test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });
test.beforeAll(async () => {
  demo = await createDemo(express.static(EXPORT_DIR));
  await demo.start();
});
test.afterAll(() => demo.remove());

test('the demo panel takes a newcomer through a first delivery', async ({ page }) => {
  test.slow();
  const panel = page.getByRole('complementary', { name: 'Demo panel' });
  const inPanel = (name: string) => panel.getByRole('button', { name });
  const labels = (name: string) => panel.getByRole('group', { name }).getByRole('button');
  const signal = panel.getByRole('switch', { name: 'Signal' });
  const received = panel.getByRole('region', { name: 'Received' });
  const uncaught: Error[] = [];
  page.on('pageerror', (error) => uncaught.push(error));
  await addPageSettings(page, { apiUrl: demo.apiUrl });

  await test.step('sign in, start the run and drive to the first stop', async () => {
    await page.goto(demo.appUrl);
    await inPanel('Remy Wheyford').click();
    await expect(page.locator('body')).toContainText(/no dairy linked/i);
    await inPanel('Tess Pailey').click();
    await button(page, /^Start/)
      .first()
      .click();
    await inPanel('Drive to The Punctual Quokka').click();
    await expect(shown(page, 'Arrived')).toBeVisible();
    await expect(syncPill(page)).toContainText('Synced');
    await expectAccessible(page);
  });

  await test.step('with the signal cut, also after a reload, a reply does not arrive', async () => {
    await signal.click();
    await panel.getByRole('textbox', { name: 'Reply as the dairy' }).fill('Mind the tram works.');
    await inPanel('Send as the dairy').click();
    await expect(panel.getByRole('textbox')).toBeEmpty();
    await page.reload();
    await expect(signal).not.toBeChecked();
    await openTab(page, 'Messages');
    await expect(shown(page, 'your van is loaded')).toBeVisible();
  });

  await test.step('scan, take a photo and confirm', async () => {
    await openTab(page, 'Today');
    await openRun(page, { name: 'City cafés' });
    await openStop(page, { venue: { name: 'The Punctual Quokka' } });
    await button(page, 'Scan to deliver').click();
    await labels('To deliver').getByText('Each in turn').click();
    await expect(shown(page, /KG-\d+ delivered/)).toBeVisible();
    await button(page, 'Scan to collect').click();
    await labels('To collect').click();
    await expect(shown(page, /KG-\d+ collected/)).toBeVisible();
    await inPanel('Unknown').click();
    await expect(shown(page, 'Unknown keg').first()).toBeVisible();
    await button(page, 'Done').click();

    await button(page, 'Add photo').click();
    await button(page, 'Take photo').click();
    await button(page, 'Use photo').click();

    await button(page, 'Confirm stop').click();
    await expect(button(page, 'Complete stop')).toBeVisible();
    expect(await page.getByRole('dialog').boundingBox()).toEqual(
      await page.locator('body').boundingBox(),
    );
    await button(page, 'Complete stop').click();
    await expect(heading(page, 'City cafés')).toBeVisible();
    await expect(syncPill(page)).toContainText('pending');
    await expect(received).not.toContainText('The Punctual Quokka');
  });

  await test.step('with the signal back, the dairy, the venue and the driver catch up', async () => {
    await signal.click();
    await expect(received).toContainText('2 delivered, 1 collected');
    await expect(received.getByRole('img')).toHaveJSProperty('naturalHeight', 1200);
    await inPanel('Venues').click();
    await expect(received).toContainText('Notice: 2 delivered, 1 collected');
    await button(page, 'Back').click();
    await openTab(page, 'Messages');
    await expect(shown(page, 'Mind the tram works.')).toBeVisible();
  });

  await test.step('a reset gives back the morning, with the van at the depot', async () => {
    await inPanel('Reset').click();
    await Promise.all([
      page.waitForEvent('load', { timeout: 0 }),
      inPanel('Erase all work').click(),
    ]);
    await inPanel('Tess Pailey').click();
    await expect(button(page, /^Start/)).toHaveCount(2);
    await expect(inPanel('Drive to The Punctual Quokka')).toBeEnabled();
  });
  expect(uncaught).toEqual([]);
});
