import { afterAll, describe, expect, test } from 'vitest';
import { statusOf } from '@/domain/errors';
import { snapshotSchema } from '@/domain/work/snapshot';
import { createKegs, createMorning, createVenues, minutesFromNow } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const server = await startTestServer();
const { pool, rows } = server.database;
afterAll(server.close);

async function oneByOne(client, records) {
  const outcomes = [];
  for (const record of records) {
    const { status, body } = await make.send(client, record);
    expect(status).toBe(body.error ? statusOf(body.error) : 200);
    if (!body.error) expect(body).toEqual({ id: record.id, syncState: 'synced' });
    outcomes.push(body.error ?? body.syncState);
  }
  return outcomes;
}

const placeOf = async (keg) =>
  (await rows('SELECT state, current_venue_id AS venue FROM kegs WHERE id = $1', [keg.id]))[0];
const noticesAt = (stop) =>
  rows('SELECT venue_id, delivered, collected, at FROM delivery_notices WHERE stop_id = $1', [
    stop.id,
  ]);

describe.each([
  ['by their own routes', oneByOne],
  ['by POST /sync', make.sync],
])('records sent %s', (_way, sendAll) => {
  async function setUp(details = {}) {
    const morning = await createMorning(pool, details);
    const client = await server.signIn(morning.driver);
    return {
      ...morning,
      send: (...records) => sendAll(client, records),
      accept: async (...records) =>
        expect(await sendAll(client, records)).toEqual(records.map(() => 'synced')),
      snapshot: async () =>
        snapshotSchema.parse((await client.get(`/runs?date=${morning.run.date}`)).body),
    };
  }

  test('take a run from Start to Finish, and change nothing when all are sent again', async () => {
    const { run, stops, accept, snapshot } = await setUp({ stops: 3 });
    const [first, second, third] = stops;
    const slip = make.deliver(first, second.full[0]);
    const day = [
      make.start(run),
      make.arrive(first),
      slip,
      make.undo(slip),
      ...first.full.map((keg) => make.deliver(first, keg, { lat: -37.8136276, lng: 144.9630576 })),
      make.collect(first, first.empties[0]),
      make.confirm(first),
      make.pause(run),
      make.start(run),
      make.issue(second, { kegId: second.full[0].id, scannedText: 'Café "O\'Brien" \\ 🥛' }),
      make.skip(third),
      make.finish(run),
    ];
    await accept(...day);

    const after = await snapshot();
    expect(after.runs).toMatchObject([
      { status: 'completed', startedAt: day[0].at, finishedAt: day.at(-1).at },
    ]);
    expect(after.stops.map(({ status }) => status)).toEqual(['completed', 'problem', 'skipped']);
    expect(after.stops[0].kegIdsAtVenue).toEqual(first.full.map(({ id }) => id));
    expect(after.kegEvents).toMatchObject([
      { id: slip.id, undoneAt: day[3].at, latest: false },
      { kind: 'deliver', lat: -37.8136276, lng: 144.9630576, undoneAt: null, latest: true },
      { kind: 'deliver', from: { state: 'in_transit' } },
      { kind: 'collect', from: { state: 'at_venue', currentVenueId: first.venueId } },
    ]);
    expect(after.issues).toHaveLength(2);
    expect(after.issues).toContainEqual(
      expect.objectContaining({ scannedText: 'Café "O\'Brien" \\ 🥛', kegId: second.full[0].id }),
    );
    expect(after.settledIds.toSorted()).toEqual(day.map(({ id }) => id).sort());

    await accept(...day);
    const { serverTime, kegCursor } = after;
    expect({ ...(await snapshot()), serverTime, kegCursor }).toEqual(after);
    expect(await noticesAt(first)).toHaveLength(1);
  });

  test('take a keg through load, deliver, collect, unload and load again', async () => {
    const { dairy, run, stops, accept } = await setUp({ status: 'active' });
    const [keg] = await createKegs(pool, dairy, 1, { state: 'at_dairy' });
    await rows('UPDATE stops SET venue_id = $1 WHERE id = $2', [stops[0].venueId, stops[1].id]);
    await accept(
      make.load(run, keg),
      make.deliver(stops[0], keg),
      make.collect(stops[1], keg),
      make.unload(run, keg),
      make.load(run, keg),
    );
    const trail = await rows('SELECT * FROM keg_events WHERE keg_id = $1 ORDER BY applied_order', [
      keg.id,
    ]);
    expect(trail.map((event) => `${event.from_state} ${event.kind}`)).toEqual([
      'at_dairy load',
      'in_transit deliver',
      'at_venue collect',
      'returning unload',
      'at_dairy load',
    ]);
    expect(await placeOf(keg)).toEqual({ state: 'in_transit', venue: null });
  });

  test('keep a rejected scan with its reason, and leave the keg where it was', async () => {
    const { run, stops, send } = await setUp({ status: 'active' });
    const [keg] = stops[1].empties;
    const scan = make.collect(stops[0], keg);
    expect(await send(scan)).toEqual(['wrong_venue']);
    expect(await placeOf(keg)).toEqual({ state: 'at_venue', venue: stops[1].venueId });
    expect(await rows('SELECT * FROM settled_records WHERE id = $1', [scan.id])).toMatchObject([
      {
        action: 'keg_event',
        run_id: run.id,
        stop_id: stops[0].id,
        keg_id: keg.id,
        content: scan,
        message: 'This keg is recorded at another venue.',
      },
    ]);
  });

  test('undo a load back to a venue that the driver cannot see', async () => {
    const { dairy, run, accept } = await setUp();
    const [venue] = await createVenues(pool, dairy, 1);
    const [keg] = await createKegs(pool, dairy, 1, { venue });
    const loaded = make.load(run, keg);
    const unloaded = make.unload(run, keg);
    await accept(loaded, unloaded, make.undo(unloaded), make.undo(loaded));
    const [again, onceMore] = [make.load(run, keg), make.load(run, keg)];
    await accept(again);
    await accept(make.undo(again), onceMore, make.undo(onceMore));
    expect(await placeOf(keg)).toEqual({ state: 'at_venue', venue: venue.id });
  });

  test('finish one run and start the next, but never have two active', async () => {
    const { dairy, driver, run, stops, send, snapshot } = await setUp({
      stops: 1,
      status: 'active',
    });
    const { run: next } = await createMorning(pool, { dairy, driver, date: run.date });
    expect(await send(make.start(next))).toEqual(['another_run_active']);
    expect(
      await send(make.finish(run), make.skip(stops[0]), make.finish(run), make.start(next)),
    ).toEqual(['stops_remaining', 'synced', 'synced', 'synced']);
    expect((await snapshot()).runs).toMatchObject([
      { id: run.id, status: 'completed' },
      { id: next.id, status: 'active' },
    ]);
  });

  test('keep the deliveries of a run that was cancelled meanwhile', async () => {
    const { run, stops, send, snapshot } = await setUp({ stops: 1, status: 'cancelled' });
    const [stop] = stops;
    expect(
      await send(
        make.start(run),
        make.deliver(stop, stop.full[0]),
        make.confirm(stop),
        make.finish(run),
      ),
    ).toEqual(['run_cancelled', 'synced', 'synced', 'run_cancelled']);
    expect(await placeOf(stop.full[0])).toEqual({ state: 'at_venue', venue: stop.venueId });
    expect(await noticesAt(stop)).toHaveLength(1);
    expect((await snapshot()).runs[0].status).toBe('cancelled');
  });

  test('write one notice at the first Confirm, and none for a scan or a silent delivery', async () => {
    const { stops, accept } = await setUp({ status: 'active' });
    const [told, silent] = stops;
    await accept(make.deliver(told, told.full[0]));
    expect(await noticesAt(told)).toEqual([]);

    const first = make.confirm(told, { delivered: 1, note: 'Fridge full' });
    await accept(first, make.issue(told), make.confirm(told));
    await accept(make.confirm(silent, { silent: true }), make.issue(silent), make.confirm(silent));
    expect(await noticesAt(told)).toEqual([
      { venue_id: told.venueId, delivered: 1, collected: 1, at: first.at },
    ]);
    expect(await noticesAt(silent)).toEqual([]);
    expect(await rows('SELECT type, note FROM issues WHERE id = $1', [first.id])).toEqual([
      { type: 'other', note: 'Fridge full' },
    ]);
  });

  test('bring a future time back to now, and still know the record again', async () => {
    const { stops, accept, snapshot } = await setUp({ status: 'active' });
    const before = minutesFromNow(0);
    const scan = make.deliver(stops[0], stops[0].full[0], { at: minutesFromNow(600) });
    await accept(scan);
    await accept(scan);
    const {
      kegEvents,
      stops: [stop],
      serverTime,
    } = await snapshot();
    expect(kegEvents).toHaveLength(1);
    expect(before <= kegEvents[0].at && kegEvents[0].at <= serverTime).toBe(true);
    expect(stop.arrivedAt).toBe(kegEvents[0].at);
  });

  test('know nothing of a colleague’s run or another dairy’s keg', async () => {
    const { dairy, run, stops, send } = await setUp({ status: 'active' });
    const colleague = await setUp({ dairy, status: 'active' });
    const [theirStop] = colleague.stops;
    const theirScan = make.deliver(theirStop, theirStop.full[0]);
    await colleague.accept(theirScan);
    const [foreignKeg] = (await createMorning(pool)).stops[0].full;

    expect(
      await send(
        make.pause(colleague.run),
        make.confirm(theirStop),
        make.deliver({ ...theirStop, runId: run.id }, stops[0].full[0]),
        make.undo(theirScan),
        make.load(run, foreignKeg),
        make.issue(stops[0], { kegId: foreignKeg.id }),
      ),
    ).toEqual([
      'unknown_run',
      'unknown_stop',
      'unknown_stop',
      'unknown_scan',
      'unknown_keg',
      'unknown_keg',
    ]);
  });
});
