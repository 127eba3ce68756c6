const numbers = new Intl.NumberFormat('en-AU');

/** "1 stop", "8 stops" or "2,000 rows" */
export function countOf(count: number, noun: string): string {
  return `${numbers.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}
