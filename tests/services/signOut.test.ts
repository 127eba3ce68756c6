import { expect, test } from 'vitest';
import { scan } from '@/tests/support/driving';
import { startPhoneRig } from '@/tests/support/phoneRig';
import { trackedPhone } from '@/tests/support/trackedPhone';

const { server, pool, signedIn } = await startPhoneRig();

test('an answer that outlasts its sign-in cannot write over the next one’s kegs', async () => {
  const { phone, driver, stops } = await signedIn();
  const [keg] = stops[0].full;
  const setState = (state) =>
    pool.query('UPDATE kegs SET state = $2 WHERE id = $1', [keg.id, state]);
  await setState('retired');
  phone.link.faultFor = ({ path }) => (path === '/runs' ? 'hold' : 'none');
  const late = phone.driver.work.refresh();
  await expect.poll(phone.link.heldCount).toBe(1);
  phone.link.faultFor = () => 'none';

  await phone.app.account.signOut();
  await setState('in_transit');
  await phone.signIn(driver);
  phone.link.release();
  await late;
  await phone.driver.work.refresh();
  expect(await phone.driver.work.kegsResembling(keg.code)).toMatchObject([{ state: 'in_transit' }]);
});

test('sign-out is refused if more is unsynced than the driver was shown', async () => {
  const { phone, run, stops } = await signedIn();
  phone.setSignal(false);
  await scan(phone, 'load', stops[0].full[0], run);
  const listed = phone.unsynced;
  await scan(phone, 'load', stops[0].full[1], run);
  expect(await phone.app.account.signOut(listed)).toBe(false);
  expect(phone.unsynced).toHaveLength(2);
});

test('discarding a pause keeps the positions that were not listed', async () => {
  const { phone, driver, run, act, moveTo, stored } = await trackedPhone(server);
  phone.setSignal(false);
  await moveTo({ lat: -37.7, lng: 144.9 });
  await act('pause');
  expect(phone.unsynced).toMatchObject([{ lane: 'work' }]);
  expect(await phone.app.account.signOut(phone.unsynced)).toBe(true);

  phone.setSignal(true);
  await phone.signIn(driver);
  await expect.poll(stored).toContainEqual(expect.objectContaining({ lat: -37.7 }));
  expect(phone.view.activeRun.id).toBe(run.id);
});
