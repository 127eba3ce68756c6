import { afterAll, expect, test } from 'vitest';
import { MESSAGE_PAGE_SIZE } from '@/domain/chat/messages';
import { KEPT_THREADS_MAX } from '@/services/chat/threads';
import { conversationOf, numbered, reply, savedBodies } from '@/tests/support/chat';
import { chattingPhone } from '@/tests/support/chatRig';
import { createMorning } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer();
afterAll(server.close);
const { pool, rows } = server.database;

test('messages written offline outlive a kill, then go once and in order', async () => {
  const { phone, chat, rowsIn, bodiesIn, withDairy } = await chattingPhone(server);
  phone.setSignal(false);
  for (const body of numbered(12)) expect(await chat().send(withDairy, body)).toBeNull();
  await phone.relaunch();
  const waiting = rowsIn(withDairy);
  expect(waiting.map(({ state }) => state)).toEqual(Array(12).fill('queued'));
  expect(phone.unsynced[0]).toMatchObject({ title: 'Message', place: 'Dispatch' });

  phone.setSignal(true);
  await expect.poll(() => chat().outgoing.getState()).toEqual([]);
  expect(await savedBodies(pool, withDairy)).toEqual(numbered(12));
  expect(bodiesIn(withDairy)).toEqual(numbered(12));
  expect(rowsIn(withDairy)).toMatchObject(waiting.map(({ key }) => ({ key, state: 'sent' })));
});

test('a message shows exactly once at every moment from writing to filing', async () => {
  const { chat, bodiesIn, withDairy } = await chattingPhone(server);
  const seen = new Set<string>();
  const note = () => seen.add(bodiesIn(withDairy).join());
  chat().outgoing.subscribe(note);
  chat().threads.subscribe(note);
  await chat().send(withDairy, 'Hello');
  await expect.poll(() => chat().outgoing.getState()).toEqual([]);
  expect([...seen]).toEqual(['Hello']);
});

test('a run’s new contact can be written to offline, without Messages ever being opened', async () => {
  const { phone, chat, dairy, driver } = await chattingPhone(server);
  const { venues } = await createMorning(pool, { dairy, driver });
  const id = await conversationOf(pool, driver, venues[0].contactId);
  await phone.driver.work.refresh();
  const cached = () => phone.sqlite.query(`SELECT 1 FROM cache WHERE instr(value, ?)`, [id]);
  await expect.poll(cached).toHaveLength(1);

  phone.setSignal(false);
  await phone.relaunch();
  expect(chat().conversations.getState()).toContainEqual(expect.objectContaining({ id }));
  await chat().send(id, 'First words');
  phone.setSignal(true);
  await expect.poll(() => savedBodies(pool, id)).toEqual(['First words']);
});

test('a refused message shows why, and holds up no other', async () => {
  const { phone, chat, rowsIn, withDairy, withVenue } = await chattingPhone(server);
  phone.setSignal(false);
  await chat().send(withVenue, 'Anyone there?');
  await chat().send(withDairy, 'Nobody there');
  await rows('DELETE FROM conversations WHERE id = $1', [withVenue]);
  phone.setSignal(true);

  const reason = 'You can’t message this contact.';
  await expect.poll(() => phone.unsynced).toMatchObject([{ rejectReason: reason }]);
  expect(rowsIn(withVenue)).toMatchObject([{ state: 'failed', failReason: reason }]);
  expect(await savedBodies(pool, withDairy)).toEqual(['Nobody there']);
  await phone.driver.outbox.dismiss(phone.unsynced);
  expect(phone.unsynced).toEqual([]);
});

test('reading offline clears the count at once, and spares a reply that came meanwhile', async () => {
  const { phone, chat, rowsIn, unreadOf, withDairy } = await chattingPhone(server);
  await reply(pool, withDairy, 'One', 'Two');
  await expect.poll(() => unreadOf(withDairy)).toBe(2);

  phone.setSignal(false);
  chat().markRead(withDairy, rowsIn(withDairy).at(-1).at);
  expect(unreadOf(withDairy)).toBe(0);
  await reply(pool, withDairy, 'Three');
  await phone.relaunch();
  expect(unreadOf(withDairy)).toBe(0);

  phone.setSignal(true);
  await expect.poll(() => unreadOf(withDairy)).toBe(1);
  expect(await rows('SELECT unread FROM conversations WHERE id = $1', [withDairy])).toEqual([
    { unread: 1 },
  ]);
});

test('a draft outlives a kill and a refusal, and a double tap sends it once', async () => {
  const { phone, chat, bodiesIn, withDairy } = await chattingPhone(server);
  const long = 'x'.repeat(2001);
  chat().setDraft(withDairy, long);
  expect(await chat().sendDraft(withDairy)).toBe('Use at most 2000 characters.');
  await chat().refresh();
  await phone.relaunch();
  expect(chat().drafts.getState()).toEqual({ [withDairy]: long });

  chat().setDraft(withDairy, 'Short');
  await phone.sqlite.exec('PRAGMA query_only = true');
  expect(await chat().sendDraft(withDairy)).toContain('could not be saved');
  await phone.sqlite.exec('PRAGMA query_only = false');
  await Promise.all([chat().sendDraft(withDairy), chat().sendDraft(withDairy)]);
  expect(bodiesIn(withDairy)).toEqual(['Short']);
  expect(chat().drafts.getState()).toEqual({});
});

test('a long thread comes a page at a time, and only its last page is kept', async () => {
  const { phone, chat, bodiesIn, withDairy } = await chattingPhone(server);
  const [first, ...rest] = numbered(2050);
  await reply(pool, withDairy, first);
  await expect.poll(() => bodiesIn(withDairy)).toEqual([first]);
  phone.setSignal(false);
  await reply(pool, withDairy, ...rest);
  phone.setSignal(true);
  const lastPage = rest.slice(-MESSAGE_PAGE_SIZE);
  await expect.poll(() => bodiesIn(withDairy)).toEqual(lastPage);

  const leave = chat().watch(withDairy);
  while (chat().threads.getState().get(withDairy).hasOlder) await chat().loadOlder(withDairy);
  expect(bodiesIn(withDairy)).toEqual(numbered(2050));
  leave();
  expect(bodiesIn(withDairy)).toEqual(lastPage);

  phone.setSignal(false);
  await phone.relaunch();
  chat().watch(withDairy);
  await expect.poll(() => bodiesIn(withDairy)).toEqual(lastPage);
  expect(await chat().loadOlder(withDairy)).toContain('Check your signal');
});

test('the phone keeps only the latest threads, and fetches another when it is opened', async () => {
  const { phone, chat, bodiesIn } = await chattingPhone(server, { stops: KEPT_THREADS_MAX + 5 });
  const ids = chat()
    .conversations.getState()
    .map(({ id }) => id);
  for (const id of ids) {
    await reply(pool, id, 'Morning');
    await expect.poll(() => bodiesIn(id)).toEqual(['Morning']);
  }
  await chat().refresh();
  const kept = await phone.sqlite.query(`SELECT key FROM cache WHERE key LIKE 'thread:%'`);
  expect(kept).toHaveLength(KEPT_THREADS_MAX);
  expect(bodiesIn(ids[0])).toEqual([]);

  chat().watch(ids[0]);
  await expect.poll(() => bodiesIn(ids[0])).toEqual(['Morning']);
});

test('the next driver on the phone neither sees nor sends the last one’s messages', async () => {
  const { phone, chat, dairy, driver, withDairy } = await chattingPhone(server);
  phone.setSignal(false);
  await chat().send(withDairy, 'Discard me');
  chat().setDraft(withDairy, 'Private');
  expect(await phone.app.account.signOut()).toBe(false);
  await phone.app.account.signOut(phone.unsynced);
  phone.setSignal(true);

  await phone.signIn((await createMorning(pool, { dairy })).driver);
  await chat().retryNow();
  expect(chat().drafts.getState()).toEqual({});
  expect(
    chat()
      .conversations.getState()
      .map(({ id }) => id),
  ).not.toContain(withDairy);

  await phone.app.account.signOut();
  await phone.signIn(driver);
  await chat().retryNow();
  expect(await savedBodies(pool, withDairy)).toEqual([]);
});
