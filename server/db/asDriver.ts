import type { Pool } from 'pg';
import { admit, type ActingDriver, type Account } from '@/server/auth/admit';
import type { Queryable } from './pool';
import { statement } from './statement';
import { inTransaction } from './transaction';

const actAs = statement<Account>(`
  SELECT $1::uuid AS id, dairy_id AS "dairyId", active
  FROM act_as_driver($1) WHERE active IS NOT NULL`);

interface Options {
  /** Read only, with every query seeing the database as it stood at the first. */
  snapshot?: boolean;
}

/** Runs `work` in a transaction under the row rules, if the driver may still use the app. */
export function asDriver<Result>(
  pool: Pool,
  driverId: string,
  work: (db: Queryable, driver: ActingDriver) => Promise<Result>,
  { snapshot = false }: Options = {},
): Promise<Result> {
  return inTransaction(
    pool,
    async (db) => {
      const [account] = await actAs(db, driverId);
      return work(db, admit(account));
    },
    snapshot ? 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY' : undefined,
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
