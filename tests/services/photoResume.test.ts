import { randomBytes } from 'node:crypto';
import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { PHOTO_STALL_MS } from '@/services/photos/requests';
import { photosOn, pickupAt } from '@/tests/support/photos';
import { startPhotoScenes } from '@/tests/support/photoScene';
import { openSlowLink } from '@/tests/support/slowLink';

const { server, createScene } = await startPhotoScenes();
afterEach(() => void vi.useRealTimers());

/** A resumable upload whose link has gone silent halfway. */
async function halfSent() {
  const link = await openSlowLink(server.url);
  onTestFinished(link.close);
  let linked = false;
  const scene = await createScene((device) => (linked ? { ...device, apiUrl: link.url } : device));
  const { phone, driver, stop, take } = scene;
  phone.setSignal(false);
  const id = await take(pickupAt(stop), { width: 1200, height: 900 });
  await phone.driver.photos.retryNow();
  const { size } = await stat(photosOn(phone)[0].fullUri!);

  linked = true;
  link.deadAfterBytes = size / 2;
  await phone.relaunch();
  const partial = join(server.settings.photoDir, 'incoming', driver.id, id);
  await expect.poll(async () => (await stat(partial)).size).toBeGreaterThan(size * 0.45);
  await expect.poll(() => link.bytesUp).toBeGreaterThanOrEqual(size / 2);
  link.deadAfterBytes = Infinity;

  async function expectArrival(mostBytes = size * 1.2) {
    await expect.poll(scene.states).toEqual(['uploaded']);
    expect(await scene.stored()).toEqual([id]);
    expect(link.bytesUp).toBeLessThan(mostBytes);
  }
  return { phone, link, partial, size, expectArrival };
}

test('a cut upload carries on from where it stopped', async () => {
  const { link, expectArrival } = await halfSent();
  link.cut();
  await expectArrival();
});

test('it carries on after a kill, while the server still holds the dead request open', async () => {
  const { phone, expectArrival } = await halfSent();
  await phone.relaunch();
  await expectArrival();
});

test('it carries on after the server restarts and the token is no longer good', async () => {
  const { link, expectArrival } = await halfSent();
  await server.restart({ tokenSecret: randomBytes(32).toString('hex') });
  link.cut();
  await expectArrival();
});

test('it gives up on a request that has stopped moving, and carries on', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const { expectArrival } = await halfSent();
  vi.advanceTimersByTime(PHOTO_STALL_MS);
  await expectArrival();
});

test('it starts again if the server has swept the first half', async () => {
  const { link, partial, size, expectArrival } = await halfSent();
  await rm(partial);
  link.cut();
  await expectArrival(size * 1.7);
});

test('an uploaded photo can be fetched after the token has gone stale', async () => {
  const { phone, take, states } = await createScene();
  const id = await take();
  await expect.poll(states).toEqual(['uploaded']);
  await server.restart({ tokenSecret: randomBytes(32).toString('hex') });

  expect((await stat(await phone.driver.photos.download(id))).size).toBeGreaterThan(0);
  await expect(phone.driver.photos.download(crypto.randomUUID())).rejects.toThrow(
    'no longer available',
  );
  await expect(phone.driver.photos.download('../me')).rejects.toThrow('not saved');
});
