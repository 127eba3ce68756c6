/**
 * One connection, used by one caller at a time. expo-sqlite's own transactions take in unrelated
 * queries, and one that overlaps another rolls it back.
 */
import { Mutex } from 'async-mutex';
import type { SqlConnection } from '@/services/device/types';
import { MIGRATIONS } from './migrations';

export type Queryable = Pick<SqlConnection, 'query'>;

export interface Database extends Queryable {
  /** Inside `work`, use only the connection that it is given. */
  transaction<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  const turn = new Mutex();
  const database: Database = {
    query: (sql, params) => turn.runExclusive(() => connection.query(sql, params)),
    transaction: (work) =>
      turn.runExclusive(async () => {
        await connection.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.exec('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and says so with a second error.
          await connection.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };

  await connection.exec(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA busy_timeout = 5000',
  );
  await migrate(database);
  return database;
}

async function migrate(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Error('The work on this phone was saved by a newer Kegaroo. Update the app.');
  }
  await database.transaction(async (connection) => {
    for (const script of MIGRATIONS.slice(version)) await connection.exec(script);
    await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
