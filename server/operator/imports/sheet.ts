/** Reads a file by a table of columns, and gathers every row's faults instead of stopping at one. */
import { countOf } from '@/domain/plurals';
import { OperatorError, quoted, refuse } from '@/server/operator/errors';
import { rowsOf, textOf, type Csv, type CsvRow } from './csv';
import { findHeader, locateColumns, type Header, type Heading } from './headings';
import { ImportError, problemAt, type Place, type Problem } from './outcome';

export const ROWS_MAX = 100_000;

const BLANK = /^(\p{Pd}*|n\/a|nil|none|null)$/iu;
const EXCEL_ERROR = /^#(#+|N\/A|[A-Z/0]+[!?])$/;
const TOTAL_LABEL =
  /^((grand |sub-? ?)?totals?( (kegs|litres|venues|stops|runs|rows))?|sum|count|.+ total):?( ?\d+( \w+)?)?$/i;
const TOTAL_FIGURE = /^(-?[\d.,]+( ?(l|litres|kegs|venues|stops))?)?$/i;

interface Column<Value> extends Heading {
  read: (text: string) => Value;
}

type Columns = Record<string, Column<unknown>>;

export type RowOf<Table extends Columns> = Place & {
  [Field in keyof Table]: ReturnType<Table[Field]['read']>;
};

export interface Sheet<Row> {
  /** The rows whose every cell could be read. */
  rows: Row[];
  problems: Problem[];
  notes: string[];
}

export function required<Value>(
  names: Heading['names'],
  read: (text: string) => Value,
): Column<Value> {
  const readFilled = (text: string): Value => {
    if (BLANK.test(text)) throw new OperatorError('is empty.');
    return read(text);
  };
  return { names, mayBeAbsent: false, read: readFilled };
}

/** The column must be there, but a cell may be empty. */
export function blankable<Value>(
  names: Heading['names'],
  read: (text: string) => Value,
): Column<Value | null> {
  return { names, mayBeAbsent: false, read: (text) => (BLANK.test(text) ? null : read(text)) };
}

export function optional<Value>(
  names: Heading['names'],
  read: (text: string) => Value,
): Column<Value | null> {
  return { ...blankable(names, read), mayBeAbsent: true };
}

/**
 * `merged` names the columns that a row takes from the one above when it leaves them all empty,
 * which is how Excel saves merged cells.
 */
export function readSheet<Table extends Columns>(
  csv: Csv,
  table: Table,
  merged: (keyof Table)[] = [],
): Sheet<RowOf<Table>> {
  const text = textOf(csv);
  const header = findHeader(text, Object.values(table));
  const positions = locateColumns(header, Object.values(table));
  const fields = Object.entries(table).map(([field, column], index) => ({
    field,
    heading: column.names[0],
    position: positions[index] ?? -1,
    read: remembering(column.read),
  }));
  const carried = fields.filter(({ field }) => merged.includes(field)).map((one) => one.position);

  const body = rowsBelow(header, text);
  const sheet: Sheet<RowOf<Table>> = { rows: [], problems: [], notes: [] };
  const unused = header.cells.flatMap((heading, position) =>
    !positions.includes(position) && body.some(({ cells }) => cells[position])
      ? [heading ? quoted(heading) : `column ${position + 1} (no heading)`]
      : [],
  );
  if (unused.length > 0) sheet.notes.push(`Columns that were not read: ${unused.join(', ')}.`);

  let above: string[] = [];
  for (const { cells, ...place } of body) {
    if (isTotals(cells)) {
      sheet.notes.push(`Line ${place.line} was left out as a row of totals.`);
      continue;
    }
    if (carried.every((position) => !cells[position])) {
      for (const position of carried) cells[position] = above[position] ?? '';
    }
    above = cells;
    if (cells.slice(header.cells.length).some(Boolean)) {
      const cause = `There are more cells than headings. Put quote marks around a value that holds "${header.delimiter}".`;
      sheet.problems.push(problemAt(place, cause));
      continue;
    }

    const row: Record<string, unknown> = place;
    const problemsBefore = sheet.problems.length;
    for (const { field, heading, position, read } of fields) {
      const { value, fault } = read(cells[position] ?? '');
      if (fault) sheet.problems.push(problemAt(place, `${heading} ${fault}`));
      row[field] = value;
    }
    if (sheet.problems.length === problemsBefore) sheet.rows.push(row as RowOf<Table>);
  }
  return sheet;
}

function rowsBelow(header: Header, text: string): CsvRow[] {
  const { rows, openQuote } = rowsOf(text, header.delimiter, ROWS_MAX + 2, header);
  if (openQuote) {
    const cause = 'A cell opens with a quote mark (") but does not end with one.';
    throw new ImportError([problemAt(openQuote, cause)]);
  }
  if (rows.length - 1 > ROWS_MAX) {
    throw new OperatorError(`The file has over ${countOf(ROWS_MAX, 'row')}. Import it in parts.`);
  }
  // This drops the headings wherever they stand, since sheets that were pasted together repeat them.
  const body = rows.filter(({ cells }) =>
    cells.some((cell, at) => !BLANK.test(cell) && cell !== header.cells[at]),
  );
  if (body.length === 0) throw new OperatorError('The file has headings but no rows.');
  return body;
}

function isTotals(cells: string[]): boolean {
  const [label = '', ...others] = cells.filter((cell) => !TOTAL_FIGURE.test(cell));
  return others.length === 0 && TOTAL_LABEL.test(label);
}

interface Reading {
  value?: unknown;
  fault?: string;
}

/** A long file says the same few dates, times and names over and over, so each is read once. */
function remembering(read: (text: string) => unknown): (text: string) => Reading {
  const readings = new Map<string, Reading>();
  const attempt = (text: string): Reading => {
    try {
      if (EXCEL_ERROR.test(text)) refuse(text, 'is an Excel error. Fix the cell and save again.');
      return { value: read(text) };
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      return { fault: error.message };
    }
  };
  return (text) => {
    const reading = readings.get(text) ?? attempt(text);
    readings.set(text, reading);
    return reading;
  };
}
