import type { Queryable } from '@/server/db/pool';

const statusIn = (table: string) => async (db: Queryable, row: { id: string }) =>
  (await db.query(`SELECT status FROM ${table} WHERE id = $1`, [row.id])).rows[0].status;

export const runStatus = statusIn('runs');
export const stopStatus = statusIn('stops');

export async function rowsAt(db: Queryable, stop: { id: string }, columns: string, table: string) {
  const query = `SELECT ${columns} FROM ${table} WHERE stop_id = $1 ORDER BY 1`;
  return (await db.query(query, [stop.id])).rows;
}
