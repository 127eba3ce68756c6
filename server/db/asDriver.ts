import type { Pool } from 'pg';
import { admit, type Account } from '@/server/auth/admit';
import type { Queryable } from './pool';
import { statement } from './statement';
import { inTransaction, type TransactionOptions } from './transaction';

const actAs = statement<Account>(`
  SELECT $1::uuid AS id, dairy_id AS "dairyId", active
  FROM act_as_driver($1) WHERE active IS NOT NULL`);

/** Runs `work` in a transaction under the row rules, if the driver may still use the app. */
export function asDriver<Result>(
  pool: Pool,
  driverId: string,
  work: (db: Queryable) => Promise<Result>,
  options?: TransactionOptions,
): Promise<Result> {
  return inTransaction(
    pool,
    async (db) => {
      const [account] = await actAs(db, driverId);
      admit(account);
      return work(db);
    },
    options,
  );
}

/** For a request from nobody yet known, to whom the row rules show nothing. */
export function asVisitor<Result>(
  pool: Pool,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  return inTransaction(pool, async (db) => {
    await actAs(db, null);
    return work(db);
  });
}
