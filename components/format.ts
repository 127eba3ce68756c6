/** How times and counts read on screen. Times are in the phone's own zone. */
import dayjs from 'dayjs';
import type { Run } from '@/domain/model';
import type { WorkView } from '@/domain/work/view';

/** "5:30 am" */
export function timeOfDay(instant: Date | string): string {
  return dayjs(instant).format('h:mm a');
}

/** "5:30 – 6:15 am", or "11:30 am – 12:15 pm" */
export function timeWindow(start: string, end: string): string {
  const sameHalf = dayjs(start).format('a') === dayjs(end).format('a');
  return `${sameHalf ? dayjs(start).format('h:mm') : timeOfDay(start)} – ${timeOfDay(end)}`;
}

/** "Thursday 7 January" */
export function longDate(date: Date | string): string {
  return dayjs(date).format('dddd D MMMM');
}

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

/** "5:30 – 9:15 am", "Started 5:30 am", or null before the start. */
export function runTimes({ startedAt, finishedAt }: Run): string | null {
  if (!startedAt) return null;
  return finishedAt ? timeWindow(startedAt, finishedAt) : `Started ${timeOfDay(startedAt)}`;
}

/** "7" or "99+" */
export function badgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** "6 full · 2 empty" */
export function vanLoad({ full, empty }: WorkView['van']): string {
  return `${full.length} full · ${empty.length} empty`;
}
