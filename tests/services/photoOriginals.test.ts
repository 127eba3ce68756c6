import { mkdir, rm, truncate } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { photosOn, TUS_HEADERS } from '@/tests/support/photos';
import { carriesPhoto, startPhotoScenes } from '@/tests/support/photoScene';

const { server, createScene } = await startPhotoScenes();
const A_WHILE_MS = 5 * 60_000;

const SPOILS = [
  ['missing', (file) => rm(file), 'no longer on your phone'],
  ['truncated', (file) => truncate(file, 500), 'damaged'],
  ['unreadable', (file) => rm(file).then(() => mkdir(file)), 'damaged'],
] as const;

async function compressedOffline() {
  const scene = await createScene();
  scene.phone.setSignal(false);
  const id = await scene.take();
  await scene.phone.driver.photos.retryNow();
  return { ...scene, id, file: photosOn(scene.phone)[0].fullUri };
}

test.each(SPOILS.slice(0, 2))('a copy left %s by a power cut is made again', async (_, spoil) => {
  const { phone, id, file, states, stored, copies } = await compressedOffline();
  await phone.kill();
  await spoil(file);
  phone.setSignal(true);
  await phone.launch();

  await expect.poll(states).toEqual(['uploaded']);
  expect(await stored()).toEqual([id]);
  await expect.poll(copies).toEqual(['thumbnail']);
});

test('however long the phone was off, the original outlasts a bad copy', async () => {
  const { phone, id, file, states, stored } = await compressedOffline();
  await phone.kill();
  await truncate(file, 0);
  phone.clockSkewMs = A_WHILE_MS;
  await phone.launch();
  await phone.driver.photos.retryNow();
  phone.setSignal(true);

  await expect.poll(states).toEqual(['uploaded']);
  expect(await stored()).toEqual([id]);
});

test('the start of an earlier copy on the server is not joined to the new one', async () => {
  let quality = 0.95;
  const { phone, driver, take, states, stored } = await createScene((device) => ({
    ...device,
    photos: {
      ...device.photos,
      render: (uri, rendition) => device.photos.render(uri, { ...rendition, quality }),
    },
  }));
  phone.link.faultFor = (request) => (carriesPhoto(request) ? 'lose-request' : 'none');
  const id = await take();
  const creation = () => phone.link.requests.find(({ path }) => path === '/photo-uploads');
  await expect.poll(creation).toBeDefined();
  const { fullUri } = photosOn(phone)[0];
  await phone.kill();

  const { body, headers } = creation();
  const client = await server.signIn(driver);
  await client.post('/photo-uploads', body.subarray(0, 100), {
    ...TUS_HEADERS,
    'upload-length': headers['upload-length'],
    'upload-metadata': headers['upload-metadata'],
  });
  await rm(fullUri);
  quality = 0.5;
  phone.link.faultFor = () => 'none';
  await phone.launch();

  await expect.poll(states).toEqual(['uploaded']);
  expect(await stored()).toEqual([id]);
});

test('originals do not pile up with no signal', async () => {
  const { phone, take, copies } = await compressedOffline();
  phone.clockSkewMs = A_WHILE_MS;
  await take();
  await expect.poll(copies).toEqual(['original', 'thumbnail', 'thumbnail', 'upload', 'upload']);
});

test.each(SPOILS)(
  'with its original gone, a copy that is %s is rejected with the reason, and the next goes',
  async (_, spoil, reason) => {
    const { phone, file, take, states, stored } = await compressedOffline();
    phone.clockSkewMs = A_WHILE_MS;
    const second = await take();
    await phone.driver.photos.retryNow();
    await spoil(file);
    phone.setSignal(true);

    await expect.poll(states).toEqual(['rejected', 'uploaded']);
    expect(photosOn(phone)[0].problem).toContain(reason);
    expect(await stored()).toEqual([second]);
  },
);
