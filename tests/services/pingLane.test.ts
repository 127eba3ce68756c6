import { afterAll, expect, test } from 'vitest';
import { DEPOT } from '@/dev/streets/grid';
import { away } from '@/tests/support/locationDevice';
import { startTestServer } from '@/tests/support/server';
import { trackedPhone } from '@/tests/support/trackedPhone';

const server = await startTestServer();
afterAll(server.close);

/** Away from every café, far enough each time for a ping. */
const place = (n) => away(DEPOT, n * 110, 270);
const places = (count, from = 0) => Array.from({ length: count }, (_, n) => place(from + n));

async function drivenOffline(count) {
  const rig = await trackedPhone(server);
  rig.phone.setSignal(false);
  const start = Date.now() - count;
  await rig.location.report(...places(count).map((at, n) => rig.fix(at, { takenAt: start + n })));
  const queued = async () =>
    (await rig.phone.sqlite.query(`SELECT id FROM outbox WHERE lane = 'pings'`)).length;
  return { ...rig, queued };
}

test('offline, the newest 2,000 pings are kept through a relaunch, and go up later', async () => {
  const { phone, queued, stored } = await drivenOffline(2_030);
  await phone.relaunch();
  expect(await queued()).toBe(2_000);

  phone.setSignal(true);
  await expect.poll(queued).toBe(0);
  const sent = new Set((await stored()).map(({ lng }) => lng));
  expect(sent).toEqual(new Set(places(2_000, 30).map(({ lng }) => lng)));
  expect(phone.link.requests.filter(({ path }) => path === '/pings/batch')).toHaveLength(4);
}, 180_000);

test.each(['lose-answer', 'repeat', 'straggle', 'portal'])(
  'after a link fault (%s), each ping is stored once',
  async (fault) => {
    const { phone, queued, stored } = await drivenOffline(5);
    const faults = [fault];
    phone.link.faultFor = ({ path }) => (path === '/pings/batch' && faults.pop()) || 'none';
    phone.setSignal(true);
    await expect.poll(queued).toBe(0);
    await phone.link.drained();
    expect(faults).toEqual([]);
    expect(await stored()).toMatchObject(places(5));
  },
);

test('a ping that the server refuses holds up no other, and is shown until dismissed', async () => {
  const { phone, moveTo, queued, stored } = await drivenOffline(3);
  await phone.sqlite.query(
    `UPDATE outbox SET payload = json_set(payload, '$.lat', 123)
     WHERE seq = (SELECT min(seq) FROM outbox WHERE lane = 'pings')`,
  );
  await phone.relaunch();
  phone.setSignal(true);
  await phone.driver.outbox.retryNow();
  await moveTo(place(3));

  expect(await stored()).toMatchObject(places(3, 1));
  expect(phone.unsynced).toMatchObject([
    { title: '1 van position', rejectReason: expect.any(String) },
  ]);
  await phone.driver.outbox.dismiss(phone.unsynced);
  expect([phone.unsynced, await queued()]).toEqual([[], 0]);
});

test('pings that go straight up never show as unsynced', async () => {
  const { phone, moveTo, stored } = await trackedPhone(server);
  const seen = [];
  phone.driver.outbox.unsynced.subscribe((items) => seen.push(...items));
  for (const next of places(4)) await moveTo(next);
  expect(await stored()).toHaveLength(4);
  expect(seen).toEqual([]);
});

test('a short gap in signal does not block sign-out, and its pings wait for their driver', async () => {
  const { phone, driver, stored } = await drivenOffline(3);
  expect(await phone.app.account.signOut()).toBe(true);
  phone.setSignal(true);
  await phone.signIn(driver);
  await expect.poll(stored).toHaveLength(3);
});

test('pings held up for two minutes are one line, which clears when they go', async () => {
  const { phone, run, moveTo } = await drivenOffline(11);
  phone.clockSkewMs += 120_000;
  await moveTo(place(11));
  expect(phone.unsynced).toMatchObject([
    { lane: 'pings', title: '12 van positions', place: run.name, rejectReason: null },
  ]);
  phone.setSignal(true);
  await expect.poll(() => phone.unsynced).toEqual([]);
});

test('held-up pings block sign-out until the driver agrees to lose them', async () => {
  const { phone, moveTo, queued } = await drivenOffline(2);
  phone.clockSkewMs += 120_000;
  await moveTo(place(2));
  expect(await phone.app.account.signOut()).toBe(false);
  expect(await phone.app.account.signOut(phone.unsynced)).toBe(true);
  expect(await queued()).toBe(0);
});
