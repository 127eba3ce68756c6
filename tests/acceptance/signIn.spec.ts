import { randomUUID } from 'node:crypto';
import { deactivateDriver } from '@/server/operator/accounts';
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
import { createDairy, createDriver, createMorning } from '@/tests/support/fixtures';
import { runStatus } from '@/tests/support/browserQueries';

test('check 1: an account with no linked dairy is blocked with "no dairy linked"', async ({
  page,
  db,
}) => {
  await submitSignIn(page, await createDriver(db, null));

  await expect(page.getByRole('alert')).toContainText('no dairy linked');
  await expect(heading(page, 'Today')).toHaveCount(0);
  await expectAccessible(page);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('an inactive account is blocked with "account not active"', async ({ page, db }) => {
  await submitSignIn(page, await createDriver(db, await createDairy(db), { active: false }));

  await expect(page.getByRole('alert')).toContainText('account not active');
});

test('sign-in names each mistake, keeps what was typed, and offers no sign-up', async ({
  page,
  db,
  signal,
}) => {
  const driver = await createDriver(db, await createDairy(db));
  const password = page.getByLabel('Password', { exact: true });
  await page.goto('/');
  await expect(shown(page, 'Accounts are issued by the platform.')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);

  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter your email.', 'Enter your password.']);

  await submitSignIn(page, { email: ` ${driver.email.toUpperCase()} `, password: 'not this one' });
  await expect(page.getByRole('alert')).toContainText('Wrong email or password.');
  await expect(password).toHaveAttribute('type', 'password');
  await button(page, 'Show password').click();
  await expect(password).not.toHaveAttribute('type', 'password');

  await signal.cut();
  await password.fill(driver.password);
  await password.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Check your signal');

  await signal.restore();
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('an expired sign-in says so and keeps the queue', async ({ page, db, server, signal }) => {
  const { driver, run } = await createMorning(db);
  await signIn(page, driver);
  await signal.cut();
  await button(page, 'Start run').click();
  await button(page, 'Pause').click();
  await expect(syncPill(page)).toContainText('2 pending');

  await db.query('UPDATE refresh_tokens SET expires_at = now()');
  await server.restart({ tokenSecret: randomUUID() });
  await signal.restore();
  await expect(shown(page, 'Your sign-in has expired')).toBeVisible();
  expect(await runStatus(db, run)).toBe('planned');

  await signIn(page, driver);
  await expect(syncPill(page)).toContainText('Synced');
  expect(await runStatus(db, run)).toBe('paused');
});

test('a driver who is deactivated during a shift is told why they were signed out', async ({
  page,
  db,
  signal,
}) => {
  const { driver } = await createMorning(db);
  await signIn(page, driver);

  await signal.cut();
  await expect(shown(page, 'No signal')).toBeVisible();
  await deactivateDriver(db, driver.email);
  await signal.restore();

  await expect(page.getByRole('alert')).toContainText('account not active');
});

test('a second window says why it can’t open, and opens once the first is closed', async ({
  page,
  context,
  db,
}) => {
  const { driver } = await createMorning(db);
  await signIn(page, driver);

  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'open in another window')).toBeVisible();
  await expectAccessible(second);

  await page.close();
  await button(second, 'Try again').click();
  await expect(heading(second, 'Today')).toBeVisible();
});

test('a first launch that was cut short does not spoil the next', async ({ page, db }) => {
  await page.goto('/not-the-app');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first-of-several', { create: true });
  });
  await page.goto('/');
  await signIn(page, (await createMorning(db)).driver);
  await expect(button(page, 'Start run')).toBeVisible();
});
