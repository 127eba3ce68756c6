/** Makes rows as the database's owner, the way that the platform's other apps would. */
import { randomBytes, randomUUID } from 'node:crypto';
import { addDays } from '@/domain/dates';
import type { KegState, ListedKeg, Run, Stop, Venue } from '@/domain/model';
import type { Queryable } from '@/server/db/pool';
import { addDairy, addDriver, type NewDairy, type NewDriver } from '@/server/operator/accounts';
import { todayIn } from '@/server/operator/values/zone';
import { LISTED_KEG_COLUMNS, RUN_COLUMNS, STOP_COLUMNS } from '@/server/work/rows';

export const TIME_ZONE = 'Australia/Melbourne';

export type TestDairy = NewDairy & { id: string; contactId: string };
export type TestDriver = NewDriver & { id: string };
export type TestVenue = Venue & { contactId: string; contactName: string };
export type TestRun = Run & { stops: Stop[] };

const tag = () => randomBytes(4).toString('hex');

/** The date in Melbourne, or so many days from it. */
export function today(daysAhead = 0, timeZone = TIME_ZONE): string {
  return addDays(todayIn(timeZone), daysAhead);
}

export function minutesFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export async function createDairy(
  db: Queryable,
  given: Partial<NewDairy> = {},
): Promise<TestDairy> {
  const dairy = { name: `Dairy ${tag()}`, timeZone: TIME_ZONE, contactName: 'Dispatch', ...given };
  const { id, contactId } = await addDairy(db, dairy);
  return { ...dairy, id, contactId };
}

export async function createDriver(
  db: Queryable,
  dairy: { id: string } | null,
  { active = true, ...given }: Partial<NewDriver> & { active?: boolean } = {},
): Promise<TestDriver> {
  const driver = {
    dairyId: dairy?.id ?? null,
    email: `driver-${tag()}@dairy.example`,
    password: randomBytes(15).toString('base64url'),
    displayName: 'Test Driver',
    vehicleRego: '1AB 2CD',
    ...given,
  };
  const { id } = await addDriver(db, driver);
  if (!active) await db.query('UPDATE drivers SET active = false WHERE id = $1', [id]);
  return { ...driver, id };
}

/** Each has a contact. They stand about 330 m apart, on a line south from central Melbourne. */
export async function createVenues(
  db: Queryable,
  dairy: { id: string },
  wanted: number | Partial<TestVenue>[],
): Promise<TestVenue[]> {
  const details: Partial<TestVenue>[] = Array.isArray(wanted) ? wanted : Array(wanted).fill({});
  const venues = details.map((given, index) => ({
    id: randomUUID(),
    dairyId: dairy.id,
    name: `Café ${tag()}`,
    address: `${index + 1} Sample Lane, Melbourne VIC 3000`,
    lat: -37.81 - index * 0.003,
    lng: 144.96,
    avatarUrl: null,
    contactId: randomUUID(),
    contactName: `Contact ${tag()}`,
    ...given,
  }));
  await db.query(
    `WITH given AS (
       SELECT * FROM jsonb_to_recordset($2) AS (id uuid, name text, address text, lat float8,
         lng float8, "avatarUrl" text, "contactId" uuid, "contactName" text)
     ), added AS (
       INSERT INTO venues (id, dairy_id, name, address, lat, lng, avatar_url, contact_id)
       SELECT id, $1, name, address, lat, lng, "avatarUrl", "contactId" FROM given
     )
     INSERT INTO contacts (id, dairy_id, venue_id, role, name)
     SELECT "contactId", $1, id, 'venue', "contactName" FROM given WHERE "contactId" IS NOT NULL`,
    [dairy.id, JSON.stringify(venues)],
  );
  return venues;
}

interface KegDetails {
  /** By default `at_venue` if there is a venue, and otherwise `in_transit`. */
  state?: KegState;
  venue?: { id: string };
  capacityLitres?: number;
}

/** Makes so many kegs, or kegs with these codes. */
export async function createKegs(
  db: Queryable,
  dairy: { id: string },
  wanted: number | string[],
  { venue, state = venue ? 'at_venue' : 'in_transit', capacityLitres = 18 }: KegDetails = {},
): Promise<ListedKeg[]> {
  const series = `K${tag().toUpperCase()}`;
  const codes = Array.isArray(wanted)
    ? wanted
    : Array.from({ length: wanted }, (_, index) => `${series}-${`${index + 1}`.padStart(3, '0')}`);
  const { rows } = await db.query(
    `INSERT INTO kegs (code, dairy_id, capacity_litres, state, current_venue_id)
     SELECT unnest($1::text[]), $2, $3, $4, $5 RETURNING ${LISTED_KEG_COLUMNS}`,
    [codes, dairy.id, capacityLitres, state, venue?.id],
  );
  return rows;
}

export type StopDetails = Partial<Omit<Stop, 'id' | 'runId' | 'venueId'>>;
export type RunDetails = Partial<
  Pick<Run, 'date' | 'name' | 'status' | 'startedAt' | 'finishedAt'>
>;

const PLANNED = { plannedDeliver: 2, plannedCollect: 1 };

/** By default planned for today, each stop with 2 to deliver and 1 to collect within two hours. */
export async function createRun(
  db: Queryable,
  driver: { id: string; dairyId: string | null },
  stops: (StopDetails & { venue: { id: string } })[],
  { date = today(), name = `Run ${tag()}`, status = 'planned', ...times }: RunDetails = {},
): Promise<TestRun> {
  const started = status !== 'planned' && status !== 'cancelled';
  const { startedAt = started ? minutesFromNow(-30) : null, finishedAt = null } = times;
  const made = await db.query(
    `INSERT INTO runs (dairy_id, driver_id, date, name, status, started_at, finished_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${RUN_COLUMNS}`,
    [driver.dairyId, driver.id, date, name, status, startedAt, finishedAt],
  );
  const details = stops.map(({ venue, windowEnd = minutesFromNow(120), ...given }, index) => ({
    venueId: venue.id,
    sequence: index + 1,
    windowStart: new Date(Date.parse(windowEnd) - 150 * 60_000),
    windowEnd,
    status: 'pending',
    silent: false,
    ...PLANNED,
    ...given,
  }));
  const { rows } = await db.query(
    `INSERT INTO stops (run_id, venue_id, sequence, window_start, window_end, planned_deliver,
       planned_collect, status, arrived_at, completed_at, silent)
     SELECT $1, * FROM jsonb_to_recordset($2) AS ("venueId" uuid, sequence int,
       "windowStart" timestamptz, "windowEnd" timestamptz, "plannedDeliver" int,
       "plannedCollect" int, status text, "arrivedAt" timestamptz, "completedAt" timestamptz,
       silent boolean)
     RETURNING ${STOP_COLUMNS}`,
    [made.rows[0].id, JSON.stringify(details)],
  );
  return { ...made.rows[0], stops: rows };
}

export interface Morning {
  dairy: TestDairy;
  driver: TestDriver;
  venues: TestVenue[];
  run: TestRun;
  /** Each with its planned kegs: `full` ones on the van, and `empties` at the venue. */
  stops: (Stop & { venue: TestVenue; full: ListedKeg[]; empties: ListedKeg[] })[];
}

export interface MorningDetails extends RunDetails {
  dairy?: TestDairy;
  driver?: TestDriver;
  stops?: number | StopDetails[];
}

/** A run that is ready to drive, with a new dairy and driver unless they are given. */
export async function createMorning(db: Queryable, given: MorningDetails = {}): Promise<Morning> {
  const wanted = given.stops ?? 2;
  const details: StopDetails[] = Array.isArray(wanted) ? wanted : Array(wanted).fill({});
  const dairy = given.dairy ?? (await createDairy(db));
  const driver = given.driver ?? (await createDriver(db, dairy));
  const venues = await createVenues(db, dairy, details.length);
  const planned = venues.map((venue, index) => ({ ...details[index], venue }));
  const run = await createRun(db, driver, planned, given);

  const stops: Morning['stops'] = [];
  for (const [index, stop] of run.stops.entries()) {
    const venue = venues[index]!;
    const full = await createKegs(db, dairy, stop.plannedDeliver);
    const empties = await createKegs(db, dairy, stop.plannedCollect, { venue });
    stops.push({ ...stop, venue, full, empties });
  }
  return { dairy, driver, venues, run, stops };
}
