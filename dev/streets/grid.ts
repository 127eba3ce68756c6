/**
 * Central Melbourne's street grid, drawn from its bearing, block size and one corner. It is close
 * enough that a place on it falls on the same street of a real map. Not for driving by.
 */
import { computeDestinationPoint } from 'geolib';
import type { Coordinates } from '@/domain/model';

const SPENCER_AND_FLINDERS = { lat: -37.82105, lng: 144.95505 };
const BEARING_OF_FLINDERS = 69.8;
const BLOCK_METRES = 232.3;

/** In blocks from the corner of Spencer and Flinders Streets. */
export type GridPoint = readonly [east: number, north: number];

export interface Street {
  from: GridPoint;
  to: GridPoint;
  kind: 'main' | 'little' | 'lane';
}

const eastward = (north: number, kind: Street['kind']): Street => ({
  from: [0, north],
  to: [8, north],
  kind,
});
const northward = (east: number): Street => ({ from: [east, 0], to: [east, 4], kind: 'main' });
const lane = (east: number, south: number, north: number): Street => ({
  from: [east, south],
  to: [east, north],
  kind: 'lane',
});

/** The little streets are one-way, towards the west. */
export const STREETS = {
  'Flinders Street': eastward(0, 'main'),
  'Flinders Lane': eastward(0.5, 'little'),
  'Collins Street': eastward(1, 'main'),
  'Little Collins Street': eastward(1.5, 'little'),
  'Bourke Street': eastward(2, 'main'),
  'Little Bourke Street': eastward(2.5, 'little'),
  'Lonsdale Street': eastward(3, 'main'),
  'Little Lonsdale Street': eastward(3.5, 'little'),
  'La Trobe Street': eastward(4, 'main'),
  'Spencer Street': northward(0),
  'King Street': northward(1),
  'William Street': northward(2),
  'Queen Street': northward(3),
  'Elizabeth Street': northward(4),
  'Swanston Street': northward(5),
  'Russell Street': northward(6),
  'Exhibition Street': northward(7),
  'Spring Street': northward(8),
  'Hardware Lane': lane(3.425, 2, 3),
  'Degraves Street': lane(4.45, 0, 0.5),
} satisfies Record<string, Street>;

export type StreetName = keyof typeof STREETS;

export function coordinatesOf([east, north]: GridPoint): Coordinates {
  const onFlinders = computeDestinationPoint(
    SPENCER_AND_FLINDERS,
    east * BLOCK_METRES,
    BEARING_OF_FLINDERS,
  );
  const place = computeDestinationPoint(onFlinders, north * BLOCK_METRES, BEARING_OF_FLINDERS - 90);
  return { lat: Number(place.latitude.toFixed(6)), lng: Number(place.longitude.toFixed(6)) };
}

/** The place that is `share` (0 to 1) of the way along a street, from its west or south end. */
export function placeOn(name: StreetName, share: number): Coordinates {
  const { from, to } = STREETS[name];
  return coordinatesOf([from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]);
}

export const DEPOT = placeOn('Spencer Street', 0.94);
