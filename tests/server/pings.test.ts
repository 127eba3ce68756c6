import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createCityRun, pingsOf } from '@/tests/support/cityRun';
import { createDriver, createRun, minutesFromNow } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer();
afterAll(server.close);
const { pool } = server.database;

async function onRun(status = 'active') {
  const { driver, run } = await createCityRun(pool, { status });
  const client = await server.signIn(driver);
  const start = Date.now() - 86_400_000;
  const ping = (n, given = {}) => ({
    runId: run.id,
    lat: -37.81 - n / 1e5,
    lng: 144.96,
    speed: 8.5,
    heading: 160,
    at: new Date(start + n * 30_000).toISOString(),
    ...given,
  });
  const send = (pings) => client.post('/pings/batch', { pings });
  return { driver, run, ping, send, stored: () => pingsOf(pool, run) };
}

test('a ping is stored as the signed-in driver’s, whoever it names', async () => {
  const { driver, ping, send, stored } = await onRun();
  const bare = ping(1, { speed: undefined, heading: undefined, driverId: randomUUID() });
  expect((await send([ping(0), bare])).body).toEqual({
    received: 2,
    rejected: [],
    cancelledRunIds: [],
  });
  expect(await stored()).toEqual([
    { ...ping(0), driverId: driver.id },
    { ...ping(1), driverId: driver.id, speed: null, heading: null },
  ]);
});

test('a full batch sent again adds nothing, even at the same time in another order', async () => {
  const { ping, send, stored } = await onRun();
  const batch = Array.from({ length: 2_000 }, (_, n) => ping(n));
  const answers = await Promise.all([
    send(batch),
    send(batch.toReversed()),
    send([ping(0), ping(0)]),
  ]);
  expect([...answers, await send(batch)].map(({ body }) => body.rejected)).toEqual([
    [],
    [],
    [],
    [],
  ]);
  expect(await stored()).toHaveLength(2_000);
});

test('a ping from the future gets the server’s time, and its repeat adds nothing', async () => {
  const { ping, send, stored } = await onRun();
  const ahead = [ping(0, { at: minutesFromNow(60) }), ping(1, { at: minutesFromNow(61) })];
  await send(ahead);
  await send(ahead);
  expect((await stored()).map(({ at }) => at <= minutesFromNow(0))).toEqual([true, true]);
});

test('bad pings are named one by one, and the rest are stored', async () => {
  const { ping, send, stored } = await onRun();
  const wrong = [
    { lat: 91 },
    { lng: '144' },
    { at: 'dawn' },
    { speed: -1 },
    { heading: 400 },
    { runId: 'x' },
  ];
  const { body } = await send([ping(0), ...wrong.map((part) => ping(1, part)), null, ping(2)]);

  expect(body.rejected.map(({ index }) => index)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(body.rejected.slice(0, 6).map(({ message }) => message.split(':')[0])).toEqual(
    wrong.flatMap(Object.keys),
  );
  expect(await stored()).toMatchObject([ping(0), ping(2)]);
});

test('a colleague’s run, another dairy’s and one that doesn’t exist are refused alike', async () => {
  const { driver, ping, send, stored } = await onRun();
  const colleagues = await createRun(pool, await createDriver(pool, { id: driver.dairyId }), []);
  const { run: rivals } = await createCityRun(pool, { status: 'cancelled' });
  const runIds = [colleagues.id, rivals.id, randomUUID()];

  const { body } = await send([...runIds.map((runId) => ping(0, { runId })), ping(0)]);
  expect(body).toMatchObject({
    rejected: runIds.map((_, index) => ({ index, error: 'unknown_run' })),
    cancelledRunIds: [],
  });
  expect([await pingsOf(pool, colleagues), await pingsOf(pool, rivals)]).toEqual([[], []]);
  expect(await stored()).toHaveLength(1);
});

test.each(['planned', 'paused', 'completed', 'cancelled'])(
  'pings made offline are taken on a run that is %s here',
  async (status) => {
    const { run, ping, send, stored } = await onRun(status);
    const { body } = await send([ping(0)]);
    expect(body.cancelledRunIds).toEqual(status === 'cancelled' ? [run.id] : []);
    expect(await stored()).toHaveLength(1);
  },
);

test('more than 2,000 pings, no list and no sign-in are each refused whole', async () => {
  const { ping, send, stored } = await onRun();
  expect(await send(Array.from({ length: 2_001 }, (_, n) => ping(n)))).toMatchObject({
    status: 422,
    body: { message: 'pings: Send at most 2000 at a time.' },
  });
  expect((await send(ping(0))).status).toBe(422);
  expect((await server.client().post('/pings/batch', { pings: [ping(0)] })).status).toBe(401);
  expect(await stored()).toEqual([]);
});
