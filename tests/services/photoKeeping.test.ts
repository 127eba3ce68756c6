import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { act, workStop } from '@/tests/support/driving';
import { createDriver } from '@/tests/support/fixtures';
import { filesIn, photosOn, pickupAt } from '@/tests/support/photos';
import { carriesPhoto, isMultipart, startPhotoScenes } from '@/tests/support/photoScene';

const { server, createScene } = await startPhotoScenes();
const DAY_MS = 86_400_000;

test.each(['waiting', 'uploading', 'uploaded'])(
  'a photo that is %s can be removed',
  async (state) => {
    const { phone, take, states, stored, copies, faultOnce } = await createScene();
    if (state === 'waiting') phone.setSignal(false);
    if (state === 'uploading') faultOnce('stall', isMultipart);
    const id = await take();
    await expect.poll(states).toEqual([state]);

    expect(await phone.driver.photos.remove(id)).toBeNull();
    expect(states()).toEqual([]);
    phone.setSignal(true);
    await expect.poll(() => phone.unsynced).toEqual([]);
    await expect.poll(copies).toEqual([]);
    expect(await stored()).toEqual([]);
    expect((await filesIn(server.settings.photoDir)).join()).not.toContain(id);
  },
);

test('an upload that lands after its removal does not bring the photo back', async () => {
  const { phone, take, stored } = await createScene();
  phone.link.faultFor = (request) => {
    if (!isMultipart(request)) return 'none';
    void phone.driver.photos.remove(photosOn(phone)[0].id);
    return 'straggle';
  };
  await take();
  await expect.poll(() => phone.unsynced).toEqual([]);
  await phone.link.drained();
  expect(await stored()).toEqual([]);
});

test('a photo swapped for another offline fits the limit, even after Confirm and Finish', async () => {
  const { phone, run, stops, take, states, stored } = await createScene();
  const [first, second, third] = [await take(), await take(), await take()];
  await expect.poll(states).toEqual(['uploaded', 'uploaded', 'uploaded']);
  phone.link.faultFor = ({ path }) => (path.startsWith('/photo') ? 'lose-request' : 'none');
  await phone.driver.photos.remove(third);
  const fourth = await take();
  for (const stop of stops) await workStop(phone, stop);
  await act(phone, { action: 'finish', runId: run.id });
  expect(await phone.driver.photos.remove(first)).toMatchObject({ error: 'stop_confirmed' });
  await expect
    .poll(() => phone.unsynced.map(({ title }) => title))
    .toEqual(['Photo removed', 'Pickup photo']);

  await phone.relaunch();
  phone.link.faultFor = () => 'none';
  await expect.poll(() => phone.unsynced).toEqual([]);
  expect(await stored()).toEqual([first, second, fourth]);
});

test('another driver on the phone neither sees, sends nor sweeps a waiting photo', async () => {
  const { phone, dairy, driver, take, states, stored } = await createScene();
  phone.setSignal(false);
  const id = await take();
  phone.keychain.clear();
  await phone.relaunch();
  await expect.poll(() => phone.driver).toBeNull();
  phone.setSignal(true);

  await phone.signIn(await createDriver(server.database.pool, dairy));
  await phone.driver.photos.retryNow();
  expect(states()).toEqual([]);
  expect(phone.link.requests.filter(carriesPhoto)).toEqual([]);
  await phone.app.account.signOut(phone.unsynced);

  await phone.signIn(driver);
  await expect.poll(states).toEqual(['uploaded']);
  expect(await stored()).toEqual([id]);
});

test('signing out waits for a photo, and discarding deletes its files', async () => {
  const { phone, driver, take, states, copies } = await createScene();
  phone.setSignal(false);
  await take();
  await take();
  expect(await phone.app.account.signOut()).toBe(false);
  await phone.app.account.signOut(phone.unsynced);
  expect(await copies()).toEqual([]);
  phone.setSignal(true);
  await phone.signIn(driver);
  expect(states()).toEqual([]);
});

test('an uploaded photo leaves with its run, a dismissed one a week later, a waiting one never', async () => {
  const { phone, take, states, copies, retireRun } = await createScene();
  const uploaded = await take();
  const dismissed = await take(pickupAt({ id: randomUUID() }));
  await expect.poll(states).toEqual(['uploaded', 'rejected']);
  await phone.driver.outbox.dismiss(phone.unsynced);
  phone.link.faultFor = ({ path }) => (path.startsWith('/photo') ? 'lose-request' : 'none');
  const waiting = await take();
  const keptAfter = async (days: number) => {
    phone.clockSkewMs = days * DAY_MS;
    await phone.driver.photos.retryNow();
    phone.clockSkewMs = 0;
    return photosOn(phone).map(({ id }) => id);
  };

  expect(await keptAfter(6)).toEqual([uploaded, dismissed, waiting]);
  await retireRun();
  expect(await keptAfter(6)).toEqual([dismissed, waiting]);
  expect(await keptAfter(8)).toEqual([waiting]);
  expect(await copies()).toEqual(['thumbnail', 'upload']);
});
