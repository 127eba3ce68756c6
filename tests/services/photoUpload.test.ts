import { readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestPhotoDevice } from '@/tests/support/photoDevice';
import { photosOn, pickupAt, postPhoto, takePhoto } from '@/tests/support/photos';
import { carriesPhoto, isFinish, isMultipart, startPhotoScenes } from '@/tests/support/photoScene';

const { server, createScene } = await startPhotoScenes();

test('a photo is compressed, sent in one request, and freed but for its thumbnail', async () => {
  const { phone, stop, take, states, stored, copies } = await createScene();
  const seen = new Set();
  phone.driver.photos.all.subscribe(([photo]) => seen.add(photo.state));
  const id = await take(pickupAt(stop), { width: 1800, height: 2400 });

  await expect.poll(states).toEqual(['uploaded']);
  expect([...seen]).toEqual(['waiting', 'uploading', 'uploaded']);
  expect(await stored()).toEqual([id]);
  expect(phone.link.requests.filter(({ path }) => path.startsWith('/photo'))).toHaveLength(1);
  await expect.poll(copies).toEqual(['thumbnail']);
  const full = await readFile(await phone.driver.photos.download(id));
  expect(await sharp(full).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test('photos taken offline survive a relaunch and arrive in order', async () => {
  const { phone, stop, take, states, stored } = await createScene();
  phone.setSignal(false);
  const ids = [await take(), await take(), await take()];
  await phone.relaunch();
  expect(phone.unsynced).toMatchObject(
    ids.map((id) => ({ id, title: 'Pickup photo', place: stop.venue.name })),
  );

  phone.setSignal(true);
  await expect.poll(states).toEqual(['uploaded', 'uploaded', 'uploaded']);
  expect(await stored()).toEqual(ids);
  expect(phone.unsynced).toEqual([]);
});

test.each(['lose-answer', 'repeat'] as const)(
  'after "%s" the photo is stored once and not sent again',
  async (fault) => {
    const { phone, take, states, stored, faultOnce } = await createScene();
    faultOnce(fault, isMultipart);
    const id = await take();
    await expect.poll(states).toEqual(['uploaded']);
    expect(await stored()).toEqual([id]);
    expect(phone.link.requests.filter(carriesPhoto)).toHaveLength(1);
  },
);

test.each(['its bytes', 'its finish'])(
  'a resumable upload that loses the answer to %s still gets its ack',
  async (step) => {
    const { phone, take, states, stored, faultOnce } = await createScene();
    phone.setSignal(false);
    const id = await take();
    await phone.driver.photos.retryNow();
    const bytesAreUp = () => phone.link.requests.some(carriesPhoto);
    faultOnce(
      'lose-answer',
      step === 'its bytes' ? carriesPhoto : (request) => isFinish(request) && bytesAreUp(),
    );
    phone.setSignal(true);

    await expect.poll(states).toEqual(['uploaded']);
    expect(await stored()).toEqual([id]);
    expect(photosOn(phone)[0].storagePath).toContain(id);
    expect(phone.link.requests.filter(carriesPhoto).map(({ path }) => path)).toEqual([
      '/photo-uploads',
    ]);
  },
);

test('uploads are resumable from an interruption until the lane empties', async () => {
  const { phone, take, states } = await createScene();
  phone.link.faultFor = (request) =>
    isMultipart(request) || isFinish(request) ? 'lose-request' : 'none';
  await take();
  await take();
  await phone.driver.photos.retryNow();
  phone.link.faultFor = () => 'none';
  await phone.driver.photos.retryNow();
  await take();

  await expect.poll(states).toEqual(['uploaded', 'uploaded', 'uploaded']);
  const paths = phone.link.requests.filter(carriesPhoto).map(({ path }) => path);
  expect(paths).toEqual(['/photos', '/photo-uploads', '/photo-uploads', '/photos']);
});

test('a captive portal’s 200 is neither an ack nor a photo', async () => {
  const { phone, take, states, stored, copies } = await createScene();
  phone.link.faultFor = () => 'portal';
  const id = await take();
  await phone.driver.photos.retryNow();
  await phone.driver.photos.retryNow();
  await expect(phone.driver.photos.download(id)).rejects.toThrow('Can’t reach');
  phone.link.faultFor = (request) => (carriesPhoto(request) ? 'portal' : 'none');
  await phone.driver.photos.retryNow();
  expect(photosOn(phone)).toMatchObject([
    { state: 'waiting', problem: expect.stringContaining('Can’t reach') },
  ]);
  expect(await copies()).toEqual(['original', 'thumbnail', 'upload']);

  phone.link.faultFor = () => 'none';
  await expect.poll(states).toEqual(['uploaded']);
  expect(await stored()).toEqual([id]);
});

test.each([true, false])('damage on the way is sent again (first try: %s)', async (hasSignal) => {
  const { phone, take, states, stored } = await createScene();
  let damaged = 0;
  phone.link.faultFor = (request) => {
    if (carriesPhoto(request) && damaged++ === 0) request.body[request.body.length - 300] ^= 0x55;
    return 'none';
  };
  phone.setSignal(hasSignal);
  const id = await take();
  await phone.driver.photos.retryNow();
  phone.setSignal(true);

  await expect.poll(states).toEqual(['uploaded']);
  expect(await stored()).toEqual([id]);
  expect(phone.link.requests.filter(carriesPhoto)).toHaveLength(2);
});

test('the phone takes three pickup photos however fast they come', async () => {
  const { phone, stop, states } = await createScene();
  const results = await Promise.all([1, 2, 3, 4].map(() => takePhoto(phone, pickupAt(stop))));
  expect(results.filter((result) => 'error' in result)).toMatchObject([{ error: 'photo_limit' }]);
  await expect.poll(states).toEqual(['uploaded', 'uploaded', 'uploaded']);
});

test('a photo that the server refuses shows why, is kept, blocks nothing and can be retried', async () => {
  const { phone, driver, stops, take, states, copies } = await createScene();
  const otherPhone = await server.signIn(driver);
  const earlier = await Promise.all(
    [1, 2, 3].map(() => postPhoto(otherPhone, { stopId: stops[0].id })),
  );
  const fourth = await take();
  await take(pickupAt(stops[1]));

  await expect.poll(states).toEqual(['rejected', 'uploaded']);
  await phone.relaunch();
  expect(phone.unsynced).toMatchObject([
    { id: fourth, rejectReason: 'This stop already has 3 pickup photos.' },
  ]);
  expect(await copies()).toEqual(['original', 'thumbnail', 'thumbnail', 'upload']);

  await otherPhone.delete(`/photos/${earlier[0].body.id}`);
  await phone.driver.photos.retry(fourth);
  await expect.poll(states).toEqual(['uploaded', 'uploaded']);
});

test('a capture that is no image is rejected, and the next goes', async () => {
  const { phone, stop, take, states } = await createScene();
  await take(pickupAt(stop), Buffer.from('not a picture'));
  await take();
  await expect.poll(states).toEqual(['rejected', 'uploaded']);
  expect(photosOn(phone)[0].problem).toContain('damaged');
});

test('an update that moves the document directory loses nothing', async () => {
  let moveTo: string | undefined;
  const { phone, take, states, stored } = await createScene((device) =>
    moveTo ? { ...device, photos: createTestPhotoDevice(phone.directory, moveTo) } : device,
  );
  phone.setSignal(false);
  const id = await take();
  await phone.driver.photos.retryNow();
  await phone.kill();
  moveTo = 'new-container';
  await rename(join(phone.directory, 'documents'), join(phone.directory, moveTo));
  await phone.launch();
  phone.setSignal(true);

  await expect.poll(states).toEqual(['uploaded']);
  expect(await stored()).toEqual([id]);
  expect(await sharp(photosOn(phone)[0].thumbnailUri).metadata()).toMatchObject({ width: 64 });
});

test('a photo added during a stalled upload is compressed, and work still syncs', async () => {
  const { phone, stop, take, states, stored, copies, faultOnce } = await createScene();
  faultOnce('stall', isMultipart);
  const first = await take();
  await expect.poll(() => phone.link.requests.some(isMultipart)).toBe(true);
  const second = await take();
  await phone.driver.work.submit({ action: 'arrive', stopId: stop.id });

  await expect.poll(() => phone.unsynced.map(({ lane }) => lane)).toEqual(['photos', 'photos']);
  await expect
    .poll(copies)
    .toEqual(['original', 'original', 'thumbnail', 'thumbnail', 'upload', 'upload']);
  expect(states()).toEqual(['uploading', 'waiting']);

  phone.setSignal(false);
  phone.setSignal(true);
  await expect.poll(states).toEqual(['uploaded', 'uploaded']);
  expect(await stored()).toEqual([first, second]);
});
