import {
  button,
  expect,
  expectAccessible,
  openRun,
  openStop,
  openTab,
  shown,
  signIn,
  test,
} from '@/tests/support/browser';
import { choose, confirmStop, group, scanStop } from '@/tests/support/browserStop';
import { createMorning, createRun, minutesFromNow, today } from '@/tests/support/fixtures';

const onTime = { plannedDeliver: 1 };
const late = () => ({ ...onTime, windowEnd: minutesFromNow(-10) });

test('check 12: after two runs, History’s on-time % matches the formula', async ({
  page,
  db,
  camera,
}) => {
  test.slow();
  const first = await createMorning(db, { stops: [onTime, late()] });
  const { dairy, driver } = first;
  const second = await createMorning(db, { dairy, driver, stops: [onTime] });
  await signIn(page, driver);
  await openTab(page, 'History');
  await expect(group(page, 'On-time stops: –')).toBeVisible();
  await expect(shown(page, 'No past runs yet')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Today');

  for (const { run, stops } of [first, second]) {
    await openRun(page, run);
    await button(page, 'Start run').click();
    for (const stop of stops) {
      await openStop(page, stop);
      await button(page, 'Arrived').click();
      await scanStop(page, camera, stop);
      await confirmStop(page);
    }
    await button(page, 'Finish run').click();
    await button(page, 'Back to Today').click();
  }
  await openTab(page, 'History');

  const figures = [
    'Runs completed: 2',
    'On-time stops: 67%',
    'Kegs delivered: 3',
    'Kegs collected: 3',
    'Problems: 0',
  ];
  for (const figure of figures) await expect(group(page, figure)).toBeVisible();
  await expect(group(page, first.run.name)).toContainText('50% on time');
  await expect(group(page, second.run.name)).toContainText('100% on time');
  await expectAccessible(page);
});

test('History has both periods, pages back, and shows its last result offline', async ({
  page,
  db,
  signal,
}) => {
  const { driver, venues } = await createMorning(db);
  for (let daysAgo = 3; daysAgo < 100; daysAgo += 5) {
    const [arrivedAt, completedAt] = [-6, 0].map((minutes) =>
      minutesFromNow(minutes - daysAgo * 24 * 60),
    );
    await createRun(
      db,
      driver,
      [{ venue: venues[0], status: 'completed', arrivedAt, completedAt }],
      {
        name: `${daysAgo} days ago`,
        date: today(-daysAgo),
        status: 'completed',
        finishedAt: completedAt,
      },
    );
  }
  await signIn(page, driver);
  await signal.cut();
  await openTab(page, 'History');
  await expect(shown(page, 'History isn’t downloaded yet')).toBeVisible();
  await signal.restore();
  await expect(group(page, 'Runs completed: 1')).toBeVisible();
  await choose(page, 'Last 30 days');
  await expect(group(page, 'Runs completed: 6')).toBeVisible();

  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(group(page, '98 days ago')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await signal.cut();
  await page.reload();
  await openTab(page, 'History');
  await expect(shown(page, 'Last updated')).toBeVisible();
  await expect(group(page, 'Average stop: 6 min')).toBeVisible();
  await expectAccessible(page);
});
