/** The shapes in which spreadsheets save a file. All three imports read through the same code. */
import { afterAll, expect, test } from 'vitest';
import { FILE_MAX_BYTES, LINE_MAX_LENGTH } from '@/server/operator/imports/csv';
import { ROWS_MAX } from '@/server/operator/imports/sheet';
import { importVenues } from '@/server/operator/imports/venues';
import { createDatabase } from '@/tests/support/database';
import { createDairy } from '@/tests/support/fixtures';
import { complaints, lines } from './rig';

const { pool, drop } = await createDatabase();
afterAll(drop);
const dairy = await createDairy(pool);
const read = (csv: string | Uint8Array) => importVenues(pool, dairy, csv, { dryRun: true });

const HEADER = 'Venue,Address,Latitude,Longitude,Contact';
const FIRST = "Café O'Brien,12 Sample Lane,-37.7985,144.9784,Mia";
const SECOND = 'Total Brew,3 Model Road,-37.8001,144.9671,';
const CLEAN = lines(HEADER, FIRST, SECOND);

test.each<[string, string | Uint8Array, string?]>([
  ['nothing odd', CLEAN],
  ['a byte-order mark and CRLF', Buffer.from(`\ufeff${CLEAN.replaceAll('\n', '\r\n')}`)],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a sep line and decimal commas', `sep=;\n${CLEAN.replaceAll(',', ';').replaceAll('.', ',')}`],
  [
    'titles and empty rows',
    lines('Venue,,', '"North; south",', '', HEADER, ',,,,', FIRST, '  ', SECOND),
  ],
  [
    'other headings',
    lines(' CUSTOMER_NAME ,street-address,Lat.,lng,Contact (optional)', FIRST, SECOND),
  ],
  ['odd spaces and split accents', CLEAN.normalize('NFD').replaceAll(' ', '\u00a0\u202f')],
  ['every cell quoted and padded', CLEAN.replace(/[^,\n]+/g, ' "$&" ')],
  ['a line break in a cell', CLEAN.replace('12 Sample Lane', '"12 Sample\r\nLane"')],
  [
    'numbers kept as text',
    CLEAN.replace('-37.7985', "'-37.7985").replace('144.9784', '="144.9784"'),
  ],
  ['placeholders and a rule', lines(HEADER, '---,---,---,---,---', FIRST, `${SECOND}N/A`)],
  ['headings twice, and a short row', lines(HEADER, FIRST, HEADER, SECOND.slice(0, -1))],
  ['a formatted column', `Venues\n${CLEAN}${',,,,\r\n'.repeat(ROWS_MAX * 2)}`],
  [
    'an extra column',
    lines(`${HEADER},Contact phone`, `${FIRST},123`, SECOND),
    'not read: "Contact phone"',
  ],
  ['totals', `${CLEAN}Total,2,-75.5986,289.9455,`, 'Line 4 was left out as a row of totals'],
  ['a row twice', CLEAN + FIRST, 'Left out 1 repeated row, from line 4'],
])('a file with %s reads as a clean one does', async (_, csv, note) => {
  const { items, notes } = await read(csv);
  expect(items).toMatchObject([
    {
      name: "Café O'Brien",
      address: '12 Sample Lane',
      lat: -37.7985,
      lng: 144.9784,
      contact: 'Mia',
    },
    { name: 'Total Brew', address: '3 Model Road', lat: -37.8001, lng: 144.9671, contact: null },
  ]);
  expect(notes).toEqual(note ? [expect.stringContaining(note)] : []);
});

test.each<[string, string | Uint8Array, RegExp]>([
  ['Windows-1252', Buffer.from(CLEAN, 'latin1'), /^Line 2 is not UTF-8.*Windows-1252.*"CSV UTF-8"/],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /^Line 1 is not UTF-8.*UTF-16.*"CSV UTF-8"/],
  ['UTF-16 with no mark', Buffer.from(HEADER, 'utf16le'), /^Line 1 is not UTF-8/],
  ['a workbook', Buffer.from('PK\x03\x04\x14\x00xl/workbook.xml'), /\.xlsx.*"CSV UTF-8"/],
  ['nothing', '', /is empty. It needs these: Venue, Address, Latitude, Longitude/],
  ['no headings', FIRST, /no row of headings/],
  ['only headings', HEADER, /headings but no rows/],
  ['a missing column', CLEAN.replace('Address', 'Where'), /^Line 1: There is no Address column/],
  ['a misspelt column', CLEAN.replace('Latitude', 'Lattitude'), /"Lattitude" the Latitude column/],
  [
    'a misspelt optional column',
    CLEAN.replace('Contact', 'Contcat'),
    /"Contcat" the Contact column/,
  ],
  ['rival columns', CLEAN.replace('Venue', 'Name').replace('Contact', 'Customer'), /could each be/],
  ['an unquoted comma', CLEAN.replace('Mia', 'Sample, Mia'), /^Line 2: There are more cells than/],
  ['an open quote', lines(HEADER, FIRST, '', `"${SECOND}`), /^Line 4: A cell opens with a quote/],
  [
    'an open quote that a later row closes',
    lines(HEADER, `"${FIRST}`, SECOND.replace('3 Model Road', '"3 Model Road, Kew"')),
    /^Line 2: A cell opens with a quote/,
  ],
  ['an Excel error', CLEAN.replace('Mia', '#REF!'), /^Line 2: Contact "#REF!" is an Excel error/],
  ['too many bytes', new Uint8Array(FILE_MAX_BYTES + 1), /over 20 MB/],
  ['too many rows', HEADER + '\na,b,c,d,e'.repeat(ROWS_MAX + 1), /over 100,000 rows/],
  ['too long a line', CLEAN + 'a'.repeat(LINE_MAX_LENGTH + 1), /^Line 4 is longer than 20,000/],
])('%s is refused with its cause', async (_, csv, cause) => {
  expect(await complaints(read(csv))).toEqual([expect.stringMatching(cause)]);
});

test('a quote mark inside a name is part of it', async () => {
  const { items } = await read(CLEAN.replace('Total Brew', 'The 12" Pizza'));
  expect(items.map(({ name }) => name)).toEqual(["Café O'Brien", 'The 12" Pizza']);
});

test('lines are counted past titles, empty rows and line breaks inside cells', async () => {
  const csv = lines(
    'Our venues',
    '',
    HEADER,
    'A,"1 Sample Lane',
    '',
    'Fitzroy",south,144.9,',
    ',,,,',
    'B,2 Sample Lane,-37.8,,',
  );
  expect(await complaints(read(csv.replaceAll('\n', '\r\n')))).toEqual([
    'Line 4: Latitude "south" is not a number of degrees, such as -37.8136.',
    'Line 8 (spreadsheet row 6): Longitude is empty.',
  ]);
});
