import dayjs from 'dayjs';
import { longDate, timeOfDay } from './format';

function daysAgo(when: string, now: Date): number {
  return dayjs(now).startOf('day').diff(dayjs(when).startOf('day'), 'day');
}

/** "Today", "Yesterday", "Tuesday 5 January" or "Tuesday 29 December 2026" */
export function dayHeading(when: string, now: Date): string {
  const year = dayjs(when).isSame(now, 'year') ? '' : dayjs(when).format(' YYYY');
  return ['Today', 'Yesterday'][daysAgo(when, now)] ?? `${longDate(when)}${year}`;
}

/** "5:30 am", "Yesterday", "5 Jan" or "29 Dec 2026" */
export function shortWhen(when: string, now: Date): string {
  const date = dayjs(when).format(dayjs(when).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
  return [timeOfDay(when), 'Yesterday'][daysAgo(when, now)] ?? date;
}
