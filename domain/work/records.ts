/** A record is one thing that a driver did. It gets its id and time on the phone, once. */
import { z } from 'zod';
import { errorBodySchema } from '@/domain/errors';
import { idField, instantField, latitudeField, longitudeField, textField } from '@/domain/fields';
import { ISSUE_TYPES, KEG_EVENT_KINDS, type KegEventKind } from '@/domain/model';

export const NOTE_MAX_LENGTH = 500;
export const SCANNED_TEXT_MAX_LENGTH = 200;
export const KEGS_PER_STOP_MAX = 10_000;
export const SYNC_BATCH_MAX = 200;

export const noteField = textField(NOTE_MAX_LENGTH).min(1, 'Write a note for the dairy.');
const countField = z.int().min(0).max(KEGS_PER_STOP_MAX);

const stamped = z.object({ id: idField, at: instantField });
const aboutRun = stamped.extend({ runId: idField });
const aboutStop = stamped.extend({ stopId: idField });

export function happensAtStop(kind: KegEventKind): boolean {
  return kind === 'deliver' || kind === 'collect';
}

export const workRecordSchema = z.discriminatedUnion('action', [
  aboutRun.extend({ action: z.literal('start') }),
  aboutRun.extend({ action: z.literal('pause') }),
  aboutRun.extend({ action: z.literal('finish') }),
  aboutStop.extend({ action: z.literal('arrive'), automatic: z.boolean().default(false) }),
  aboutRun
    .extend({
      action: z.literal('keg_event'),
      kind: z.enum(KEG_EVENT_KINDS),
      kegId: idField,
      stopId: idField.nullable().default(null),
      lat: latitudeField.nullable().default(null),
      lng: longitudeField.nullable().default(null),
    })
    .refine(({ kind, stopId }) => happensAtStop(kind) === (stopId !== null), {
      path: ['stopId'],
      error: 'Deliver and collect need a stop; load and unload take none.',
    }),
  stamped.extend({ action: z.literal('undo'), eventId: idField }),
  aboutStop.extend({
    action: z.literal('issue'),
    type: z.enum(ISSUE_TYPES),
    note: noteField,
    kegId: idField.nullable().default(null),
    scannedText: textField(SCANNED_TEXT_MAX_LENGTH).nullable().default(null),
    keepOpen: z.boolean().default(false),
  }),
  aboutStop.extend({
    action: z.literal('skip'),
    type: z.enum(ISSUE_TYPES).default('other'),
    note: noteField,
  }),
  aboutStop.extend({
    action: z.literal('confirm'),
    /** The counts that the driver saw, which a scan rejected later does not change. */
    delivered: countField,
    collected: countField,
    silent: z.boolean().default(false),
    note: textField(NOTE_MAX_LENGTH).nullable().default(null),
  }),
]);

export type WorkRecord = z.output<typeof workRecordSchema>;
export type WorkAction = WorkRecord['action'];
export type RecordOf<Action extends WorkAction> = Extract<WorkRecord, { action: Action }>;

type Unstamped<Input> = Input extends unknown ? Omit<Input, 'id' | 'at'> & { id?: string } : never;
/** A record before it has its time. It brings an id only if something already refers to it. */
export type WorkDraft = Unstamped<z.input<typeof workRecordSchema>>;

/** Each action's own route. A path parameter is named after the record's field. */
export const RECORD_ROUTES = {
  start: '/runs/:runId/start',
  pause: '/runs/:runId/pause',
  finish: '/runs/:runId/finish',
  arrive: '/stops/:stopId/arrive',
  keg_event: '/keg-events',
  undo: '/keg-events/:eventId/undo',
  issue: '/issues',
  skip: '/stops/:stopId/skip',
  confirm: '/stops/:stopId/confirm',
} as const satisfies Record<WorkAction, string>;

export function routeOf(record: WorkRecord): string {
  const fields: Record<string, unknown> = record;
  return RECORD_ROUTES[record.action].replace(/:(\w+)/, (_, name: string) => String(fields[name]));
}

/** What a record's own route answers when it accepts. A refusal there is an ordinary error. */
export const ackSchema = z.object({ id: z.string(), syncState: z.literal('synced') });

const outcomeSchema = z.discriminatedUnion('syncState', [
  ackSchema,
  errorBodySchema.extend({ id: z.string().nullable(), syncState: z.literal('rejected') }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

/** Records are validated one by one, so that a bad one cannot hold up the rest. */
export const syncRequestSchema = z.object({ records: z.array(z.unknown()).max(SYNC_BATCH_MAX) });
export const syncAnswerSchema = z.object({ outcomes: z.array(outcomeSchema) });
