import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { SYNC_BATCH_MAX, syncAnswerSchema } from '@/domain/work/records';
import { openPool } from '@/server/db/pool';
import { inTransaction } from '@/server/db/transaction';
import { settle } from '@/server/work/settle';
import { createKegs, createMorning, minutesFromNow } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const server = await startTestServer();
const { pool, rows } = server.database;
afterAll(server.close);

async function setUp(details = {}) {
  const morning = await createMorning(pool, { status: 'active', ...details });
  const client = await server.signIn(morning.driver);
  const sync = (...records) => make.sync(client, records);
  return { ...morning, stop: morning.stops[0], client, sync };
}

const eventsOn = (run) => rows('SELECT * FROM keg_events WHERE run_id = $1', [run.id]);
const someoneWaitsForALock = () =>
  expect
    .poll(() =>
      rows(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    )
    .toHaveLength(1);

describe('an id that comes again', () => {
  test('keeps its rejection, even though the rules would now accept it', async () => {
    const { run, stop, client, sync } = await setUp();
    const scan = make.deliver(stop, stop.full[0]);
    await sync(make.unload(run, stop.full[0]));
    const first = await make.send(client, scan);
    expect(first).toMatchObject({ status: 409, body: { error: 'keg_not_loaded' } });

    expect(await sync(make.load(run, stop.full[0]), scan)).toEqual(['synced', 'keg_not_loaded']);
    expect(await make.send(client, scan)).toMatchObject({ status: 409, body: first.body });
  });

  test('is the same record however it is spelt', async () => {
    const { stop, client, sync } = await setUp();
    const at = '2026-01-01T00:00:00.000Z';
    const scan = make.deliver(stop, stop.full[0], { at, lat: 1e-7, lng: null });
    await sync(scan);

    const { lng: _left, ...rest } = Object.fromEntries(Object.entries(scan).reverse());
    const respelt = { ...rest, id: scan.id.toUpperCase(), at: '2026-01-01T11:00:00+11:00' };
    expect((await make.send(client, respelt)).body).toEqual({
      id: respelt.id,
      syncState: 'synced',
    });
  });

  test('gets 409 with other content, and the first stands', async () => {
    const { run, stop, client, sync } = await setUp();
    const scan = make.deliver(stop, stop.full[0]);
    await sync(scan);
    for (const other of [{ ...scan, kegId: stop.full[1].id }, make.issue(stop, { id: scan.id })]) {
      expect(await make.send(client, other)).toMatchObject({
        status: 409,
        body: { error: 'id_reused' },
      });
    }
    expect(await sync(scan)).toEqual(['synced']);
    expect(await eventsOn(run)).toMatchObject([{ keg_id: stop.full[0].id }]);
  });

  test('is judged the same way within one batch', async () => {
    const { run, stop, sync } = await setUp();
    const scan = make.deliver(stop, stop.full[0]);
    const other = { ...scan, kegId: stop.full[1].id };
    expect(await sync(scan, scan, other)).toEqual(['synced', 'synced', 'id_reused']);
    expect(await eventsOn(run)).toHaveLength(1);
  });

  test('is refused if another driver or another app has used it, and the rest go through', async () => {
    const [mine, theirs] = [await setUp(), await setUp()];
    const theirArrival = make.arrive(theirs.stop);
    await theirs.sync(theirArrival);
    const [theirIssue] = await rows(
      "INSERT INTO issues (stop_id, type, note) VALUES ($1, 'other', 'Phoned in') RETURNING id",
      [theirs.stop.id],
    );
    expect(
      await mine.sync(
        make.deliver(mine.stop, mine.stop.full[0], { id: theirArrival.id }),
        make.issue(mine.stop, theirIssue),
        make.deliver(mine.stop, mine.stop.full[1]),
      ),
    ).toEqual(['id_reused', 'id_reused', 'synced']);
    expect(await eventsOn(mine.run)).toMatchObject([{ keg_id: mine.stop.full[1].id }]);
    expect(await theirs.sync(theirArrival)).toEqual(['synced']);
  });

  test('lands once when it reaches two instances many times at once', async () => {
    const { run, stop, client } = await setUp({ status: 'planned' });
    const clients = [client, (await server.startSecond()).client(client.accessToken)];
    const batch = [
      make.start(run),
      ...stop.full.map((keg) => make.deliver(stop, keg)),
      make.confirm(stop),
    ];
    const answers = await Promise.all(
      Array.from({ length: 12 }, (_, n) => make.sync(clients[n % 2], batch)),
    );
    expect(new Set(answers.flat())).toEqual(new Set(['synced']));
    expect(await eventsOn(run)).toHaveLength(2);
  });
});

test('a bad record in a batch gets its own answer and holds up no other', async () => {
  const { run, stop, client } = await setUp();
  const records = [
    make.deliver(stop, stop.full[0]),
    null,
    make.issue(stop, { note: ' ' }),
    { id: randomUUID(), action: 'teleport' },
    make.deliver(stop, { id: randomUUID() }),
    make.deliver(stop, stop.full[1]),
  ];
  const { outcomes } = syncAnswerSchema.parse((await client.post('/sync', { records })).body);
  expect(outcomes.map(({ id }) => id)).toEqual(records.map((record) => record?.id ?? null));
  expect(outcomes).toMatchObject([
    { syncState: 'synced' },
    { error: 'invalid_input' },
    { error: 'invalid_input', message: 'note: Write a note for the dairy.' },
    { error: 'invalid_input' },
    { error: 'unknown_keg', message: 'Unknown keg' },
    { syncState: 'synced' },
  ]);
  expect(await eventsOn(run)).toHaveLength(2);
});

describe('two drivers and one keg', () => {
  test('a scan from before the other driver’s move is rejected, and so is a late Undo', async () => {
    const early = await setUp();
    const late = await setUp({ dairy: early.dairy });
    const [keg] = early.stop.full;
    const loaded = make.load(early.run, keg, { at: minutesFromNow(-30) });
    await early.sync(loaded);
    await late.sync(make.load(late.run, keg, { at: minutesFromNow(-10) }));
    expect(
      await early.sync(
        make.deliver(early.stop, keg, { at: minutesFromNow(-20) }),
        make.undo(loaded),
      ),
    ).toEqual(['keg_moved', 'scan_superseded']);
  });

  test('delivering the same kegs at once, in opposite orders, gives each keg to one', async () => {
    const one = await setUp();
    const other = await setUp({ dairy: one.dairy });
    for (let round = 0; round < 5; round++) {
      const kegs = await createKegs(pool, one.dairy, 40);
      const [ones, others] = await Promise.all([
        one.sync(...kegs.map((keg) => make.deliver(one.stop, keg))),
        other.sync(...kegs.toReversed().map((keg) => make.deliver(other.stop, keg))),
      ]);
      expect(ones.map((outcome) => outcome === 'synced')).toEqual(
        others.toReversed().map((outcome) => outcome !== 'synced'),
      );
    }
    const agreeing = await rows(
      `SELECT FROM keg_events e JOIN kegs k ON k.last_move_id = e.id
       JOIN stops s ON s.id = e.stop_id AND s.venue_id = k.current_venue_id WHERE k.dairy_id = $1`,
      [one.dairy.id],
    );
    expect(agreeing).toHaveLength(200);
  });
});

test('Start does not write over a cancellation that is being saved', async () => {
  const { run, sync } = await setUp({ status: 'planned' });
  let starting;
  await inTransaction(pool, async (db) => {
    await db.query("UPDATE runs SET status = 'cancelled' WHERE id = $1", [run.id]);
    starting = sync(make.start(run));
    await someoneWaitsForALock();
  });
  expect(await starting).toEqual(['run_cancelled']);
});

test('a full batch takes no more statements than a short one', async () => {
  const watched = openPool(server.database.url, { max: 1 });
  const connection = await watched.connect();
  const query = vi.spyOn(connection, 'query');
  connection.release();

  async function statementsFor(stopCount) {
    const { driver, run, stops } = await createMorning(pool, { stops: stopCount });
    const atStops = stops.flatMap((stop) => {
      const slip = make.deliver(stop, stop.full[0]);
      const scans = [make.deliver(stop, stop.full[1]), make.collect(stop, stop.empties[0])];
      return [slip, make.undo(slip), ...scans, make.issue(stop), make.confirm(stop)];
    });
    query.mockClear();
    const verdicts = await settle(watched, driver.id, [
      make.start(run),
      ...atStops,
      make.finish(run),
    ]);
    expect(verdicts.filter(({ refusal }) => refusal)).toEqual([]);
    return query.mock.calls.length;
  }
  const short = await statementsFor(1);
  expect(short).toBeGreaterThan(0);
  expect(await statementsFor((SYNC_BATCH_MAX - 2) / 6)).toBe(short);
  await watched.end();
});
