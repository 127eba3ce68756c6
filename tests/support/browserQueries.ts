import type { Queryable } from '@/server/db/pool';

export async function runStatus(db: Queryable, run: { id: string }) {
  const { rows } = await db.query('SELECT status FROM runs WHERE id = $1', [run.id]);
  return rows[0].status;
}

export async function rowsAt(db: Queryable, stop: { id: string }, columns: string, table: string) {
  const query = `SELECT ${columns} FROM ${table} WHERE stop_id = $1 ORDER BY 1`;
  return (await db.query(query, [stop.id])).rows;
}
