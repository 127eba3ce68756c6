import { refuse } from '@/server/operator/errors';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Only a place will do: "AEST" and "+10:00" know nothing of daylight saving. */
export function readTimeZone(typed: string): string {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    if (typed.includes('/')) return timeZone;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  return refuse(typed, 'is not a time zone such as Australia/Melbourne or Australia/Perth.');
}

export function todayIn(timeZone: string, now = new Date()): string {
  // Swedish writes dates the ISO way.
  return now.toLocaleDateString('sv', { timeZone });
}

/**
 * Gives the instants at which a zone's clocks read so many minutes past a date's midnight. Daylight
 * saving makes that none on one morning a year and two on another, which date libraries hide.
 */
export function wallClock(timeZone: string): (date: string, minutes: number) => string[] {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const offsets = new Map<number, number>();
  const offsetAt = (instant: number): number => {
    const offset = offsets.get(instant) ?? Date.parse(`${format.format(instant)}Z`) - instant;
    offsets.set(instant, offset);
    return offset;
  };

  return (date, minutes) => {
    const reading = Date.parse(date) + minutes * MINUTE_MS;
    const day = reading - (reading % DAY_MS);
    const [before, after] = [offsetAt(day - DAY_MS), offsetAt(day + 2 * DAY_MS)];
    const possible =
      before === after
        ? [before]
        : [before, after].filter((offset) => offsetAt(reading - offset) === offset);
    return possible.map((offset) => new Date(reading - offset).toISOString());
  };
}
