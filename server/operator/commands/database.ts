import type { Pool } from 'pg';
import { openPool } from '@/server/db/pool';
import { requireMigrated } from '@/server/migrate';
import { findDairy, type Dairy } from '@/server/operator/directory';
import { readDatabaseUrl } from '@/server/settings';

export async function withDatabase(work: (pool: Pool) => Promise<void>): Promise<void> {
  const pool = openPool(readDatabaseUrl(process.env), { max: 1 });
  try {
    await requireMigrated(pool);
    await work(pool);
  } finally {
    await pool.end();
  }
}

export function withDairy(
  name: string | undefined,
  work: (pool: Pool, dairy: Dairy) => Promise<void>,
): Promise<void> {
  return withDatabase(async (pool) => work(pool, await findDairy(pool, name)));
}
