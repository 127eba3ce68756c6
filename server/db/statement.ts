import { createHash } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import type { Queryable } from './pool';

export type Statement<Row> = (db: Queryable, ...values: unknown[]) => Promise<Row[]>;

/**
 * A query that each connection prepares once, since under row rules planning costs more than
 * running. There, an index serves only a plain comparison: put any working-out in a subquery, as
 * in `date = (SELECT $1::date + 1)` or `id = ANY (ARRAY(SELECT …))`.
 */
export function statement<Row extends QueryResultRow = never>(text: string): Statement<Row> {
  const name = createHash('sha256').update(text).digest('base64url');
  return async (db, ...values) => (await db.query<Row>({ name, text, values })).rows;
}
