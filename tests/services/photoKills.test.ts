import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import type { Device } from '@/services/device/types';
import { capture, filesOn, photosOn, pickupAt, takePhoto } from '@/tests/support/photos';
import { startPhotoScenes } from '@/tests/support/photoScene';

const { createScene } = await startPhotoScenes();

/** Has `before` see, and perhaps refuse, each thing that the photo lane does to the phone's storage. */
function watchSteps(device: Device, before: (step: string) => void): Device {
  const watch = (owner, ...steps: string[]) => {
    const watched = steps.map((step) => [
      step,
      async (...args) => (before(step), owner[step](...args)),
    ]);
    return { ...owner, ...Object.fromEntries(watched) };
  };
  return {
    ...device,
    photos: {
      ...watch(device.photos, 'render'),
      openFolder: async (id) =>
        watch(await device.photos.openFolder(id), 'moveIn', 'remove', 'formPart'),
    },
    async openDatabase() {
      const database = await device.openDatabase();
      const query = async (sql, params) => {
        if (sql.includes('INSERT') && params?.[1] === 'photos') before('row');
        return database.query(sql, params);
      };
      return { ...database, query };
    },
  };
}

const STEPS = [
  ['moveIn', 1, 'the original is moved'],
  ['row', 1, 'its row is saved'],
  ['render', 1, 'it is compressed'],
  ['moveIn', 2, 'the compressed file is moved'],
  ['render', 2, 'the thumbnail is made'],
  ['moveIn', 3, 'the thumbnail is moved'],
  ['row', 2, 'the hash is saved'],
  ['remove', 1, 'the original is freed'],
  ['formPart', 1, 'it is sent'],
  ['row', 3, 'the ack is saved'],
  ['remove', 2, 'the compressed file is freed'],
] as const;

test.each(STEPS)('a kill at %s %i, before %s', async (fatalStep, occurrence) => {
  let seen = 0;
  let relaunched = false;
  const { phone, stop, states, stored, copies } = await createScene((device) =>
    relaunched
      ? device
      : watchSteps(device, (step) => {
          if (step === fatalStep) seen += 1;
          if (seen >= occurrence) throw new Error('The app was killed.');
        }),
  );
  const result = await takePhoto(phone, pickupAt(stop));
  await expect.poll(() => seen).toBeGreaterThanOrEqual(occurrence);
  relaunched = true;
  await phone.relaunch();

  // Until the row is saved, "Use photo" has not returned and the driver is still on the preview.
  const promised = 'id' in result ? [result.id] : [];
  expect(promised).toHaveLength(occurrence === 1 && ['moveIn', 'row'].includes(fatalStep) ? 0 : 1);
  await expect.poll(states).toEqual(promised.map(() => 'uploaded'));
  expect(await stored()).toEqual(promised);
  await expect.poll(copies).toEqual(promised.map(() => 'thumbnail'));
});

test('a launch sweeps stray files, and none that is owed', async () => {
  const { phone, driver, take } = await createScene();
  phone.setSignal(false);
  await take();
  await phone.driver.photos.retryNow();
  const owed = await filesOn(phone);
  await writeFile(join(phone.directory, 'documents', driver.id, 'left.original.jpg'), 'x');
  await phone.relaunch();
  expect(owed).toHaveLength(3);
  expect(await filesOn(phone)).toEqual(owed);
});

test('a full phone says so, and takes the same capture once there is room', async () => {
  let freeBytes = 1e6;
  let rowsFail = true;
  const { phone, stop, states } = await createScene((device) =>
    watchSteps(
      { ...device, photos: { ...device.photos, freeBytes: async () => freeBytes } },
      (step) => {
        if (step === 'row' && rowsFail) throw new Error('database or disk is full');
      },
    ),
  );
  const uri = await capture(phone);
  const use = () => phone.driver.photos.add(uri, pickupAt(stop));
  expect(await use()).toMatchObject({ message: expect.stringContaining('too full') });
  expect(await phone.driver.photos.explainFailedCapture()).toContain('too full');
  freeBytes = 1e9;
  expect(await use()).toMatchObject({ message: expect.stringContaining('Free some space') });
  rowsFail = false;
  await use();
  await expect.poll(states).toEqual(['uploaded']);
});

test('a phone that fills up during compression keeps the original and goes on trying', async () => {
  let full: boolean | undefined;
  const { phone, take, states } = await createScene((device) =>
    watchSteps(
      { ...device, photos: { ...device.photos, freeBytes: async () => (full ? 0 : 1e9) } },
      (step) => {
        if (step === 'render' && (full ??= true)) throw new Error('No space left on device');
      },
    ),
  );
  await take();
  for (let tries = 0; tries < 5; tries += 1) await phone.driver.photos.retryNow();
  expect(photosOn(phone)).toMatchObject([
    { state: 'waiting', problem: expect.stringContaining('too full') },
  ]);
  full = false;
  await expect.poll(states).toEqual(['uploaded']);
});
