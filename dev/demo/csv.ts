type Row = Record<string, string | number>;

/** The seed goes in by the operator's imports, as a real dairy's data does. */
export function csvOf(rows: Row[]): string {
  return [Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))]
    .map((cells) => cells.map((cell) => `"${String(cell).replaceAll('"', '""')}"`).join(','))
    .join('\n');
}
