import type { Run, Stop } from '@/domain/model';
import type { WorkRecord } from '@/domain/work/records';
import { createWorkState, type WorkState } from '@/domain/work/state';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';
import {
  EVENT_COLUMNS,
  eventFrom,
  KEG_COLUMNS,
  kegFrom,
  RUN_COLUMNS,
  STOP_COLUMNS,
  type EventRow,
  type KegRow,
} from './rows';

// Records name a run or a keg outright, or by way of a stop or of an event to undo.
const RUNS_NAMED = `SELECT unnest($1::uuid[])
  UNION ALL SELECT run_id FROM stops WHERE id = ANY ($2)
  UNION ALL SELECT run_id FROM keg_events WHERE id = ANY ($3)`;
const kegsNamed = (kegs: string, events: string): string =>
  `SELECT unnest(${kegs}::uuid[]) UNION ALL SELECT keg_id FROM keg_events WHERE id = ANY (${events})`;

// Runs are locked too, or a Start could write over the dairy's cancellation.
const lockRuns = statement<Run>(`
  SELECT ${RUN_COLUMNS} FROM runs
  WHERE id = ANY (ARRAY(${RUNS_NAMED} UNION ALL SELECT id FROM runs WHERE status = 'active'))
  ORDER BY id FOR NO KEY UPDATE`);

const lockKegs = statement<KegRow>(`
  SELECT ${KEG_COLUMNS} FROM kegs WHERE id = ANY (ARRAY(${kegsNamed('$1', '$2')}))
  ORDER BY id FOR NO KEY UPDATE`);

const readStops = statement<Stop>(`
  SELECT ${STOP_COLUMNS} FROM stops WHERE run_id = ANY (ARRAY(${RUNS_NAMED}))`);

const readEvents = statement<EventRow>(`
  SELECT ${EVENT_COLUMNS} FROM keg_events
  WHERE run_id = ANY (ARRAY(${RUNS_NAMED})) AND keg_id = ANY (ARRAY(${kegsNamed('$4', '$3')}))`);

/**
 * Reads and locks all that the rules need for these records. Kegs are locked in id order, so two
 * drivers who scanned the same ones cannot deadlock.
 */
export async function loadState(
  db: Queryable,
  driverId: string,
  records: WorkRecord[],
): Promise<WorkState> {
  const runIds = idsNamed(records, 'runId');
  const stopIds = idsNamed(records, 'stopId');
  const kegIds = idsNamed(records, 'kegId');
  const eventIds = idsNamed(records, 'eventId');
  const [runs, kegs, stops, events] = await Promise.all([
    lockRuns(db, runIds, stopIds, eventIds),
    lockKegs(db, kegIds, eventIds),
    readStops(db, runIds, stopIds, eventIds),
    readEvents(db, runIds, stopIds, eventIds, kegIds),
  ]);
  return createWorkState(driverId, {
    runs,
    stops,
    kegs: kegs.map(kegFrom),
    events: events.map(eventFrom),
  });
}

type Reference = 'runId' | 'stopId' | 'kegId' | 'eventId';
type Referrer = { id: string } & Partial<Record<Reference, string | null>>;

function idsNamed(records: Referrer[], field: Reference): string[] {
  return [...new Set(records.map((record) => record[field]))].filter((id) => id != null);
}
