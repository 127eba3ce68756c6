import { afterAll, expect, test } from 'vitest';
import { updateDairy } from '@/server/operator/accounts';
import { findDairy, listDrivers } from '@/server/operator/directory';
import { correctKeg, kegTrail } from '@/server/operator/kegs';
import { readMessages, replyToDriver } from '@/server/operator/messages';
import { cancelRun } from '@/server/operator/runs';
import { conversationOf } from '@/tests/support/chat';
import {
  createDairy,
  createDriver,
  createKegs,
  createMorning,
  minutesFromNow,
} from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import { collect, deliver, load, start, sync, undo } from '@/tests/support/serverRecords';

const server = await startTestServer();
afterAll(server.close);
const { pool } = server.database;

test('a dairy needs naming only once there are two, and no name or email is given twice', async () => {
  await expect(findDairy(pool)).rejects.toThrow('There is no dairy yet');
  const dairy = await createDairy(pool, { name: "O'Hara Dairy" });
  expect(await findDairy(pool)).toMatchObject({ id: dairy.id });

  await expect(createDairy(pool, { name: 'o’hara dairy' })).rejects.toThrow('already a dairy');
  const other = await createDairy(pool, { name: 'Wattle Creek' });
  await expect(findDairy(pool)).rejects.toThrow(/--dairy.*O'Hara Dairy, Wattle Creek/);
  expect(await findDairy(pool, 'WATTLE  creek')).toMatchObject({ id: other.id });

  await createDriver(pool, dairy, { email: 'sam@dairy.example' });
  const again = createDriver(pool, other, { email: 'Sam@Dairy.example' });
  await expect(again).rejects.toThrow('already a driver with the email sam@dairy.example');
  expect(await listDrivers(pool, other)).toEqual([]);
});

test('a dairy’s details change one at a time', async () => {
  const [dairy, other] = [await createDairy(pool), await createDairy(pool)];
  await updateDairy(pool, dairy, { timeZone: 'Australia/Perth' });
  await updateDairy(pool, dairy, { name: dairy.name.toUpperCase(), contactName: 'Night desk' });
  await expect(updateDairy(pool, dairy, { name: other.name })).rejects.toThrow('already a dairy');

  expect(await findDairy(pool, dairy.name)).toEqual({
    id: dairy.id,
    name: dairy.name.toUpperCase(),
    timeZone: 'Australia/Perth',
    contacts: ['Night desk'],
  });
});

test.each(['planned', 'active', 'paused'] as const)('%s runs can be cancelled', async (status) => {
  const { dairy, driver, run, stops } = await createMorning(pool, { status });
  expect(await cancelRun(pool, dairy, run)).toEqual({ name: run.name, was: status });

  const fromOffline = [start(run), deliver(stops[0]!, stops[0]!.full[0]!)];
  expect(await sync(await server.signIn(driver), fromOffline)).toEqual(['run_cancelled', 'synced']);
  await expect(cancelRun(pool, dairy, run)).rejects.toThrow('is already cancelled');
});

test('a finished run, or another dairy’s, cannot', async () => {
  const { dairy, run } = await createMorning(pool, { status: 'completed' });
  const neighbours = await createMorning(pool, { date: run.date });
  await expect(cancelRun(pool, dairy, run)).rejects.toThrow('is already completed');
  await expect(cancelRun(pool, dairy, neighbours.run)).rejects.toThrow(
    `That day has: ${run.name}.`,
  );
});

test('a correction keeps its reason, and outranks Undo and older scans but not newer ones', async () => {
  const { dairy, driver, run, stops } = await createMorning(pool, { status: 'active' });
  const [first, second, keg] = [stops[0]!, stops[1]!, stops[0]!.full[0]!];
  const phone = await server.signIn(driver);
  const misScan = deliver(first, keg, { at: minutesFromNow(-10) });
  await sync(phone, [misScan]);

  const [venue, reason] = [second.venue.name, 'Seen next door'];
  await correctKeg(pool, dairy, { code: keg.code.toLowerCase(), state: 'at_venue', venue, reason });
  const older = load(run, keg, { at: minutesFromNow(-5) });
  const newer = collect(second, keg, { at: minutesFromNow(1) });
  expect(await sync(phone, [undo(misScan), older])).toEqual(['scan_superseded', 'keg_moved']);
  expect(await sync(phone, [newer, undo(newer)])).toEqual(['synced', 'synced']);

  expect(await kegTrail(pool, dairy, keg.code)).toMatchObject({
    state: 'at_venue',
    venue,
    moves: [
      { kind: 'deliver', venue: first.venue.name, driver: driver.displayName, run: run.name },
      { kind: 'correction', fromVenue: first.venue.name, venue, reason },
      { kind: 'collect', state: 'returning', undoneAt: expect.any(String) },
    ],
  });
});

test('a correction needs one keg of this dairy’s, and a place that makes sense', async () => {
  const [dairy, neighbour] = [await createDairy(pool), await createDairy(pool)];
  await createKegs(pool, dairy, ['D-1-11', 'D-11-1']);
  const correct = (changes: object, owner = dairy) =>
    correctKeg(pool, owner, { code: 'D-1-11', state: 'retired', reason: 'Dented', ...changes });

  await expect(correct({}, neighbour)).rejects.toThrow('has no keg with the code');
  await expect(correct({ code: 'D111' })).rejects.toThrow('could be');
  await expect(correct({ state: 'at_venue' })).rejects.toThrow('needs the venue’s name');
  await expect(correct({ state: 'at_venue', venue: 'Nowhere' })).rejects.toThrow('not a venue');
  expect(await kegTrail(pool, dairy, 'D-1-11')).toMatchObject({ state: 'in_transit', moves: [] });
});

test('a driver’s messages are read in order, and replies reach their phone', async () => {
  const { dairy, driver, venues } = await createMorning(pool, { stops: 1 });
  await pool.query('INSERT INTO messages (conversation_id, sender_id, body) VALUES ($1, $2, $3)', [
    await conversationOf(pool, driver, dairy.contactId),
    driver.id,
    'Gate code?',
  ]);
  await replyToDriver(pool, driver.email, 'Asking them');
  await replyToDriver(pool, driver.email, '4321', { venue: venues[0]!.name });

  expect(await readMessages(pool, driver.email)).toMatchObject([
    { body: 'Gate code?', fromDriver: true, contact: 'Dispatch' },
    { body: 'Asking them', fromDriver: false, contact: 'Dispatch', venue: null },
    { body: '4321', contact: venues[0]!.contactName, venue: venues[0]!.name },
  ]);
  expect(await readMessages(pool, driver.email, { last: 1 })).toMatchObject([{ body: '4321' }]);
  const { body } = await (await server.signIn(driver)).get('/conversations');
  expect(JSON.stringify(body)).toContain('Asking them');

  await expect(replyToDriver(pool, driver.email, ' ')).rejects.toThrow('The message is empty');
  await expect(replyToDriver(pool, driver.email, 'Hi', { venue: 'X' })).rejects.toThrow(
    'no contact',
  );
  await expect(readMessages(pool, 'nobody@dairy.example')).rejects.toThrow('No driver has');
});
