/**
 * Keeps the demo workable at any hour of any day. Each step looks at what is there first, so this
 * can be repeated freely and picks up wherever it was cut short.
 */
import dayjs from 'dayjs';
import type { Pool } from 'pg';
import { isUnderWay } from '@/domain/work/runRules';
import { isOpen, isOverdue } from '@/domain/work/stopRules';
import { findDriver } from '@/server/operator/directory';
import { readFleet, restock } from './fleet';
import { openLogbook } from './logbook';
import { dateOf, type Moment } from './moment';
import { ROUNDS, type Round } from './rounds';
import { moveToDate, moveWindows, planRun, readRuns, type DemoRun } from './runs';

// Far enough in that the one short window has closed, which shows what an overdue stop looks like.
const MINUTES_INTO_SHIFT = 45;
const HOURS_UNTIL_ABANDONED = 2;

interface Shift {
  now: Date;
  today: string;
  driverId: string;
  rounds: Round[];
}

export async function prepareToday(pool: Pool, moment: Moment): Promise<void> {
  for (const driver of new Set(ROUNDS.map((round) => round.driver))) {
    const { id } = await findDriver(pool, driver.email);
    const rounds = ROUNDS.filter((round) => round.driver === driver);
    const shift = { ...moment, today: dateOf(moment), driverId: id, rounds };
    await readyShift(pool, shift, await planShift(pool, shift));
  }
}

function isAbandoned({ lastWorkedAt }: DemoRun, now: Date): boolean {
  return dayjs(now).diff(lastWorkedAt, 'hour') >= HOURS_UNTIL_ABANDONED;
}

/** Answers whether the day lacked a run. */
async function planShift(pool: Pool, { now, today, driverId, rounds }: Shift): Promise<boolean> {
  const runs = await readRuns(pool, driverId, today);
  const leftOver = runs.filter((run) => isUnderWay(run) && run.date !== today);
  // Somebody who works past midnight keeps their run, which Today goes on listing.
  const stillOut = leftOver.some((run) => run.date > today || !isAbandoned(run, now));
  if (!stillOut) for (const run of leftOver) await windUp(pool, run, runs);

  let changed = false;
  for (const round of rounds) {
    const namesakes = runs.filter(({ name }) => name === round.name);
    const unstarted = namesakes.find(({ status }) => status === 'planned');
    if (namesakes.some(({ date }) => date === today) || (stillOut && !unstarted)) continue;
    await (unstarted ? moveToDate(pool, unstarted, today) : planRun(pool, round, today));
    changed = true;
  }
  return changed;
}

/** Ends a run where it was left: what was delivered stands, and the rest is given up. */
async function windUp(pool: Pool, run: DemoRun, runs: DemoRun[]): Promise<void> {
  // A paused run must be resumed to be finished, which has to wait while a later one is active.
  if (runs.some(({ status, date }) => status === 'active' && date > run.date)) return;

  const log = openLogbook(run, dayjs(run.lastWorkedAt).toDate());
  const note = 'The shift ended before this stop was done.';
  if (run.status === 'paused') log.add({ action: 'start', runId: run.id });
  for (const { id: stopId, status } of run.stops.filter(isOpen)) {
    log.add({ action: status === 'pending' ? 'skip' : 'issue', stopId, type: 'other', note });
  }
  log.add({ action: 'finish', runId: run.id });
  log.scan(
    'unload',
    (await readFleet(pool, run)).filter(({ onVan }) => onVan),
  );
  await log.handIn(pool);
}

async function readyShift(pool: Pool, shift: Shift, justPlanned: boolean): Promise<void> {
  const { now, today, driverId, rounds } = shift;
  const runs = await readRuns(pool, driverId, today);
  const ahead = rounds.flatMap((round) =>
    runs
      .filter((run) => run.name === round.name && run.stops.some(isOpen))
      .filter((run) => isUnderWay(run) || (run.status === 'planned' && run.date === today))
      .map((run) => ({ round, run, open: run.stops.filter(isOpen) })),
  );
  if (!ahead[0]) return;

  const { round, run, open } = ahead[0];
  const opensShift = round === rounds[0] && run.status === 'planned';
  const isNew = opensShift && (justPlanned || run.lastWorkedAt === null);
  const mostlyOverdue = open.filter((stop) => isOverdue(stop, now)).length > open.length / 2;
  if (isNew || (mostlyOverdue && (run.status === 'planned' || isAbandoned(run, now)))) {
    const quarterHour = dayjs(now)
      .startOf('minute')
      .subtract(now.getMinutes() % 15, 'minute');
    const opens = round.calls[open[0]!.sequence - 1]?.opens ?? 0;
    const shiftStart = quarterHour.subtract(MINUTES_INTO_SHIFT + opens, 'minute').toDate();
    for (const next of ahead) await moveWindows(pool, next.round, next.open, shiftStart);
  }
  if (isNew) await loadVan(pool, round, run, now);
}

async function loadVan(pool: Pool, round: Round, run: DemoRun, now: Date): Promise<void> {
  await restock(pool, round.driver.dairy);
  const fleet = await readFleet(pool, run);
  const ordered = run.stops.reduce((sum, stop) => sum + stop.plannedDeliver, 0);
  const van = fleet.filter(({ onVan }) => onVan);
  const loaded = van.filter(({ lastRunId }) => lastRunId === run.id);
  const leftAboard = van.filter((keg) => !loaded.includes(keg));
  const inStock = fleet.filter(({ state }) => state === 'at_dairy');

  const log = openLogbook(run, now);
  log.scan('unload', leftAboard);
  log.scan('load', inStock.slice(loaded.length, ordered));
  await log.handIn(pool);
}
