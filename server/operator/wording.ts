import dayjs from 'dayjs';

/** With the month in words, so that a date that was meant month first stands out. */
export function dateInWords(date: string): string {
  return dayjs(date).format('ddd D MMM YYYY');
}

/** Such as "in transit" or "at Café O'Brien". */
export function placeInWords(state: string, venue: string | null): string {
  return venue === null ? state.replace('_', ' ') : `at ${venue}`;
}
