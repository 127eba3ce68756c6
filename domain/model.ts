/** What the server tells the phone. Instants are ISO 8601 in UTC, with milliseconds. */
import { z } from 'zod';

const id = z.string();
const instant = z.string();
const avatarUrl = z.string().nullable();

const RUN_STATUSES = ['planned', 'active', 'paused', 'completed', 'cancelled'] as const;
const STOP_STATUSES = ['pending', 'arrived', 'completed', 'problem', 'skipped'] as const;
export const KEG_STATES = ['at_dairy', 'in_transit', 'at_venue', 'returning', 'retired'] as const;
export const KEG_EVENT_KINDS = ['load', 'deliver', 'collect', 'unload'] as const;
export const ISSUE_TYPES = [
  'overdue',
  'closed',
  'refused',
  'damaged',
  'missing',
  'access',
  'other',
] as const;

export type RunStatus = (typeof RUN_STATUSES)[number];
export type StopStatus = (typeof STOP_STATUSES)[number];
export type KegState = (typeof KEG_STATES)[number];
export type KegEventKind = (typeof KEG_EVENT_KINDS)[number];
export type IssueType = (typeof ISSUE_TYPES)[number];
export type SyncState = 'pending' | 'synced' | 'rejected';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const dairySchema = z.object({ id, name: z.string() });

export const driverSchema = z.object({
  id,
  dairyId: id,
  displayName: z.string(),
  avatarUrl,
  vehicleRego: z.string().nullable(),
  active: z.boolean(),
});

export const venueSchema = z.object({
  id,
  dairyId: id,
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  avatarUrl,
  contactId: id.nullable(),
});
export type Venue = z.infer<typeof venueSchema>;

export const contactSchema = z.object({
  id,
  venueId: id.nullable(),
  dairyId: id,
  name: z.string(),
  role: z.enum(['dairy', 'venue']),
  avatarUrl,
});
export type Contact = z.infer<typeof contactSchema>;

export const runSchema = z.object({
  id,
  dairyId: id,
  driverId: id,
  date: z.string(),
  name: z.string(),
  status: z.enum(RUN_STATUSES),
  startedAt: instant.nullable(),
  finishedAt: instant.nullable(),
});
export type Run = z.infer<typeof runSchema>;

export const stopSchema = z.object({
  id,
  runId: id,
  venueId: id,
  sequence: z.number(),
  windowStart: instant,
  windowEnd: instant,
  plannedDeliver: z.number(),
  plannedCollect: z.number(),
  status: z.enum(STOP_STATUSES),
  arrivedAt: instant.nullable(),
  completedAt: instant.nullable(),
  silent: z.boolean(),
});
export type Stop = z.infer<typeof stopSchema>;

/** A keg as the phone lists it: with no venue, since most venues are not the driver's to see. */
export const listedKegSchema = z.object({
  id,
  code: z.string(),
  capacityLitres: z.number(),
  state: z.enum(KEG_STATES),
});
export type ListedKeg = z.infer<typeof listedKegSchema>;

/** Where a keg is, and the move that put it there. A move with no driver is the dairy's own. */
const kegPlaceSchema = z.object({
  state: z.enum(KEG_STATES),
  currentVenueId: id.nullable(),
  lastMove: z.object({ eventId: id, at: instant, driverId: id.nullable() }).nullable(),
});
export type KegPlace = z.infer<typeof kegPlaceSchema>;

export type Keg = ListedKeg & KegPlace;

export const kegEventSchema = z.object({
  id,
  kegId: id,
  runId: id,
  stopId: id.nullable(),
  driverId: id,
  kind: z.enum(KEG_EVENT_KINDS),
  at: instant,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Where the keg came from, which is where Undo puts it back. */
  from: kegPlaceSchema,
  undoneAt: instant.nullable(),
});
export type KegEvent = z.infer<typeof kegEventSchema>;

export const issueSchema = z.object({
  id,
  stopId: id,
  kegId: id.nullable(),
  type: z.enum(ISSUE_TYPES),
  note: z.string(),
  scannedText: z.string().nullable(),
  createdAt: instant,
  resolved: z.boolean(),
});
export type Issue = z.infer<typeof issueSchema>;
