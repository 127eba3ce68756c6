import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { DEPOT } from '@/dev/streets/grid';
import { createKegs } from '@/tests/support/fixtures';
import { away } from '@/tests/support/locationDevice';
import { startTestServer } from '@/tests/support/server';
import { trackedPhone } from '@/tests/support/trackedPhone';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => void vi.useRealTimers());
const { pool, rows } = server.database;
const west = (metres) => away(DEPOT, metres, 270);

describe('starting a run', () => {
  test('asks for permission, does not wait for the answer, then pings at once', async () => {
    const { phone, location, fix, act, stored } = await trackedPhone(server, {
      status: 'planned',
      permission: 'askable',
    });
    let agree;
    location.answer = () => new Promise((resolve) => (agree = resolve));
    location.reading = () => fix(DEPOT);
    expect([location.prompts, location.updating]).toEqual([0, false]);

    expect(await act('start')).toBeNull();
    expect(phone.view.activeRun).not.toBeNull();
    await expect.poll(() => location.prompts).toBe(1);
    agree('precise');
    await expect.poll(stored).toMatchObject([DEPOT]);
    expect(location.updating).toBe(true);
  });

  test.each(['refused', 'switched_off'])(
    'works with location %s, and tracks after a visit to settings',
    async (answer) => {
      const { phone, location, fix, act, status, stored } = await trackedPhone(server, {
        status: 'planned',
        permission: 'askable',
      });
      location.answer = async () => answer;
      location.reading = () => fix(DEPOT);
      await act('start');
      await expect.poll(status).toBe(answer);
      expect(await stored()).toEqual([]);

      location.permission = 'precise';
      phone.bringToForeground();
      await expect.poll(stored).toHaveLength(1);
      expect([status(), location.prompts]).toEqual(['precise', 1]);
    },
  );

  test('says so when the phone won’t start its updates, and can try again', async () => {
    const { phone, location, act, status } = await trackedPhone(server, { status: 'planned' });
    vi.spyOn(location, 'startUpdates').mockRejectedValueOnce(new Error('Not allowed just now.'));
    await act('start');
    await expect.poll(status).toBe('failed');
    await phone.driver.tracking.askPermission();
    expect([status(), location.updating]).toEqual(['precise', true]);
  });
});

describe('tracking stops', () => {
  test('on pause, and pings at once on resuming', async () => {
    const { phone, location, fix, moveTo, act, stored } = await trackedPhone(server);
    await moveTo(DEPOT);
    await act('pause');
    await expect.poll(() => location.updating).toBe(false);
    location.updating = true;
    await moveTo(west(500));
    expect([location.updating, phone.driver.tracking.lastPosition()]).toEqual([false, null]);

    location.reading = () => fix(west(10));
    await act('start');
    await expect.poll(stored).toMatchObject([DEPOT, west(10)]);
  });

  test('on a pause that comes before updates have started', async () => {
    const { location, act, status } = await trackedPhone(server, { status: 'planned' });
    let started;
    location.startUpdates = () => new Promise((resolve) => (started = resolve));
    await act('start');
    await expect.poll(() => started).toBeDefined();
    await act('pause');
    location.updating = true;
    started();
    await expect.poll(() => [location.updating, status()]).toEqual([false, 'idle']);
  });

  test('on finish', async () => {
    const { phone, stops, location, act } = await trackedPhone(server);
    await phone.driver.work.submit(
      ...stops.map(({ id }) => ({ action: 'skip', stopId: id, note: 'Shut' })),
    );
    expect(location.updating).toBe(true);
    await act('finish');
    await expect.poll(() => location.updating).toBe(false);
  });

  test('when the dairy cancels the run, even with the phone in a pocket', async () => {
    const { run, screen, location, moveTo } = await trackedPhone(server);
    screen.on = false;
    await rows(`UPDATE runs SET status = 'cancelled' WHERE id = $1`, [run.id]);
    await moveTo(DEPOT);
    await expect.poll(() => location.updating).toBe(false);
  });

  test('on sign-out', async () => {
    const { phone, location } = await trackedPhone(server);
    expect(location.updating).toBe(true);
    await phone.app.account.signOut();
    expect(location.updating).toBe(false);
  });

  test('at a launch that finds updates running and nobody signed in', async () => {
    const { phone, location, moveTo, stored } = await trackedPhone(server);
    await phone.app.account.signOut();
    await phone.kill();
    location.outliveApp();
    await Promise.all([moveTo(DEPOT), phone.launch()]);
    expect([location.updating, await stored()]).toEqual([false, []]);
  });
});

describe('after a relaunch', () => {
  test('tracking resumes, and measures from the last ping', async () => {
    const { phone, location, moveTo, stored } = await trackedPhone(server);
    await moveTo(DEPOT);
    await phone.relaunch();
    await expect.poll(() => location.updating).toBe(true);
    await moveTo(west(60));
    await moveTo(west(110));
    expect(await stored()).toMatchObject([DEPOT, west(110)]);
  });

  test('a fix that woke the app has been saved and sent by the time its task ends', async () => {
    const { phone, stops, screen, location, moveTo, stored } = await trackedPhone(server);
    await phone.kill();
    location.outliveApp();
    screen.on = false;
    const starts = vi.spyOn(location, 'startUpdates');
    phone.link.roundTripMs = 100;

    await Promise.all([moveTo(stops[0].venue), phone.launch()]);
    expect(await stored()).toHaveLength(1);
    expect(await rows('SELECT status FROM stops WHERE id = $1', [stops[0].id])).toEqual([
      { status: 'arrived' },
    ]);
    expect(starts).not.toHaveBeenCalled();
  });

  test.each([true, false])('a lapsed permission brings no prompt (screen on: %s)', async (on) => {
    const { phone, screen, location, status } = await trackedPhone(server);
    location.permission = 'askable';
    screen.on = on;
    await phone.relaunch();
    await phone.driver.outbox.retryNow();
    expect([status(), location.prompts]).toEqual(['askable', 0]);
  });
});

describe('a phone that sends no updates', () => {
  async function parked() {
    const rig = await trackedPhone(server, { status: 'planned' });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    rig.location.reading = () => rig.fix(DEPOT);
    await rig.act('start');
    await expect.poll(rig.stored).toHaveLength(1);
    await rig.phone.driver.outbox.retryNow();
    async function wait(ms) {
      rig.phone.clockSkewMs += ms;
      await vi.advanceTimersByTimeAsync(ms);
    }
    return { ...rig, wait };
  }

  test('is asked for a reading when a ping falls due', async () => {
    const { wait, stored } = await parked();
    await wait(31_000);
    await expect.poll(stored).toHaveLength(2);
  });

  test.each(['nothing', 'its old fix'])(
    'and can read %s makes no ping, and loses its position',
    async (gives) => {
      const { phone, location, wait, stored } = await parked();
      const { tracking } = phone.driver;
      const old = tracking.position.getState();
      location.reading = () => (gives === 'nothing' ? null : old);
      await wait(95_000);
      await tracking.retryNow();
      expect(await stored()).toHaveLength(1);
      expect([tracking.position.getState(), tracking.lastPosition()]).toEqual([null, null]);
    },
  );

  test('is found to have had location switched off, and then on again', async () => {
    const { location, wait, status } = await parked();
    for (const permission of ['switched_off', 'precise']) {
      location.permission = permission;
      await wait(31_000);
      await expect.poll(status).toBe(permission);
    }
  });
});

test('a keg event carries the position for a minute, and none after that', async () => {
  const { phone, driver, run, moveTo } = await trackedPhone(server);
  const kegs = await createKegs(pool, { id: driver.dairyId }, 2, { state: 'at_dairy' });
  await phone.driver.work.refresh();
  const load = ({ code }) =>
    phone.driver.scanner.scan({ runId: run.id, stopId: null, kind: 'load' }, code, 'typed');

  await moveTo(DEPOT);
  await load(kegs[0]);
  phone.clockSkewMs += 61_000;
  await load(kegs[1]);
  await expect
    .poll(() =>
      rows('SELECT lat, lng FROM keg_events WHERE run_id = $1 ORDER BY applied_order', [run.id]),
    )
    .toEqual([DEPOT, { lat: null, lng: null }]);
});

test('a ping’s time is when its fix was taken, corrected for the phone’s clock', async () => {
  const { phone, location, fix, stored } = await trackedPhone(server);
  phone.clockSkewMs = -3 * 3_600_000;
  const before = Date.now();
  await phone.driver.work.refresh();
  const { takenAt } = fix(DEPOT);
  await location.report(fix(DEPOT, { takenAt: takenAt - 40_000 }));
  const [{ at }] = await stored();
  expect(Date.parse(at) + 40_000).toBeGreaterThanOrEqual(before);
  expect(Date.parse(at) + 40_000).toBeLessThanOrEqual(Date.now());
});
