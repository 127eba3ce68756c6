import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { act } from '@/tests/support/driving';
import { photosOn } from '@/tests/support/photos';
import { carriesPhoto, startPhotoScenes } from '@/tests/support/photoScene';

const { server, createScene } = await startPhotoScenes();

/** Log Problem, open and not yet saved. */
function openForm({ phone, stop }, action: 'issue' | 'skip' = 'issue') {
  const id = randomUUID();
  return {
    id,
    target: { kind: 'issue', stopId: stop.id, issueId: id } as const,
    save: () => act(phone, { id, action, stopId: stop.id, type: 'access', note: 'Gate locked' }),
  };
}

test('a problem’s photo waits for the problem, holds up no other, and is not one of the three', async () => {
  const scene = await createScene();
  const { take, states, stored } = scene;
  const form = openForm(scene);
  const id = await take(form.target);
  const pickups = [await take(), await take(), await take()];
  await expect.poll(states).toEqual(['waiting', 'uploaded', 'uploaded', 'uploaded']);

  await form.save();
  await scene.phone.driver.photos.discardForIssue(form.id);
  await expect.poll(() => scene.phone.unsynced).toEqual([]);
  expect(await stored()).toEqual([...pickups, id]);
});

test('it is rejected with its problem, and both are kept', async () => {
  const scene = await createScene();
  const { phone, stop, take, copies } = scene;
  const form = openForm(scene, 'skip');
  phone.setSignal(false);
  await take(form.target);
  await form.save();
  await phone.driver.photos.retryNow();
  await server.database.rows(
    `UPDATE stops SET status = 'arrived', arrived_at = now() WHERE id = $1`,
    [stop.id],
  );
  phone.setSignal(true);

  const rejectReason = expect.stringContaining('can be skipped');
  await expect
    .poll(() => phone.unsynced)
    .toMatchObject([
      { lane: 'work', rejectReason },
      { lane: 'photos', rejectReason },
    ]);
  expect(await copies()).toEqual(['original', 'thumbnail', 'upload']);
  expect(phone.link.requests.filter(carriesPhoto)).toEqual([]);
});

test('abandoning the problem deletes its photos, and the server never hears of them', async () => {
  const scene = await createScene();
  const { phone, take, copies } = scene;
  const form = openForm(scene);
  await phone.driver.photos.remove(await take(form.target));
  await take(form.target);
  await phone.driver.photos.discardForIssue(form.id);
  await phone.driver.photos.retryNow();

  expect(phone.unsynced).toEqual([]);
  expect(await copies()).toEqual([]);
  expect(phone.link.requests.filter(({ path }) => path.startsWith('/photo'))).toEqual([]);
});

test('after a kill with the form open, the photo says so and can join the next problem', async () => {
  const scene = await createScene();
  const { phone, take, states } = scene;
  const id = await take(openForm(scene).target);
  phone.setSignal(false);
  await phone.relaunch();
  const problem = expect.stringContaining('was not saved');
  await expect
    .poll(() => photosOn(phone))
    .toMatchObject([{ state: 'rejected', stray: true, problem }]);

  const next = openForm(scene);
  await phone.driver.photos.requeue(id, next.target);
  await next.save();
  phone.setSignal(true);
  await expect.poll(states).toEqual(['uploaded']);
  expect(
    await server.database.rows('SELECT id FROM photos WHERE issue_id = $1', [next.id]),
  ).toEqual([{ id }]);
});

test('once the run has left the phone, the server says whether the problem was saved', async () => {
  const scene = await createScene();
  const { phone, take, states, stored, retireRun } = scene;
  phone.link.faultFor = ({ path }) => (path.startsWith('/photo') ? 'lose-request' : 'none');
  await take(openForm(scene).target);
  const saved = openForm(scene);
  const id = await take(saved.target);
  await saved.save();
  await retireRun();
  await phone.relaunch();
  phone.link.faultFor = () => 'none';

  await expect.poll(states).toEqual(['rejected', 'uploaded']);
  expect(await stored()).toEqual([id]);
});

test('a saved problem’s photo is not stranded by its run leaving while the app stays open', async () => {
  const scene = await createScene();
  const { phone, take, states, faultOnce, retireRun } = scene;
  faultOnce('stall', carriesPhoto);
  await take();
  const form = openForm(scene);
  await take(form.target);
  await form.save();
  await retireRun();
  phone.setSignal(false);
  phone.setSignal(true);
  await expect.poll(states).toEqual(['uploaded', 'uploaded']);
});
