import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { errorBodySchema } from '@/domain/errors';
import { NOTE_MAX_LENGTH, routeOf, SYNC_BATCH_MAX } from '@/domain/work/records';
import { JSON_BYTES_MAX } from '@/server/http/input';
import { createMorning } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const server = await startTestServer();
const { pool, rows } = server.database;
const { driver, run, stops } = await createMorning(pool, { status: 'active' });
const client = await server.signIn(driver);
afterAll(server.close);

const [stop] = stops;
const JSON_TYPE = { 'content-type': 'application/json' };
const everyKind = () => [
  ...[make.start, make.pause, make.finish].map((record) => record(run)),
  ...[make.arrive, make.skip, make.undo].map((record) => record(stop)),
  make.deliver(stop, stop.full[0], { lat: -37.8, lng: 144.9 }),
  make.issue(stop, { kegId: null, scannedText: null, keepOpen: true }),
  make.confirm(stop, { note: null, silent: true }),
];
const POSTS = [
  '/auth/login',
  '/auth/refresh',
  '/auth/logout',
  '/sync',
  ...everyKind().map(routeOf),
];

/** Every accepted or rejected record is in the ledger, so an unchanged one means no change. */
async function expectRefused(ask, status) {
  const before = await rows('SELECT count(*) FROM settled_records');
  const answer = await ask();
  expect(answer.status, JSON.stringify(answer.body)).toBe(status);
  expect(await rows('SELECT count(*) FROM settled_records')).toEqual(before);
  return errorBodySchema.parse(answer.body).message;
}

describe('every POST refuses a body that is', () => {
  const gzip = { ...JSON_TYPE, 'content-encoding': 'gzip' };
  const huge = JSON.stringify({ note: 'a'.repeat(JSON_BYTES_MAX) });
  test.each([
    ['cut short', '{"id": "', JSON_TYPE, 400],
    ['a bare value', 'null', JSON_TYPE, 400],
    ['in an unknown charset', '{}', { 'content-type': 'application/json; charset=koi8' }, 400],
    ['not the gzip that it claims', '{}', gzip, 400],
    ['too large', huge, JSON_TYPE, 413],
    ['too large once unpacked', gzipSync(huge), gzip, 413],
    ['missing', undefined, {}, 422],
    ['not marked as JSON', '{}', { 'content-type': 'text/plain' }, 422],
    ['a list', '[1]', JSON_TYPE, 422],
    ['nested deeply', '['.repeat(4000) + ']'.repeat(4000), JSON_TYPE, 422],
  ])('%s', async (_fault, body, headers, status) => {
    for (const path of POSTS) await expectRefused(() => client.post(path, body, headers), status);
  });
});

test('nesting is refused even in a field that would be ignored', async () => {
  const deep = '['.repeat(200_000) + ']'.repeat(200_000);
  const body = JSON.stringify(make.issue(stop)).replace(/}$/, `,"extra":${deep}}`);
  expect(await expectRefused(() => client.post('/issues', body, JSON_TYPE), 422)).toMatch(/nest/);
});

test.each([
  ['id', 'not-a-uuid'],
  ['at', '2026-02-30T00:00:00Z'],
  ['at', '0000-01-01T00:00:00Z'],
  ['at', '9999-12-31T23:59:59-23:59'],
  ['at', '2026-01-01T04:00:00'],
  ['type', 'late'],
  ['note', ''],
  ['note', 'a'.repeat(NOTE_MAX_LENGTH + 1)],
  ['note', 'nul \0'],
  ['scannedText', 'half a pair \ud83e'],
  ['keepOpen', 'yes'],
])('a bad %s is named in the answer (%#)', async (field, value) => {
  const ask = () => make.send(client, make.issue(stop, { [field]: value }));
  expect(await expectRefused(ask, 422)).toMatch(new RegExp(`^${field}: `));
});

test.each([
  ['/runs', 422],
  ['/runs?date=7/1/2027', 422],
  ['/runs?date=2027-02-30', 422],
  ['/runs?date=0000-01-01', 422],
  ['/runs?date=2027-01-07&date=2027-01-08', 422],
  ['/runs?date=2027-01-07&keep=1,2', 422],
  ['/venues', 404],
])('GET %s gives %i', async (path, status) => {
  await expectRefused(() => client.get(path), status);
});

test('a bad id in the path is refused', async () => {
  await expectRefused(() => client.post('/runs/7/pause', make.pause(run)), 422);
  await expectRefused(() => client.post('/runs/%E0%A4%A/pause', make.pause(run)), 400);
});

test('the largest batch that a phone can make fits, and one more record does not', async () => {
  const longest = () =>
    make.issue(stop, { note: '\u0001'.repeat(NOTE_MAX_LENGTH), scannedText: '\u0001'.repeat(200) });
  const records = Array.from({ length: SYNC_BATCH_MAX }, longest);
  await expectRefused(() => client.post('/sync', { records: [...records, longest()] }), 422);
  expect(new Set(await make.sync(client, records))).toEqual(new Set(['synced']));
});

test('whatever one field of a record holds, the record gets an answer of its own', async () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.maxSafeInteger(),
    fc.uuid(),
    fc.date(),
    fc.date({ min: new Date(0), max: new Date('9999-12-31') }),
  );
  const spoilt = fc.tuple(fc.nat(8), fc.nat(), value).map(([kind, field, replacement]) => {
    const record = everyKind()[kind];
    const fields = Object.keys(record);
    return { ...record, [fields[field % fields.length]]: replacement };
  });
  await fc.assert(
    fc.asyncProperty(fc.array(spoilt, { minLength: 50, maxLength: 100 }), async (records) => {
      expect(await make.sync(client, records)).toHaveLength(records.length);
      expect((await client.get(`/runs?date=${run.date}`)).status).toBe(200);
    }),
    { seed: 4, numRuns: 30 },
  );
});
