import { afterAll, expect, test } from 'vitest';
import { deactivateDriver } from '@/server/operator/accounts';
import { dayReport } from '@/server/operator/day';
import { STOPS_PER_RUN_MAX } from '@/server/operator/imports/runPlans';
import { importRuns } from '@/server/operator/imports/runs';
import { cancelRun } from '@/server/operator/runs';
import { createDatabase } from '@/tests/support/database';
import { createDairy, createDriver, createVenues } from '@/tests/support/fixtures';
import { complaints, lines } from './rig';

const { pool, drop } = await createDatabase();
afterAll(drop);

const file = (...stops: string[]) =>
  lines('Date,Run,Driver,Venue,Window start,Window end,Deliver,Collect,Stop', ...stops);
const NORTH = '7/1/2027,North,Sam,Alpha,6:30 am,7:30 am,2,1';

async function setUp() {
  const dairy = await createDairy(pool, { timeZone: 'Australia/Adelaide' });
  const sam = await createDriver(pool, dairy, { displayName: 'Sam' });
  await createDriver(pool, dairy, { displayName: 'Lee' });
  await createVenues(pool, dairy, [{ name: 'Alpha' }, { name: 'Bravo' }]);
  return {
    dairy,
    sam,
    bring: (...stops: string[]) => importRuns(pool, dairy, file(...stops)),
    day: () => dayReport(pool, dairy, '2027-01-07'),
    cancel: () => cancelRun(pool, dairy, { name: 'north', date: '2027-01-07' }),
  };
}

test('stops are put in order and timed on the dairy’s clock, once', async () => {
  const { sam, bring, day } = await setUp();
  const stops = [
    `${NORTH},20`,
    `7-Jan-27,NORTH.,${sam.email},bravo,05:00:00,6am,3,-,10`,
    `${NORTH},20`,
  ];

  expect(await bring(...stops, 'North Total,,,,,,5,1')).toMatchObject({ added: 1 });
  expect(await bring(...stops)).toMatchObject({ added: 0, unchanged: 1 });
  expect(await day()).toMatchObject({
    runs: [{ run: 'North', driver: 'Sam', status: 'planned' }],
    stops: [
      { stop: 1, venue: 'Bravo', windowStart: '2027-01-06T18:30:00.000Z', plannedCollect: 0 },
      { stop: 2, venue: 'Alpha', windowEnd: '2027-01-06T21:00:00.000Z', plannedDeliver: 2 },
    ],
  });
});

test('a night run with merged cells carries on past midnight', async () => {
  const { bring, day } = await setUp();
  const night = ['7/1/2027,Night,Sam,Alpha,11:30 pm,12:30 am,1,0', ',,,Bravo,12:45 am,2 am,1,0'];
  const { notes } = await bring(...night);
  expect(notes).toContain('Night passes midnight: line 3 is on the next day.');
  expect((await day()).stops).toMatchObject([
    { windowStart: '2027-01-07T13:00:00.000Z', windowEnd: '2027-01-07T14:00:00.000Z' },
    { windowStart: '2027-01-07T14:15:00.000Z', windowEnd: '2027-01-07T15:30:00.000Z' },
  ]);
});

test('an existing run keeps its driver and its stops', async () => {
  const { bring, day } = await setUp();
  await bring(NORTH);
  const before = await day();

  expect(await complaints(bring(NORTH.replace('Sam', 'Lee')))).toEqual([
    expect.stringMatching(/^Line 2: North on Thu 7 Jan 2027 already exists with another driver/),
  ]);
  expect(await complaints(bring(NORTH, NORTH.replace('Alpha', 'Bravo')))).toEqual([
    expect.stringMatching(/already exists with other stops. Cancel it first/),
  ]);
  expect(await day()).toEqual(before);
});

test('a cancelled run can be replaced, and the old file brings nothing back', async () => {
  const { bring, day, cancel } = await setUp();
  await bring(NORTH);
  await cancel();
  const staysCancelled = { added: 0, notes: [expect.stringContaining('cancelled, and stays so')] };

  expect(await bring(NORTH)).toMatchObject(staysCancelled);
  expect(await bring(NORTH.replace('Sam', 'Lee'))).toMatchObject({ added: 1 });
  expect(await bring(NORTH)).toMatchObject(staysCancelled);
  expect((await day()).runs).toMatchObject([
    { driver: 'Sam', status: 'cancelled' },
    { driver: 'Lee', status: 'planned' },
  ]);
});

test('a run that was cancelled by mistake is restored on request, once', async () => {
  const { dairy, bring, cancel } = await setUp();
  await bring(NORTH);
  await cancel();
  const restore = () => importRuns(pool, dairy, file(NORTH), { restoreCancelled: true });
  expect([(await restore()).added, (await restore()).added]).toEqual([1, 0]);
});

test('a deactivated driver gets no new run, but an old file still imports', async () => {
  const { sam, bring } = await setUp();
  await bring(NORTH);
  await deactivateDriver(pool, sam.email);

  expect(await bring(NORTH)).toMatchObject({ unchanged: 1 });
  expect(await complaints(bring(NORTH.replace('7/1', '8/1')))).toEqual([
    `Line 2: Driver ${sam.email} is deactivated.`,
  ]);
});

test('every bad row is reported, and the good run is not saved', async () => {
  const { dairy, bring, day } = await setUp();
  await Promise.all([1, 2].map(() => createDriver(pool, dairy, { displayName: 'Kim' })));
  const outsider = await createDriver(pool, await createDairy(pool));
  const faults: [string, RegExp?][] = [
    [NORTH],
    [NORTH, /This repeats line 2/],
    ['7/1/2027,North,Lee,Bravo,8:00,9:00', /North is driven by Sam on line 2/],
    ['1/13/2027,A,Sam,Alpha,6:00,7:00', /Date "1\/13\/2027" has the month first/],
    ['7/1/2027,B,Kim,Alpha,6:00,7:00', /more than one driver. Use their email/],
    [`7/1/2027,C,${outsider.email},Alpha,6:00,7:00`, /one of this dairy’s drivers/],
    ['7/1/2027,D,,Alpha,6:00,7:00', /Driver is empty/],
    ['7/1/2027,E,Sam,Alpha,11:30,1:00', /ends \(1:00 am\) before it starts \(11:30 am\)/],
    ['3/10/2027,F,Sam,Alpha,2:30 am,4:00', /start 2:30 am is skipped .* daylight saving starts/],
    ['4/4/2027,G,Sam,Alpha,1:00,2:30', /end 2:30 am comes twice .* daylight saving ends/],
    ['7/1/2027,H,Sam,Alpha,6:00,7:00,1,1,1'],
    ['7/1/2027,H,Sam,Bravo,6:00,7:00,1,1,1', /Stop 1 of H is also on line 12/],
    ['7/1/2027,H,Sam,Bravo,8:00,9:00', /Stop is empty/],
    ['7/1/2027,I,Sam,Alpha,11:00,12:00'],
    ['7/1/2027,I,Sam,Bravo,1:00,2:00', /hours before the previous stop’s starts .*am and pm/],
    ['7/1/2027,J,Sam,Alpha,7:00,8:00'],
    ['7/1/2027,J,Sam,Bravo,1:00,2:00', /hours before the previous stop’s starts .*am and pm/],
    ['7/1/2027,K,Sam,Alpha,1:00,2:00 pm', /start could be 1:00 am or 1:00 pm/],
    ['7/1/2027,L,Sam,Alpha,11:00,2:00 pm'],
    ['7/1/2027,M,Sam,Alpha,06:00,8 pm'],
    ['7/1/2027,N,Sam,Alpha,6 am,8:00'],
  ];

  expect(await complaints(bring(...faults.map(([row]) => row)))).toEqual(
    faults.flatMap(([, cause], at) =>
      cause ? expect.stringMatching(`^Line ${at + 2}: .*${cause.source}`) : [],
    ),
  );
  expect((await day()).runs).toEqual([]);
});

test('a run has a limit of stops, and one in the past is pointed out', async () => {
  const { bring } = await setUp();
  const stops = Array.from({ length: STOPS_PER_RUN_MAX + 1 }, (_, stop) => `${NORTH},${stop}`);
  expect(await complaints(bring(...stops))).toEqual([expect.stringContaining('over 500 stops')]);

  const { notes } = await bring(NORTH.replace('2027', '2020'));
  expect(notes).toEqual([expect.stringContaining('1 run dated before today')]);
});
