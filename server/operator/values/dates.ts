import { addDays } from '@/domain/dates';
import { dateField } from '@/domain/fields';
import { refuse } from '@/server/operator/errors';
import { nameKey } from '@/server/operator/names';
import { dateInWords } from '@/server/operator/wording';
import { todayIn } from './zone';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

// Excel adds this to a date in a cell that is formatted for date and time.
const MIDNIGHT = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? ?am)$/;
const ADVICE = 'Write it day first, as in 7/1/2027 or 7 Jan 2027.';

const placeIn = (names: string[], word: string): number =>
  word.length < 3 ? -1 : names.findIndex((name) => name.startsWith(word));

/** Gives 'YYYY-MM-DD'. Figures alone are read day first, unless the year leads. */
export function readDate(typed: string): string {
  const words = nameKey(typed)
    .replace(MIDNIGHT, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th)\b( of\b)?/, '')
    .split(/[ ,./()-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/)
    .filter(Boolean);
  const weekday = words.find((word) => placeIn(WEEKDAYS, word) >= 0);
  const parts = words.filter((word) => word !== weekday);

  if (/^\d{5}$/.test(typed)) {
    refuse(typed, 'is Excel’s own count of days. Format the column as a date and save again.');
  }
  if (parts.length === 2) refuse(typed, `needs a day, a month and a year. ${ADVICE}`);
  if (parts.length !== 3) refuse(typed, `is not a date. ${ADVICE}`);

  const [day, month, year] = dayFirst(parts);
  const date = isoDate(day, month, year);
  if (!date) {
    refuse(
      typed,
      `${isoDate(month, day, year) ? 'has the month first' : 'is not a date'}. ${ADVICE}`,
    );
  }
  if (weekday && placeIn(WEEKDAYS, weekday) !== new Date(date).getUTCDay()) {
    refuse(typed, `has the wrong day of the week for ${dateInWords(date)}.`);
  }
  return date;
}

/** For the command line only: in a file, "today" would mean another day each time it is read. */
export function readDay(typed: string, timeZone: string): string {
  const place = ['yesterday', 'today', 'tomorrow'].indexOf(typed.toLowerCase());
  return place < 0 ? readDate(typed) : addDays(todayIn(timeZone), place - 1);
}

function dayFirst([first = '', second = '', third = '']: string[]): [string, string, string] {
  if (/^\d{4}$/.test(first)) return [third, second, first];
  return placeIn(MONTHS, first) >= 0 ? [second, first, third] : [first, second, third];
}

function isoDate(day: string, month: string, year: string): string | undefined {
  const monthNumber = String(placeIn(MONTHS, month) + 1 || month);
  if (!/^(20)?\d\d$/.test(year)) return undefined;
  const date = `20${year.slice(-2)}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateField.safeParse(date).data;
}
