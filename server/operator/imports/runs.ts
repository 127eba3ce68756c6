import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { groupBy } from '@/domain/groupBy';
import { countOf } from '@/domain/plurals';
import type { Queryable } from '@/server/db/pool';
import { listDrivers, venueFinder, type Dairy } from '@/server/operator/directory';
import { todayIn } from '@/server/operator/values/zone';
import { dateInWords } from '@/server/operator/wording';
import type { Csv } from './csv';
import {
  ImportError,
  inImport,
  problemAt,
  resultOf,
  type ImportOptions,
  type ImportResult,
} from './outcome';
import { planRuns, runKey, type PlannedStop, type RunPlan } from './runPlans';
import { readStopRows } from './runRows';

export interface ImportedRun {
  date: string;
  name: string;
  /** The driver's email. */
  driver: string;
  stops: PlannedStop[];
}

export interface RunImportOptions extends ImportOptions {
  /** Adds a run again even though one just like it was cancelled. */
  restoreCancelled?: boolean;
}

interface KnownRun {
  date: string;
  name: string;
  driverId: string;
  cancelled: boolean;
  stops: Omit<PlannedStop, 'venue'>[];
}

/** Adds runs. It never changes one, since its driver may be working from it with no signal. */
export function importRuns(
  pool: Pool,
  dairy: Dairy,
  csv: Csv,
  { dryRun, restoreCancelled }: RunImportOptions = {},
): Promise<ImportResult<ImportedRun>> {
  return inImport(pool, dairy, async (db) => {
    const sheet = readStopRows(csv, await listDrivers(db, dairy), await venueFinder(db, dairy));
    const { problems, notes } = sheet;
    const plans = planRuns(sheet, dairy.timeZone);
    // A run that has lost a bad row would only seem to differ from the one on record.
    const whole = problems.length === 0;
    const known = await knownRuns(db, dairy, plans);

    const additions = new Set<RunPlan>();
    for (const plan of plans) {
      const title = `${plan.name} on ${dateInWords(plan.date)}`;
      const complain = (cause: string): void => void problems.push(problemAt(plan.place, cause));
      const namesakes = known.get(runKey(plan.date, plan.name)) ?? [];
      const live = namesakes.find(({ cancelled }) => !cancelled);
      if (live && isSame(live, plan)) continue;

      if (!restoreCancelled && namesakes.some((run) => isSame(run, plan))) {
        const advice = live
          ? 'Its replacement stands.'
          : 'To add it again, use --restore-cancelled.';
        notes.push(`${title} was cancelled, and stays so. ${advice}`);
      } else if (live) {
        const other = live.driverId === plan.driver.id ? 'other stops' : 'another driver';
        if (whole)
          complain(`${title} already exists with ${other}. Cancel it first, to replace it.`);
      } else if (!plan.driver.active) {
        complain(`Driver ${plan.driver.email} is deactivated.`);
      } else {
        if (namesakes.length > 0) notes.push(`${title} takes the place of a cancelled run.`);
        additions.add(plan);
      }
    }
    if (problems.length > 0) throw new ImportError(problems);

    if (!dryRun) await save(db, dairy, [...additions]);
    const runs = plans.map((plan) => ({
      date: plan.date,
      name: plan.name,
      driver: plan.driver.email,
      stops: plan.stops,
      change: additions.has(plan) ? ('added' as const) : ('unchanged' as const),
    }));
    return resultOf(runs, [...notes, ...pastDateNotes([...additions], dairy)]);
  });
}

async function knownRuns(
  db: Queryable,
  dairy: Dairy,
  plans: RunPlan[],
): Promise<Map<string, KnownRun[]>> {
  const { rows } = await db.query<KnownRun>(
    `SELECT date, name, driver_id AS "driverId", status = 'cancelled' AS cancelled, to_json(ARRAY(
       SELECT json_build_object('venueId', venue_id, 'windowStart', window_start,
         'windowEnd', window_end, 'deliver', planned_deliver, 'collect', planned_collect)
       FROM stops WHERE run_id = runs.id ORDER BY sequence)) AS stops
     FROM runs WHERE dairy_id = $1 AND date = ANY ($2)`,
    [dairy.id, [...new Set(plans.map(({ date }) => date))]],
  );
  return groupBy(rows, ({ date, name }) => runKey(date, name));
}

function isSame(run: KnownRun, plan: RunPlan): boolean {
  const outline = (stops: KnownRun['stops']): string =>
    stops
      .map(({ venueId, windowStart, windowEnd, deliver, collect }) =>
        [venueId, Date.parse(windowStart), Date.parse(windowEnd), deliver, collect].join(),
      )
      .join();
  return run.driverId === plan.driver.id && outline(run.stops) === outline(plan.stops);
}

function pastDateNotes(additions: RunPlan[], dairy: Dairy): string[] {
  const today = todayIn(dairy.timeZone);
  const past = additions.filter(({ date }) => date < today);
  if (!past[0]) return [];
  return [
    `Drivers won’t be shown ${countOf(past.length, 'run')} dated before today, from ${dateInWords(past[0].date)} on line ${past[0].place.line}.`,
  ];
}

async function save(db: Queryable, dairy: Dairy, plans: RunPlan[]): Promise<void> {
  const runs = plans.map(({ date, name, driver }) => ({
    id: randomUUID(),
    date,
    name,
    driver: driver.id,
  }));
  const stops = plans.flatMap((plan, at) =>
    plan.stops.map((stop, index) => ({ runId: runs[at]?.id, sequence: index + 1, ...stop })),
  );
  await db.query(
    `INSERT INTO runs (dairy_id, id, date, name, driver_id)
     SELECT $1, * FROM json_to_recordset($2) AS (id uuid, date date, name text, driver uuid)`,
    [dairy.id, JSON.stringify(runs)],
  );
  await db.query(
    `INSERT INTO stops (run_id, sequence, venue_id, window_start, window_end, planned_deliver,
       planned_collect)
     SELECT * FROM json_to_recordset($1) AS ("runId" uuid, sequence integer, "venueId" uuid,
       "windowStart" timestamptz, "windowEnd" timestamptz, deliver integer, collect integer)`,
    [JSON.stringify(stops)],
  );
}
