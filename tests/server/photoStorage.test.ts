import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { access, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { openArchive } from '@/server/photos/archive';
import { HOUR_MS, sweep } from '@/server/photos/sweep';
import { filesIn, makeJpeg, photosOn, postPhoto, startUpload } from '@/tests/support/photos';
import { startPhotoScenes } from '@/tests/support/photoScene';

// A test cannot fill a real disk, so it makes the one call that stores a photo fail as it would.
vi.mock('node:fs/promises', { spy: true });
afterEach(() => void vi.mocked(writeFile).mockReset());

const { server, createScene } = await startPhotoScenes();
const { photoDir } = server.settings;

async function sweepAfter(hours: number) {
  const then = new Date(Date.now() - hours * HOUR_MS);
  for (const file of await filesIn(photoDir)) await utimes(join(photoDir, file), then, then);
  await sweep(server.database.pool, await openArchive(photoDir));
  return filesIn(photoDir);
}

test('the sweep takes what crashes left, and nothing that is stored or on its way', async () => {
  const { driver, stop } = await createScene();
  const client = await server.signIn(driver);
  const archive = await openArchive(photoDir);
  const { storagePath: committed } = (await postPhoto(client, { stopId: stop.id })).body;
  await archive.mark(committed);
  const neverCommitted = await archive.write(randomUUID(), await makeJpeg());
  const unknownToThisDatabase = await archive.write(randomUUID(), await makeJpeg());
  await archive.keep(unknownToThisDatabase);
  const id = randomUUID();
  await startUpload(client, id, 100, Buffer.alloc(10));
  const unfinished = [`incoming/${driver.id}/${id}`, `incoming/${driver.id}/${id}.json`];

  expect(await sweepAfter(0.5)).toContain(neverCommitted);
  expect(await sweepAfter(48)).toEqual([committed, unknownToThisDatabase, ...unfinished].sort());
  expect(await sweepAfter(8 * 24)).toEqual([committed, unknownToThisDatabase].sort());
});

test.each(['multipart', 'resumable'])(
  'a full disk on the server leaves a %s photo waiting',
  async (way) => {
    const { phone, take, states, stored } = await createScene();
    vi.mocked(writeFile).mockImplementation(async (file, content) => {
      writeFileSync(file as string, content as Buffer);
      if (`${file}`.startsWith(photoDir) && content)
        throw Object.assign(new Error('full'), { code: 'ENOSPC' });
    });
    phone.setSignal(way === 'multipart');
    const id = await take();
    await phone.driver.photos.retryNow();
    phone.setSignal(true);
    const problem = 'The server has no room for photos just now.';
    await expect.poll(() => photosOn(phone)).toMatchObject([{ state: 'waiting', problem }]);

    vi.mocked(writeFile).mockReset();
    await expect.poll(states).toEqual(['uploaded']);
    expect(await stored()).toEqual([id]);
  },
);

test('a contact’s photo is shown to that conversation’s driver alone, who cannot remove it', async () => {
  const [{ driver }, other] = [await createScene(), await createScene()];
  const id = randomUUID();
  const path = await (await openArchive(photoDir)).write(id, await makeJpeg());
  await server.database.rows(
    `INSERT INTO photos (id, storage_path, driver_id, dairy_id, conversation_id, sha256, taken_at)
     SELECT $1, $2, NULL, dairy_id, id, '', now() FROM conversations WHERE driver_id = $3 LIMIT 1`,
    [id, path, driver.id],
  );
  const client = await server.signIn(driver);
  expect((await client.delete(`/photos/${id}`)).status).toBe(422);
  expect((await client.get(`/photos/${id}`)).status).toBe(200);
  expect((await (await server.signIn(other.driver)).get(`/photos/${id}`)).status).toBe(404);
});

test('the server does not start on folders that it may not write, as after a restore by root', async () => {
  vi.mocked(access).mockRejectedValueOnce(new Error('EACCES: permission denied'));
  await expect(server.startSecond()).rejects.toThrow(/PHOTO_DIR: EACCES/);
});
