import app from '@/app.json' with { type: 'json' };
import {
  button,
  expect,
  expectAccessible,
  openTab,
  shown,
  signIn,
  syncPill,
  test,
} from '@/tests/support/browser';
import { runStatus } from '@/tests/support/browserQueries';
import { createDriver, createMorning } from '@/tests/support/fixtures';

test('Profile shows the driver’s details, and the next driver sees none of their runs', async ({
  page,
  db,
}) => {
  const { dairy, driver } = await createMorning(db);
  await signIn(page, driver);
  await openTab(page, 'Profile');
  for (const fact of [driver.displayName, dairy.name, driver.vehicleRego!, app.expo.version]) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await expect(shown(page, 'Everything is synced.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Yes, sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();

  await signIn(page, await createDriver(db, dairy));
  await expect(shown(page, 'No runs assigned today.')).toBeVisible();
});

test('sign-out lists unsynced work, and discards it only when told to', async ({
  page,
  db,
  signal,
}) => {
  const { driver, run } = await createMorning(db);
  await signIn(page, driver);
  await signal.cut();
  await button(page, 'Start run').click();
  await button(page, 'Pause').click();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/Run started.*Run paused/);
  await expect(button(page, 'Yes, sign out')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Stay signed in').click();
  await expect(syncPill(page)).toContainText('2 pending');

  await button(page, 'Sign out').click();
  await button(page, 'Discard and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signal.restore();
  await signIn(page, driver);

  await expect(button(page, 'Start run')).toBeVisible();
  await expect(syncPill(page)).toContainText('Synced');
  expect(await runStatus(db, run)).toBe('planned');
});
