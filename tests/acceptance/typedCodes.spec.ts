import { button, expect, expectAccessible, shown, test } from '@/tests/support/browser';
import {
  field,
  group,
  kegRow,
  reachFirstStop,
  refusalOf,
  scanEach,
  toggle,
  typeCode,
} from '@/tests/support/browserStop';
import { createMorning } from '@/tests/support/fixtures';

test('codes are typed one after another, in any case and without hyphens', async ({ page, db }) => {
  const morning = await createMorning(db, { status: 'active', stops: [{ plannedDeliver: 20 }] });
  const stop = await reachFirstStop(page, morning);
  await button(page, 'Scan to deliver').click();
  await button(page, 'Type code').click();
  await expect(field(page, 'Keg code')).toBeFocused();

  for (const { code } of stop.full) {
    await page.keyboard.type(` ${code.replace('-', '').toLowerCase()}\n`);
  }
  await expect(shown(page, '20 of 20 kegs')).toBeVisible();
  await expect(field(page, 'Keg code')).toHaveValue('');
  await expect(toggle(page, 'Torch')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Show earlier scans').click();
  await button(page, `Undo ${stop.full[0].code}`).click();
  await expect(shown(page, '19 of 20 kegs')).toBeVisible();
  await expect(kegRow(page, stop.full[1])).toBeInViewport();
  await typeCode(page, stop.full[0].code);
  await expect(kegRow(page, stop.full[0])).toBeInViewport();
  await expect(kegRow(page, stop.full[1])).toHaveCount(0);
});

test('a mistyped code stays to be corrected', async ({ page, db, camera }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const [first, second] = stop.full;
  await button(page, 'Scan to deliver').click();
  await button(page, 'Type code').click();

  await typeCode(page, `${first.code}9`);
  await expect(shown(page, 'Unknown keg')).toBeVisible();
  await expect(field(page, 'Keg code')).toHaveValue(`${first.code}9`);
  await page.keyboard.press('Backspace');
  await button(page, 'Add keg').click();
  await expect(shown(page, `${first.code} delivered`)).toBeVisible();

  await expect(refusalOf(page, { code: `${first.code}9` })).toHaveCount(0);
  await button(page, 'Camera').click();
  await scanEach(page, camera, [second]);
});

test('a code typed but not added is not dropped without a question', async ({ page, db }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await button(page, 'Scan to deliver').click();
  await button(page, 'Type code').click();
  await field(page, 'Keg code').fill(stop.full[0].code);

  await button(page, 'Done').click();
  await expect(shown(page, 'Discard this code?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await button(page, 'Add keg').click();
  await button(page, 'Done').click();
  await expect(group(page, 'Deliver')).toContainText('1 of 2');
});

test('with the camera refused, codes are typed, and it works on return from settings', async ({
  page,
  db,
  camera,
}) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const [first, second] = stop.full;
  await camera.deny();
  await button(page, 'Scan to deliver').click();
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await typeCode(page, first.code);
  await expect(kegRow(page, first)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Settings').click();
  await expect(shown(page, 'this opens Settings')).toBeVisible();
  await camera.showLabel(second.code);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(kegRow(page, second)).toBeVisible();
});

test('with no working camera, codes are typed until it starts', async ({ page, db, camera }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const [first, second] = stop.full;
  const repair = await page.evaluateHandle(() => {
    const { getUserMedia } = navigator.mediaDevices;
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Requested device not found', 'NotFoundError'));
    return () => Object.assign(navigator.mediaDevices, { getUserMedia });
  });
  await button(page, 'Scan to deliver').click();
  await expect(shown(page, 'The camera did not start')).toBeVisible();
  await expectAccessible(page);
  await typeCode(page, first.code);
  await expect(kegRow(page, first)).toBeVisible();

  await repair.evaluate((restore) => void restore());
  await button(page, 'Try again').click();
  await scanEach(page, camera, [second]);
});
