import { afterAll, afterEach, expect, test, vi } from 'vitest';
import {
  createDairy,
  createDriver,
  createMorning,
  createRun,
  createVenues,
  minutesFromNow,
  today,
} from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as records from '@/tests/support/serverRecords';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => void vi.useRealTimers());
const { pool } = server.database;

const get = async (driver, path) =>
  server.client(await server.mintToken(driver.id)).get(`/history/${path}`);
const statsOf = async (driver, days = 7) => (await get(driver, `stats?days=${days}`)).body;

async function newDriver(timeZone = 'Australia/Melbourne') {
  const dairy = await createDairy(pool, { timeZone });
  const [venue] = await createVenues(pool, dairy, 1);
  return { driver: await createDriver(pool, dairy), venue };
}

test('with nothing completed, there is no percentage and no average', async () => {
  const { driver } = await createMorning(pool);
  expect(await statsOf(driver, 30)).toMatchObject({
    days: 30,
    runsCompleted: 0,
    kegsDelivered: 0,
    onTimePercent: null,
    averageMinutesPerStop: null,
  });
  expect((await get(driver, 'runs')).body).toEqual({ runs: [], nextBefore: null });
});

test('the figures follow the driver’s own work, without what was undone or rejected', async () => {
  const { start, arrive, deliver, collect, confirm, issue, skip, undo, finish, sync } = records;
  const began = Date.now() - 2 * 60 * 60_000;
  const at = (minutes, ms = 0) => ({ at: new Date(began + minutes * 60_000 + ms).toISOString() });
  const { dairy, driver, run, stops } = await createMorning(pool, {
    stops: [10, 20, 60, 60].map((minutes) => ({ windowEnd: at(minutes).at })),
  });
  const [onTheDot, justLate, troubled, skipped] = stops;
  const misScan = deliver(justLate, justLate.full[0]);
  const outcomes = await sync(await server.signIn(driver), [
    start(run),
    ...[arrive(onTheDot, at(6)), ...onTheDot.full.map((keg) => deliver(onTheDot, keg))],
    ...[collect(onTheDot, onTheDot.empties[0]), collect(onTheDot, justLate.empties[0])],
    confirm(onTheDot, at(10)),
    ...[arrive(justLate, at(15)), misScan, undo(misScan), confirm(justLate, at(20, 1))],
    ...[arrive(troubled, at(30)), confirm(troubled, at(37)), issue(troubled)],
    ...[skip(skipped), finish(run)],
  ]);
  expect(outcomes.filter((outcome) => outcome !== 'synced')).toEqual(['wrong_venue']);

  const figures = {
    stopsCompleted: 3,
    onTimePercent: 67,
    averageMinutesPerStop: 5.3,
    kegsDelivered: 2,
    kegsCollected: 1,
    problemCount: 2,
  };
  expect(await statsOf(driver)).toMatchObject({ ...figures, runsCompleted: 1 });
  expect((await get(driver, 'runs')).body.runs).toMatchObject([
    { ...figures, id: run.id, stopCount: 4 },
  ]);

  const colleague = await createDriver(pool, dairy);
  expect(await statsOf(colleague)).toMatchObject({ runsCompleted: 0, stopsCompleted: 0 });
  expect((await get(colleague, 'runs')).body.runs).toEqual([]);
});

// Clocks went back on 5 April 2026 and forward on 4 October 2026, except in Perth.
test.each([
  ['Perth', 7, '2026-10-02T00:00+08:00', '2026-10-08', '+08:00'],
  ['Perth', 30, '2026-03-10T00:00+08:00', '2026-04-08', '+08:00'],
  ['Adelaide', 7, '2026-10-02T00:00+09:30', '2026-10-08', '+10:30'],
  ['Adelaide', 30, '2026-03-10T00:00+10:30', '2026-04-08', '+09:30'],
  ['Melbourne', 7, '2026-04-05T00:00+11:00', '2026-04-11', '+10:00'],
  ['Melbourne', 30, '2026-10-04T00:00+10:00', '2026-11-02', '+11:00'],
])('in %s, %i days begin at %s and move on at midnight', async (city, days, start, to, offset) => {
  const { driver, venue } = await newDriver(`Australia/${city}`);
  const from = start.slice(0, 10);
  const eve = new Date(Date.parse(from) - 1).toISOString().slice(0, 10);
  // Two runs of the evening before, which end on either side of midnight. Only the first is on time.
  const ends = [-1, 0].map((ms) => new Date(Date.parse(start) + ms).toISOString());
  for (const end of ends) {
    const stop = {
      venue,
      status: 'completed',
      windowEnd: ends[0],
      arrivedAt: end,
      completedAt: end,
    };
    await createRun(pool, driver, [stop], { date: eve, status: 'completed', finishedAt: end });
  }

  for (const time of ['00:00:00.000', '23:59:59.999']) {
    vi.setSystemTime(`${to}T${time}${offset}`);
    expect(await statsOf(driver, days)).toMatchObject({
      from,
      to,
      runsCompleted: 1,
      onTimePercent: 0,
    });
  }
  vi.setSystemTime(Date.now() + 1);
  expect(await statsOf(driver, days)).toMatchObject({ runsCompleted: 0, onTimePercent: null });
});

test('past runs come newest first, each once, without today’s unfinished or any to come', async () => {
  const { driver, venue } = await newDriver();
  vi.setSystemTime(Date.now());
  const add = (daysAhead, status, minutes = -60) =>
    createRun(pool, driver, [{ venue }], {
      date: today(daysAhead),
      status,
      startedAt: minutesFromNow(minutes),
    });
  await Promise.all([add(1, 'planned'), add(1, 'cancelled'), add(0, 'planned'), add(0, 'active')]);
  const past = [await add(0, 'cancelled'), await add(-1, 'planned')];
  for (let day = -2; day > -40; day--) {
    past.push(await add(day, 'completed', -10), await add(day, 'completed', -20));
  }

  const pages = [(await get(driver, 'runs')).body];
  while (pages.at(-1).nextBefore) {
    pages.push((await get(driver, `runs?before=${pages.at(-1).nextBefore}`)).body);
  }
  expect(pages).toHaveLength(3);
  expect(pages.flatMap(({ runs }) => runs.map(({ id }) => id))).toEqual(past.map(({ id }) => id));
});

test.each([
  ['stats', 'days: Must be 7 or 30.'],
  ['stats?days=8', 'days: Must be 7 or 30.'],
  ['stats?days=week', 'days: Must be 7 or 30.'],
  ['runs?before=2026-02-30', 'before: '],
])('/history/%s is refused, naming the field', async (path, words) => {
  const { status, body } = await get((await newDriver()).driver, path);
  expect([status, body.message]).toEqual([422, expect.stringContaining(words)]);
});
