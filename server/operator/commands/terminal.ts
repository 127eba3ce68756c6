/** All output passes through here, since a terminal obeys control characters in a name or a note. */

const LINE_BREAKS = /[\t\n\r\u2028\u2029]+/g;
const CONTROLS = /[\p{Cc}\p{Bidi_Control}]/gu;
// One long note would otherwise pad every other row to its width.
const PADDED_MAX_WIDTH = 48;

export type Cell = string | number | null;
export type Columns<Row> = Record<string, (row: Row) => Cell>;

function printable(text: string): string {
  return text.replace(LINE_BREAKS, ' ').replace(CONTROLS, '\ufffd');
}

const asLines = (lines: string[]): string => lines.map((line) => `${printable(line)}\n`).join('');

export function print(lines: string | string[]): void {
  process.stdout.write(asLines([lines].flat()));
}

export function printFailure(lines: string | string[]): void {
  process.stderr.write(asLines([lines].flat()));
}

export function printJson(value: unknown): void {
  const escape = (control: string): string =>
    control === '\n' ? control : `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`;
  process.stdout.write(`${JSON.stringify(value, null, 2).replace(CONTROLS, escape)}\n`);
}

export function table<Row>(rows: Row[], columns: Columns<Row>): string[] {
  const readers = Object.values(columns);
  const headings = Object.keys(columns);
  const body = rows.map((row) => readers.map((read) => printable(String(read(row) ?? ''))));
  const widths = headings.map((heading, column) => {
    const widest = body.reduce((most, cells) => Math.max(most, cells[column]?.length ?? 0), 0);
    return Math.max(heading.length, Math.min(widest, PADDED_MAX_WIDTH));
  });
  return [headings, widths.map((width) => '-'.repeat(width)), ...body].map((cells) =>
    cells
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

export function printList<Row>(
  rows: Row[],
  { json, ifEmpty }: { json?: boolean; ifEmpty: string },
  columns: Columns<Row>,
): void {
  if (json) printJson(rows);
  else print(rows.length > 0 ? table(rows, columns) : ifEmpty);
}
