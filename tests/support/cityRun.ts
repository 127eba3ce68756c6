import { placeOn } from '@/dev/streets/grid';
import type { Queryable } from '@/server/db/pool';
import { createDairy, createDriver, createRun, createVenues, type RunDetails } from './fixtures';

const CAFES = [
  {
    name: 'Copper Kettle',
    address: '20 Hardware Lane, Melbourne',
    ...placeOn('Hardware Lane', 0.25),
  },
  {
    name: 'Early Bird Bakery',
    address: '120 Collins Street, Melbourne',
    ...placeOn('Collins Street', 0.81),
  },
  {
    name: 'The Milk Crate',
    address: '250 Russell Street, Melbourne',
    ...placeOn('Russell Street', 0.8),
  },
];

/** A run to three cafés on the drawn streets, where the development router can find them. */
export async function createCityRun(db: Queryable, details: RunDetails = { status: 'active' }) {
  const dairy = await createDairy(db);
  const driver = await createDriver(db, dairy);
  const venues = await createVenues(db, dairy, CAFES);
  const run = await createRun(
    db,
    driver,
    venues.map((venue) => ({ venue })),
    details,
  );
  return { driver, run, stops: run.stops.map((stop, at) => ({ ...stop, venue: venues[at]! })) };
}

/** What the dairy sees of a run's trail, oldest first. */
export async function pingsOf(db: Queryable, run: { id: string }) {
  const { rows } = await db.query(
    `SELECT driver_id AS "driverId", run_id AS "runId", lat, lng, speed, heading, at
     FROM position_pings WHERE run_id = $1 ORDER BY at`,
    [run.id],
  );
  return rows;
}
