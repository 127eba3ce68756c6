/** Drives the past month's runs record by record, so History and every keg's trail are real. */
import dayjs from 'dayjs';
import type { Pool } from 'pg';
import { addDays } from '@/domain/dates';
import type { IssueType } from '@/domain/model';
import { findDriver } from '@/server/operator/directory';
import { wallClock } from '@/server/operator/values/zone';
import { readFleet } from './fleet';
import { openLogbook } from './logbook';
import { dateOf, type Moment } from './moment';
import { ROUNDS, SHIFT_STARTS_MINUTES, type Round } from './rounds';
import { moveWindows, planRun, readRuns } from './runs';

const SECONDS_A_RECORD = 12;

interface Mishap {
  daysAgo: number;
  /** From 1. */
  stop: number;
  minutesLost?: number;
  /** The note for delivering one keg fewer than was ordered. */
  short?: string;
  problem?: { type: IssueType; note: string; keepOpen: boolean };
}

// prettier-ignore
const MISHAPS: Mishap[] = [
  { daysAgo: 3, stop: 2, minutesLost: 20 },
  { daysAgo: 4, stop: 6, short: 'Fridge was full, so they took one fewer.' },
  { daysAgo: 6, stop: 5, problem: { type: 'closed', note: 'Shutter down and no answer.', keepOpen: false } },
  { daysAgo: 10, stop: 4, problem: { type: 'damaged', note: 'One empty has a cracked handle.', keepOpen: true } },
  { daysAgo: 13, stop: 4, minutesLost: 80, problem: { type: 'overdue', note: 'Stuck behind a broken-down tram.', keepOpen: true } },
  { daysAgo: 18, stop: 7, problem: { type: 'access', note: 'Lane closed for a film shoot.', keepOpen: false } },
  { daysAgo: 21, stop: 2, minutesLost: 25 },
  { daysAgo: 25, stop: 6, minutesLost: 75 },
  { daysAgo: 27, stop: 8, short: 'Quiet week. They asked for one fewer.' },
];

export async function seedHistory(pool: Pool, moment: Moment): Promise<void> {
  const longest = Math.max(...ROUNDS.map(({ daysOfHistory }) => daysOfHistory));
  for (let daysAgo = longest; daysAgo > 0; daysAgo--) {
    // Yesterday is the weekly day off, which keeps it free for a browser that is a day behind.
    if (daysAgo % 7 === 1) continue;
    const date = addDays(dateOf(moment), -daysAgo);
    const [shiftStart] = wallClock(moment.timeZone)(date, SHIFT_STARTS_MINUTES);
    for (const round of ROUNDS.filter(({ daysOfHistory }) => daysAgo <= daysOfHistory)) {
      await planRun(pool, round, date, ({ kegs }, index) =>
        Math.max(1, kegs - Number((daysAgo + index) % 2 === 0)),
      );
      await drive(pool, round, { date, daysAgo, shiftStart: dayjs(shiftStart) });
    }
  }
}

interface Shift {
  date: string;
  daysAgo: number;
  shiftStart: dayjs.Dayjs;
}

async function drive(
  pool: Pool,
  round: Round,
  { date, daysAgo, shiftStart }: Shift,
): Promise<void> {
  const driver = await findDriver(pool, round.driver.email);
  const run = (await readRuns(pool, driver.id, date)).find(({ name }) => name === round.name)!;
  await moveWindows(pool, round, run.stops, shiftStart.toDate());

  const fleet = await readFleet(pool, run);
  const ordered = run.stops.reduce((sum, stop) => sum + stop.plannedDeliver, 0);
  const full = fleet.filter(({ state }) => state === 'at_dairy').slice(0, ordered);
  const empties = [];
  const loadingStarts = shiftStart.add(round.calls[0]!.opens - 12, 'minute').toDate();
  const log = openLogbook(run, loadingStarts, SECONDS_A_RECORD);
  log.scan('load', full);
  log.add({ action: 'start', runId: run.id });

  for (const [index, { id: stopId, venueId, plannedDeliver }] of run.stops.entries()) {
    const { lat, lng, opens } = round.calls[index]!;
    const mishap = MISHAPS.find((one) => one.daysAgo === daysAgo && one.stop === index + 1);
    log.wait(6);
    log.waitUntil(shiftStart.add(opens, 'minute').toDate());
    log.wait(mishap?.minutesLost ?? (daysAgo + index) % 3);
    log.add({ action: 'arrive', stopId });
    if (mishap?.problem) {
      log.add({ action: 'issue', stopId, ...mishap.problem });
      if (!mishap.problem.keepOpen) continue;
    }

    const delivered = full.splice(0, plannedDeliver - (mishap?.short ? 1 : 0));
    const collected = fleet.filter((keg) => keg.venueId === venueId);
    empties.push(...collected);
    log.scan('deliver', delivered, { stopId, lat, lng });
    log.wait(3 + ((daysAgo * (index + 2)) % 5));
    log.scan('collect', collected, { stopId, lat, lng });
    log.add({
      action: 'confirm',
      stopId,
      delivered: delivered.length,
      collected: collected.length,
      silent: (daysAgo + index) % 11 === 0,
      note: mishap?.short,
    });
  }

  log.add({ action: 'finish', runId: run.id });
  log.wait(15);
  log.scan('unload', [...full, ...empties]);
  await log.handIn(pool);
}
