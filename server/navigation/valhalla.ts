/** Valhalla's `POST /route`. Its answer is checked before any of it reaches a driver. */
import { getDistance, isValidCoordinate } from 'geolib';
import { z } from 'zod';
import type { Coordinates } from '@/domain/model';
import { decodeLine, encodeLine, type Origin, type Route } from '@/domain/navigation/route';
import { turnKindOf } from './turnKinds';

// Well inside the time that a phone waits, so that a slow router does not look like no signal.
const TIMEOUT_MS = 5_000;
// Without a limit, a point far off the map is silently moved to the nearest road on it.
const ROAD_WITHIN_METRES = 1_000;
const SHAPE_DECIMAL_PLACES = 6;

// Too far apart, in unconnected regions, no road nearby, unreachable, and no path.
const noRouteSchema = z.object({ error_code: z.literal([154, 170, 171, 441, 442]) });

const kilometres = z.number().min(0).max(20_000);
const manoeuvreSchema = z.object({
  type: z.int(),
  instruction: z.string().min(1).max(1_000),
  length: kilometres,
});
const legSchema = z.object({
  shape: z.string().max(2_000_000),
  maneuvers: z.array(manoeuvreSchema).min(1).max(1_000),
  summary: z.object({ length: kilometres, time: z.number().min(0).max(1_000_000) }),
});
const tripSchema = z.object({
  trip: z.object({ units: z.literal('kilometers'), legs: z.tuple([legSchema]) }),
});

type Drive = Pick<Route, 'polyline' | 'turns' | 'distanceMetres' | 'durationSeconds'>;

/** Gives null if there is no way by road. Throws if the router is down, slow or makes no sense. */
export async function findDrive(
  valhallaUrl: string,
  from: Origin,
  to: Coordinates,
): Promise<Drive | null> {
  const { origin, pathname, search, username, password } = new URL(valhallaUrl);
  const headers = new Headers({ 'Content-Type': 'application/json' });
  // fetch refuses an address with a password in it, and would quote it in the log.
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  if (username || password) headers.set('Authorization', `Basic ${login}`);

  const locations = [from, to].map(({ lat, lng, heading }: Origin) => ({
    lat,
    lon: lng,
    heading: heading && Math.round(heading),
    search_cutoff: ROAD_WITHIN_METRES,
  }));
  const answer = await fetch(origin + pathname.replace(/\/*$/, '/route') + search, {
    method: 'POST',
    headers,
    body: JSON.stringify({ locations, costing: 'auto', language: 'en-AU', units: 'kilometers' }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body: unknown = await answer.json();
  if (answer.ok) return driveFrom(tripSchema.parse(body).trip.legs[0], to);
  if (noRouteSchema.safeParse(body).success) return null;
  throw new Error(`Valhalla answered ${answer.status}.`);
}

function driveFrom(
  { shape, maneuvers, summary }: z.infer<typeof legSchema>,
  to: Coordinates,
): Drive {
  const line = decodeLine(shape, SHAPE_DECIMAL_PLACES);
  const end = line.every(isValidCoordinate) ? line.at(-1) : undefined;
  if (!end || getDistance(end, to) > 2 * ROAD_WITHIN_METRES) {
    throw new Error('Valhalla’s line does not lead to the stop.');
  }
  return {
    polyline: encodeLine(line),
    turns: maneuvers.map(({ type, instruction, length }) => ({
      kind: turnKindOf(type),
      instruction,
      distanceMetres: Math.round(length * 1_000),
    })),
    distanceMetres: Math.round(summary.length * 1_000),
    durationSeconds: Math.round(summary.time),
  };
}
