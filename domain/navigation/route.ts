import polyline from '@mapbox/polyline';
import { z } from 'zod';
import { idField, latitudeField, longitudeField } from '@/domain/fields';
import type { Coordinates } from '@/domain/model';
import { headingField } from '@/domain/tracking/fix';

export const TURN_KINDS = [
  'depart',
  'straight',
  'left',
  'right',
  'u_turn',
  'roundabout',
  'ferry',
  'arrive',
  'other',
] as const;
export type TurnKind = (typeof TURN_KINDS)[number];

/** With a heading, a route sets off the way that the van is already going. */
export type Origin = Coordinates & { heading?: number };

const decimal = z.string().trim().min(1).transform(Number);

export const routeQuerySchema = z
  .object({
    stopId: idField.optional(),
    lat: decimal.pipe(latitudeField).optional(),
    lng: decimal.pipe(longitudeField).optional(),
    heading: decimal.pipe(headingField).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: 'Give both lat and lng, or neither.',
  });
export type RouteQuery = z.infer<typeof routeQuerySchema>;

const turnSchema = z.object({
  kind: z.enum(TURN_KINDS).catch('other'),
  instruction: z.string(),
  /** From this turn to the next. */
  distanceMetres: z.number(),
});
export type Turn = z.infer<typeof turnSchema>;

const routeSchema = z.object({
  status: z.literal('found'),
  stopId: z.string(),
  /** An encoded polyline with five decimal places. */
  polyline: z.string(),
  turns: z.array(turnSchema),
  distanceMetres: z.number(),
  durationSeconds: z.number(),
  plannedAt: z.string(),
  eta: z.string(),
});
export type Route = z.infer<typeof routeSchema>;

const noRouteSchema = z.object({
  status: z.enum(['no_stop', 'no_position', 'no_router', 'router_down', 'no_route']),
});
export type NoRoute = z.infer<typeof noRouteSchema>;

/** Having no route is an ordinary answer: many servers have no router at all. */
export const routeAnswerSchema = z.discriminatedUnion('status', [routeSchema, noRouteSchema]);
export type RouteAnswer = Route | NoRoute;

export function decodeLine(encoded: string, decimalPlaces = 5): Coordinates[] {
  return polyline.decode(encoded, decimalPlaces).map(([lat, lng]) => ({ lat, lng }));
}

export function encodeLine(line: Coordinates[]): string {
  return polyline.encode(line.map(({ lat, lng }) => [lat, lng]));
}
