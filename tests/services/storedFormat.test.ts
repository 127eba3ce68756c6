/** If one of these fails, drivers would lose work on upgrading. Add a migration, and keep the dump. */
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { RECORD_ROUTES } from '@/domain/work/records';
import { MIGRATIONS } from '@/services/storage/migrations';
import { conversationOf, savedBodies } from '@/tests/support/chat';
import { pingsOf } from '@/tests/support/cityRun';
import { createMorning } from '@/tests/support/fixtures';
import { openSqlite } from '@/tests/support/phone';
import { startPhoneRig } from '@/tests/support/phoneRig';
import { sha256Of } from '@/tests/support/photoDevice';
import { makeJpeg, photosOn, pickupAt } from '@/tests/support/photos';

const { server, pool, rows, newPhone } = await startPhoneRig();
const dump = await readFile(join(import.meta.dirname, 'storedFormat-1.0.0.sql'), 'utf8');
const jpeg = await makeJpeg();

/** A phone as 1.0.0 left it, closed and with no signal, whose run the server knows. */
async function phoneFromDump(laterSql = '') {
  const morning = await createMorning(pool);
  const [first, second] = morning.stops;
  const ids = {
    driver: morning.driver.id,
    run: morning.run.id,
    firstStop: first.id,
    secondStop: second.id,
    fullKeg: first.full[0].id,
    damagedKeg: first.full[1].id,
    emptyKeg: first.empties[0].id,
    conversation: await conversationOf(pool, morning.driver, morning.dairy.contactId),
    photo: randomUUID(),
    photoHash: sha256Of(jpeg),
  };
  const phone = await newPhone();
  phone.setSignal(false);
  await phone.kill();

  const file = join(phone.directory, 'kegaroo.db');
  await rm(file);
  const sqlite = openSqlite(file);
  await sqlite.exec('PRAGMA journal_mode = WAL');
  await sqlite.exec(dump.replace(/<(\w+)>/g, (_, name) => ids[name]) + laterSql);
  sqlite.close();

  const folder = join(phone.directory, 'documents', ids.driver);
  await mkdir(folder, { recursive: true });
  for (const copy of ['original', 'upload', 'thumbnail']) {
    await writeFile(join(folder, `${ids.photo}.${copy}.jpg`), jpeg);
  }
  const { accessToken, refreshToken } = await server.signIn(morning.driver);
  const tokens = { [ids.driver]: { accessToken, refreshToken } };
  phone.keychain.set('kegaroo.tokens', JSON.stringify(tokens));
  return { ...morning, ids, phone, file };
}

test('what 1.0.0 stored opens whole with no signal', async () => {
  const { phone, ids, stops } = await phoneFromDump();
  await phone.launch();
  const { chat, profile, stopDrafts, work } = phone.driver;

  expect(profile.getState().dairy.name).toBe('Sample Dairy');
  expect(phone.view.runs.get(ids.run)).toMatchObject({
    name: 'North',
    status: 'completed',
    dairyScans: [{ kind: 'load', keg: { code: 'KG-1' } }],
    stops: [
      {
        venue: { name: 'First Café' },
        contact: { name: 'Mia Sample' },
        status: 'completed',
        silent: true,
        scans: [
          { kind: 'deliver', counted: true, keg: { code: 'KG-1', state: 'at_venue' } },
          { kind: 'collect', counted: true, keg: { code: 'KG-3', state: 'returning' } },
        ],
        issues: [{ type: 'damaged', kegCode: 'KG-2' }, { note: 'One was damaged' }],
      },
      { status: 'skipped', issues: [{ type: 'closed', note: 'Shutter down' }] },
    ],
  });
  expect(await work.kegsResembling('kg2')).toMatchObject([{ code: 'KG-2', capacityLitres: 18 }]);
  expect(stopDrafts.byStop.getState()).toEqual({ [ids.firstStop]: { silent: true } });

  const [photo] = photosOn(phone);
  expect(photo).toMatchObject({ state: 'waiting', target: pickupAt(stops[0]) });
  for (const uri of [photo.fullUri, photo.thumbnailUri]) expect(await readFile(uri)).toEqual(jpeg);

  const contacts = chat.conversations.getState().map(({ contact }) => contact.name);
  expect(contacts).toEqual(['Dispatch', 'Mia Sample']);
  expect(chat.outgoing.getState()).toMatchObject([{ payload: { body: 'On my way back' } }]);
  expect(chat.drafts.getState()).toEqual({ [ids.conversation]: 'Is the dock' });
});

test('all that 1.0.0 left waiting reaches the server', async () => {
  const { phone, ids, run } = await phoneFromDump();
  await phone.launch();
  const waiting = phone.view.unsynced.map(({ id }) => id);
  phone.setSignal(true);
  await expect.poll(() => phone.unsynced).toEqual([]);

  const settled = await rows('SELECT * FROM settled_records WHERE run_id = $1', [run.id]);
  expect(settled.map(({ id, error }) => error ?? id).sort()).toEqual(waiting);
  expect(new Set(settled.map(({ action }) => action))).toEqual(new Set(Object.keys(RECORD_ROUTES)));
  expect(await rows('SELECT stop_id, sha256 FROM photos WHERE id = $1', [ids.photo])).toEqual([
    { stop_id: ids.firstStop, sha256: ids.photoHash },
  ]);
  expect(await savedBodies(pool, ids.conversation)).toEqual(['On my way back']);
  await expect
    .poll(() => pingsOf(pool, run))
    .toMatchObject([{ lat: -37.8, lng: 144.95, speed: 8.5, heading: 160 }]);
});

test('a database from a newer version is refused, and not a byte of it changes', async () => {
  const { phone, file } = await phoneFromDump(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = sha256Of(await readFile(file));
  await expect(phone.launch()).rejects.toThrow('saved by a newer Kegaroo');
  await phone.kill();
  expect(sha256Of(await readFile(file))).toBe(before);
  expect(phone.keychain.size).toBe(1);
});
