/** How times and counts read on screen. Times are in the phone's own zone. */
import dayjs from 'dayjs';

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

/** "1 stop", "8 stops" */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
