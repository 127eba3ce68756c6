import { z } from 'zod';
import { dateField, idField } from '@/domain/fields';
import {
  contactSchema,
  issueSchema,
  kegEventSchema,
  listedKegSchema,
  runSchema,
  stopSchema,
  venueSchema,
} from '@/domain/model';

export const KEPT_RUNS_MAX = 50;

/** The query of `GET /runs`. */
export const snapshotQuerySchema = z.object({
  date: dateField,
  /** The last `kegCursor` that the phone stored. Without a usable one, every keg is sent. */
  kegCursor: z.string().max(200).optional(),
  /** Runs to list whatever their date, since the server cannot see a Start made offline. */
  keep: z
    .string()
    .default('')
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(idField).max(KEPT_RUNS_MAX)),
});

/** The answer to `GET /runs`: all that a driver needs to work two days with no signal. */
export const snapshotSchema = z.object({
  date: z.string(),
  serverTime: z.iso.datetime(),
  /** The date's runs, those of other dates that are under way or finished on it, and kept ones. */
  runs: z.array(runSchema),
  /** The next day's runs that are not in `runs`. */
  nextRuns: z.array(runSchema),
  stops: z.array(stopSchema.extend({ kegIdsAtVenue: z.array(z.string()) })),
  venues: z.array(venueSchema),
  contacts: z.array(contactSchema),
  /**
   * These runs' events, in the order applied. `latest` marks a keg's last move. In `from`, a
   * venue that is not in `venues` and a move that is not the driver's own are null.
   */
  kegEvents: z.array(kegEventSchema.extend({ latest: z.boolean() })),
  issues: z.array(issueSchema),
  /** These runs' records that the server has accepted or rejected. */
  settledIds: z.array(z.string()),
  kegs: z.array(listedKegSchema),
  /** Whether `kegs` is the dairy's whole list, or only what changed since the cursor. */
  kegsWhole: z.boolean(),
  kegCursor: z.string(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** A snapshot without the keg list, which is too long to read at each launch. */
export type DaySheet = Omit<Snapshot, 'kegs' | 'kegsWhole'>;
