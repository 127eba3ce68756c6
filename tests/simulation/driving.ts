/** What a simulated driver does. Whatever the phone accepts is noted in `saw`. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { capture } from '@/tests/support/photos';
import { oneOf } from './world';

export function drive({ phone, runs, saw }, kegs, { pick, ...step }) {
  const { work, scanner, photos, chat, outbox } = phone.driver;
  const view = work.view.getState();
  const run = view.activeRun ?? view.runs.get(oneOf(runs, pick).id);
  if (!run) return;
  const stop = oneOf(run.stops, pick);
  const stopId = stop.id;
  const conversationId = chat.conversations
    .getState()
    .find(({ contact }) => contact.role === 'dairy').id;

  /** Reads the disk, since a beep promises that the record is there. */
  async function noteSaved(count) {
    const rows = await phone.sqlite.query(
      "SELECT id, payload FROM outbox WHERE lane = 'work' ORDER BY seq",
    );
    const fresh = rows.filter(({ id }) => !saw.records.has(id));
    assert.equal(fresh.length, count);
    for (const { id, payload } of fresh) saw.records.set(id, JSON.parse(payload).record);
  }

  async function submit(draft) {
    const refused = await work.submit(draft);
    await noteSaved(refused ? 0 : 1);
    return !refused;
  }

  async function takePhoto(target) {
    const { id } = await photos.add(await capture(phone), target);
    if (id) saw.photos.set(id, { target, removed: false });
    return id;
  }

  async function chooseKeg() {
    const listed = await Promise.all(
      kegs.map(async ({ code }) => (await work.kegsResembling(code))[0]),
    );
    const wanted = { load: 'at_dairy', deliver: 'in_transit', unload: 'returning' }[step.kind];
    const inHand = { deliver: view.van.full, collect: stop.kegsAtVenue, unload: view.van.empty };
    const right = listed.filter(
      ({ id, state }) => state === wanted || inHand[step.kind]?.some((keg) => keg.id === id),
    );
    return oneOf(step.rightKeg && right.length > 0 ? right : listed, step.keg);
  }

  const confirm = ({ id, delivered, collected }, silent = false) =>
    submit({ action: 'confirm', stopId: id, delivered, collected, silent, note: 'As found' });

  const actions = {
    start: () => submit({ action: 'start', runId: run.id }),
    pause: () => submit({ action: 'pause', runId: run.id }),
    arrive: () => submit({ action: 'arrive', stopId }),
    skip: () => submit({ action: 'skip', stopId, note: 'Road closed' }),
    confirm: () => confirm(stop, step.silent),
    takePhoto: () => takePhoto({ kind: 'pickup', stopId }),
    messagePhoto: () => takePhoto({ kind: 'chat', conversationId }),
    pullToRefresh: () => void outbox.retryNow(),
    async finish() {
      for (const open of run.openStops) await confirm(open);
      await submit({ action: 'finish', runId: run.id });
    },
    async scan() {
      const { kind } = step;
      const target = { kind, runId: run.id, stopId: kind.endsWith('load') ? null : stopId };
      const { accepted, offer, keg } = await scanner.scan(
        target,
        (await chooseKeg()).code,
        'camera',
      );
      await noteSaved(accepted ? 1 : 0);
      if (offer !== 'load_and_deliver') return;
      await noteSaved((await scanner.loadAndDeliver(target, keg)).accepted ? 2 : 0);
    },
    async undo() {
      const scans = [...run.dairyScans, ...run.stops.flatMap((each) => each.scans)];
      const scan = oneOf(
        scans.filter(({ canUndo }) => canUndo),
        pick,
      );
      if (scan) await submit({ action: 'undo', eventId: scan.id });
    },
    async logProblem() {
      const id = randomUUID();
      const photoId = step.withPhoto && (await takePhoto({ kind: 'issue', stopId, issueId: id }));
      const { keepOpen } = step;
      if (await submit({ id, action: 'issue', stopId, type: 'access', note: 'Locked', keepOpen }))
        return;
      await photos.discardForIssue(id);
      saw.photos.delete(photoId);
    },
    async removePhoto() {
      const photo = oneOf(
        photos.all.getState().filter(({ target }) => target.kind === 'pickup'),
        pick,
      );
      if (photo && !(await photos.remove(photo.id))) saw.photos.get(photo.id).removed = true;
    },
    async message() {
      const body = `Message ${saw.messages.length + 1}`;
      assert.equal(await chat.send(conversationId, body), null);
      saw.messages.push(body);
    },
  };
  return actions[step.name]();
}
