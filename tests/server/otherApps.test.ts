/** The platform's other apps write to the same tables, in their own time and their own way. */
import { afterAll, expect, test } from 'vitest';
import { inTransaction } from '@/server/db/transaction';
import { createDairy, createMorning, minutesFromNow } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const server = await startTestServer();
const { pool, rows } = server.database;
afterAll(server.close);

const waiting = () =>
  rows(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
const correct = (keg, state) =>
  rows(
    "INSERT INTO keg_corrections (keg_id, to_state, reason) VALUES ($1, $2, 'Seen') RETURNING *",
    [keg.id, state],
  );

async function setUp() {
  const { driver, run, stops } = await createMorning(pool, { status: 'active' });
  const [stop] = stops;
  return { driver, run, stop, keg: stop.full[0], client: await server.signIn(driver) };
}

test('a scan behind a transaction that was left open gets 503, and leaves no session waiting', async () => {
  const { run, stop, keg, client } = await setUp();
  const scan = make.deliver(stop, keg);
  await inTransaction(pool, async (db) => {
    await db.query('SELECT FROM runs WHERE id = $1 FOR UPDATE', [run.id]);
    expect((await make.send(client, scan)).status).toBe(503);
    expect(await waiting()).toEqual([]);
  });
  expect((await make.send(client, scan)).status).toBe(200);
});

test('a driver who was moved in the middle of a run can start one at their new dairy', async () => {
  const { driver, client } = await setUp();
  const dairy = await createDairy(pool);
  await rows('UPDATE drivers SET dairy_id = $2 WHERE id = $1', [driver.id, dairy.id]);
  const { run } = await createMorning(pool, { dairy, driver: { ...driver, dairyId: dairy.id } });
  expect(await make.sync(client, [make.start(run)])).toEqual(['synced']);
});

test('inserting a correction moves the keg, past the reach of Undo and older scans', async () => {
  const { run, stop, keg, client } = await setUp();
  const scan = make.deliver(stop, keg);
  await make.sync(client, [scan]);

  expect(await correct(keg, 'at_dairy')).toMatchObject([
    { from_state: 'at_venue', from_venue_id: stop.venueId },
  ]);
  const late = [make.undo(scan), make.load(run, keg, { at: minutesFromNow(-5) })];
  expect(await make.sync(client, late)).toEqual(['scan_superseded', 'keg_moved']);
  expect(await rows('SELECT state, current_venue_id FROM kegs WHERE id = $1', [keg.id])).toEqual([
    { state: 'at_dairy', current_venue_id: null },
  ]);
});

test('a correction that has to wait for another move comes after it in the trail', async () => {
  const { keg } = await setUp();
  let later;
  const earlier = await inTransaction(pool, async (db) => {
    await db.query('SELECT FROM kegs WHERE id = $1 FOR NO KEY UPDATE', [keg.id]);
    later = correct(keg, 'retired');
    await expect.poll(waiting).toHaveLength(1);
    await db.query("UPDATE kegs SET state = 'returning' WHERE id = $1", [keg.id]);
    return (await db.query("SELECT nextval('keg_trail_order')")).rows[0].nextval;
  });
  const [{ from_state, applied_order }] = await later;
  expect(from_state).toBe('returning');
  expect(applied_order).toBeGreaterThan(earlier);
});

test('an endless window, which no phone could show, is refused when it is written', async () => {
  const { stop } = await setUp();
  await expect(
    rows("UPDATE stops SET window_end = 'infinity' WHERE id = $1", [stop.id]),
  ).rejects.toThrow('stops_window_check');
});
