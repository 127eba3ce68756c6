import { expect, test } from 'vitest';
import { act, scan, workStop } from '@/tests/support/driving';
import { createKegs, createMorning, createRun, today } from '@/tests/support/fixtures';
import { startPhoneRig } from '@/tests/support/phoneRig';

const { pool, rows, signedIn } = await startPhoneRig();

const isWrite = ({ method, path }) => method === 'POST' && !/^\/(auth|pings)/.test(path);

test('a 25-stop run made offline, across a restart and lost acks, lands exactly once', async () => {
  const planned = Array(25).fill({ plannedDeliver: 4, plannedCollect: 3 });
  const { phone, run, stops, eventsOnServer } = await signedIn({ stops: planned });
  phone.setSignal(false);
  await act(phone, { action: 'start', runId: run.id });
  for (const stop of stops.slice(0, 12)) await workStop(phone, stop);
  await phone.relaunch();
  expect(phone.view.activeRun.openStops[0].position).toBe(13);
  for (const stop of stops.slice(12)) await workStop(phone, stop);
  await act(phone, { action: 'finish', runId: run.id });
  expect(phone.view.unsynced).toHaveLength(25 * 9 + 2);
  const scanned = phone.view.runs.get(run.id).stops.flatMap(({ scans }) => scans);
  // Or the launch's attempt, with half of the records, could still be on its way.
  await phone.driver.work.retryNow();

  const bodies = new Set();
  phone.link.faultFor = (request) => {
    if (!isWrite(request) || bodies.has(String(request.body))) return 'none';
    bodies.add(String(request.body));
    return 'lose-answer';
  };
  phone.setSignal(true);
  await expect.poll(() => phone.view.unsynced).toEqual([]);

  expect(phone.link.requests.filter(isWrite).map(({ path }) => path)).toEqual(
    Array(4).fill('/sync'),
  );
  expect((await eventsOnServer()).map(({ id }) => id)).toEqual(scanned.map(({ id }) => id));
  expect(scanned).toHaveLength(175);
  const notices = await rows(
    'SELECT delivered, collected FROM delivery_notices WHERE stop_id = ANY ($1)',
    [stops.map(({ id }) => id)],
  );
  expect(notices).toEqual(Array(25).fill({ delivered: 4, collected: 3 }));
  expect(await rows('SELECT status FROM runs WHERE id = $1', [run.id])).toEqual([
    { status: 'completed' },
  ]);
});

test('a run that the dairy cancelled meanwhile keeps its deliveries', async () => {
  const { phone, run, stops, eventsOnServer } = await signedIn();
  phone.setSignal(false);
  await pool.query("UPDATE runs SET status = 'cancelled' WHERE id = $1", [run.id]);
  await act(phone, { action: 'start', runId: run.id });
  for (const stop of stops) await workStop(phone, stop);
  await act(phone, { action: 'finish', runId: run.id });

  phone.setSignal(true);
  await phone.driver.work.retryNow();

  expect(await eventsOnServer()).toHaveLength(6);
  expect(phone.view.runs.get(run.id)).toMatchObject({
    status: 'cancelled',
    stops: Array(2).fill({ status: 'completed', delivered: 2, collected: 1 }),
  });
  expect(phone.view.unsynced).toMatchObject([
    { title: 'Run started', rejectReason: 'The dairy has cancelled this run.' },
    { title: 'Run finished', rejectReason: 'The dairy has cancelled this run.' },
  ]);
});

test('a keg makes a whole round trip from the dairy, and sets out on the next', async () => {
  const { phone, dairy, driver, run, stops, venues } = await signedIn();
  const later = await createRun(pool, driver, [{ venue: venues[0] }]);
  const [keg] = await createKegs(pool, dairy, 1, { state: 'at_dairy' });
  await phone.driver.work.refresh();
  phone.setSignal(false);
  const van = () => [phone.view.van.full.length, phone.view.van.empty.length];

  await scan(phone, 'load', keg, run);
  expect(van()).toEqual([1, 0]);
  await act(phone, { action: 'start', runId: run.id });
  await scan(phone, 'deliver', keg, stops[0]);
  expect(van()).toEqual([0, 0]);
  await act(phone, { action: 'pause', runId: run.id });
  await act(phone, { action: 'start', runId: later.id });
  await scan(phone, 'collect', keg, later.stops[0]);
  expect(van()).toEqual([0, 1]);
  await scan(phone, 'unload', keg, later);
  await scan(phone, 'load', keg, later);

  phone.setSignal(true);
  await phone.driver.work.retryNow();
  await phone.driver.work.refresh();
  expect(van()).toEqual([1, 0]);
  expect(
    await rows('SELECT kind, from_state FROM keg_events WHERE keg_id = $1 ORDER BY applied_order', [
      keg.id,
    ]),
  ).toEqual([
    { kind: 'load', from_state: 'at_dairy' },
    { kind: 'deliver', from_state: 'in_transit' },
    { kind: 'collect', from_state: 'at_venue' },
    { kind: 'unload', from_state: 'returning' },
    { kind: 'load', from_state: 'at_dairy' },
  ]);
});

test.each(['portal', 'lose-request', 'lose-answer'])(
  'with the fault "%s", a scan stays pending and a refresh neither erases nor doubles it',
  async (fault) => {
    const { phone, stops, eventsOnServer } = await signedIn({ status: 'active' });
    phone.link.faultFor = (request) => (isWrite(request) ? fault : 'none');
    await scan(phone, 'deliver', stops[0].full[0], stops[0]);
    await phone.driver.work.retryNow();
    await phone.driver.work.refresh();
    const stop = () => phone.view.stops.get(stops[0].id);
    expect(stop()).toMatchObject({ delivered: 1, scans: [{ syncState: 'pending' }] });

    // Nothing reports that the link has healed, so only the backoff can find out.
    phone.link.faultFor = () => 'none';
    await expect.poll(stop).toMatchObject({ delivered: 1, scans: [{ syncState: 'synced' }] });
    expect(await eventsOnServer()).toHaveLength(1);
    expect(phone.link.requests.findLast(isWrite).path).toBe('/keg-events');
  },
);

test('a run started offline is still there when a snapshot for a later day comes first', async () => {
  const { phone, run } = await signedIn();
  phone.link.faultFor = (request) => (isWrite(request) ? 'lose-request' : 'none');
  await act(phone, { action: 'start', runId: run.id });
  await pool.query('UPDATE runs SET date = date - 1 WHERE id = $1', [run.id]);
  await phone.driver.work.refresh();
  expect(phone.view.activeRun.id).toBe(run.id);
});

test('tomorrow’s run can be driven with no signal since today', async () => {
  const { phone, dairy, driver } = await signedIn();
  const { run, stops } = await createMorning(pool, { dairy, driver, date: today(1) });
  await phone.driver.work.refresh();
  phone.setSignal(false);
  phone.clockSkewMs = 24 * 3_600_000;
  await phone.relaunch();
  await act(phone, { action: 'start', runId: run.id });
  await workStop(phone, stops[0]);
  expect(phone.view.stops.get(stops[0].id).status).toBe('completed');
});

test('a phone whose clock is days out asks for the right day and stamps the right time', async () => {
  const threeDaysSlow = (device) => ({ ...device, now: () => Date.now() - 72 * 3_600_000 });
  const before = new Date(Date.now() - 60_000).toISOString();
  const { phone, run } = await signedIn({}, threeDaysSlow);
  phone.setSignal(false);
  await phone.relaunch();
  await act(phone, { action: 'start', runId: run.id });
  expect(phone.view.activeRun.startedAt > before).toBe(true);
});

test('any number of rejections are dismissed in one change', async () => {
  const { phone, dairy, run } = await signedIn();
  const kegs = await createKegs(pool, dairy, 40, { state: 'at_dairy' });
  await phone.driver.work.refresh();
  phone.setSignal(false);
  for (const keg of kegs) await scan(phone, 'load', keg, run);
  await pool.query("UPDATE kegs SET state = 'retired' WHERE id = ANY ($1)", [
    kegs.map(({ id }) => id),
  ]);
  phone.setSignal(true);
  await phone.driver.work.retryNow();
  await phone.driver.work.refresh();
  expect(phone.unsynced).toHaveLength(40);

  const lengths = [];
  phone.driver.work.view.subscribe(({ unsynced }) => lengths.push(unsynced.length));
  await phone.driver.outbox.dismiss(phone.unsynced);
  expect(lengths).toEqual([0]);
});

test('Silent delivery, set while the disk took no writes, is saved once it does', async () => {
  const { phone, stops } = await signedIn({ status: 'active' });
  const saved = () => phone.sqlite.query("SELECT 1 FROM cache WHERE key = 'stopDrafts'");
  await phone.sqlite.exec('PRAGMA query_only = true');
  phone.driver.stopDrafts.change(stops[0].id, { silent: true });
  await phone.driver.work.refresh();
  await phone.sqlite.exec('PRAGMA query_only = false');
  await expect.poll(saved).toHaveLength(1);
  await phone.relaunch();
  expect(phone.driver.stopDrafts.byStop.getState()).toEqual({ [stops[0].id]: { silent: true } });
});
