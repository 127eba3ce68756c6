import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import { countOf } from '@/domain/plurals';
import type { Queryable } from '@/server/db/pool';
import { listVenues, type Dairy, type ListedVenue } from '@/server/operator/directory';
import { byName, nameKey } from '@/server/operator/names';
import { misplacement, readLatitude, readLongitude } from '@/server/operator/values/numbers';
import { readAvatarUrl, readName, textUpTo } from '@/server/operator/values/text';
import type { Csv } from './csv';
import {
  ImportError,
  inImport,
  problemAt,
  resultOf,
  type Change,
  type ImportOptions,
  type ImportResult,
} from './outcome';
import { withoutRepeats } from './repeats';
import { optional, readSheet, required, type RowOf } from './sheet';

export const VENUE_HEADINGS = [
  'Venue',
  'Venue name',
  'Customer',
  'Customer name',
  'Cafe',
  'Shop',
] as const;

const PICTURE = ['Avatar', 'Photo', 'Picture', 'Image', 'Logo'].flatMap((word) => [
  word,
  `${word} URL`,
  `${word} link`,
]);
const pictureOf = (whom: string): string[] => PICTURE.map((heading) => `${whom} ${heading}`);

const columnsFor = (findKnown: (name: string) => ListedVenue | undefined) => ({
  venue: required([...VENUE_HEADINGS, 'Name', 'Business', 'Business name'], (typed) => ({
    name: readName(typed),
    known: findKnown(typed),
  })),
  street: required(
    ['Address', 'Street', 'Street address', 'Delivery address', 'Venue address', 'Full address'],
    textUpTo(300),
  ),
  suburb: optional(['Suburb', 'Town', 'City'], readName),
  state: optional(['State'], readName),
  postcode: optional(['Postcode', 'Postal code'], readName),
  lat: required(['Latitude', 'Lat'], readLatitude),
  lng: required(['Longitude', 'Lng', 'Lon', 'Long'], readLongitude),
  contact: optional(
    ['Contact', 'Contact name', 'Contact person', 'Venue contact', 'Manager'],
    readName,
  ),
  avatarUrl: optional(['Avatar URL', ...PICTURE, ...pictureOf('Venue')], readAvatarUrl),
  contactAvatarUrl: optional(['Contact avatar URL', ...pictureOf('Contact')], readAvatarUrl),
});

type VenueRow = RowOf<ReturnType<typeof columnsFor>>;
type PlannedVenue = ListedVenue & { change: Change };

/** Adds venues, and updates those that it knows by name. An empty cell removes nothing. */
export function importVenues(
  pool: Pool,
  dairy: Dairy,
  csv: Csv,
  { dryRun }: ImportOptions = {},
): Promise<ImportResult<ListedVenue>> {
  return inImport(pool, dairy, async (db) => {
    const sheet = readSheet(csv, columnsFor(byName(await listVenues(db, dairy))));
    for (const row of sheet.rows) {
      const cause = misplacement(row) ?? strayAvatar(row);
      if (cause) sheet.problems.push(problemAt(row, cause));
    }
    const rows = withoutRepeats(sheet, (row) => ({
      key: row.venue.known?.id ?? nameKey(row.venue.name),
      label: row.venue.name,
      details: [addressOf(row), row.lat, row.lng, row.contact, row.avatarUrl, row.contactAvatarUrl],
    }));
    if (sheet.problems.length > 0) throw new ImportError(sheet.problems);

    const venues = rows.map(plan);
    const changed = venues.filter(({ change }) => change !== 'unchanged');
    if (!dryRun) await save(db, dairy, changed);
    return resultOf(venues, [...sheet.notes, ...roundingNotes(rows)]);
  });
}

function strayAvatar({ contactAvatarUrl, contact, venue }: VenueRow): string | null {
  const stray = contactAvatarUrl && !contact && !venue.known?.contact;
  return stray ? 'There is a Contact avatar URL but no Contact.' : null;
}

function addressOf({ street, suburb, state, postcode }: VenueRow): string {
  // Excel drops the first digit of the Northern Territory's 0800.
  const locality = [suburb, state, postcode?.padStart(4, '0')].filter(Boolean).join(' ');
  return street.endsWith(locality) ? street : `${street}, ${locality}`;
}

function plan(row: VenueRow): PlannedVenue {
  const { name, known } = row.venue;
  const venue: ListedVenue = {
    id: known?.id ?? randomUUID(),
    name,
    address: addressOf(row),
    lat: row.lat,
    lng: row.lng,
    avatarUrl: row.avatarUrl ?? known?.avatarUrl ?? null,
    contact: row.contact ?? known?.contact ?? null,
    contactAvatarUrl: row.contactAvatarUrl ?? known?.contactAvatarUrl ?? null,
  };
  if (!known) return { ...venue, change: 'added' };
  return { ...venue, change: isDeepStrictEqual(venue, known) ? 'unchanged' : 'updated' };
}

/** Excel saves a number as it shows it, and two decimal places can be half a kilometre out. */
function roundingNotes(rows: VenueRow[]): string[] {
  const isRounded = (degrees: number): boolean => Number(degrees.toFixed(2)) === degrees;
  const rounded = rows.filter(({ lat, lng }) => isRounded(lat) && isRounded(lng));
  if (!rounded[0]) return [];
  return [
    `The position of ${countOf(rounded.length, 'venue')}, from line ${rounded[0].line}, has only two decimal places and may be 500 m out. Give four or more.`,
  ];
}

/** A contact with a new name keeps their row, so that drivers keep one thread with the venue. */
async function save(db: Queryable, dairy: Dairy, venues: ListedVenue[]): Promise<void> {
  await db.query(
    `WITH given AS (
       SELECT g.*, CASE WHEN g.contact IS NOT NULL
         THEN coalesce(namesake.id, known.contact_id, gen_random_uuid()) END AS contact_id
       FROM json_to_recordset($2) AS g (id uuid, name text, address text, lat float8, lng float8,
         "avatarUrl" text, contact text, "contactAvatarUrl" text)
       LEFT JOIN venues known ON known.id = g.id
       LEFT JOIN contacts namesake
         ON namesake.venue_id = g.id AND lower(namesake.name) = lower(g.contact)
     ), saved AS (
       INSERT INTO venues (id, dairy_id, name, address, lat, lng, avatar_url, contact_id)
       SELECT id, $1, name, address, lat, lng, "avatarUrl", contact_id FROM given
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, address = excluded.address,
         lat = excluded.lat, lng = excluded.lng, avatar_url = excluded.avatar_url,
         contact_id = excluded.contact_id
     )
     INSERT INTO contacts (id, dairy_id, venue_id, role, name, avatar_url)
     SELECT contact_id, $1, id, 'venue', contact, "contactAvatarUrl"
     FROM given WHERE contact_id IS NOT NULL
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, avatar_url = excluded.avatar_url`,
    [dairy.id, JSON.stringify(venues)],
  );
}
