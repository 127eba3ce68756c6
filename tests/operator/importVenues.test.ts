import { afterAll, expect, test } from 'vitest';
import { listVenues } from '@/server/operator/directory';
import { importVenues } from '@/server/operator/imports/venues';
import { createDatabase } from '@/tests/support/database';
import { createDairy } from '@/tests/support/fixtures';
import { complaints, lines } from './rig';

const { pool, rows, drop } = await createDatabase();
afterAll(drop);

const file = (...venues: string[]) =>
  lines('Venue,Address,Latitude,Longitude,Contact,Avatar URL,Contact avatar URL', ...venues);
const OBRIEN =
  "Café O'Brien,12 Sample Lane,-37.7985,144.9784,Mia,https://a.example/v,https://a.example/c";

test('a repeat doubles nothing, also when both run at once', async () => {
  const dairy = await createDairy(pool);
  const results = await Promise.all([1, 2].map(() => importVenues(pool, dairy, file(OBRIEN))));

  expect(results.map(({ items }) => items[0]!.change).sort()).toEqual(['added', 'unchanged']);
  expect(await listVenues(pool, dairy)).toMatchObject([
    { contact: 'Mia', avatarUrl: 'https://a.example/v', contactAvatarUrl: 'https://a.example/c' },
  ]);
});

test('a known venue is updated under any spelling, and empty cells remove nothing', async () => {
  const [dairy, neighbour] = [await createDairy(pool), await createDairy(pool)];
  const { id } = (await importVenues(pool, dairy, file(OBRIEN))).items[0]!;
  await importVenues(pool, neighbour, file(OBRIEN));

  const moved = file('CAFE\u0301 O’BRIEN,9 Model Road,-37.8001,144.9671,Mia Sample,,');
  expect(await importVenues(pool, dairy, moved)).toMatchObject({ added: 0, updated: 1 });
  expect(await listVenues(pool, dairy)).toMatchObject([
    { id, address: '9 Model Road', contact: 'Mia Sample', avatarUrl: 'https://a.example/v' },
  ]);
  expect(await rows('SELECT FROM contacts WHERE venue_id = $1', [id])).toHaveLength(1);
  expect(await listVenues(pool, neighbour)).toMatchObject([{ address: '12 Sample Lane' }]);
});

test('every bad row is reported, and the good one is not saved', async () => {
  const dairy = await createDairy(pool);
  const csv = file(
    OBRIEN,
    'Swapped,1 Lane,144.9784,-37.7985',
    'Unsigned,2 Lane,37.7985,144.9784',
    'Abroad,3 Lane,51.5,-0.12',
    "cafe o'brien,4 Lane,-37.7985,144.9784",
    'Faceless,5 Lane,-37.7985,144.9784,,,https://a.example/c',
  );
  expect(await complaints(importVenues(pool, dairy, csv))).toEqual([
    expect.stringMatching(/^Line 3: Latitude 144.9784 and longitude -37.7985 are swapped/),
    expect.stringMatching(/^Line 4: .*needs a minus sign/),
    expect.stringMatching(/^Line 5: .*not in Australia/),
    expect.stringMatching(/^Line 6: .*also on line 2, with other details/),
    expect.stringMatching(/^Line 7: .*but no Contact/),
  ]);
  expect(await listVenues(pool, dairy)).toEqual([]);
});

test('an address in several columns is joined, and a rounded position is pointed out', async () => {
  const csv = lines(
    'Name,Street,Suburb,State,Post code,Lat,Long',
    'Top End,1 Sample Street,Darwin,NT,800,-12.46,130.84',
  );
  expect(await importVenues(pool, await createDairy(pool), csv)).toMatchObject({
    items: [{ address: '1 Sample Street, Darwin NT 0800' }],
    notes: [expect.stringContaining('only two decimal places')],
  });
});
