import type { Pool } from 'pg';
import type { KegState, Run } from '@/domain/model';
import { findDairy } from '@/server/operator/directory';
import { importKegs } from '@/server/operator/imports/kegs';
import { listKegs } from '@/server/operator/kegs';
import type { CastDairy } from './cast';
import { csvOf } from './csv';
import { callsOf } from './rounds';

interface FleetKeg {
  id: string;
  state: KegState;
  venueId: string | null;
  onVan: boolean;
  lastRunId: string | null;
}

const SPARE_KEGS = 10;

/** The kegs of a run's dairy, those longest unmoved first. */
export async function readFleet(pool: Pool, { dairyId, driverId }: Run): Promise<FleetKeg[]> {
  const { rows } = await pool.query<FleetKeg>(
    `SELECT id, state, current_venue_id AS "venueId",
       state IN ('in_transit', 'returning') AND last_move_driver_id IS NOT DISTINCT FROM $2 AS "onVan",
       (SELECT run_id FROM keg_events WHERE keg_events.id = last_move_id) AS "lastRunId"
     FROM kegs WHERE dairy_id = $1 ORDER BY last_move_at NULLS FIRST, code`,
    [dairyId, driverId],
  );
  return rows;
}

/** Buys a keg for each of `places`: a venue's name, or null for the dairy. */
export async function buyKegs(
  pool: Pool,
  owner: CastDairy,
  places: (string | null)[],
): Promise<void> {
  const dairy = await findDairy(pool, owner.name);
  const { length: owned } = await listKegs(pool, dairy);
  const rows = places.map((venue, index) => ({
    Code: `${owner.kegPrefix}-${20_104 + 7 * (owned + index)}`,
    Litres: (owned + index) % 5 === 4 ? 10 : 18,
    State: venue ? 'at_venue' : 'at_dairy',
    Venue: venue ?? '',
  }));
  await importKegs(pool, dairy, csvOf(rows));
}

/** Sees that the dairy can fill a day's orders, however many kegs were left out at venues. */
export async function restock(pool: Pool, owner: CastDairy): Promise<void> {
  const kegs = await listKegs(pool, await findDairy(pool, owner.name));
  const wanted = callsOf(owner).reduce((sum, call) => sum + call.kegs, SPARE_KEGS);
  const short = wanted - kegs.filter(({ state }) => state === 'at_dairy').length;
  if (short > 0) await buyKegs(pool, owner, Array<null>(short).fill(null));
}
