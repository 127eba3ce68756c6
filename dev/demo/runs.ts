/** Plans the demo's runs, and does the one thing that no operator may: moves them in time. */
import dayjs from 'dayjs';
import type { Pool } from 'pg';
import type { Run, Stop } from '@/domain/model';
import { findDairy } from '@/server/operator/directory';
import { importRuns } from '@/server/operator/imports/runs';
import { listKegs } from '@/server/operator/kegs';
import { RUN_COLUMNS, STOP_COLUMNS } from '@/server/work/rows';
import { csvOf } from './csv';
import { SHIFT_STARTS_MINUTES, type Call, type Round } from './rounds';

export interface DemoRun extends Run {
  stops: Stop[];
  lastWorkedAt: string | null;
}

/** A driver's runs of one date, and those of any other date that are not over. */
export async function readRuns(pool: Pool, driverId: string, date: string): Promise<DemoRun[]> {
  const { rows: runs } = await pool.query<Omit<DemoRun, 'stops'>>(
    `SELECT ${RUN_COLUMNS},
       (SELECT max(at) FROM settled_records WHERE run_id = runs.id) AS "lastWorkedAt"
     FROM runs WHERE driver_id = $1 AND (date = $2 OR status NOT IN ('completed', 'cancelled'))
     ORDER BY status`,
    [driverId, date],
  );
  const { rows: stops } = await pool.query<Stop>(
    `SELECT ${STOP_COLUMNS} FROM stops WHERE run_id = ANY ($1) ORDER BY sequence`,
    [runs.map(({ id }) => id)],
  );
  return runs.map((run) => ({ ...run, stops: stops.filter(({ runId }) => runId === run.id) }));
}

const clockTime = (minutes: number): string =>
  new Date((SHIFT_STARTS_MINUTES + minutes) * 60_000).toISOString().slice(11, 16);

/** Every keg that a venue holds is down to be collected. */
export async function planRun(
  pool: Pool,
  { name, driver, calls }: Round,
  date: string,
  orderOf: (call: Call, index: number) => number = ({ kegs }) => kegs,
): Promise<void> {
  const dairy = await findDairy(pool, driver.dairy.name);
  const kegs = await listKegs(pool, dairy);
  const rows = calls.map((call, index) => ({
    Date: date,
    Run: name,
    Driver: driver.email,
    Venue: call.venue,
    'Window start': clockTime(call.opens),
    'Window end': clockTime(call.closes),
    Deliver: orderOf(call, index),
    Collect: kegs.filter(({ venue }) => venue === call.venue).length,
  }));
  await importRuns(pool, dairy, csvOf(rows));
}

export async function moveToDate(pool: Pool, run: Run, date: string): Promise<void> {
  await pool.query('UPDATE runs SET date = $2 WHERE id = $1', [run.id, date]);
}

/** Gives some of a round's stops the windows of a shift that began at `shiftStart`. */
export async function moveWindows(
  pool: Pool,
  { calls }: Round,
  stops: Stop[],
  shiftStart: Date,
): Promise<void> {
  const at = (minutes: number): Date => dayjs(shiftStart).add(minutes, 'minute').toDate();
  const windows = stops.flatMap(({ id, sequence }) => {
    const call = calls[sequence - 1];
    return call ? { id, opens: at(call.opens), closes: at(call.closes) } : [];
  });
  await pool.query(
    `UPDATE stops SET window_start = opens, window_end = closes
     FROM json_to_recordset($1) AS moved (id uuid, opens timestamptz, closes timestamptz)
     WHERE stops.id = moved.id`,
    [JSON.stringify(windows)],
  );
}
