import { isDeepStrictEqual } from 'node:util';
import { countOf } from '@/domain/plurals';
import { problemAt, type Place } from './outcome';
import type { Sheet } from './sheet';

interface Identity {
  key: string;
  label: string;
  details: unknown[];
}

/** A row that is there twice counts once. Two rows that disagree about one thing are a problem. */
export function withoutRepeats<Row extends Place>(
  { rows, problems, notes }: Sheet<Row>,
  identify: (row: Row) => Identity,
): Row[] {
  const firsts = new Map<string, Row>();
  const repeats: number[] = [];
  for (const row of rows) {
    const { key, label, details } = identify(row);
    const first = firsts.get(key);
    if (!first) firsts.set(key, row);
    else if (isDeepStrictEqual(identify(first).details, details)) repeats.push(row.line);
    else {
      const cause = `${label} is also on line ${first.line}, with other details. Keep one.`;
      problems.push(problemAt(row, cause));
    }
  }
  if (repeats.length > 0) {
    notes.push(`Left out ${countOf(repeats.length, 'repeated row')}, from line ${repeats[0]}.`);
  }
  return [...firsts.values()];
}
