import {
  button,
  expect,
  expectAccessible,
  heading,
  openRun,
  openStop,
  shown,
  signIn,
  syncPill,
  test,
} from '@/tests/support/browser';
import { runStatus } from '@/tests/support/browserQueries';
import { confirmStop, scanEach } from '@/tests/support/browserStop';
import {
  createKegs,
  createMorning,
  minutesFromNow,
  type StopDetails,
} from '@/tests/support/fixtures';

const done = (): StopDetails => ({
  status: 'completed',
  arrivedAt: minutesFromNow(-10),
  completedAt: minutesFromNow(-5),
  plannedDeliver: 0,
  plannedCollect: 0,
});

test('check 9: Finish is refused while a stop is pending, and lists that stop', async ({
  page,
  db,
}) => {
  const { driver, run, venues } = await createMorning(db, {
    status: 'active',
    stops: [done(), {}, { status: 'skipped' }],
  });
  await signIn(page, driver);
  await openRun(page, run);

  await button(page, 'Finish run').click();

  const refusal = page.getByRole('dialog', { name: 'Can’t finish this run' });
  await expect(refusal.getByRole('button', { name: 'Café' })).toHaveAccessibleName(
    `2. ${venues[1].name}`,
  );
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(syncPill(page)).toContainText('Synced');
  expect(await runStatus(db, run)).toBe('active');
});

test('a run starts, pauses and resumes', async ({ page, db }) => {
  const { driver, run, venues } = await createMorning(db);
  await signIn(page, driver);
  await openRun(page, run);
  await expect(button(page, /Café/)).toContainText([
    `1. ${venues[0].name}`,
    `2. ${venues[1].name}`,
  ]);
  await expect(button(page, /1\. Café/)).toHaveAccessibleName(/[ap]m 2 deliver 1 collect Pending/);
  await expectAccessible(page);

  for (const [label, status] of [
    ['Start run', 'active'],
    ['Pause', 'paused'],
    ['Resume run', 'active'],
  ]) {
    await button(page, label).click();
    await expect.poll(() => runStatus(db, run)).toBe(status);
  }
  await expect(button(page, /^Next stop/)).toContainText(venues[0].name);
});

test('finishing asks first when a stop was missed, and still offers Unload', async ({
  page,
  db,
}) => {
  const { driver, run, venues } = await createMorning(db, {
    status: 'active',
    stops: [done(), { status: 'problem' }],
  });
  await signIn(page, driver);
  await openRun(page, run);

  await button(page, 'Finish run').click();
  await expect(page.getByRole('dialog')).toContainText(venues[1].name);
  await expectAccessible(page);
  await button(page, 'Finish anyway').click();

  await expect(shown(page, 'Run finished')).toBeVisible();
  await expect(shown(page, '1 stop not completed')).toBeVisible();
  await expect(button(page, 'Unload')).toBeVisible();
  await expect(button(page, 'Load')).toHaveCount(0);
  await expect.poll(() => runStatus(db, run)).toBe('completed');
  await expectAccessible(page);
  await button(page, 'Back to Today').click();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('a stop turns overdue while the driver is looking at it', async ({ page, db, signal }) => {
  const { driver, run } = await createMorning(db, {
    status: 'active',
    stops: [{ windowEnd: minutesFromNow(10) }, {}],
  });
  await page.clock.install();
  await signIn(page, driver);
  await openRun(page, run);
  await expect(button(page, /1\. Café/)).toContainText('Pending');

  // With signal, the server would put the phone's clock right again.
  await signal.cut();
  await page.clock.fastForward('11:00');

  await expect(button(page, /1\. Café/)).toContainText('Overdue');
  await expect(button(page, /2\. Café/)).toContainText('Pending');
  await expect(button(page, /^Log overdue/)).toHaveCount(1);
  await expectAccessible(page);
});

test('a long run opens at its next stop, and moves on after a confirm', async ({ page, db }) => {
  const stops = Array.from({ length: 25 }, (_, index) =>
    index === 8 || index >= 17 ? {} : done(),
  );
  const { driver, run, venues } = await createMorning(db, { status: 'active', stops });
  await signIn(page, driver);
  await openRun(page, run);

  await expect(button(page, /^Next stop 9\./)).toBeInViewport({ ratio: 1 });

  await openStop(page, { venue: venues[8] });
  await button(page, 'Arrived').click();
  await confirmStop(page, 'They had enough milk.');
  await expect(button(page, /^Next stop 18\./)).toBeInViewport({ ratio: 1 });
});

test('the van’s tally follows a load before Start and an unload after Finish', async ({
  page,
  db,
  camera,
}) => {
  const { dairy, driver, run } = await createMorning(db, { stops: [done()] });
  const kegs = await createKegs(db, dairy, 2, { state: 'at_dairy' });
  await signIn(page, driver);
  await openRun(page, run);

  await button(page, 'Load').click();
  await scanEach(page, camera, kegs);
  await camera.showNothing();
  await button(page, 'Done').click();
  await expect(shown(page, '2 full · 0 empty')).toBeVisible();

  await button(page, 'Start run').click();
  await button(page, 'Finish run').click();
  await expect(shown(page, 'Unload the van when you are back at the dairy.')).toBeVisible();
  await button(page, 'Unload').click();
  await scanEach(page, camera, kegs);
  await button(page, 'Done').click();
  await expect(shown(page, '0 full · 0 empty')).toBeVisible();
});

test('a Start made offline on a cancelled run is shown as rejected until it is dismissed', async ({
  page,
  db,
  signal,
}) => {
  const { driver, run, stops } = await createMorning(db, {
    stops: [{ windowEnd: minutesFromNow(-10) }],
  });
  const sheet = page.getByRole('dialog', { name: 'Sync' });
  await signIn(page, driver);
  await signal.cut();
  await button(page, 'Start run').click();
  await expect(heading(page, run.name)).toBeVisible();

  await syncPill(page).click();
  await expect(sheet).toContainText('Waiting to send · 1');
  await expect(sheet).toContainText('Run started');
  await sheet.getByRole('button', { name: 'Retry' }).click();
  await expect(sheet).toContainText('Still no signal');
  await expectAccessible(page);

  await db.query(`UPDATE runs SET status = 'cancelled' WHERE id = $1`, [run.id]);
  await signal.restore();
  await expect(sheet).toContainText('The dairy has cancelled this run.');
  await expect(syncPill(page)).toContainText('1 rejected');
  await expectAccessible(page);
  await button(page, 'Dismiss Run started').click();
  await expect(sheet).toContainText('Everything is synced');
  await expectAccessible(page);
  await button(page, 'Close').click();

  await expect(shown(page, 'The dairy cancelled this run')).toBeVisible();
  await expect(shown(page, 'Overdue')).toHaveCount(0);
  await expect(button(page, 'Start run')).toHaveCount(0);
  await expectAccessible(page);

  await openStop(page, stops[0]);
  await expect(heading(page, 'Stop 1 of 1')).toBeVisible();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  await expect(shown(page, 'Overdue')).toHaveCount(0);
});
