/** SQL picks the runs and counts their rows. The formulas are the domain's. */
import { groupBy } from '@/domain/groupBy';
import {
  figuresOf,
  type PastRuns,
  type PeriodStats,
  type RunCounts,
  type StatPeriod,
  type StopTimes,
} from '@/domain/history/stats';
import type { Run } from '@/domain/model';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';
import { RUN_COLUMNS } from '@/server/work/rows';

/** A page holds whole dates, so a run that finishes meanwhile can't shift the next page. */
const DATES_PER_PAGE = 14;

const kegsMoved = (kind: string): string => `(
  SELECT count(*) FROM keg_events e
  WHERE e.run_id = runs.id AND e.kind = '${kind}' AND e.undone_at IS NULL)`;

const COUNTED_RUN = `${RUN_COLUMNS},
  ${kegsMoved('deliver')} AS "kegsDelivered", ${kegsMoved('collect')} AS "kegsCollected",
  (SELECT count(*) FROM issues
   WHERE stop_id = ANY (ARRAY(SELECT id FROM stops WHERE run_id = runs.id))) AS "problemCount"`;

interface Period {
  from: string;
  to: string;
  /** The instant at which `from` begins. */
  start: string;
}

const readPeriod = statement<Period>(`
  SELECT first AS "from", today AS "to", first::timestamp AT TIME ZONE time_zone AS start
  FROM dairies,
    LATERAL (SELECT ($1::timestamptz AT TIME ZONE time_zone)::date AS today) t,
    LATERAL (SELECT today - $2::integer + 1 AS first) f`);

// A run counts whole, on the day that it finished or, until then, on its own date. A phone to the
// east of its dairy starts on tomorrow's runs early.
const readRunsOfPeriod = statement<Run & RunCounts>(`
  SELECT ${COUNTED_RUN} FROM runs WHERE finished_at >= $3
  UNION ALL
  SELECT ${COUNTED_RUN} FROM runs WHERE finished_at IS NULL AND date BETWEEN $1 AND $2::date + 1`);

const IS_PAST = `(date < $1 OR status = 'completed' OR (date = $1 AND status = 'cancelled'))`;

const readPastDates = statement<{ date: string }>(`
  SELECT DISTINCT date FROM runs WHERE date < $2 AND ${IS_PAST}
  ORDER BY date DESC LIMIT ${DATES_PER_PAGE + 1}`);

const readRunsOfDates = statement<Run & RunCounts>(`
  SELECT ${COUNTED_RUN} FROM runs WHERE date = ANY ($2) AND ${IS_PAST}
  ORDER BY date DESC, started_at DESC NULLS LAST, name, id`);

const readStopTimes = statement<StopTimes & { runId: string }>(`
  SELECT run_id AS "runId", window_end AS "windowEnd", arrived_at AS "arrivedAt",
    completed_at AS "completedAt"
  FROM stops WHERE run_id = ANY ($1)`);

const idsOf = (runs: Run[]): string[] => runs.map(({ id }) => id);

/** The last so many days on the dairy's calendar, today among them. */
async function periodOf(db: Queryable, days: number): Promise<Period> {
  const [period] = await readPeriod(db, new Date().toISOString(), days);
  if (!period) throw new Error('The driver’s dairy can’t be read.');
  return period;
}

export async function readStats(db: Queryable, days: StatPeriod): Promise<PeriodStats> {
  const { from, to, start } = await periodOf(db, days);
  const runs = await readRunsOfPeriod(db, from, to, start);
  const stops = await readStopTimes(db, idsOf(runs));
  const runsCompleted = runs.filter(({ status }) => status === 'completed').length;
  return { days, from, to, runsCompleted, ...figuresOf(stops, runs) };
}

export async function readPastRuns(db: Queryable, before = 'infinity'): Promise<PastRuns> {
  const { to: today } = await periodOf(db, 1);
  const found = await readPastDates(db, today, before);
  const dates = found.slice(0, DATES_PER_PAGE).map(({ date }) => date);
  const runs = await readRunsOfDates(db, today, dates);
  const stopsOf = groupBy(await readStopTimes(db, idsOf(runs)), ({ runId }) => runId);
  return {
    runs: runs.map((run) => {
      const own = stopsOf.get(run.id) ?? [];
      return { ...run, stopCount: own.length, ...figuresOf(own, [run]) };
    }),
    nextBefore: found.length > dates.length ? (dates.at(-1) ?? null) : null,
  };
}
