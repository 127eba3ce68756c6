import type { Pool } from 'pg';
import { openPool } from '@/server/db/pool';
import { migrationNeeded } from '@/server/migrate';
import { findDairy, type Dairy } from '@/server/operator/directory';
import { OperatorError } from '@/server/operator/errors';
import { readDatabaseUrl } from '@/server/settings';

export function unusableDatabase({ message, code }: NodeJS.ErrnoException): never {
  throw new OperatorError(`Can’t use the database at DATABASE_URL: ${message || code}`);
}

export async function withDatabase(work: (pool: Pool) => Promise<void>): Promise<void> {
  const pool = openPool(readDatabaseUrl(process.env), { max: 1 });
  try {
    const reason = await migrationNeeded(pool).catch(unusableDatabase);
    if (reason) throw new OperatorError(`${reason} Run \`npm run operator -- migrate\` first.`);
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
