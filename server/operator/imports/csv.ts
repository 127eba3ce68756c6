/** From a file's bytes to rows of cells, each of which knows where it stood. */
import { CsvError, parse } from 'csv-parse/sync';
import { countOf } from '@/domain/plurals';
import { OperatorError } from '@/server/operator/errors';
import { tidy } from '@/server/operator/names';
import type { Place } from './outcome';

export const FILE_MAX_BYTES = 20_000_000;
export const LINE_MAX_LENGTH = 20_000;

const SAVE_AS = 'In Excel, choose Save As and then "CSV UTF-8".';
const LONG_LINE = new RegExp(`(?<![^\\n])[^\\n]{${LINE_MAX_LENGTH + 1}}`);
// Excel saves a million of these once somebody has formatted a whole column.
const EMPTY_ROW = /^[,;|\t ]+$/gm;

export type Csv = string | Uint8Array;
export type CsvRow = Place & { cells: string[] };

interface CsvRows {
  rows: CsvRow[];
  /** The first row with a quote mark that is never closed. Nothing from there on can be trusted. */
  openQuote?: Place;
}

const lineBreaksIn = (text: string): number =>
  text.includes('\n') ? text.split('\n').length - 1 : 0;

export function textOf(csv: Csv): string {
  if (Buffer.byteLength(csv) > FILE_MAX_BYTES) {
    throw new OperatorError(`The file is over ${FILE_MAX_BYTES / 1e6} MB. Import it in parts.`);
  }
  const text = new TextDecoder().decode(Buffer.from(csv)).replace(/\r\r?\n|\r/g, '\n');
  if (text.startsWith('PK\x03\x04')) {
    throw new OperatorError(`The file is a workbook (such as .xlsx), not CSV. ${SAVE_AS}`);
  }

  const forbid = (pattern: RegExp, cause: string): void => {
    const at = text.search(pattern);
    if (at >= 0) throw new OperatorError(`Line ${lineBreaksIn(text.slice(0, at)) + 1} ${cause}`);
  };
  forbid(
    /[\0\ufffd]/,
    `is not UTF-8 text, as happens with Excel’s plain "CSV" (Windows-1252), "Unicode Text" (UTF-16) and .xls files. ${SAVE_AS}`,
  );
  forbid(LONG_LINE, `is longer than ${countOf(LINE_MAX_LENGTH, 'character')}.`);
  return text.replace(EMPTY_ROW, '');
}

/** Starts at `from`, leaves out empty rows, and stops after `limit` others. */
export function rowsOf(
  text: string,
  delimiter: string,
  limit: number,
  from: Place = { line: 1, spreadsheetRow: 1 },
): CsvRows {
  const linesAbove = text.split('\n', from.line - 1);
  const rest = text.slice(linesAbove.reduce((length, line) => length + line.length + 1, 0));
  const found: CsvRows = { rows: [] };
  let linesRead = 0;
  let breaksInCells = 0;
  const placeAfter = (lines: number): Place => ({
    line: from.line + lines,
    spreadsheetRow: from.spreadsheetRow + lines - breaksInCells,
  });

  try {
    parse(rest, {
      delimiter,
      to: limit,
      record_delimiter: '\n',
      max_record_size: 4 * LINE_MAX_LENGTH,
      relax_column_count: true,
      // For a name that was typed by hand, such as Joe's 12" Pizza.
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
      on_record: (cells: string[], { lines }) => {
        const breaks = cells.reduce((sum, cell) => sum + lineBreaksIn(cell), 0);
        const place = placeAfter(lines - 1 - breaks);
        if (cells.some((cell) => swallowedRows(cell, delimiter))) found.openQuote ??= place;
        found.rows.push({ ...place, cells: cells.map(cellText) });
        breaksInCells += breaks;
        linesRead = lines;
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const quoteLine = rest
      .split('\n')
      .findIndex((line, at) => at >= linesRead && line.includes('"'));
    found.openQuote ??= placeAfter(quoteLine);
  }
  return found;
}

/** An unclosed quote mark runs on to the next one, which may be rows further down. */
function swallowedRows(cell: string, delimiter: string): boolean {
  return cell.startsWith('"') && cell.includes('\n') && cell.includes(delimiter);
}

/** Some programs write ="007", or '007, to keep Excel from reading a number. */
function cellText(cell: string): string {
  return cell && tidy(cell).replace(/^="(.*)"$|^'([-+]?\d[\d.,:/-]*)$/, '$1$2');
}
