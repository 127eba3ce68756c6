import { expect, test } from 'vitest';
import { runsOfToday } from '@/domain/work/today';
import { act, scan, tryScan } from '@/tests/support/driving';
import { createKegs, createVenues } from '@/tests/support/fixtures';
import { startPhoneRig } from '@/tests/support/phoneRig';

const { pool, signedIn } = await startPhoneRig();
const active = { status: 'active' };

test('two reads of a label at the same moment count once', async () => {
  const { phone, stops } = await signedIn(active);
  const read = () => tryScan(phone, 'deliver', stops[0].full[0], stops[0]);
  expect(await Promise.all([read(), read()])).toMatchObject([
    { accepted: true },
    { accepted: false, refusal: { message: 'Already scanned' }, offer: null },
  ]);
  expect(phone.cues).toEqual(['accepted', 'refused']);
});

test('offline, a keg at a venue that the driver cannot see is refused with Log problem', async () => {
  const { phone, dairy, stops } = await signedIn(active);
  const [venue] = await createVenues(pool, dairy, 1);
  const [keg] = await createKegs(pool, dairy, 1, { venue });
  await phone.driver.work.refresh();
  phone.setSignal(false);
  expect(await tryScan(phone, 'collect', keg, stops[0])).toMatchObject({
    refusal: { error: 'wrong_venue' },
    offer: 'log_problem',
  });
});

test('a keg added since the last download is found with signal, and unknown without', async () => {
  const { phone, dairy, stops } = await signedIn(active);
  const newKeg = async () => (await createKegs(pool, dairy, 1))[0];
  expect(await tryScan(phone, 'deliver', await newKeg(), stops[0])).toMatchObject({
    accepted: true,
  });
  phone.setSignal(false);
  expect(await tryScan(phone, 'deliver', await newKeg(), stops[0])).toMatchObject({
    refusal: { message: 'Unknown keg' },
  });
});

test('whatever a stranger’s label holds can be logged as a problem', async () => {
  const { phone, stops } = await signedIn(active);
  const code = `\0BEGIN:VCARD\n${'🐄'.repeat(2000)}`;
  const { scannedText } = await tryScan(phone, 'deliver', { code }, stops[0]);
  await act(phone, {
    action: 'issue',
    stopId: stops[0].id,
    type: 'other',
    note: 'Odd',
    scannedText,
  });
  await phone.driver.work.retryNow();
  expect(phone.view.stops.get(stops[0].id).issues).toMatchObject([
    { syncState: 'synced', scannedText: expect.stringContaining('BEGIN:VCARD') },
  ]);
});

test('a keg that was never loaded can be loaded and delivered in one step', async () => {
  const { phone, dairy, run, stops, eventsOnServer } = await signedIn(active);
  const [keg] = await createKegs(pool, dairy, 1, { state: 'at_dairy' });
  expect((await tryScan(phone, 'deliver', keg, stops[0])).offer).toBe('load_and_deliver');
  await phone.driver.scanner.loadAndDeliver(
    { runId: run.id, stopId: stops[0].id, kind: 'deliver' },
    keg,
  );
  await phone.driver.work.retryNow();
  expect(await eventsOnServer()).toMatchObject([
    { kind: 'load', stop_id: null },
    { kind: 'deliver' },
  ]);
});

test('the phone takes stop work only on an active run', async () => {
  const { phone, stops } = await signedIn({ status: 'paused' });
  const { refusal } = await tryScan(phone, 'deliver', stops[0].full[0], stops[0]);
  expect(refusal.message).toBe('This run is paused. Resume it first.');
});

test('a scan that another driver overtook is shown as rejected, and the rest goes on', async () => {
  const { phone, dairy, stops } = await signedIn(active);
  const [stop] = stops;
  phone.setSignal(false);
  phone.clockSkewMs = -60_000;
  for (const keg of stop.full) await scan(phone, 'deliver', keg, stop);
  await act(phone, {
    action: 'confirm',
    stopId: stop.id,
    delivered: 2,
    collected: 0,
    note: 'No empties',
  });

  const other = await signedIn({ dairy });
  await scan(other.phone, 'load', stop.full[0], other.run);
  await other.phone.driver.work.retryNow();
  phone.setSignal(true);
  await phone.driver.work.retryNow();
  await phone.driver.outbox.dismiss(phone.unsynced);
  await phone.relaunch();
  await phone.driver.work.refresh();

  expect(phone.view.unsynced).toEqual([]);
  expect(phone.view.stops.get(stop.id)).toMatchObject({
    status: 'completed',
    delivered: 1,
    scans: [
      { syncState: 'rejected', rejectReason: 'This keg has already been moved by someone else.' },
      { syncState: 'synced' },
    ],
  });
});

test('on a full phone a scan is refused aloud, and never shown as saved', async () => {
  const { phone, dairy, run } = await signedIn();
  const kegs = await createKegs(pool, dairy, 200, { state: 'at_dairy' });
  await phone.driver.work.refresh();
  phone.setSignal(false);
  await phone.sqlite.exec('PRAGMA max_page_count = 1');

  const results = [];
  for (const keg of kegs) results.push(await tryScan(phone, 'load', keg, run));
  expect(results.at(-1).refusal.message).toContain('Free some space');
  await phone.relaunch();
  expect(phone.view.van.full).toHaveLength(phone.cues.filter((cue) => cue === 'accepted').length);
});

test('a scan that was undone is not brought back by its rejection', async () => {
  const { phone, stops, eventsOnServer } = await signedIn(active);
  const [stop] = stops;
  const shown = () => phone.view.stops.get(stop.id);
  phone.link.faultFor = ({ method }) => (method === 'POST' ? 'lose-request' : 'none');
  for (const keg of stop.full) await scan(phone, 'deliver', keg, stop);
  await act(phone, { action: 'undo', eventId: shown().scans[0].id });
  await pool.query("UPDATE kegs SET state = 'retired' WHERE id = $1", [stop.full[0].id]);
  await phone.driver.work.retryNow();
  expect(shown().scans).toHaveLength(1);

  const rejections = [];
  phone.driver.outbox.unsynced.subscribe((items) =>
    rejections.push(...items.filter(({ rejectReason }) => rejectReason)),
  );
  phone.link.faultFor = () => 'none';
  await phone.driver.work.retryNow();
  await phone.relaunch();
  expect([rejections, phone.unsynced]).toEqual([[], []]);
  expect(shown()).toMatchObject({ scans: [{ syncState: 'synced' }], unsettled: [] });
  expect(await eventsOnServer()).toHaveLength(1);
});

test('an undo that is rejected is shown, since its scan still counts', async () => {
  const { phone, dairy, stops } = await signedIn(active);
  const [stop] = stops;
  await scan(phone, 'deliver', stop.full[0], stop);
  await phone.driver.work.retryNow();
  phone.setSignal(false);
  await act(phone, { action: 'undo', eventId: phone.view.stops.get(stop.id).scans[0].id });
  const other = await signedIn({ dairy });
  await scan(other.phone, 'load', stop.full[0], other.run);
  await other.phone.driver.work.retryNow();

  phone.setSignal(true);
  await phone.driver.work.retryNow();
  expect(phone.unsynced).toMatchObject([{ rejectReason: expect.stringContaining('moved since') }]);
  expect(phone.view.stops.get(stop.id).delivered).toBe(1);
});

test('a clock that is reset with no signal costs neither the day nor a scan', async () => {
  const { phone, dairy, run, stops, eventsOnServer } = await signedIn();
  const [stop] = stops;
  const loader = await signedIn({ dairy });
  await scan(loader.phone, 'load', stop.full[0], loader.run);
  await loader.phone.driver.work.retryNow();
  await phone.driver.work.refresh();
  phone.setSignal(false);
  phone.clockSkewMs = -5 * 365 * 86_400_000;
  await phone.relaunch();

  expect.soft(runsOfToday(phone.view, phone.app.clock.now())).toMatchObject([{ id: run.id }]);
  await act(phone, { action: 'start', runId: run.id });
  await scan(phone, 'deliver', stop.full[0], stop);
  phone.setSignal(true);
  await phone.driver.work.retryNow();
  expect(await eventsOnServer()).toHaveLength(1);
});

test('scans are listed in the order made, even if the clock goes back between them', async () => {
  const { phone, stops } = await signedIn(active);
  const [stop] = stops;
  phone.setSignal(false);
  phone.clockSkewMs = 3_600_000;
  await scan(phone, 'deliver', stop.full[0], stop);
  phone.clockSkewMs = 0;
  await scan(phone, 'deliver', stop.full[1], stop);
  expect(phone.view.stops.get(stop.id).scans.map(({ keg }) => keg.id)).toEqual(
    stop.full.map(({ id }) => id),
  );
});
