import { afterAll, describe, expect, test } from 'vitest';
import { snapshotSchema } from '@/domain/work/snapshot';
import { openPool } from '@/server/db/pool';
import { createDairy, createKegs, createMorning, createRun } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const server = await startTestServer();
const { pool, rows } = server.database;
afterAll(server.close);

const DATE = '2026-10-04';
const idsOf = (list) => list.map(({ id }) => id).sort();
const retire = (db, keg) => db.query("UPDATE kegs SET state = 'retired' WHERE id = $1", [keg.id]);

async function setUp(details = {}, instance = server) {
  const morning = await createMorning(instance.database.pool, { date: DATE, ...details });
  const client = await instance.signIn(morning.driver);
  const read = async (query = {}) => {
    const { body } = await client.get(`/runs?${new URLSearchParams({ date: DATE, ...query })}`);
    expect(snapshotSchema.parse(body)).toEqual(body);
    return body;
  };
  return { ...morning, client, read };
}

test('a run comes with its stops, venues, contacts and kegs', async () => {
  const { dairy, run, stops, venues, read } = await setUp();
  const snapshot = await read();
  expect(snapshot).toMatchObject({
    date: DATE,
    runs: [{ id: run.id, date: DATE }],
    kegsWhole: true,
  });
  expect(snapshot.stops).toEqual(
    run.stops.map((stop, index) => ({ ...stop, kegIdsAtVenue: idsOf(stops[index].empties) })),
  );
  expect(idsOf(snapshot.venues)).toEqual(idsOf(venues));
  expect(idsOf(snapshot.contacts)).toEqual([dairy, ...venues].map((one) => one.contactId).sort());
  expect(idsOf(snapshot.kegs)).toEqual(
    idsOf(stops.flatMap((stop) => [...stop.full, ...stop.empties])),
  );
});

test('runs of other dates come only if under way, finished that day, kept or next', async () => {
  const { driver, venues, read } = await setUp({ name: 'today' });
  const add = (name, date, more = {}) =>
    createRun(pool, driver, [{ venue: venues[0] }], { name, date, ...more });
  const kept = await add('kept', '2026-09-01');
  await add('never started', '2026-09-02');
  await add('paused', '2026-09-03', { status: 'paused' });
  await add('active', '2026-09-04', { status: 'active' });
  // Daylight saving begins on this date in Melbourne, so the day has 23 hours.
  for (const [name, finishedAt] of [
    ['finished before', '2026-10-03T23:59:00+10:00'],
    ['finished early', '2026-10-04T00:01:00+10:00'],
    ['finished late', '2026-10-04T23:59:00+11:00'],
    ['finished after', '2026-10-05T00:01:00+11:00'],
  ]) {
    await add(name, '2026-10-03', { status: 'completed', finishedAt });
  }
  await add('tomorrow', '2026-10-05');
  await add('later', '2026-10-06');

  const { runs, nextRuns, stops } = await read({ keep: kept.id });
  expect(runs.map(({ name }) => name).join(', ')).toBe(
    'kept, paused, active, finished early, finished late, today',
  );
  expect(nextRuns).toMatchObject([{ name: 'tomorrow' }]);
  expect(stops).toHaveLength(8);
});

test('no answer names or identifies another venue, driver or dairy', async () => {
  const mine = await setUp();
  const colleague = await setUp({ dairy: mine.dairy });
  const stranger = await setUp();
  const [theirStop] = colleague.stops;
  const [keg] = theirStop.full;
  const theirScan = make.deliver(theirStop, keg);
  await make.sync(colleague.client, [theirScan]);

  const refused = await make.send(mine.client, make.collect(mine.stops[0], keg));
  expect(refused.body.error).toBe('wrong_venue');
  await make.sync(mine.client, [make.load(mine.run, keg)]);
  const snapshot = await mine.read({ keep: `${colleague.run.id},${stranger.run.id}` });
  expect(snapshot.kegEvents).toMatchObject([
    { latest: true, from: { state: 'at_venue', currentVenueId: null, lastMove: null } },
  ]);

  const said = JSON.stringify([snapshot, refused.body]);
  const secrets = [colleague, stranger].flatMap(({ driver, run, venues }) => [
    ...idsOf([driver, run, ...run.stops]),
    ...venues.flatMap(({ id, name, contactId, contactName }) => [id, name, contactId, contactName]),
  ]);
  secrets.push(theirScan.id, stranger.dairy.id, ...idsOf(stranger.stops[0].full));
  expect(secrets.filter((secret) => said.includes(secret))).toEqual([]);
});

test('a record is listed as settled exactly when its effects are there', async () => {
  const { dairy, run, client, read } = await setUp({ stops: 0 });
  const kegs = await createKegs(pool, dairy, 40);
  let writing = true;
  const writer = (async () => {
    for (const keg of kegs) await make.sync(client, [make.unload(run, keg)]);
  })().finally(() => (writing = false));
  while (writing) {
    const snapshot = await read();
    expect(snapshot.settledIds.toSorted()).toEqual(idsOf(snapshot.kegEvents));
    const unloaded = snapshot.kegs.filter(({ state }) => state === 'at_dairy');
    expect(unloaded).toHaveLength(snapshot.kegEvents.length);
  }
  await writer;
  expect((await read()).settledIds).toHaveLength(40);
});

describe('with a cursor', () => {
  test('only the kegs that changed are sent, whoever changed them', async () => {
    const { dairy, stops, client, read } = await setUp();
    const { kegCursor } = await read();
    expect(await read({ kegCursor })).toMatchObject({ kegsWhole: false, kegs: [] });

    const [scanned, retired] = stops[0].full;
    await make.sync(client, [make.deliver(stops[0], scanned)]);
    await retire(pool, retired);
    const [added] = await createKegs(pool, dairy, 1);
    await createKegs(pool, await createDairy(pool), 1);

    const next = await read({ kegCursor });
    expect(idsOf(next.kegs)).toEqual(idsOf([scanned, retired, added]));
    expect((await read({ kegCursor: next.kegCursor })).kegs).toEqual([]);
  });

  test.each([1, 10])('%i changes that commit after a later one are not missed', async (count) => {
    const { dairy, read } = await setUp();
    const [quick, ...slow] = await createKegs(pool, dairy, count + 1);
    const first = await read();
    const others = openPool(server.database.url, { max: count });
    const open = await Promise.all(slow.map(() => others.connect()));
    for (const [index, db] of open.entries()) {
      await db.query('BEGIN');
      await retire(db, slow[index]);
    }
    await retire(pool, quick);
    const second = await read({ kegCursor: first.kegCursor });
    for (const db of open) await db.query('COMMIT').finally(() => db.release());
    await others.end();

    expect(idsOf(second.kegs)).toEqual([quick.id]);
    const third = await read({ kegCursor: second.kegCursor });
    expect(third.kegsWhole).toBe(false);
    expect(idsOf(third.kegs)).toEqual(expect.arrayContaining(idsOf(slow)));
  });

  test('that is from another database or dairy, ahead or garbled, all are sent', async () => {
    const { read } = await setUp();
    const elsewhere = await startTestServer();
    const foreign = await setUp({}, elsewhere)
      .then((there) => there.read())
      .finally(elsewhere.close);
    const [origin] = (await read()).kegCursor.split('.');
    for (const kegCursor of [
      foreign.kegCursor,
      (await (await setUp()).read()).kegCursor,
      `${origin}.999999999999999`,
      `${origin}.5.${'9'.repeat(30)}`,
      origin,
      "\0'",
      '',
    ]) {
      const { kegsWhole, kegs } = await read({ kegCursor });
      expect([kegCursor, kegsWhole, kegs.length]).toEqual([kegCursor, true, 6]);
    }
  });

  test('from before the table was restored, all are sent', async () => {
    const { stops, read } = await setUp();
    const [keg] = stops[0].full;
    await rows('CREATE TABLE backup AS TABLE kegs');
    await retire(pool, keg);
    const { kegCursor } = await read();

    await pool.query('TRUNCATE kegs CASCADE; INSERT INTO kegs TABLE backup; DROP TABLE backup');
    const { kegsWhole, kegs } = await read({ kegCursor });
    expect(kegsWhole).toBe(true);
    expect(kegs).toContainEqual(keg);
  });
});
