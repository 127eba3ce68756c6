import { text } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { labelSheet } from '@/server/operator/labels';
import { launchOptions } from '@/tests/support/browserOptions';
import { decodeLabels } from './rig';

const MM = 96 / 25.4;

test('labels print whole on A4, scan as their codes, and show names as text', async () => {
  const dairy = '<b>Curds</b> & "Whey" </title><script>document.body.remove()</script>';
  const odd = ['<I>&AMP;', 'W'.repeat(40), 'W'.repeat(14)];
  const codes = [...odd, ...Array.from({ length: 33 }, (_, index) => `WC-${index}`)];
  const browser = await chromium.launch(launchOptions);
  onTestFinished(() => browser.close());
  const viewport = { width: Math.round(210 * MM), height: Math.round(297 * MM) };
  const page = await browser.newPage({ viewport });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(await text(labelSheet(dairy, codes)));

  expect(await page.locator('figcaption b').allTextContents()).toEqual(codes);
  expect(await page.locator('small').first().textContent()).toBe(dairy);
  expect(await decodeLabels(await page.screenshot())).toEqual(codes.slice(0, 12).sort());
  const clipped = await page
    .locator('figure')
    .evaluateAll((all) =>
      all.filter((one) => one.scrollHeight > one.clientHeight || one.scrollWidth > one.clientWidth),
    );
  expect(clipped).toEqual([]);

  // Each dozen starts a page, so a label that ran over would make a fourth.
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  const sizes = [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map((box) =>
    box.slice(1).map((points) => Math.round((Number(points) / 72) * 25.4)),
  );
  expect(sizes).toEqual(Array(3).fill([210, 297]));
});
