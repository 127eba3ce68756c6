/** From a file's bytes to rows of cells, each of which knows where it stood. */
import { CsvError, parse } from 'csv-parse/sync';
import { OperatorError } from '@/server/operator/errors';
import { tidy } from '@/server/operator/names';
import { counted } from '@/server/operator/wording';
import { ImportError, problemAt, type Place } from './outcome';

export const FILE_MAX_BYTES = 20_000_000;
export const ROWS_MAX = 100_000;
/** The headings must come within this many rows that hold anything. */
export const PREAMBLE_MAX_ROWS = 30;

const SAVE_AS = 'In Excel, choose Save As and then "CSV UTF-8".';
const STRAY_QUOTE = 'A cell opens with a quote mark (") but does not end with one.';

export type Csv = string | Uint8Array;
export type CsvRow = Place & { cells: string[] };

const lineBreaksIn = (text: string) => (text.includes('\n') ? text.split('\n').length - 1 : 0);

export function textOf(csv: Csv): string {
  if (Buffer.byteLength(csv) > FILE_MAX_BYTES) {
    throw new OperatorError(`The file is over ${FILE_MAX_BYTES / 1e6} MB. Import it in parts.`);
  }
  const text = new TextDecoder().decode(Buffer.from(csv)).replace(/\r\r?\n|\r/g, '\n');
  if (text.startsWith('PK\x03\x04')) {
    throw new OperatorError(`The file is a workbook (such as .xlsx), not CSV. ${SAVE_AS}`);
  }
  const unreadable = text.search(/[\0\ufffd]/);
  if (unreadable >= 0) {
    const line = lineBreaksIn(text.slice(0, unreadable)) + 1;
    throw new OperatorError(
      `Line ${line} is not UTF-8 text, as happens with Excel’s plain "CSV" (Windows-1252), "Unicode Text" (UTF-16) and .xls files. ${SAVE_AS}`,
    );
  }
  return text;
}

/** Leaves out empty rows, and stops after `limit` others. */
export function rowsOf(text: string, delimiter: string, limit: number): CsvRow[] {
  const { rows, fault } = parseRows(text, delimiter, limit);
  if (fault) throw new ImportError([problemAt(fault, STRAY_QUOTE)]);
  return rows;
}

/** The rows before any fault, which under the wrong delimiter says nothing against the file. */
export function openingRows(text: string, delimiter: string): CsvRow[] {
  return parseRows(text, delimiter, PREAMBLE_MAX_ROWS).rows;
}

export function tooManyRows(): OperatorError {
  return new OperatorError(`The file has over ${counted(ROWS_MAX, 'row')}. Import it in parts.`);
}

function parseRows(text: string, delimiter: string, to: number): { rows: CsvRow[]; fault?: Place } {
  const rows: CsvRow[] = [];
  let breaksInCells = 0;
  let linesRead = 0;
  const placeOf = (line: number) => ({ line, spreadsheetRow: line - breaksInCells });
  let fault: Place | undefined;

  try {
    parse(text, {
      delimiter,
      to,
      record_delimiter: '\n',
      relax_column_count: true,
      // For a name that was typed by hand, such as Joe's 12" Pizza.
      relax_quotes: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
      on_record: (cells: string[], progress) => {
        const breaks = cells.reduce((sum, cell) => sum + lineBreaksIn(cell), 0);
        const place = placeOf(progress.lines - breaks);
        if (breaks > 0 && cells.some((cell) => swallowedRows(cell, delimiter))) fault ??= place;
        rows.push({ ...place, cells: cells.map(cellText) });
        breaksInCells += breaks;
        linesRead = progress.lines;
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const below = text.split('\n').slice(linesRead);
    fault ??= placeOf(linesRead + 1 + below.findIndex((line) => line.includes('"')));
  }
  return { rows, fault };
}

/** An unclosed quote mark runs on to the next one, which may be rows further down. */
function swallowedRows(cell: string, delimiter: string): boolean {
  return cell.startsWith('"') && cell.includes('\n') && cell.includes(delimiter);
}

/** Some programs write ="007", or '007, to keep Excel from reading a number. */
function cellText(cell: string): string {
  return tidy(cell).replace(/^="(.*)"$|^'([-+]?\d[\d.,:/-]*)$/, '$1$2');
}
