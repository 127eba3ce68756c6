/** The answer that each record got, kept under its id, so that sending it again changes nothing. */
import { refusal, type ErrorCode, type Refusal } from '@/domain/errors';
import type { RecordScope } from '@/domain/work/decide';
import { workRecordSchema, type WorkRecord } from '@/domain/work/records';
import { byId } from '@/domain/work/state';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';

export interface Entry {
  id: string;
  /** Null if the id belongs to something that the driver cannot see. */
  content: unknown;
  error?: ErrorCode | null;
  message?: string | null;
}

export type NewEntry = Entry & RecordScope & { at: string };

const readOwn = statement<Entry>(
  'SELECT id, content, error, message FROM settled_records WHERE id = ANY ($1)',
);
const readInUse = statement<Entry>('SELECT id, NULL AS content FROM record_ids_in_use($1) AS id');

const insertEntries = statement(`
  INSERT INTO settled_records (action, id, run_id, stop_id, keg_id, at, content, error, message)
  SELECT content ->> 'action', * FROM jsonb_to_recordset($1) AS (id uuid, "runId" uuid,
    "stopId" uuid, "kegId" uuid, at timestamptz, content jsonb, error text, message text)`);

export async function readEntries(
  db: Queryable,
  records: WorkRecord[],
  whose: 'own' | 'anyone',
): Promise<Map<string, Entry>> {
  const ids = records.map(({ id }) => id);
  const found = await Promise.all([whose === 'anyone' ? readInUse(db, ids) : [], readOwn(db, ids)]);
  return byId(found.flat());
}

export async function saveEntries(db: Queryable, entries: NewEntry[]): Promise<void> {
  if (entries.length > 0) await insertEntries(db, JSON.stringify(entries));
}

/** The refusal, if any, for a record whose id is already in the ledger. */
export function answerRepeat(
  { content, error, message }: Entry,
  record: WorkRecord,
): Refusal | null {
  // Parsing restores the order of the fields, and fills in any that a later release has added.
  const first = workRecordSchema.safeParse(content).data;
  if (JSON.stringify(first) !== JSON.stringify(record)) return refusal('id_reused');
  return error && message ? { error, message } : null;
}
