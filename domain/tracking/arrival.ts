import { getDistance } from 'geolib';
import type { Coordinates, Stop } from '@/domain/model';
import { isDriving, type Fix } from './fix';

const ARRIVAL_METRES = 100;
const ACCURATE_METRES = 50;

export type PlacedStop = Stop & { venue: Coordinates };

export function isAt({ venue }: PlacedStop, place: Coordinates): boolean {
  return getDistance(place, venue) <= ARRIVAL_METRES;
}

/**
 * The stop that this fix arrives, of a run's stops in order. One laneway can hold five cafés, so
 * they are arrived one at a time, nearest first.
 */
export function stopReached<Placed extends PlacedStop>(stops: Placed[], fix: Fix): Placed | null {
  if (fix.accuracy === null || fix.accuracy > ACCURATE_METRES) return null;
  if (stops.some((stop) => stop.status === 'arrived' && isAt(stop, fix))) return null;

  const pending = stops.filter(({ status }) => status === 'pending');
  const [nearest] = pending
    .filter((stop) => isAt(stop, fix))
    .sort((a, b) => getDistance(fix, a.venue) - getDistance(fix, b.venue));
  // The way to the next stop often leads past a later one.
  const drivingPast = nearest !== pending[0] && isDriving(fix);
  return nearest && !drivingPast ? nearest : null;
}
