import {
  button,
  expect,
  expectAccessible,
  heading,
  shown,
  signIn,
  submitSignIn,
  syncPill,
  test,
} from '@/tests/support/browser';
import { runStatus } from '@/tests/support/browserQueries';
import { createDairy, createDriver, createMorning, today } from '@/tests/support/fixtures';

test('check 2: a new driver with no runs sees "No runs assigned today"', async ({ page, db }) => {
  const dairy = await createDairy(db);
  const driver = await createDriver(db, dairy);
  await signIn(page, driver);

  await expect(shown(page, 'No runs assigned today.')).toBeVisible();
  await expectAccessible(page);

  const { run } = await createMorning(db, { dairy, driver });
  await button(page, 'Check again').click();
  await expect(shown(page, run.name)).toBeVisible();
});

test('runs that were never downloaded are not called "no runs"', async ({ page, db, server }) => {
  const { driver, run } = await createMorning(db);
  await page.route(`${server.url}/runs?*`, (route) => route.abort());
  await submitSignIn(page, driver);

  await expect(shown(page, 'not downloaded yet')).toBeVisible();
  await expect(shown(page, 'No runs assigned')).toHaveCount(0);
  await expectAccessible(page);

  await page.unrouteAll();
  await expect(shown(page, run.name)).toBeVisible();
});

test('Today lists the day’s runs and an unfinished earlier one, also offline after a restart', async ({
  page,
  db,
  signal,
}) => {
  const stops = [
    { plannedDeliver: 4, plannedCollect: 3 },
    { plannedDeliver: 5, plannedCollect: 2 },
  ];
  const { dairy, driver } = await createMorning(db, { name: 'Laneways', stops });
  await createMorning(db, { dairy, driver, name: 'Late shift', date: today(-1), status: 'paused' });
  await createMorning(db, { dairy, driver, name: 'Next morning', date: today(1) });
  await signIn(page, driver);
  await signal.cut();
  await page.reload();

  await expect(button(page, /^Laneways/)).toHaveAccessibleName(
    'Laneways Planned Stops: 2 Kegs out: 9 Collect: 5',
  );
  await expect(button(page, /^Late shift/)).toContainText('Paused');
  await expect(shown(page, 'Next morning')).toHaveCount(0);
  await expect(shown(page, 'No signal. Your work is saved on this phone.')).toBeVisible();
  await expectAccessible(page);
});

test('a second run can’t start until the active one is paused', async ({ page, db }) => {
  const { dairy, driver, run: first } = await createMorning(db, { status: 'active' });
  const { run: second } = await createMorning(db, { dairy, driver });
  await signIn(page, driver);

  await button(page, 'Start run').click();
  await expect(page.getByRole('dialog')).toContainText('Another run is active');
  await expectAccessible(page);
  await button(page, 'Go to the active run').click();
  await expect(heading(page, first.name)).toBeVisible();
  await button(page, 'Pause').click();
  await button(page, 'Back').click();
  await button(page, 'Start run').click();

  await expect(heading(page, second.name)).toBeVisible();
  await expect(syncPill(page)).toContainText('Synced');
  expect([await runStatus(db, first), await runStatus(db, second)]).toEqual(['paused', 'active']);
});
