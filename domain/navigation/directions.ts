import { getDistance } from 'geolib';
import type { Coordinates } from '@/domain/model';
import { isAt, type PlacedStop } from '@/domain/tracking/arrival';
import { isDriving, type Fix } from '@/domain/tracking/fix';
import { isOpen } from '@/domain/work/stopRules';
import type { NoRoute, Origin, Route } from './route';

export const REPLAN_SOONEST_MS = 5_000;
const REPLAN_LATEST_MS = 60_000;
const REPLAN_METRES = 50;
// Further than a van drives between two requests, as on coming out of a tunnel.
const JUMP_METRES = 250;
const DOOR_METRES = 25;

export type RouteProblem = NoRoute['status'] | 'no_signal';

/** The last route that was found, and how the last request went. Either may be for any stop. */
export interface RouteState {
  saved: Route | null;
  latest: { stopId: string; status: 'found' | RouteProblem } | null;
}

/** With any status but `found`, a route is an earlier one to the same stop. */
export interface Directions {
  route: Route | null;
  status: 'loading' | 'found' | RouteProblem;
}

export interface RouteRequest {
  stopId: string;
  from: Origin;
  at: number;
}

/**
 * A run's next stop, on every screen: the one that the driver is at, or else the first still open.
 * One that they arrived at and then left, as at a red light outside it, waits for its turn.
 */
export function destinationOf<Placed extends PlacedStop>(
  stops: Placed[],
  driver: Coordinates | null,
): Placed | null {
  const latestFirst = [...stops].sort((a, b) => lastSeenAt(b) - lastSeenAt(a));
  // With no position, as in a basement, they are wherever they last arrived or confirmed.
  const nearby = driver
    ? latestFirst.filter((stop) => isAt(stop, driver))
    : latestFirst.slice(0, 1);
  return nearby.find(({ status }) => status === 'arrived') ?? stops.find(isOpen) ?? null;
}

function lastSeenAt({ arrivedAt, completedAt }: PlacedStop): number {
  return new Date(completedAt ?? arrivedAt ?? 0).getTime();
}

/** An automatic arrival can still leave a turn or two. At the door, none is left. */
export function isAtDoor({ venue }: PlacedStop, driver: Coordinates): boolean {
  return getDistance(driver, venue) <= DOOR_METRES;
}

export function originOf(fix: Fix): Origin {
  const { lat, lng, heading } = fix;
  // A phone that stands still or is carried about points any way.
  return isDriving(fix) && heading !== null ? { lat, lng, heading } : { lat, lng };
}

export function directionsTo(stopId: string, { saved, latest }: RouteState): Directions {
  return {
    route: saved?.stopId === stopId ? saved : null,
    status: latest?.stopId === stopId ? latest.status : 'loading',
  };
}

export function isReplanDue(answered: RouteRequest | null, wanted: RouteRequest): boolean {
  if (answered?.stopId !== wanted.stopId) return true;
  const age = Math.abs(wanted.at - answered.at);
  const moved = getDistance(answered.from, wanted.from);
  if (moved >= JUMP_METRES) return true;
  return age >= (moved >= REPLAN_METRES ? REPLAN_SOONEST_MS : REPLAN_LATEST_MS);
}
