/** One demo, lived in over a week. Each test goes on from where the one before left it. */
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import logins from '@/dev/logins.json';
import { isOpen, isOverdue } from '@/domain/work/stopRules';
import { createDemo } from '@/tests/support/demo';
import { dayOf, expectFreshMorning, stopsOf, submit, work } from './day';

const demo = await createDemo();
beforeAll(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterAll(demo.remove);

async function startAt(time: string) {
  vi.setSystemTime(time);
  await demo.start();
  const client = await demo.signIn(logins[0]);
  return { client, day: await dayOf(client) };
}

test('a first start just after midnight has a whole morning ahead', async () => {
  const { client, day } = await startAt('2025-10-03T00:05+10:00');
  expectFreshMorning(day);
  await work(client, day, day.runs[0], 3);
  await submit(client, [{ action: 'arrive', stopId: day.stops[3].id }]);
});

test('a second start keeps the work, and adds nothing', async () => {
  const before = await dayOf(await demo.signIn(logins[0]));
  const { day } = await startAt('2025-10-03T00:25+10:00');
  expect(day.runs[0].status).toBe('active');
  for (const part of ['runs', 'stops', 'kegEvents'] as const)
    expect(day[part]).toEqual(before[part]);
});

test('hours later, the stops that are left are not all overdue', async () => {
  const { client, day } = await startAt('2025-10-03T23:50+10:00');
  const open = day.stops.filter(isOpen);
  expect(open).toHaveLength(8);
  expect(open.filter((stop) => isOverdue(stop, new Date()))).toEqual([]);
  await submit(client, [{ action: 'pause', runId: day.runs[0].id }]);
});

test('a run that is being driven past midnight is left to its driver', async () => {
  const { day } = await startAt('2025-10-04T00:10+10:00');
  expect(day.runs.map(({ status }) => status)).toEqual(['paused', 'planned']);
});

test('a new day, here as the clocks go forward, ends a half-done run and keeps its deliveries', async () => {
  const { client, day } = await startAt('2025-10-05T03:10+11:00');
  expectFreshMorning(day);

  const earlier = (await client.get('/runs?date=2025-10-03')).body;
  expect(earlier.runs[0].status).toBe('completed');
  expect(stopsOf(earlier, earlier.runs[0]).map(({ status }) => status)).toEqual([
    ...Array(3).fill('completed'),
    'problem',
    ...Array(4).fill('skipped'),
  ]);

  await work(client, day, day.runs[0], 8);
  await submit(client, [{ action: 'finish', runId: day.runs[0].id }]);
});

test('a new day has kegs although the van was never unloaded', async () => {
  const { client, day } = await startAt('2025-10-06T23:55+11:00');
  expectFreshMorning(day);
  await work(client, day, day.runs[1], 2);
});

test('a new day has kegs although the second run took the first one’s', async () => {
  expectFreshMorning((await startAt('2025-10-08T22:30+11:00')).day);
});

test.each([
  ['behind', 'Etc/GMT+12', '2025-10-07'],
  ['ahead', 'Pacific/Auckland', '2025-10-09'],
])(
  'a browser that is a day %s gets the runs on its own date, also after a restart',
  async (_, timeZone, date) => {
    expect((await demo.desk('day', { timeZone })).status).toBe(200);
    const day = await dayOf(await demo.signIn(logins[0]), timeZone);
    expectFreshMorning(day);
    expect(day.runs[0].date).toBe(date);

    await demo.start();
    expect((await dayOf(await demo.signIn(logins[0]), timeZone)).runs).toEqual(day.runs);
  },
);
