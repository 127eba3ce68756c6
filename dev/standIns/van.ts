/** A pretend van. Once it has a position, the app follows it and never asks the browser. */
import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';
import { createStore } from 'zustand/vanilla';
import type { Coordinates } from '@/domain/model';
import type { Fix } from '@/domain/tracking/fix';

const PARKED_KEY = 'kegaroo.van';
const STEP_MS = 250;
// Far above any speed limit, so that a leg of the demo takes seconds.
const METRES_A_SECOND = 120;

type VanPosition = Pick<Fix, 'lat' | 'lng' | 'speed' | 'heading'>;

export const vanPosition = createStore<VanPosition | null>(() => null);
/** Whether the phone in the van lets the app know where it is. */
export const locationAllowed = createStore(() => true);

let journey = 0;

/** Puts the van there at once, and ends any drive. */
export function parkVan({ lat, lng }: Coordinates): void {
  journey += 1;
  localStorage.setItem(PARKED_KEY, JSON.stringify({ lat, lng }));
  vanPosition.setState({ lat, lng, speed: 0, heading: null }, true);
}

/** Parks the van where it stood before a reload, or else at `home`. */
export function takeOverLocation(home: Coordinates): void {
  parkVan(JSON.parse(localStorage.getItem(PARKED_KEY) ?? 'null') ?? home);
}

/** Resolves once the van is parked at the end of the path, or something else has moved it. */
export async function driveVan(path: Coordinates[]): Promise<void> {
  const mine = ++journey;
  const start = vanPosition.getState();
  const end = path.at(-1);
  for (const step of stepsAlong(start ? [start, ...path] : path)) {
    vanPosition.setState(step, true);
    await new Promise((resolve) => setTimeout(resolve, STEP_MS));
    if (journey !== mine) return;
  }
  if (end) parkVan(end);
}

function* stepsAlong(path: Coordinates[]): Generator<VanPosition> {
  const stride = (METRES_A_SECOND * STEP_MS) / 1_000;
  let along = stride;
  for (const [index, to] of path.entries()) {
    const from = path[index - 1] ?? to;
    const length = getDistance(from, to);
    const heading = getGreatCircleBearing(from, to);
    for (; along < length; along += stride) {
      const { latitude, longitude } = computeDestinationPoint(from, along, heading);
      yield { lat: latitude, lng: longitude, speed: METRES_A_SECOND, heading };
    }
    along -= length;
  }
}
