import { userInfo } from 'node:os';
import pg from 'pg';

/** A pool, or one of its connections in a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows come in the forms that the API uses. Left alone, a date would become local midnight,
// which is the day before in JSON anywhere east of UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export function connectionConfig(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  // As in psql. node-postgres looks only at $USER, which services and containers often lack.
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return {
    connectionString: url.href,
    fallback_application_name: 'kegaroo',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types,
  };
}

/** Its connections are pipelined: queries that are started together share one round trip. */
export function openPool(databaseUrl: string, config: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({ ...connectionConfig(databaseUrl), pipeline: true, ...config });
  // A lost connection fails its queries and leaves the pool. Unheard, it would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}
