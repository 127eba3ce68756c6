import { afterAll, expect, test } from 'vitest';
import { inTransaction } from '@/server/db/transaction';
import { numbered, reply } from '@/tests/support/chat';
import { connectedDriver } from '@/tests/support/chatRig';
import { createDairy, createMorning, createRun, createVenues } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer();
afterAll(server.close);
const { pool, rows } = server.database;

const listOf = async (client) => (await client.get('/conversations')).body.conversations;
const namesIn = async (client) => (await listOf(client)).map(({ contact }) => contact.name).sort();
const addContact = (db, dairy, name, venue?) =>
  db.query('INSERT INTO contacts (dairy_id, name, venue_id, role) VALUES ($1, $2, $3, $4)', [
    dairy.id,
    name,
    venue?.id,
    venue ? 'venue' : 'dairy',
  ]);

test('a driver can talk to the dairy team and the venues on their own runs, and nobody else', async () => {
  const { client, dairy, venues } = await connectedDriver(server);
  const colleague = await createMorning(pool, { dairy });
  await addContact(pool, dairy, 'Night shift');
  await addContact(pool, dairy, 'Barista', venues[0]);
  await addContact(pool, dairy, 'Stranger', colleague.venues[0]);

  const own = ['Barista', 'Dispatch', 'Night shift', ...venues.map((venue) => venue.contactName)];
  expect(await namesIn(client)).toEqual(own.sort());
});

test('a contact and a run that are added at the same moment still meet', async () => {
  const { client, dairy, driver } = await connectedDriver(server);
  const [venue] = await createVenues(pool, dairy, 1);
  let adding;
  await inTransaction(pool, async (db) => {
    await createRun(db, driver, [{ venue }]);
    adding = addContact(pool, dairy, 'Latecomer', venue);
    const waiting = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => rows(waiting)).toHaveLength(1);
  });
  await adding;
  expect(await namesIn(client)).toContain('Latecomer');
});

test('a driver who moves to another dairy leaves the old conversations behind', async () => {
  const { client, driver, withDairy } = await connectedDriver(server);
  const other = await createDairy(pool, { contactName: 'New office' });
  await rows('UPDATE drivers SET dairy_id = $2 WHERE id = $1', [driver.id, other.id]);

  expect(await namesIn(client)).toEqual(['New office']);
  expect((await client.get(`/conversations/${withDairy}/messages`)).status).toBe(404);
});

test('the list gives the last message and the unread count, which only a later receipt lowers', async () => {
  const { client, line, withVenue, venues } = await connectedDriver(server);
  await reply(pool, withVenue, 'One', 'Two');
  await line.say(withVenue, 'Mine');
  await reply(pool, withVenue, 'Three');
  const { messages } = (await client.get(`/conversations/${withVenue}/messages`)).body;
  expect((await listOf(client))[0]).toMatchObject({
    id: withVenue,
    venueName: venues[0].name,
    unread: 3,
    lastMessageAt: messages[3].sentAt,
    lastMessage: { body: 'Three', senderId: venues[0].contactId },
  });

  const read = async ({ sentAt }) =>
    (await client.post(`/conversations/${withVenue}/read`, { upTo: sentAt })).body.unread;
  expect(await read(messages[1])).toBe(1);
  expect(await read(messages[0])).toBe(1);
  expect(await read(messages[3])).toBe(0);
  await expect.poll(() => line.ofType('unread.update').at(-1)?.unread).toBe(0);
});

test('paging either way gives each message once', async () => {
  const { client, withDairy } = await connectedDriver(server);
  await reply(pool, withDairy, ...numbered(250));
  const page = async (query) =>
    (await client.get(`/conversations/${withDairy}/messages?${query}`)).body;

  let back = await page('');
  while (back.more) {
    const older = await page(`before=${back.messages[0].sentAt}`);
    back = { ...older, messages: [...older.messages, ...back.messages] };
  }
  let forth = await page('after=2000-01-01T00:00:00Z');
  while (forth.more) {
    const newer = await page(`after=${forth.messages.at(-1).sentAt}`);
    forth = { ...newer, messages: [...forth.messages, ...newer.messages] };
  }
  expect(back.messages.map(({ body }) => body)).toEqual(numbered(250));
  expect(forth).toEqual(back);
});

test('a reader who follows sentAt misses nothing while several writers race', async () => {
  const { client, line, withDairy } = await connectedDriver(server);
  const writing = ['A', 'B', 'C'].map(async (writer) => {
    for (const body of numbered(20, writer)) {
      await inTransaction(pool, async (db) => {
        await reply(db, withDairy, body);
        await db.query('SELECT pg_sleep(random() / 200)');
      });
    }
  });
  const seen = [];
  async function follow() {
    const after = seen.at(-1)?.sentAt ?? '2000-01-01T00:00:00Z';
    const { body } = await client.get(`/conversations/${withDairy}/messages?after=${after}`);
    return seen.push(...body.messages);
  }
  await Promise.all([expect.poll(follow, { interval: 1 }).toBe(60), ...writing]);
  await expect.poll(line.heard).toEqual(seen.map(({ body }) => body));
});

test('a time given by another app can’t put a message out of order, or into the future', async () => {
  const { withDairy, dairy } = await connectedDriver(server);
  const given = [
    '2020-01-01T00:00:00.000Z',
    '2019-01-01T00:00:00.000Z',
    '2999-01-01T00:00:00.000Z',
  ];
  const saved = await rows(
    `INSERT INTO messages (conversation_id, sender_id, body, sent_at)
     SELECT $1, $2, 'Hello', unnest($3::timestamptz[]) RETURNING sent_at`,
    [withDairy, dairy.contactId, given],
  );
  expect(saved[0].sent_at).toBe(given[0]);
  expect(saved[1].sent_at).toBe('2020-01-01T00:00:00.001Z');
  expect(saved[2].sent_at < '2900').toBe(true);
});

test('only the two in a conversation can read it or write in it', async () => {
  const { withDairy, venues } = await connectedDriver(server);
  const { client, line } = await connectedDriver(server);

  expect((await client.get(`/conversations/${withDairy}/messages`)).status).toBe(404);
  const receipt = await client.post(`/conversations/${withDairy}/read`, { upTo: new Date() });
  expect(receipt.body.error).toBe('unknown_conversation');
  expect(await line.say(withDairy, 'Hello')).toMatchObject({ error: 'unknown_conversation' });
  await expect(
    rows(`INSERT INTO messages (conversation_id, sender_id, body) VALUES ($1, $2, 'Hello')`, [
      withDairy,
      venues[0].contactId,
    ]),
  ).rejects.toThrow('The sender must be');
});
