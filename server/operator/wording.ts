import dayjs from 'dayjs';

const numbers = new Intl.NumberFormat('en-AU');

export function counted(count: number, noun: string): string {
  return `${numbers.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** With the month in words, so that a date that was meant month first stands out. */
export function dateInWords(date: string): string {
  return dayjs(date).format('ddd D MMM YYYY');
}

/** Such as "in transit" or "at Café O'Brien". */
export function placeInWords(state: string, venue: string | null): string {
  return venue === null ? state.replace('_', ' ') : `at ${venue}`;
}
