import { afterAll, expect, test } from 'vitest';
import { importKegs } from '@/server/operator/imports/kegs';
import { listKegs } from '@/server/operator/kegs';
import { createDairy, createKegs, createMorning, createVenues } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import { deliver, sync } from '@/tests/support/serverRecords';
import { complaints, lines } from './rig';

const server = await startTestServer();
afterAll(server.close);
const { pool } = server.database;

const file = (...kegs: string[]) => lines('Keg code,Capacity (L),Status,Venue', ...kegs);

test('a fleet that is in use comes in where it stands, once', async () => {
  const dairy = await createDairy(pool);
  await createVenues(pool, dairy, [{ name: "Café O'Brien" }]);
  const csv = file(
    'a-10,18 L,Retired,',
    'a-1,18,,',
    'a-2,10,At venue,cafe o’brien',
    "a-3,10,,Café O'Brien",
    'A-1,18,at dairy,-',
  );

  expect(await importKegs(pool, dairy, csv)).toMatchObject({ added: 4 });
  expect(await importKegs(pool, dairy, csv)).toMatchObject({ added: 0, updated: 0, unchanged: 4 });
  expect(await listKegs(pool, dairy)).toEqual([
    { code: 'A-1', capacityLitres: 18, state: 'at_dairy', venue: null },
    { code: 'A-2', capacityLitres: 10, state: 'at_venue', venue: "Café O'Brien" },
    { code: 'A-3', capacityLitres: 10, state: 'at_venue', venue: "Café O'Brien" },
    { code: 'A-10', capacityLitres: 18, state: 'retired', venue: null },
  ]);
});

test('an old file changes the size of a delivered keg, but not where it is', async () => {
  const { dairy, driver, stops } = await createMorning(pool, { stops: 1, status: 'active' });
  const [stop, keg] = [stops[0]!, stops[0]!.full[0]!];
  await sync(await server.signIn(driver), [deliver(stop, keg)]);

  expect(await importKegs(pool, dairy, file(`${keg.code},20,at dairy,`))).toMatchObject({
    updated: 1,
    notes: [expect.stringMatching(/Kept the recorded state of 1 keg .* line 2/)],
  });
  expect(await listKegs(pool, dairy)).toContainEqual({
    code: keg.code,
    capacityLitres: 20,
    state: 'at_venue',
    venue: stop.venue.name,
  });
});

test('every bad row is reported, and the good one is not saved', async () => {
  const [dairy, neighbour] = [await createDairy(pool), await createDairy(pool)];
  await createVenues(pool, dairy, [{ name: 'Ours' }]);
  await createVenues(pool, neighbour, [{ name: 'Theirs' }]);
  await createKegs(pool, neighbour, ['B-7']);
  const csv = file(
    'B-1,18,,',
    'B-1,10,,',
    '1.2E+11,18,,',
    'B-4,18,at venue,',
    'B-5,18,in transit,Ours',
    'B-6,18,at venue,Theirs',
    'B-7,18,,',
  );

  expect(await complaints(importKegs(pool, dairy, csv))).toEqual([
    expect.stringMatching(/^Line 3: B-1 is also on line 2/),
    expect.stringMatching(/^Line 4: Code "1.2E\+11" is a long number that Excel shortened/),
    expect.stringMatching(/^Line 5: .*needs the venue’s name/),
    expect.stringMatching(/^Line 6: .*both in transit and at Ours/),
    expect.stringMatching(/^Line 7: Venue "Theirs" is not a venue of/),
    expect.stringMatching(/^Line 8: Code B-7 belongs to another dairy/),
  ]);
  expect(await listKegs(pool, dairy)).toEqual([]);
});

test('codes that lost their zeros or hyphens do not double the fleet', async () => {
  const dairy = await createDairy(pool);
  await importKegs(pool, dairy, file('000123,18', 'C-1-11,18'));

  expect(await complaints(importKegs(pool, dairy, file('123,18', 'C-11-1,18')))).toEqual([
    expect.stringContaining('Code 123 is the known keg 000123'),
    expect.stringContaining('Code C-11-1 is the known keg C-1-11'),
  ]);
  expect(await importKegs(pool, dairy, file('C-1-11,18', 'C-11-1,18'))).toMatchObject({ added: 1 });
});
