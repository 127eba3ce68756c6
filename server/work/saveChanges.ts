import { byId, type Changes } from '@/domain/work/state';
import type { Queryable } from '@/server/db/pool';
import { statement, type Statement } from '@/server/db/statement';

const updateRuns = statement(`
  UPDATE runs SET status = new.status, started_at = "startedAt", finished_at = "finishedAt"
  FROM jsonb_to_recordset($1)
    AS new (id uuid, status text, "startedAt" timestamptz, "finishedAt" timestamptz)
  WHERE runs.id = new.id AND runs.id = ANY ($2)`);

const updateStops = statement(`
  UPDATE stops
  SET status = new.status, arrived_at = "arrivedAt", completed_at = "completedAt", silent = new.silent
  FROM jsonb_to_recordset($1)
    AS new (id uuid, status text, "arrivedAt" timestamptz, "completedAt" timestamptz, silent boolean)
  WHERE stops.id = new.id AND stops.id = ANY ($2)`);

const insertEvents = statement(`
  INSERT INTO keg_events (id, keg_id, run_id, stop_id, driver_id, kind, at, lat, lng,
    from_state, from_venue_id, from_move_id, from_move_at, from_move_driver_id)
  SELECT id, "kegId", "runId", "stopId", "driverId", kind, at, lat, lng,
    "from" ->> 'state', ("from" ->> 'currentVenueId')::uuid,
    ("from" #>> '{lastMove,eventId}')::uuid, ("from" #>> '{lastMove,at}')::timestamptz,
    ("from" #>> '{lastMove,driverId}')::uuid
  FROM jsonb_to_recordset($1) AS (id uuid, "kegId" uuid, "runId" uuid, "stopId" uuid,
    "driverId" uuid, kind text, at timestamptz, lat float8, lng float8, "from" jsonb)`);

const undoEvents = statement(`
  UPDATE keg_events SET undone_at = "undoneAt"
  FROM jsonb_to_recordset($1) AS new (id uuid, "undoneAt" timestamptz)
  WHERE keg_events.id = new.id AND keg_events.id = ANY ($2)`);

const updateKegs = statement(`
  UPDATE kegs SET state = new.state, current_venue_id = "currentVenueId",
    last_move_id = ("lastMove" ->> 'eventId')::uuid,
    last_move_at = ("lastMove" ->> 'at')::timestamptz,
    last_move_driver_id = ("lastMove" ->> 'driverId')::uuid
  FROM jsonb_to_recordset($1) AS new (id uuid, state text, "currentVenueId" uuid, "lastMove" jsonb)
  WHERE kegs.id = new.id AND kegs.id = ANY ($2)`);

const insertIssues = statement(`
  INSERT INTO issues (id, stop_id, keg_id, type, note, scanned_text, created_at)
  SELECT * FROM jsonb_to_recordset($1) AS (id uuid, "stopId" uuid, "kegId" uuid, type text,
    note text, "scannedText" text, "createdAt" timestamptz)`);

const insertNotices = statement(`
  INSERT INTO delivery_notices (stop_id, venue_id, delivered, collected, at)
  SELECT * FROM jsonb_to_recordset($1)
    AS ("stopId" uuid, "venueId" uuid, delivered integer, collected integer, at timestamptz)
  ON CONFLICT DO NOTHING`);

/** Writes a batch's changes in at most seven statements, however long the batch is. */
export async function saveChanges(db: Queryable, changes: Changes[]): Promise<void> {
  const all = <Kind extends keyof Changes>(kind: Kind): NonNullable<Changes[Kind]>[] =>
    changes.map((change) => change[kind]).filter((row) => row != null);

  const insert = (write: Statement<never>, rows: unknown[]): Promise<unknown> | false =>
    rows.length > 0 && write(db, JSON.stringify(rows));
  const update = (
    write: Statement<never>,
    versions: { id: string }[],
  ): Promise<unknown> | false => {
    const latest = byId(versions);
    return latest.size > 0 && write(db, JSON.stringify([...latest.values()]), [...latest.keys()]);
  };

  const scanned = all('event').filter(({ undoneAt }) => !undoneAt);
  const undone = all('event').filter(({ undoneAt }) => undoneAt);
  await Promise.all([
    update(updateRuns, all('run')),
    update(updateStops, all('stop')),
    // Before the kegs move, since a row rule checks where each event says that its keg was.
    insert(insertEvents, scanned),
    update(undoEvents, undone),
    update(updateKegs, all('keg')),
    insert(insertIssues, all('issue')),
    insert(insertNotices, all('notice')),
  ]);
}
