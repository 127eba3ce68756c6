import { randomBytes } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { deactivateDriver } from '@/server/operator/accounts';
import { numbered, reply, savedBodies } from '@/tests/support/chat';
import { chattingPhone } from '@/tests/support/chatRig';
import { createDatabase } from '@/tests/support/database';
import { startDatabaseProxy } from '@/tests/support/databaseProxy';
import { startTestServer } from '@/tests/support/server';

const database = await createDatabase();
const proxy = await startDatabaseProxy(database.url);
const server = await startTestServer({ database, databaseUrl: proxy.url });
afterAll(() => server.close().then(proxy.close).then(database.drop));
const { pool } = database;

test('after a drop that nothing reported, the phone redials and asks only for what it missed', async () => {
  const { phone, bodiesIn, unreadOf, withDairy, withVenue } = await chattingPhone(server);
  await reply(pool, withDairy, 'Before');
  await reply(pool, withVenue, 'Unchanged');
  await expect.poll(() => bodiesIn(withVenue)).toEqual(['Unchanged']);

  phone.link.cut();
  await reply(pool, withDairy, ...numbered(3));
  phone.link.requests.length = 0;
  phone.link.restore();
  await expect.poll(() => bodiesIn(withDairy)).toEqual(['Before', ...numbered(3)]);
  await reply(pool, withDairy, 'Live');

  await expect.poll(() => unreadOf(withDairy)).toBe(5);
  expect(bodiesIn(withDairy).at(-1)).toBe('Live');
  expect(phone.link.requests.filter(({ path }) => path.endsWith('/messages'))).toMatchObject([
    { path: `/conversations/${withDairy}/messages` },
  ]);
});

test('a live message that overtakes the catch-up leaves no gap', async () => {
  const { phone, sockets, bodiesIn, unreadOf, withDairy } = await chattingPhone(server);
  phone.link.cut();
  await reply(pool, withDairy, 'Missed');
  phone.link.faultFor = () => 'lose-request';
  phone.setSignal(true);
  await expect.poll(() => sockets.length > 1 && sockets.at(-1).readyState).toBe(1);
  await reply(pool, withDairy, 'Live');
  await expect.poll(() => unreadOf(withDairy)).toBe(2);

  phone.link.faultFor = () => 'none';
  await expect.poll(() => bodiesIn(withDairy)).toEqual(['Missed', 'Live']);
});

test('a half-open socket is replaced, and what crossed it unanswered is neither lost nor doubled', async () => {
  const { chat, sockets, bodiesIn, withDairy } = await chattingPhone(server);
  sockets[0].pause();
  await chat().send(withDairy, 'Can you hear me?');
  await expect.poll(() => savedBodies(pool, withDairy)).toHaveLength(1);
  await reply(pool, withDairy, 'Loud and clear');

  await expect.poll(() => chat().outgoing.getState(), { timeout: 45_000 }).toEqual([]);
  expect(sockets).toHaveLength(2);
  expect(bodiesIn(withDairy)).toEqual(['Can you hear me?', 'Loud and clear']);
  expect(await savedBodies(pool, withDairy)).toEqual(bodiesIn(withDairy));
});

test('when its token expires, the socket comes back on a fresh one', async () => {
  const { phone, driver, sockets, bodiesIn, withDairy } = await chattingPhone(server);
  const [[key, stored]] = phone.keychain;
  const brief = await server.mintToken(driver.id, 3);
  phone.keychain.set(key, stored.replace(JSON.parse(stored)[driver.id].accessToken, brief));
  await phone.relaunch();

  await expect.poll(() => sockets.length > 2 && !sockets.at(-1).url.includes(brief)).toBe(true);
  await reply(pool, withDairy, 'Still with us?');
  await expect.poll(() => bodiesIn(withDairy)).toEqual(['Still with us?']);
});

test('a message waits out a database outage and a server restart', async () => {
  const { phone, chat, withDairy } = await chattingPhone(server);
  proxy.cut();
  await chat().send(withDairy, 'Patient');
  await chat().retryNow();
  expect(phone.unsynced).toMatchObject([{ rejectReason: null }]);
  proxy.restore();
  await expect.poll(() => phone.unsynced).toEqual([]);

  await server.stop();
  await chat().send(withDairy, 'Very patient');
  await server.restart({ tokenSecret: randomBytes(32).toString('hex') });
  await expect.poll(() => savedBodies(pool, withDairy)).toEqual(['Patient', 'Very patient']);
});

test('a deactivated driver goes to Sign-in without touching the phone', async () => {
  const { phone, driver } = await chattingPhone(server);
  await deactivateDriver(pool, driver.email);
  await expect.poll(() => phone.account.endedBecause).toContain('account not active');
});

test('in the background it dials only to send, and a push fetches what is new', async () => {
  const push = {
    register: vi.fn().mockRejectedValue(new Error('Unreachable')),
    onReceive: vi.fn(),
  };
  const activity = { isInForeground: () => false, onForeground: () => () => {} };
  const { chat, sockets, bodiesIn, withDairy } = await chattingPhone(server, { push, activity });
  await reply(pool, withDairy, 'Wake up');
  push.onReceive.mock.calls[0][0]();

  await expect.poll(() => bodiesIn(withDairy)).toEqual(['Wake up']);
  expect(push.register).toHaveBeenCalledOnce();
  expect(sockets).toEqual([]);
  await chat().send(withDairy, 'Awake');
  await expect.poll(() => savedBodies(pool, withDairy)).toEqual(['Wake up', 'Awake']);
});
