/** Finds the row of headings, and which of the file's columns is which. */
import { OperatorError, quoted } from '@/server/operator/errors';
import { nameKey } from '@/server/operator/names';
import { rowsOf, type CsvRow } from './csv';
import { ImportError, problemAt } from './outcome';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 30;
const HINT = /[([](optional|required|l|litres|kegs|dd?\/mm?\/y+|hh?:mm)[)\]]$/;

export interface Heading {
  /** The documented heading, then the others that mean the same. */
  names: [string, ...string[]];
  mayBeAbsent: boolean;
}

export interface Header extends CsvRow {
  delimiter: string;
}

function headingKey(text: string): string {
  return nameKey(text)
    .replace(HINT, '')
    .replace(/[^a-z0-9]/g, '');
}

/** The row, under any delimiter, with the most known headings. Titles above it have fewer. */
export function findHeader(text: string, headings: Heading[]): Header {
  const known = new Set(headings.flatMap(({ names }) => names.map(headingKey)));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    rowsOf(text, delimiter, ROWS_SEARCHED).rows.map((row) => ({
      header: { ...row, delimiter },
      score: row.cells.filter((cell) => cell && known.has(headingKey(cell))).length,
    })),
  );
  const [best] = candidates.sort((a, b) => b.score - a.score);
  if (best?.score) return best.header;

  const needed = headings.filter((one) => !one.mayBeAbsent).map(({ names }) => names[0]);
  const cause = text.trim() ? 'The file has no row of headings' : 'The file is empty';
  throw new OperatorError(`${cause}. It needs these: ${needed.join(', ')}.`);
}

/** Gives each heading's position in the header, or -1 for one that is rightly absent. */
export function locateColumns(header: Header, headings: Heading[]): number[] {
  const known = new Set(headings.flatMap(({ names }) => names.map(headingKey)));
  const cells = header.cells.map((text, position) => ({ text, position, key: headingKey(text) }));
  const unknown = cells.filter(({ key }) => key && !known.has(key));
  const causes: string[] = [];

  const positions = headings.map(({ names, mayBeAbsent }) => {
    const [name] = names;
    const keys = names.map(headingKey);
    const exact = cells.filter(({ key }) => key === keys[0]);
    const found = exact.length > 0 ? exact : cells.filter(({ key }) => keys.includes(key));
    if (found.length > 1) {
      const rivals = found.map(({ text }) => quoted(text)).join(' and ');
      causes.push(`${rivals} could each be the ${name} column. Give only one that heading.`);
    }
    if (found[0]) return found[0].position;

    const slip = unknown.find(({ key }) => isSlip(key, keys));
    if (slip) {
      causes.push(`Is ${quoted(slip.text)} the ${name} column? Head it "${name}", or remove it.`);
    } else if (!mayBeAbsent) causes.push(`There is no ${name} column.`);
    return -1;
  });

  if (causes.length > 0) throw new ImportError(causes.map((cause) => problemAt(header, cause)));
  return positions;
}

/** Two edits are allowed only from the documented heading: "Contact phone" is no "Contact photo". */
function isSlip(typed: string, keys: string[]): boolean {
  return keys.some(
    (key, at) => key.length > 3 && withinEdits(typed, key, at === 0 && key.length > 7 ? 2 : 1),
  );
}

/** An edit adds, drops or changes a letter, or swaps two neighbours. */
function withinEdits(a: string, b: string, edits: number): boolean {
  if (a === b) return true;
  if (a[0] === b[0]) return withinEdits(a.slice(1), b.slice(1), edits);
  const after = (fromA: number, fromB: number): boolean =>
    edits > 0 && withinEdits(a.slice(fromA), b.slice(fromB), edits - 1);
  return (
    after(1, 0) || after(0, 1) || after(1, 1) || (a[0] === b[1] && a[1] === b[0] && after(2, 2))
  );
}
