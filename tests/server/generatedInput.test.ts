/** Takes a good request for every route and socket event, and spoils a field or two at random. */
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { RECORD_ROUTES } from '@/domain/work/records';
import { conversationOf, openSocket } from '@/tests/support/chat';
import { createMorning } from '@/tests/support/fixtures';
import { filesIn, makeJpeg, photoFields, postPhoto } from '@/tests/support/photos';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const server = await startTestServer();
afterAll(server.close);
const { pool, rows } = server.database;
const { dairy, driver, run, stops } = await createMorning(pool, { stops: 3, status: 'active' });
const client = await server.signIn(driver);
const conversationId = await conversationOf(pool, driver, dairy.contactId);
const jpeg = await makeJpeg();
const photoId = (await postPhoto(client, { conversationId })).body.id;
const loaded = make.load(run, stops[2].full[0]);
await make.send(client, loaded);

const now = () => new Date().toISOString();
const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const escaped = (value) => encodeURIComponent(asText(value).toWellFormed());
const pathOf = (route, fields) => route.replace(/:(\w+)/g, (_, name) => escaped(fields[name]));
const statusOf = async (answer) => (await answer).status;

const get = (route) => (fields) => statusOf(client.get(pathOf(route, fields)));
const post = (route) => (fields) => statusOf(client.post(pathOf(route, fields), fields));
const inBatch = (route, list) => async (item) => {
  const { status, body } = await client.post(route, { [list]: [item] });
  return status === 200 && (body.outcomes ?? body.rejected)[0]?.error ? 422 : status;
};
const tus =
  (method, body?) =>
  ({ id, type, ...rest }) => {
    const headers = Object.fromEntries(
      Object.entries(rest).map(([name, value]) => [name, escaped(value)]),
    );
    headers['upload-metadata'] = `id ${Buffer.from(asText(id)).toString('base64')}`;
    if (body) headers['content-type'] = escaped(type).replace('%2F', '/').replace('%2B', '+');
    const path = method === 'POST' ? '/photo-uploads' : `/photo-uploads/${escaped(id)}`;
    return statusOf(client.request(method, path, body, headers));
  };
async function overSocket(frame) {
  const { ask, socket } = await openSocket(server, client.accessToken);
  const answer = await ask(frame);
  socket.close();
  return answer.status ?? 200;
}
const asForm = (fields) =>
  statusOf(
    postPhoto(
      client,
      Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, asText(value)])),
      jpeg,
    ),
  );

const upload = { id: randomUUID(), 'tus-resumable': '1.0.0' };
const route = (send, path, good) => [path, good, send(path)];
const record = (good) => route(post, RECORD_ROUTES[good().action], good);

const REQUESTS = [
  route(post, '/auth/login', () => ({ email: driver.email, password: driver.password })),
  route(post, '/auth/refresh', () => ({ refreshToken: client.refreshToken })),
  route(post, '/auth/logout', () => ({ refreshToken: client.refreshToken })),
  [
    '/me',
    () => ({ token: client.accessToken }),
    ({ token }) => statusOf(server.client(escaped(token)).get('/me')),
  ],
  route(get, '/health?:name=:value', () => ({ name: 'a', value: 1 })),
  route(get, '/runs?date=:date&keep=:keep&kegCursor=:cursor', () => ({
    date: run.date,
    keep: run.id,
    cursor: '',
  })),
  route(get, '/history/stats?days=:days', () => ({ days: 7 })),
  route(get, '/history/runs?before=:before', () => ({ before: run.date })),
  route(get, '/conversations?:name=:value', () => ({ name: 'a', value: 1 })),
  route(get, '/conversations/:id/messages?:side=:at', () => ({
    id: conversationId,
    side: 'after',
    at: now(),
  })),
  route(post, '/conversations/:id/read', () => ({ id: conversationId, upTo: now() })),
  route(get, '/runs/:id/route?lat=:lat&lng=:lng&stopId=:stopId', () => ({
    id: run.id,
    lat: -37.8,
    lng: 144.9,
    stopId: stops[0].id,
  })),
  ...[make.pause, make.start, make.finish].map((good) => record(() => good(run))),
  ...[make.skip, make.arrive, make.issue, make.confirm].map((good) => record(() => good(stops[0]))),
  record(() => make.deliver(stops[1], stops[1].full[0], { lat: -37.8, lng: 144.9 })),
  record(() => make.undo(loaded)),
  route(post, '/sync', () => ({ records: [] })),
  route(post, '/pings/batch', () => ({ pings: [] })),
  ['a record in /sync', () => make.issue(stops[0]), inBatch('/sync', 'records')],
  [
    'a ping',
    () => ({ runId: run.id, lat: -37.8, lng: 144.9, speed: 1, heading: 2, at: now() }),
    inBatch('/pings/batch', 'pings'),
  ],
  ['/photos', () => photoFields(jpeg, { conversationId, stopId: '', issueId: '' }), asForm],
  route(get, '/photos/:id', () => ({ id: photoId })),
  [
    'DELETE /photos/:id',
    () => ({ id: photoId }),
    ({ id }) => statusOf(client.delete(`/photos/${escaped(id)}`)),
  ],
  ['POST /photo-uploads', () => ({ ...upload, 'upload-length': 100 }), tus('POST')],
  ['HEAD /photo-uploads/:id', () => upload, tus('HEAD')],
  [
    'PATCH /photo-uploads/:id',
    () => ({ ...upload, 'upload-offset': 0, type: 'application/offset+octet-stream' }),
    tus('PATCH', jpeg.subarray(0, 10)),
  ],
  route(post, '/photo-uploads/:id/finish', () => photoFields(jpeg, { stopId: stops[1].id })),
  [
    'message.send',
    () => ({
      type: 'message.send',
      conversationId,
      clientId: randomUUID(),
      body: 'Hello',
      photoPath: null,
    }),
    overSocket,
  ],
  ['a heartbeat', () => ({ type: 'ping' }), overSocket],
];

const anyValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    '\0',
    '\ud83e',
    '../../x',
    "'); --",
    '__proto__',
    'a'.repeat(3000),
  ),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.maxSafeInteger(),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

// A rejected record is logged with its reason, which is the one thing that a refusal may write.
const tables = await rows(
  "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'settled_records'",
);
const digests = tables.map(
  ({ tablename }) =>
    `(SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${tablename} t) AS ${tablename}`,
);
const everythingStored = async () => [
  await rows(`SELECT ${digests}`),
  // The unfinished bytes of a refused upload are meant to go.
  (await filesIn(server.settings.photoDir)).filter((path) => !path.startsWith('incoming/')),
];

test.each(REQUESTS)(
  '%s never fails, and changes nothing when it refuses',
  async (_name, good, send) => {
    // Or the spoilt ones would be turned away before they reached anything.
    expect([400, 401, 404, 422]).not.toContain(await send(good()));

    const faults = fc.dictionary(fc.constantFrom(...Object.keys(good())), anyValue, {
      minKeys: 1,
      maxKeys: 2,
    });
    const holds = fc.asyncProperty(faults, async (spoilt) => {
      const before = await everythingStored();
      const status = await send({ ...good(), ...spoilt });
      expect(status).toBeLessThan(500);
      if (status >= 400) expect(await everythingStored()).toEqual(before);
    });
    await fc.assert(holds, { seed: 7, numRuns: 80 });
  },
);
