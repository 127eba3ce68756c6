import { afterAll, expect, test } from 'vitest';
import { placeOn } from '@/dev/streets/grid';
import { createDairy, createDriver, createRun, createVenues } from '@/tests/support/fixtures';
import { away } from '@/tests/support/locationDevice';
import { startTestServer } from '@/tests/support/server';
import { trackedPhone } from '@/tests/support/trackedPhone';

const server = await startTestServer();
afterAll(server.close);
const { pool, rows } = server.database;

const statuses = (phone) => phone.view.activeRun.stops.map(({ status }) => status);
const confirm = ({ id }) => ({ action: 'confirm', stopId: id, delivered: 2, collected: 1 });
const problem = ({ id }) => ({ action: 'issue', stopId: id, type: 'closed', note: 'Shut' });
const skip = ({ id }) => ({ action: 'skip', stopId: id, note: 'Roadworks' });

test('five cafés in a laneway are arrived one at a time, nearest first', async () => {
  const mouth = placeOn('Hardware Lane', 0);
  const dairy = await createDairy(pool);
  const driver = await createDriver(pool, dairy);
  const venues = await createVenues(
    pool,
    dairy,
    [0, 15, 30, 45, 60].map((metres) => away(mouth, metres)),
  );
  const run = await createRun(
    pool,
    driver,
    venues.map((venue) => ({ venue })),
    { status: 'active' },
  );
  const { phone, moveTo } = await trackedPhone(server, { city: { driver, run, stops: [] } });

  const order = [];
  for (let visit = 0; visit < 5; visit++) {
    await Promise.all([moveTo(away(mouth, 42)), moveTo(away(mouth, 5)), moveTo(away(mouth, 58))]);
    const arrived = phone.view.activeRun.stops.filter(({ status }) => status === 'arrived');
    order.push(arrived.map(({ position }) => position));
    await phone.driver.work.submit(confirm(arrived[0]));
  }
  expect(order).toEqual([[4], [3], [5], [2], [1]]);
  await expect.poll(() => phone.unsynced).toEqual([]);
  expect(
    await rows(`SELECT FROM settled_records WHERE run_id = $1 AND action = 'arrive'`, [run.id]),
  ).toHaveLength(5);
});

test.each([
  ['completed', confirm],
  ['problem', problem],
])('a driver still standing at a %s stop is not arrived again', async (status, finish) => {
  const { phone, stops, location, moveTo } = await trackedPhone(server);
  phone.setSignal(false);
  await moveTo(stops[0].venue);
  expect(statuses(phone)[0]).toBe('arrived');

  await phone.driver.work.submit(finish(stops[0]));
  await moveTo(stops[0].venue);
  await phone.relaunch();
  await expect.poll(() => location.updating).toBe(true);
  await moveTo(stops[0].venue);
  expect(statuses(phone)).toEqual([status, 'pending', 'pending']);
});

test.each([
  ['skipped', skip],
  ['problem', problem],
])(
  'a fix that comes while a stop is being saved as %s does not reopen it',
  async (status, finish) => {
    const { phone, stops, moveTo } = await trackedPhone(server);
    await moveTo(away(stops[0].venue, 120));
    await Promise.all([
      phone.driver.work.submit(finish(stops[0])),
      moveTo(away(stops[0].venue, 90)),
    ]);
    await phone.driver.work.retryNow();
    expect(statuses(phone)[0]).toBe(status);
    expect(await rows('SELECT status FROM stops WHERE id = $1', [stops[0].id])).toEqual([
      { status },
    ]);
  },
);

test('a rough fix, or one from minutes ago, arrives nothing', async () => {
  const { phone, stops, moveTo } = await trackedPhone(server);
  await moveTo(stops[0].venue, { takenAt: Date.now() - 300_000 });
  await moveTo(stops[0].venue, { accuracy: 800 });
  expect(statuses(phone)).toEqual(['pending', 'pending', 'pending']);
});

test('an arrival that the server rejects is not made again with every fix', async () => {
  const { phone, stops, moveTo } = await trackedPhone(server);
  phone.link.faultFor = ({ path }) => (path === '/runs' ? 'lose-request' : 'none');
  await rows('DELETE FROM stops WHERE id = $1', [stops[0].id]);
  for (let fixes = 0; fixes < 3; fixes++) await moveTo(stops[0].venue);
  expect(phone.unsynced).toMatchObject([{ title: 'Arrived', rejectReason: expect.any(String) }]);
});
