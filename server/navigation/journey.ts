import type { Coordinates } from '@/domain/model';
import { destinationOf } from '@/domain/navigation/directions';
import type { Origin, RouteQuery } from '@/domain/navigation/route';
import type { PlacedStop } from '@/domain/tracking/arrival';
import { isCurrent } from '@/domain/tracking/fix';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';
import { ApiError } from '@/server/http/apiError';
import { STOP_COLUMNS } from '@/server/work/rows';

export interface Journey {
  from: Origin | null;
  stop: PlacedStop | null;
}

const readRun = statement<{ id: string }>('SELECT id FROM runs WHERE id = $1');

const readStops = statement<PlacedStop>(`
  SELECT ${STOP_COLUMNS},
    (SELECT json_build_object('lat', lat, 'lng', lng) FROM venues WHERE id = venue_id) AS venue
  FROM stops WHERE run_id = $1 ORDER BY sequence`);

const readLastPing = statement<Coordinates & { at: string }>(
  'SELECT lat, lng, at FROM position_pings WHERE run_id = $1 ORDER BY at DESC LIMIT 1',
);

/** What the query leaves out comes from the run: its latest ping, and its next stop. */
export async function readJourney(
  db: Queryable,
  runId: string,
  { stopId, lat, lng, heading }: RouteQuery,
): Promise<Journey> {
  const [[run], stops] = await Promise.all([readRun(db, runId), readStops(db, runId)]);
  if (!run) throw new ApiError('unknown_run');

  const given = lat !== undefined && lng !== undefined;
  const from = given ? { lat, lng, heading } : await readPosition(db, runId);
  if (!stopId) return { from, stop: destinationOf(stops, from) };

  const stop = stops.find(({ id }) => id === stopId);
  if (!stop) throw new ApiError('unknown_stop');
  return { from, stop };
}

async function readPosition(db: Queryable, runId: string): Promise<Coordinates | null> {
  const [ping] = await readLastPing(db, runId);
  return ping && isCurrent({ takenAt: Date.parse(ping.at) }, Date.now()) ? ping : null;
}
