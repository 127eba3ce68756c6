import { afterAll, expect, test } from 'vitest';
import { inTransaction } from '@/server/db/transaction';
import { createDatabase } from '@/tests/support/database';
import { startDatabaseProxy } from '@/tests/support/databaseProxy';
import { createMorning } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const database = await createDatabase();
const { pool, rows } = database;
const proxy = await startDatabaseProxy(database.url);
const server = await startTestServer({ database, databaseUrl: proxy.url });
afterAll(async () => {
  await server.close();
  await proxy.close();
  await database.drop();
});

const visitor = server.client();
const UNAVAILABLE = { status: 503, body: { error: 'unavailable' } };
const WAITING = "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

async function setUp() {
  const { driver, run, stops } = await createMorning(pool, { status: 'active' });
  const scan = make.deliver(stops[0], stops[0].full[0]);
  const client = await server.signIn(driver);
  const saved = () => rows('SELECT FROM keg_events WHERE run_id = $1', [run.id]);

  /** Does `mishap` while the scan's transaction is under way, held up by a lock on its keg. */
  async function scanDuring(mishap) {
    let answer;
    await inTransaction(pool, async (db) => {
      await db.query('SELECT FROM kegs WHERE id = $1 FOR UPDATE', [scan.kegId]);
      answer = make.send(client, scan);
      await expect.poll(() => rows(`SELECT FROM ${WAITING}`)).toHaveLength(1);
      await mishap();
    });
    return answer;
  }
  return { driver, run, scan, client, saved, scanDuring };
}

test('with no database every route says 503, and all work again when it returns', async () => {
  const { driver, run, scan, client, saved } = await setUp();
  const asks = [
    () => visitor.get('/health'),
    () => visitor.post('/auth/login', driver),
    () => visitor.post('/auth/refresh', { refreshToken: client.refreshToken }),
    () => client.get('/me'),
    () => client.get(`/runs?date=${run.date}`),
    () => make.send(client, scan),
  ];
  proxy.cut();
  for (const ask of asks) expect(await ask()).toMatchObject(UNAVAILABLE);
  expect((await visitor.request('HEAD', '/health')).status).toBe(204);
  expect(await saved()).toHaveLength(0);
  for (const secret of [driver.password, client.accessToken, client.refreshToken]) {
    expect(server.logs.join('')).not.toContain(secret);
  }

  proxy.restore();
  for (const ask of asks) expect((await ask()).status).toBe(200);
  expect(await saved()).toHaveLength(1);
});

test.each([
  ['the link is cut', () => proxy.cut()],
  ['PostgreSQL ends the session', () => rows(`SELECT pg_terminate_backend(pid) FROM ${WAITING}`)],
])('a write under way when %s gets 503, and lands once when sent again', async (_what, mishap) => {
  const { scan, client, saved, scanDuring } = await setUp();
  expect(await scanDuring(mishap)).toMatchObject(UNAVAILABLE);
  expect(await saved()).toHaveLength(0);

  proxy.restore();
  expect((await make.send(client, scan)).status).toBe(200);
  expect(await saved()).toHaveLength(1);
});

test('a read-only database, as after a failover, is not called healthy', async () => {
  const { scan, client } = await setUp();
  const url = new URL(database.url);
  url.searchParams.set('options', '-c default_transaction_read_only=on');
  const standby = await server.startSecond({ databaseUrl: url.href });
  expect(await standby.client().get('/health')).toMatchObject(UNAVAILABLE);
  expect(await make.send(standby.client(client.accessToken), scan)).toMatchObject(UNAVAILABLE);
});

test('shutting down turns new requests away and finishes the one under way', async () => {
  const { saved, scanDuring } = await setUp();
  let stopping;
  const answer = await scanDuring(async () => {
    stopping = server.stop(60_000);
    await expect(visitor.get('/health')).rejects.toThrow('fetch failed');
  });
  await stopping;
  expect(answer.status).toBe(200);
  expect(await saved()).toHaveLength(1);

  await server.restart();
  expect((await visitor.get('/health')).body).toEqual({ status: 'ok' });
});
