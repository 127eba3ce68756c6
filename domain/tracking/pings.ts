/** A ping is one position on a run. Its run and its time identify it, so it needs no id. */
import { getDistance } from 'geolib';
import { z } from 'zod';
import { errorBodySchema } from '@/domain/errors';
import { idField, instantField, latitudeField, longitudeField } from '@/domain/fields';
import { headingField, isCurrent, speedField, type Fix } from './fix';

export const PING_INTERVAL_MS = 30_000;
const PING_DISTANCE_METRES = 100;
/** The most that a phone keeps, and so the most in one batch. */
export const PINGS_MAX = 2_000;

// Fixes come about every 5 s. One that is a moment early must not put the ping off to the next.
const EARLY_MS = 500;

export const pingSchema = z.object({
  runId: idField,
  lat: latitudeField,
  lng: longitudeField,
  speed: speedField.nullable().default(null),
  heading: headingField.nullable().default(null),
  at: instantField,
});
export type Ping = z.infer<typeof pingSchema>;

/** Pings are validated one by one, so that a bad one cannot hold up the rest. */
export const pingBatchSchema = z.object({
  pings: z.array(z.unknown()).max(PINGS_MAX, `Send at most ${PINGS_MAX} at a time.`),
});

export const pingReceiptSchema = z.object({
  received: z.number(),
  rejected: z.array(errorBodySchema.extend({ index: z.number() })),
  /** A phone in a pocket downloads no runs, so this is how it learns to stop. */
  cancelledRunIds: z.array(z.string()),
});
export type PingReceipt = z.infer<typeof pingReceiptSchema>;

/** `last` is the fix of the last ping since the run was started or resumed. */
export function isPingDue(last: Fix | null, fix: Fix, now: number): boolean {
  // A phone's first reading is often one that it remembers from somewhere else. A last ping that
  // is still to come means that the clock was put back.
  if (!last || last.takenAt > now) return isCurrent(fix, now);
  const waited = fix.takenAt - last.takenAt;
  if (waited <= 0) return false;
  return waited >= PING_INTERVAL_MS - EARLY_MS || getDistance(last, fix) >= PING_DISTANCE_METRES;
}
