import { DEPOT, placeOn } from '@/dev/streets/grid';
import {
  button,
  expect,
  expectAccessible,
  openRun,
  shown,
  signIn,
  syncPill,
  test,
} from '@/tests/support/browser';
import { runStatus, stopStatus } from '@/tests/support/browserQueries';
import { standAt } from '@/tests/support/browserTracking';
import { createCityRun, pingsOf } from '@/tests/support/cityRun';
import { away } from '@/tests/support/locationDevice';

test('check 3: with location granted, Start makes the run active and the dairy sees pings', async ({
  page,
  db,
}) => {
  const { driver, run } = await createCityRun(db, { status: 'planned' });
  await standAt(page, DEPOT);
  await signIn(page, driver);
  await openRun(page, run);
  expect(await pingsOf(db, run)).toEqual([]);

  await button(page, 'Start run').click();
  await expect(shown(page, /^Active$/)).toBeVisible();
  await expect
    .poll(() => pingsOf(db, run), { timeout: 60_000 })
    .toContainEqual(expect.objectContaining({ driverId: driver.id, ...DEPOT }));
  await expect.poll(() => runStatus(db, run)).toBe('active');
  await expect(shown(page, 'Fleet tracking is off')).toHaveCount(0);

  const downTheRoad = placeOn('Spencer Street', 0.6);
  await standAt(page, downTheRoad);
  await expect.poll(() => pingsOf(db, run)).toContainEqual(expect.objectContaining(downTheRoad));
  await expect(syncPill(page)).toContainText('Synced');
});

test('with location refused, the run starts and a banner says tracking is off', async ({
  page,
  db,
}) => {
  const { driver, run } = await createCityRun(db, { status: 'planned' });
  await signIn(page, driver);
  await openRun(page, run);
  await button(page, 'Start run').click();

  await expect(shown(page, 'Fleet tracking is off')).toBeVisible();
  await expect.poll(() => runStatus(db, run)).toBe('active');
  expect(await pingsOf(db, run)).toEqual([]);
  await expectAccessible(page);

  await test.step('allowed in settings, it starts when the driver comes back', async () => {
    await standAt(page, DEPOT);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(shown(page, 'Fleet tracking is off')).toHaveCount(0);
    await expect.poll(() => pingsOf(db, run)).toContainEqual(expect.objectContaining(DEPOT));
  });
});

test('with no signal, a stop is arrived within 100 m and the trail outlives a relaunch', async ({
  page,
  db,
  signal,
}) => {
  const { driver, run, stops } = await createCityRun(db);
  const outside = away(stops[0].venue, 80);
  await standAt(page, DEPOT);
  await signIn(page, driver);
  await openRun(page, run);
  await signal.cut();

  await standAt(page, outside);
  await expect(shown(page, /^Arrived$/)).toBeVisible();
  await standAt(page, DEPOT);
  await page.reload();
  await openRun(page, run);
  await expect(shown(page, /^Arrived$/)).toBeVisible();
  expect(await stopStatus(db, stops[0])).toBe('pending');

  await signal.restore();
  await expect.poll(() => stopStatus(db, stops[0])).toBe('arrived');
  await expect.poll(() => pingsOf(db, run)).toContainEqual(expect.objectContaining(outside));
  expect(await stopStatus(db, stops[1])).toBe('pending');
});
