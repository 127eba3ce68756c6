import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { scan } from '@/tests/support/driving';
import { createDriver, createMorning } from '@/tests/support/fixtures';
import { startPhoneRig } from '@/tests/support/phoneRig';

const { server, pool, newPhone, signedIn } = await startPhoneRig();

const expireAccessTokens = () => server.restart({ tokenSecret: randomBytes(32).toString('hex') });

async function withOneScanWaiting() {
  const morning = await signedIn();
  morning.phone.setSignal(false);
  await scan(morning.phone, 'load', morning.stops[0].full[0], morning.run);
  // Or the first attempt could still be on its way when the signal returns.
  await morning.phone.driver.outbox.retryNow();
  return morning;
}

async function expireSignIn(phone) {
  await pool.query('DELETE FROM refresh_tokens');
  await expireAccessTokens();
  phone.setSignal(true);
  await expect.poll(() => phone.driver).toBeNull();
}

test('sign-in says what is wrong', async () => {
  const phone = await newPhone();
  const { dairy, driver } = await createMorning(pool);
  const signIn = ({ email, password }) => phone.app.account.signIn({ email, password });
  expect(await signIn({ ...driver, password: 'not it' })).toBe('Wrong email or password.');
  expect(await signIn(await createDriver(pool, null))).toContain('no dairy linked');
  expect(await signIn(await createDriver(pool, dairy, { active: false }))).toContain(
    'account not active',
  );
  phone.link.faultFor = () => 'portal';
  expect(await signIn(driver)).toContain('Check your signal');
  expect(phone.driver).toBeNull();
});

test('an expired access token is renewed once for every lane', async () => {
  const { phone, eventsOnServer } = await withOneScanWaiting();
  await expireAccessTokens();
  phone.setSignal(true);
  await phone.driver.outbox.retryNow();
  expect(await eventsOnServer()).toHaveLength(1);
  expect(phone.link.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test.each(['lose-answer', 'portal'])(
  'a renewal that meets "%s" signs nobody out',
  async (fault) => {
    const { phone, eventsOnServer } = await withOneScanWaiting();
    await expireAccessTokens();
    phone.link.faultFor = ({ path }) => (path === '/auth/refresh' ? fault : 'none');
    phone.setSignal(true);
    await phone.driver.work.retryNow();
    expect(await eventsOnServer()).toEqual([]);

    phone.link.faultFor = () => 'none';
    await phone.relaunch();
    await expect.poll(eventsOnServer).toHaveLength(1);
  },
);

test('a locked keychain signs nobody out', async () => {
  const { phone, eventsOnServer } = await withOneScanWaiting();
  phone.keychainLocked = true;
  await phone.relaunch();
  phone.setSignal(true);
  await phone.driver.work.retryNow();
  expect(phone.driver.work.downloadError.getState()).not.toContain('space');
  phone.keychainLocked = false;
  phone.bringToForeground();
  await expect.poll(eventsOnServer).toHaveLength(1);
});

test('a keychain that takes no writes does not stop work going up', async () => {
  const { phone, eventsOnServer } = await withOneScanWaiting();
  await expireAccessTokens();
  phone.keychainLocked = true;
  phone.setSignal(true);
  await phone.driver.outbox.retryNow();
  expect(await eventsOnServer()).toHaveLength(1);

  // The refresh token that it does hold must outlast any number of renewals.
  await expireAccessTokens();
  await phone.driver.outbox.retryNow();
  phone.keychainLocked = false;
  await phone.relaunch();
  await phone.driver.work.refresh();
  expect(phone.driver.work.downloadError.getState()).toBeNull();
});

test('an expired sign-in keeps the queue for the next', async () => {
  const { phone, driver, eventsOnServer } = await withOneScanWaiting();
  await expireSignIn(phone);
  expect(phone.account.endedBecause).toContain('expired');
  await phone.relaunch();
  await phone.signIn(driver);
  await expect.poll(eventsOnServer).toHaveLength(1);
});

test('deactivation ends the sign-in with its reason, and keeps the queue', async () => {
  const { phone, driver, eventsOnServer } = await withOneScanWaiting();
  const setActive = (active) =>
    pool.query('UPDATE drivers SET active = $2 WHERE id = $1', [driver.id, active]);
  await setActive(false);
  phone.setSignal(true);
  await expect.poll(() => phone.account.endedBecause).toContain('account not active');
  await setActive(true);
  await phone.signIn(driver);
  await expect.poll(eventsOnServer).toHaveLength(1);
});

test('on a shared phone, one driver’s queue stays hidden and unsent while another is signed in', async () => {
  const { phone, dairy, driver, eventsOnServer } = await withOneScanWaiting();
  const [waiting] = phone.unsynced;
  await expireSignIn(phone);
  const colleague = await createMorning(pool, { dairy });
  phone.link.requests.length = 0;

  await phone.signIn(colleague.driver);
  await phone.driver.outbox.retryNow();
  expect([...phone.view.runs.keys()]).toEqual([colleague.run.id]);
  expect(phone.unsynced).toEqual([]);
  expect(phone.link.requests.filter(({ body }) => body.includes(waiting.id))).toEqual([]);

  await phone.app.account.signOut(phone.unsynced);
  await phone.signIn(driver);
  await expect.poll(eventsOnServer).toMatchObject([{ id: waiting.id, driver_id: driver.id }]);
});

test('sign-out waits for unsynced work, unless the driver discards it', async () => {
  const { phone, driver, eventsOnServer } = await withOneScanWaiting();
  expect(await phone.app.account.signOut()).toBe(false);
  expect(await phone.app.account.signOut(phone.unsynced)).toBe(true);
  expect(phone.keychain.size).toBe(0);

  phone.setSignal(true);
  await phone.signIn(driver);
  await phone.driver.work.retryNow();
  expect(await eventsOnServer()).toEqual([]);
});

test('a new install clears the tokens that an old one left in the keychain', async () => {
  const { phone: old } = await signedIn();
  const phone = await newPhone();
  phone.keychain = new Map(old.keychain);
  await phone.relaunch();
  expect(phone.driver).toBeNull();
  expect(phone.keychain.size).toBe(0);
});
