import type { Queryable } from '@/server/db/pool';

export async function runStatus(db: Queryable, run: { id: string }) {
  const { rows } = await db.query('SELECT status FROM runs WHERE id = $1', [run.id]);
  return rows[0].status;
}
