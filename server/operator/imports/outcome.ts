import type { Pool } from 'pg';
import { countOf } from '@/domain/plurals';
import type { Queryable } from '@/server/db/pool';
import { inTransaction } from '@/server/db/transaction';
import type { Dairy } from '@/server/operator/directory';
import { OperatorError } from '@/server/operator/errors';

/** The two differ below a cell that holds a line break. */
export interface Place {
  line: number;
  spreadsheetRow: number;
}

export type Problem = Place & { cause: string };

export type Change = 'added' | 'updated' | 'unchanged';

export interface ImportOptions {
  /** Reads and checks everything, and saves nothing. */
  dryRun?: boolean;
}

export interface ImportResult<Item> extends Record<Change, number> {
  /** What the file was read as. */
  items: (Item & { change: Change })[];
  /** Whatever was left out or left alone, so that nothing is dropped in silence. */
  notes: string[];
}

export class ImportError extends OperatorError {
  readonly problems: Problem[];

  constructor(problems: Problem[]) {
    const rows = new Set(problems.map(({ line }) => line)).size;
    super(`Nothing was imported. Fix ${countOf(rows, 'row')} and import the file again.`);
    this.problems = problems.toSorted((a, b) => a.line - b.line);
  }
}

export function problemAt({ line, spreadsheetRow }: Place, cause: string): Problem {
  return { line, spreadsheetRow, cause };
}

export function describeProblem({ line, spreadsheetRow, cause }: Problem): string {
  const row = spreadsheetRow === line ? '' : ` (spreadsheet row ${spreadsheetRow})`;
  return `Line ${line}${row}: ${cause}`;
}

export function resultOf<Item>(
  items: ImportResult<Item>['items'],
  notes: string[],
): ImportResult<Item> {
  const count = (wanted: Change): number => items.filter(({ change }) => change === wanted).length;
  const counts = {
    added: count('added'),
    updated: count('updated'),
    unchanged: count('unchanged'),
  };
  return { ...counts, notes, items };
}

/** A dairy's imports take turns, so that each compares its file with what is really there. */
export function inImport<Result>(
  pool: Pool,
  dairy: Dairy,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  return inTransaction(pool, async (db) => {
    await db.query('SELECT FROM dairies WHERE id = $1 FOR NO KEY UPDATE', [dairy.id]);
    return work(db);
  });
}
