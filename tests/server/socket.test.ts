import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { FRAME_BYTES_MAX, FRAMES_MAX, SOCKETS_PER_DRIVER_MAX } from '@/server/messages/sockets';
import { deactivateDriver } from '@/server/operator/accounts';
import { numbered, openSocket, reply, savedBodies } from '@/tests/support/chat';
import { connectedDriver } from '@/tests/support/chatRig';
import { startDatabaseProxy } from '@/tests/support/databaseProxy';
import { postPhoto } from '@/tests/support/photos';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer();
afterAll(server.close);
const { pool } = server.database;

test('a message is acked, and a reply from another process arrives live, for its driver alone', async () => {
  const { line, withDairy } = await connectedDriver(server);
  const other = await connectedDriver(server);
  const clientId = randomUUID();
  const ack = await line.say(withDairy, '  Running late 🥛 <b>sorry</b>\n', { clientId });
  expect(ack).toEqual({ type: 'message.ack', clientId, sentAt: expect.any(String) });
  await reply(pool, withDairy, 'No worries');

  await expect.poll(() => line.ofType('unread.update').at(-1)?.unread).toBe(1);
  expect(line.ofType('message.new')).toMatchObject([
    { previousSentAt: null, message: { clientId, body: 'Running late 🥛 <b>sorry</b>' } },
    { previousSentAt: ack.sentAt, message: { clientId: null, body: 'No worries' } },
  ]);
  await other.line.ask({ type: 'ping' });
  expect(other.line.frames).toEqual([{ type: 'ready' }, { type: 'pong' }]);
});

test('both of two instances pass on every message, and a clientId sent to each makes one', async () => {
  const { line, token, withDairy } = await connectedDriver(server);
  const second = await server.startSecond();
  onTestFinished(() => second.stop());
  const elsewhere = await openSocket(second, token);

  const clientId = randomUUID();
  const acks = await Promise.all(
    [line, elsewhere, line].map((either) => either.say(withDairy, 'Once', { clientId })),
  );
  await reply(pool, withDairy, ...numbered(230));

  expect(acks).toEqual(Array(3).fill({ type: 'message.ack', clientId, sentAt: acks[0].sentAt }));
  await expect.poll(line.heard).toEqual(['Once', ...numbered(230)]);
  await expect.poll(elsewhere.heard).toEqual(line.heard());
});

test('a clientId can’t be used again for other content', async () => {
  const { line, withDairy, withVenue } = await connectedDriver(server);
  const clientId = randomUUID();
  await line.say(withDairy, 'First', { clientId });
  const refused = { type: 'error', status: 409, error: 'id_reused', clientId };
  expect(await line.say(withDairy, 'Second', { clientId })).toMatchObject(refused);
  expect(await line.say(withVenue, 'First', { clientId })).toMatchObject(refused);
});

test('photoPath must name the sender’s own photo, taken for that conversation', async () => {
  const { line, client, withDairy, withVenue } = await connectedDriver(server);
  const other = await connectedDriver(server);
  const upload = async (from, conversationId) =>
    (await postPhoto(from, { conversationId })).body.storagePath;
  const wrong = [
    await upload(other.client, other.withDairy),
    await upload(client, withVenue),
    'none.jpg',
  ];

  for (const photoPath of wrong) {
    expect(await line.say(withDairy, '', { photoPath })).toMatchObject({ error: 'unknown_photo' });
  }
  await line.say(withDairy, '', { photoPath: await upload(client, withDairy) });
  expect(await savedBodies(pool, withDairy)).toEqual(['photo']);
});

test('the socket and the conversation outlive each refused frame', async () => {
  const { line, withDairy } = await connectedDriver(server);
  const good = {
    type: 'message.send',
    conversationId: withDairy,
    clientId: randomUUID(),
    body: 'Hi',
  };
  const notText = fc.sample(
    fc.jsonValue().filter((value) => typeof value !== 'string'),
    { seed: 11, numRuns: 20 },
  );
  const bad = [
    ...['', 'hello', '{"type":', '['.repeat(20_000) + ']'.repeat(20_000), ...notText],
    Buffer.from(JSON.stringify(good)),
    { type: 'message.new' },
    ...['', ' \n ', 'a\0b', '\ud83d', 'x'.repeat(2001)].map((body) => ({ ...good, body })),
    ...Object.keys(good).flatMap((field) => notText.map((value) => ({ ...good, [field]: value }))),
  ];
  for (const frame of bad) {
    expect(await line.ask(frame)).toMatchObject({
      type: 'error',
      status: expect.toBeOneOf([400, 422]),
    });
  }
  expect(await line.ask(good)).toMatchObject({ type: 'message.ack' });
  expect(await savedBodies(pool, withDairy)).toEqual(['Hi']);
});

test('a frame that is too large, or too many of them, ends only that socket', async () => {
  const [large, flood, calm] = await Promise.all([1, 2, 3].map(() => connectedDriver(server)));
  large.line.socket.send('x'.repeat(FRAME_BYTES_MAX + 1));
  for (let sent = 0; sent <= FRAMES_MAX.points; sent++) flood.line.socket.send('{"type":"ping"}');

  expect(await large.line.closed).toBe(1009);
  expect(await flood.line.closed).toBe(4429);
  expect(await calm.line.ask({ type: 'ping' })).toEqual({ type: 'pong' });
});

test('past a driver’s limit of sockets, the oldest gives way', async () => {
  const { line, token } = await connectedDriver(server);
  const others = await Promise.all(
    numbered(SOCKETS_PER_DRIVER_MAX).map(() => openSocket(server, token)),
  );
  expect(await line.closed).toBe(4429);
  for (const other of others) expect(await other.ask({ type: 'ping' })).toEqual({ type: 'pong' });
});

test('a socket needs a good token, ends when that expires, and never has it logged', async () => {
  const { driver } = await connectedDriver(server);
  const brief = await server.mintToken(driver.id, 3);
  for (const token of [brief, '', 'nonsense', await server.mintToken(driver.id, -1)]) {
    const line = await openSocket(server, token);
    expect(await line.closed).toBe(4401);
    expect(line.frames.at(-1)).toMatchObject({ type: 'error', error: 'session_expired' });
    if (token !== brief) expect(line.frames).toHaveLength(1);
  }
  expect(server.logs.join()).not.toContain(brief);
});

test('deactivation ends an idle socket, and no other opens', async () => {
  const { line, driver, token } = await connectedDriver(server);
  await line.ask({ type: 'ping' });
  await deactivateDriver(pool, driver.email);

  expect(await line.closed).toBe(4403);
  expect(line.frames.at(-1)).toMatchObject({ status: 403, error: 'account_not_active' });
  expect(await (await openSocket(server, token)).closed).toBe(4403);
});

test('a socket outlives a database outage, and hears of all that happened in it', async () => {
  const proxy = await startDatabaseProxy(server.database.url);
  const shaky = await server.startSecond({ databaseUrl: proxy.url });
  onTestFinished(() => shaky.stop().then(proxy.close));
  const { line, withDairy } = await connectedDriver(shaky);
  const leaver = await connectedDriver(shaky);
  await reply(pool, withDairy, 'Before');
  await expect.poll(line.heard).toEqual(['Before']);

  proxy.cut();
  await reply(pool, withDairy, 'During');
  await deactivateDriver(pool, leaver.driver.email);
  expect(await line.say(withDairy, 'Too soon')).toMatchObject({ type: 'error', status: 503 });
  proxy.restore();

  await expect.poll(line.heard).toEqual(['Before', 'During']);
  expect(await leaver.line.closed).toBe(4403);
  await reply(pool, withDairy, 'After');
  await expect.poll(line.heard).toEqual(['Before', 'During', 'After']);
});

test('a server that shuts down says so, and does not wait for a socket that is dead', async () => {
  const second = await server.startSecond();
  const { line } = await connectedDriver(second);
  (await connectedDriver(second)).line.socket.pause();
  await second.stop();
  expect(await line.closed).toBe(1001);
});
