/** Gathers a file's rows into runs, with their stops in order and their windows as instants. */
import { groupBy } from '@/domain/groupBy';
import type { ListedDriver } from '@/server/operator/directory';
import { nameKey } from '@/server/operator/names';
import { DAY_MINUTES, mayShareAfternoon, timeInWords } from '@/server/operator/values/times';
import { wallClock } from '@/server/operator/values/zone';
import { problemAt, type Place } from './outcome';
import type { StopRow } from './runRows';
import type { Sheet } from './sheet';

export const STOPS_PER_RUN_MAX = 500;
const HALF_DAY = DAY_MINUTES / 2;
// A stop may be listed a little out of turn, but one that is this early has lost its "pm".
const SUSPECT_STEP_BACK = 3 * 60;

export interface PlannedStop {
  venueId: string;
  venue: string;
  windowStart: string;
  windowEnd: string;
  deliver: number;
  collect: number;
}

export interface RunPlan {
  place: Place;
  date: string;
  name: string;
  driver: ListedDriver;
  stops: PlannedStop[];
}

type Complain = (row: Place, cause: string) => void;
type TimedRow = Omit<StopRow, 'start' | 'end'> & { start: number; end: number };

export function runKey(date: string, name: string): string {
  return `${date} ${nameKey(name)}`;
}

export function planRuns({ rows, problems, notes }: Sheet<StopRow>, timeZone: string): RunPlan[] {
  const clock = wallClock(timeZone);
  const complain: Complain = (row, cause) => problems.push(problemAt(row, cause));

  return [...groupBy(rows, ({ date, run }) => runKey(date, run)).values()].map((stopRows) => {
    const first = stopRows[0]!;
    const { date, run: name, driver } = first;
    for (const row of stopRows.filter((other) => other.driver !== driver)) {
      complain(
        row,
        `${name} is driven by ${driver.name} on line ${first.line}. A run has one driver.`,
      );
    }
    const ordered = inOrder(stopRows, complain);
    if (ordered.length > STOPS_PER_RUN_MAX) {
      complain(first, `${name} has over ${STOPS_PER_RUN_MAX} stops. Split it into several runs.`);
    }
    const timed = acrossMidnight(ordered, complain);
    const nextDay = timed.find(({ start }) => start >= DAY_MINUTES);
    if (nextDay) notes.push(`${name} passes midnight: line ${nextDay.line} is on the next day.`);
    const stops = timed.map((row) => plannedStop(row, clock, complain));
    return { place: first, date, name, driver, stops };
  });
}

/** By the Stop column if the run fills it in, and otherwise as the file has them. */
function inOrder(rows: StopRow[], complain: Complain): StopRow[] {
  const numbered = rows.some(({ stop }) => stop !== null);
  const contents = ({ venue, start, end, deliver, collect }: StopRow): string =>
    [venue.id, start.minutes, end.minutes, deliver ?? 0, collect ?? 0].join();
  const kept = new Map<string | number, StopRow>();

  for (const row of rows) {
    const key = row.stop ?? contents(row);
    const twin = kept.get(key);
    if (numbered && row.stop === null) {
      complain(row, 'Stop is empty, though the run’s other stops have numbers.');
    } else if (!twin) kept.set(key, row);
    else if (!numbered) {
      // A row that was pasted twice looks just like a second order.
      complain(row, `This repeats line ${twin.line}. Delete one, or add their kegs together.`);
    } else if (contents(twin) !== contents(row)) {
      complain(row, `Stop ${row.stop} of ${row.run} is also on line ${twin.line}.`);
    }
  }
  return [...kept.values()].sort((a, b) => (a.stop ?? 0) - (b.stop ?? 0));
}

/** Counts each window's minutes from the start of the run's date, also on the morning after. */
function acrossMidnight(rows: StopRow[], complain: Complain): TimedRow[] {
  let previousStart = 0;
  return rows.map((row) => {
    const start = row.start.minutes;
    const overnight = row.end.minutes < start;
    const end = row.end.minutes + (overnight ? DAY_MINUTES : 0);
    const endsBefore = (what: string, minutes: number): void =>
      complain(
        row,
        `The window ends (${timeInWords(end)}) ${what} starts (${timeInWords(minutes)}). Check am and pm.`,
      );
    // From 11 pm to 1 am is a night run, but from 11:00 to 1:00 is likelier to lack its "pm".
    const stepBack = previousStart - end;
    if (overnight && end - start > HALF_DAY) endsBefore('before it', start);
    else if (stepBack >= SUSPECT_STEP_BACK && stepBack <= HALF_DAY) {
      endsBefore('hours before the previous stop’s', previousStart);
    } else if (mayShareAfternoon(row.start, row.end)) {
      const readings = [start, start + HALF_DAY].map(timeInWords).join(' or ');
      complain(row, `Window start could be ${readings}. Add am or pm.`);
    }
    const shift = stepBack > HALF_DAY ? DAY_MINUTES : 0;
    previousStart = start + shift;
    return { ...row, start: start + shift, end: end + shift };
  });
}

function plannedStop(
  row: TimedRow,
  clock: ReturnType<typeof wallClock>,
  complain: Complain,
): PlannedStop {
  const instant = (heading: string, minutes: number): string => {
    const instants = clock(row.date, minutes);
    if (instants.length !== 1) {
      const why = instants[0]
        ? 'comes twice that night, as daylight saving ends'
        : 'is skipped that night, as daylight saving starts';
      complain(row, `${heading} ${timeInWords(minutes)} ${why}. Use a time outside that hour.`);
    }
    return instants[0] ?? '';
  };
  return {
    venueId: row.venue.id,
    venue: row.venue.name,
    windowStart: instant('Window start', row.start),
    windowEnd: instant('Window end', row.end),
    deliver: row.deliver ?? 0,
    collect: row.collect ?? 0,
  };
}
