import { afterAll, expect, onTestFinished, test } from 'vitest';
import { savedBodies } from '@/tests/support/chat';
import { chattingPhone } from '@/tests/support/chatRig';
import { filesOn, photosOn, takePhoto } from '@/tests/support/photos';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer();
afterAll(server.close);
const { pool, rows } = server.database;

const photoFor = (phone, conversationId) => takePhoto(phone, { kind: 'chat', conversationId });
const failUploads = ({ path }) => (path.startsWith('/photo') ? 'lose-request' : 'none');

test('a photo makes one message, in its place among the texts, however often the app is killed', async () => {
  const { phone, chat, bodiesIn, withDairy } = await chattingPhone(server);
  phone.setSignal(false);
  await chat().send(withDairy, 'Look at this');
  const { id } = await photoFor(phone, withDairy);
  await expect.poll(() => phone.unsynced).toHaveLength(2);
  // As if killed between saving the photo and saving its message.
  await phone.sqlite.query(`DELETE FROM outbox WHERE lane = 'messages' AND id = ?`, [id]);
  await phone.relaunch();
  await chat().send(withDairy, 'A cracked lid');
  expect(phone.unsynced.map(({ title }) => title)).toEqual(['Message', 'Photo message', 'Message']);

  phone.setSignal(true);
  await expect.poll(() => phone.unsynced).toEqual([]);
  await phone.relaunch();
  expect(phone.unsynced).toEqual([]);
  await chat().retryNow();

  expect(await savedBodies(pool, withDairy)).toEqual(['Look at this', 'photo', 'A cracked lid']);
  expect(bodiesIn(withDairy)).toEqual(['Look at this', 'photo', 'A cracked lid']);
  const joined = 'SELECT FROM messages JOIN photos p ON storage_path = photo_path WHERE p.id = $1';
  expect(await rows(joined, [id])).toHaveLength(1);
});

test('a stuck photo holds up no other conversation, and its own only for a while', async () => {
  const { phone, chat, sockets, withDairy, withVenue } = await chattingPhone(server);
  phone.link.faultFor = failUploads;
  await photoFor(phone, withDairy);
  await chat().send(withDairy, 'What is the gate code?');
  await chat().send(withVenue, 'Five minutes away');
  const dropping = setInterval(() => sockets.at(-1).terminate(), 6000);
  onTestFinished(() => clearInterval(dropping));

  const sent = () =>
    rows('SELECT body FROM messages WHERE conversation_id = ANY ($1) ORDER BY sent_at', [
      [withDairy, withVenue],
    ]);
  await expect
    .poll(sent, { timeout: 45_000, interval: 200 })
    .toEqual([{ body: 'Five minutes away' }, { body: 'What is the gate code?' }]);

  phone.link.faultFor = () => 'none';
  await phone.driver.outbox.retryNow();
  await expect
    .poll(() => savedBodies(pool, withDairy))
    .toEqual(['What is the gate code?', 'photo']);
});

test('a message is rejected with its photo, and goes with it if that is tried again', async () => {
  const { phone, rowsIn, withVenue } = await chattingPhone(server);
  const [gone] = await rows(
    'DELETE FROM conversations c WHERE id = $1 RETURNING to_json(c) AS row',
    [withVenue],
  );
  const { id } = await photoFor(phone, withVenue);

  const failReason = 'You can’t message this contact.';
  await expect.poll(() => rowsIn(withVenue)).toMatchObject([{ state: 'failed', failReason }]);
  expect(phone.unsynced).toMatchObject([{ title: 'Photo message', rejectReason: failReason }]);

  await rows(
    'INSERT INTO conversations SELECT * FROM json_populate_record(null::conversations, $1)',
    [gone.row],
  );
  await phone.driver.photos.retry(id);
  await expect.poll(() => savedBodies(pool, withVenue)).toEqual(['photo']);
});

test('a photo message that is discarded at sign-out stays unsent, though its photo went up', async () => {
  const { phone, chat, driver, sockets, withDairy } = await chattingPhone(server);
  sockets[0].send = () => {};
  await photoFor(phone, withDairy);
  await expect.poll(() => photosOn(phone)).toMatchObject([{ state: 'uploaded' }]);
  await phone.app.account.signOut(phone.unsynced);
  expect(await filesOn(phone)).toEqual([]);

  await phone.signIn(driver);
  await chat().retryNow();
  expect(await savedBodies(pool, withDairy)).toEqual([]);
});
