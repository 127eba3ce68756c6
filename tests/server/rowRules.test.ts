/**
 * Unfiltered queries as a driver, on whatever tables the database has.
 * A new table fails here until it has row rules and `workADay` gives it a row.
 */
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { asDriver } from '@/server/db/asDriver';
import { openPool } from '@/server/db/pool';
import { createDairy, createMorning, createVenues } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const server = await startTestServer();
const { pool, rows } = server.database;
afterAll(server.close);

const DENIED = '42501';
const tables = await rows(`
  SELECT relname AS name, relrowsecurity AS guarded FROM pg_class
  WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm') ORDER BY 1`);

/** Has a new driver leave rows in every table, and gives all that are new, table by table. */
const seen = new Set();
async function workADay(dairy) {
  const { driver, run, stops } = await createMorning(pool, { dairy, stops: 1 });
  const [stop] = stops;
  const [keg] = stop.empties;
  const problem = make.issue(stop, { kegId: keg.id });
  await createVenues(pool, dairy, 1);
  await make.sync(await server.signIn(driver), [
    make.collect(stop, keg),
    problem,
    make.confirm(stop),
  ]);
  const [chat] = await rows('SELECT id FROM conversations WHERE driver_id = $1', [driver.id]);

  const owned = { driver_id: driver.id, dairy_id: dairy.id };
  const photo = () => ({
    ...owned,
    id: randomUUID(),
    storage_path: randomUUID(),
    sha256: '',
    taken_at: problem.at,
  });
  for (const [table, row] of [
    ['photos', { ...photo(), stop_id: stop.id, issue_id: problem.id }],
    ['photos', { ...photo(), conversation_id: chat.id }],
    ['messages', { conversation_id: chat.id, sender_id: driver.id, body: 'On my way' }],
    [
      'position_pings',
      { driver_id: driver.id, run_id: run.id, lat: -37, lng: 144, at: problem.at },
    ],
    ['keg_corrections', { keg_id: keg.id, to_state: 'at_dairy', reason: 'Found' }],
  ]) {
    await rows(...insertion(table, row));
  }

  const added = {};
  for (const { name } of tables) {
    added[name] = (await rows(`TABLE ${name}`)).filter((row) => !seen.has(JSON.stringify(row)));
    for (const row of added[name]) seen.add(JSON.stringify(row));
  }
  return { dairy, driver, stop, rows: added };
}

function insertion(table, row, columns = Object.keys(row)) {
  const source = `SELECT ${columns} FROM jsonb_populate_record(NULL::${table}, $1)`;
  return [`INSERT INTO ${table} (${columns}) ${source} ON CONFLICT DO NOTHING`, [row]];
}

const stranger = await workADay(await createDairy(pool));
const colleague = await workADay(await createDairy(pool));
const me = await workADay(colleague.dairy);

/** Of the rows that are not the driver's own, only the dairy, its contact and its kegs. */
function visibleIn(table) {
  const inDairy = [...colleague.rows[table], ...me.rows[table]];
  if (table === 'dairies' || table === 'kegs') return inDairy;
  if (table === 'venues') return inDairy.filter(({ id }) => id === me.stop.venueId);
  if (table !== 'contacts') return me.rows[table];
  return inDairy.filter(({ role, venue_id }) => role === 'dairy' || venue_id === me.stop.venueId);
}
const CLOSED = ['keg_corrections', 'logins', 'migrations', 'refresh_tokens', 'request_grants'];

/** Gives the result or the error's SQLSTATE, and keeps no change. */
async function attempt(sql, values = [], driverId = me.driver.id) {
  const db = await pool.connect();
  try {
    await db.query('BEGIN');
    await db.query('SELECT act_as_driver($1)', [driverId]);
    return await db.query(sql, values).catch(({ code }) => code);
  } finally {
    await db.query('ROLLBACK');
    db.release();
  }
}

async function columnsWith(privilege, table) {
  const found = await rows(
    `SELECT attname FROM pg_attribute WHERE attrelid = $1::regclass AND attnum > 0
       AND has_column_privilege(request_role(), attrelid, attnum, $2)`,
    [table, privilege],
  );
  return found.map(({ attname }) => attname);
}

describe.each(tables)('$name', ({ name, guarded }) => {
  const others = [...stranger.rows[name], ...colleague.rows[name]];

  test('has row rules, and shows a driver only what is theirs to see', async () => {
    expect(guarded).toBe(true);
    expect(others).not.toEqual([]);
    const result = await attempt(`SELECT * FROM ${name}`);
    if (CLOSED.includes(name)) return expect(result).toBe(DENIED);
    expect(new Set(result.rows)).toEqual(new Set(visibleIn(name)));
    expect((await attempt(`SELECT * FROM ${name}`, [], null)).rows).toEqual([]);
  });

  test('lets a driver remove nothing, and change only what they see', async () => {
    expect(await attempt(`DELETE FROM ${name}`)).toBe(DENIED);
    expect(await attempt(`TRUNCATE ${name} CASCADE`)).toBe(DENIED);

    const columns = await columnsWith('UPDATE', name);
    expect(
      columns.filter((column) => /^(|driver_|dairy_|run_|stop_|venue_|keg_)id$/.test(column)),
    ).toEqual([]);
    if (columns.length === 0) return;
    const values = `SELECT ${columns} FROM jsonb_populate_record(NULL::${name}, $1)`;
    const result = await attempt(`UPDATE ${name} SET (${columns}) = (${values})`, [
      name === 'photos' ? { removed_at: new Date() } : me.rows[name][0],
    ]);
    expect(result.rowCount).toBe(visibleIn(name).length);
  });

  test('takes no new row that belongs to anyone else or hangs from their rows', async () => {
    const columns = await columnsWith('INSERT', name);
    const insert = (row) =>
      attempt(...insertion(name, row, columns.length > 0 ? columns : undefined));
    for (const theirs of others) expect(await insert(theirs)).toBe(DENIED);
    if (columns.length === 0) return;

    const sharedIds = [me.dairy, ...visibleIn('kegs')].map(({ id }) => id);
    const theirParents = others
      .flatMap(Object.entries)
      .filter(([column, id]) => column.endsWith('_id') && id && !sharedIds.includes(id));
    for (const own of me.rows[name].map((row) => ({ ...row, id: randomUUID() }))) {
      expect(await insert(own)).toMatchObject({ command: 'INSERT' });
      for (const [column, id] of theirParents) {
        expect(await insert({ ...own, [column]: id }), column).toBe(DENIED);
      }
    }
  });
});

test('a keg can be left at a venue on the driver’s runs and at no other', async () => {
  const leaveAt = ({ stop }) =>
    attempt("UPDATE kegs SET state = 'at_venue', current_venue_id = $1", [stop.venueId]);
  expect((await leaveAt(me)).rowCount).toBe(visibleIn('kegs').length);
  expect(await leaveAt(colleague)).toBe(DENIED);
  expect(await leaveAt(stranger)).toBe(DENIED);
});

test('a driver who moves to another dairy sees nothing more of the old one', async () => {
  const { id } = await createDairy(pool);
  await rows('UPDATE drivers SET dairy_id = $1 WHERE id = $2', [id, stranger.driver.id]);
  for (const { name } of tables.filter(({ name }) => !CLOSED.includes(name))) {
    const { rows: visible } = await attempt(`SELECT * FROM ${name}`, [], stranger.driver.id);
    for (const old of stranger.rows[name]) expect(visible, name).not.toContainEqual(old);
  }
});

test('a request runs under a powerless role, which its connection then forgets', async () => {
  const lone = openPool(server.database.url, { max: 1 });
  const who = async (db) =>
    (
      await db.query(`
        SELECT current_driver_id() AS driver, rolname = request_role() AS restricted,
          rolsuper OR rolbypassrls OR rolcanlogin OR oid IN (SELECT relowner FROM pg_class) AS powerful
        FROM pg_roles WHERE rolname = current_user`)
    ).rows[0];
  expect(await asDriver(lone, me.driver.id, who)).toEqual({
    driver: me.driver.id,
    restricted: true,
    powerful: false,
  });
  expect(await who(lone)).toMatchObject({ driver: null, restricted: false });
  await lone.end();
});

test('each function that runs as the owner fixes its search path and is not public', async () => {
  const definers = await rows(`
    SELECT DISTINCT proconfig[1] AS setting, has_function_privilege('public', oid, 'EXECUTE') AS open
    FROM pg_proc WHERE prosecdef AND pronamespace = 'public'::regnamespace`);
  expect(definers).toEqual([{ setting: 'search_path=public, pg_temp', open: false }]);
});
