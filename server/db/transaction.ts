import pg from 'pg';
import { ApiError } from '@/server/http/apiError';

// SQLSTATEs that say nothing against the request: lost connection, read-only standby, idle
// timeout, deadlock, lack of resources, a lock held too long, shutdown or cancellation.
const PASSING_TROUBLE = /^(08|25006|25P03|40|53|55P03|57)/;

export interface TransactionOptions {
  /** Read only, with every query seeing the database as it stood at the first. */
  snapshot?: boolean;
}

export function isUniqueViolation(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

/**
 * Commits `work`, or rolls it back if it throws. It runs as the database's owner, whom row rules
 * do not bind, so a request uses `asDriver` instead.
 */
export async function inTransaction<Result>(
  pool: pg.Pool,
  work: (db: pg.PoolClient) => Promise<Result>,
  { snapshot }: TransactionOptions = {},
): Promise<Result> {
  const begin = `BEGIN ISOLATION LEVEL ${snapshot ? 'REPEATABLE READ READ ONLY' : 'READ COMMITTED'}`;
  const db = await pool.connect().catch((cause: unknown) => {
    throw new ApiError('unavailable', undefined, { cause });
  });
  try {
    const result = await afterBoth(db.query(begin), work(db));
    const { command } = await db.query('COMMIT');
    if (command !== 'COMMIT') throw new Error('A query failed unnoticed, so nothing was saved.');
    db.release();
    return result;
  } catch (cause) {
    const lost = await db.query('ROLLBACK').then(
      () => false,
      () => true,
    );
    const passing = cause instanceof pg.DatabaseError && PASSING_TROUBLE.test(cause.code ?? '');
    db.release(lost || passing);
    throw lost || passing ? new ApiError('unavailable', undefined, { cause }) : cause;
  }
}

/** BEGIN shares a round trip with the work, which must be over before its connection is reused. */
async function afterBoth<Result>(begun: Promise<unknown>, work: Promise<Result>): Promise<Result> {
  await Promise.allSettled([begun, work]);
  await begun;
  return work;
}
