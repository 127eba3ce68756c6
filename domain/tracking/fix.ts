import { z } from 'zod';
import { latitudeField, longitudeField } from '@/domain/fields';

/** For this long, a fix still says where the driver is. */
export const FIX_LIFETIME_MS = 60_000;
const WALKING_METRES_A_SECOND = 3;

/** Metres a second. */
export const speedField = z.number().min(0).max(1_000);
/** Degrees clockwise from north. */
export const headingField = z.number().min(0).max(360);

const fixSchema = z.object({
  lat: latitudeField,
  lng: longitudeField,
  /** Metres. An iPhone marks a position that it does not trust with a negative one. */
  accuracy: z.number().min(0).nullable(),
  // An iPhone gives -1 for these two when it doesn't know.
  speed: speedField.nullable().catch(null),
  heading: headingField.nullable().catch(null),
  /** By the phone's own clock, in milliseconds. */
  takenAt: z.number().min(0),
});

/** One reading of where the phone is. */
export type Fix = z.infer<typeof fixSchema>;

/** The readings that make sense, oldest first, with none dated after `now`. */
export function usableFixes(readings: Fix[], now: number, clockOffset: number): Fix[] {
  // A satellite stamps a fix with the true time, which looks stale on a phone whose clock is fast.
  function byPhoneClock(fix: Fix): Fix {
    const shifted = { ...fix, takenAt: fix.takenAt - clockOffset };
    return !isCurrent(fix, now) && isCurrent(shifted, now) ? shifted : fix;
  }
  return readings
    .flatMap((reading) => fixSchema.safeParse(reading).data ?? [])
    .map(byPhoneClock)
    .sort((a, b) => a.takenAt - b.takenAt)
    .map((fix) => ({ ...fix, takenAt: Math.min(fix.takenAt, now) }));
}

export function isDriving({ speed }: Fix): boolean {
  return (speed ?? 0) > WALKING_METRES_A_SECOND;
}

export function isCurrent({ takenAt }: Pick<Fix, 'takenAt'>, now: number): boolean {
  return Math.abs(now - takenAt) <= FIX_LIFETIME_MS;
}
