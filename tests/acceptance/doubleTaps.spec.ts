import type { Locator } from '@playwright/test';
import {
  button,
  expect,
  heading,
  openRun,
  openTab,
  signIn,
  syncPill,
  test,
} from '@/tests/support/browser';
import { rowsAt } from '@/tests/support/browserQueries';
import {
  choose,
  expectSynced,
  field,
  group,
  reachFirstStop,
  scanEach,
  toggle,
} from '@/tests/support/browserStop';
import { createMorning } from '@/tests/support/fixtures';

/** Both taps are timed inside the page, so a slow machine cannot pull them apart. */
async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  await target.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const gap = new Promise((resolve) => setTimeout(resolve, 150));
    for (const wait of [null, gap]) {
      await wait;
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
    }
  });
}

test('a double tap does one thing, whatever comes under the thumb', async ({
  page,
  db,
  camera,
}) => {
  const morning = await createMorning(db, { status: 'active' });
  const stop = await reachFirstStop(page, morning);
  await doubleTap(button(page, 'Arrived'));
  await expect(button(page, 'Confirm stop')).toBeVisible();
  await doubleTap(toggle(page, 'Silent delivery'));
  await doubleTap(button(page, 'Scan to deliver'));
  await scanEach(page, camera, stop.full);
  await doubleTap(button(page, 'Scan to collect'));
  await scanEach(page, camera, stop.empties);
  await doubleTap(button(page, 'Done'));
  await doubleTap(button(page, `Undo ${stop.full[0].code}`));
  await expect(group(page, 'Deliver')).toContainText('1 of 2');

  await doubleTap(button(page, 'Log problem'));
  await choose(page, 'Refused');
  await field(page, 'Note').fill('They want only one.');
  await doubleTap(toggle(page, 'Keep stop open'));
  await doubleTap(button(page, 'Save problem'));
  await doubleTap(button(page, 'Confirm stop'));
  await field(page, 'Why is the count different?').fill('One refused.');
  await doubleTap(button(page, 'Complete stop'));

  await expect(heading(page, morning.run.name)).toBeVisible();
  await expectSynced(page);
  const records = await rowsAt(db, stop, 'action', 'settled_records');
  expect(records.map(({ action }) => action).join(' ')).toBe(
    'arrive confirm issue keg_event keg_event keg_event undo',
  );
  expect(await rowsAt(db, stop, 'at', 'delivery_notices')).toEqual([]);
});

test('a double tap flips a switch once, and a later one flips it back', async ({ page, db }) => {
  async function flipOnAndOff(name: string) {
    await doubleTap(toggle(page, name));
    await expect(toggle(page, name)).toBeChecked();
    await doubleTap(toggle(page, name));
    await expect(toggle(page, name)).not.toBeChecked();
  }

  await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await flipOnAndOff('Silent delivery');
  await button(page, 'Scan to deliver').click();
  await flipOnAndOff('Torch');
});

test('a double tap neither resumes a run that it pauses nor discards unsynced work', async ({
  page,
  db,
  signal,
}) => {
  const { driver, run } = await createMorning(db);
  await signIn(page, driver);
  await openRun(page, run);
  await signal.cut();
  await doubleTap(button(page, 'Start run'));
  await doubleTap(button(page, 'Pause'));
  await expect(button(page, 'Resume run')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await doubleTap(button(page, 'Sign out'));
  await button(page, 'Stay signed in').click();
  await expect(syncPill(page)).toContainText('2 pending');
});

test('the moment after a tap, the screen scrolls and its other controls answer', async ({
  page,
  db,
}) => {
  await page.clock.install();
  await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await page.setViewportSize({ width: 360, height: 480 });
  // With the page's clock stopped, that moment never ends.
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Arrived').click();

  await page.mouse.move(180, 240);
  await page.mouse.wheel(0, 1000);
  await expect(toggle(page, 'Silent delivery')).toBeInViewport();
  await toggle(page, 'Silent delivery').click();
  await expect(toggle(page, 'Silent delivery')).toBeChecked();
  await button(page, 'Scan to deliver').click();
  await button(page, 'Back').click();
  await syncPill(page).click();
  await expect(heading(page, 'Sync')).toBeVisible();
});
