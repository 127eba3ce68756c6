/** A date is text, as in 2027-01-07, so that no time zone can shift it. */
import dayjs from 'dayjs';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The date on the phone's own calendar. */
export function localDate(instant: Date | string): string {
  return dayjs(instant).format(DATE_FORMAT);
}

export function addDays(date: string, days: number): string {
  return dayjs(date).add(days, 'day').format(DATE_FORMAT);
}
