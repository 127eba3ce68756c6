import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectionConfig, openPool } from '@/server/db/pool';
import { migrate } from '@/server/migrate';

export const ADMIN_URL = process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres';

export interface TestDatabase {
  name: string;
  url: string;
  /** Connects as the owner, whom row rules do not bind. */
  pool: pg.Pool;
  rows: <Row = any>(sql: string, values?: unknown[]) => Promise<Row[]>;
  drop: () => Promise<void>;
}

interface Options {
  migrated?: boolean;
  /** What follows the name in CREATE DATABASE. */
  settings?: string;
  /** Owned, as on managed PostgreSQL, by a new user who has CREATEROLE but is no superuser. */
  managed?: boolean;
}

/** Runs statements one by one outside any test database. */
export async function administer(...statements: string[]): Promise<void> {
  const client = new pg.Client(connectionConfig(ADMIN_URL));
  await client.connect().catch((cause) => {
    throw new Error('The tests need a PostgreSQL server. Set DATABASE_URL to one.', { cause });
  });
  try {
    for (const sql of statements) await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabase({
  migrated = true,
  settings = "ENCODING 'UTF8'",
  managed = false,
}: Options = {}): Promise<TestDatabase> {
  const name = `kegaroo_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  if (managed) {
    const password = randomBytes(16).toString('hex');
    await administer(
      `CREATE ROLE ${name} LOGIN CREATEROLE PASSWORD '${password}'`,
      `GRANT ${name} TO CURRENT_USER`,
    );
    url.username = url.password = '';
    url.searchParams.set('user', name);
    url.searchParams.set('password', password);
  }
  await administer(
    `CREATE DATABASE ${name} TEMPLATE template0 ${settings} ${managed ? `OWNER ${name}` : ''}`,
  );

  const pool = openPool(url.href, { max: 4, idleTimeoutMillis: 2000 });
  const drop = async () => {
    if (!pool.ending) await pool.end();
    await administer(
      `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      `DROP ROLE IF EXISTS ${name}_driver`,
      `DROP ROLE IF EXISTS ${name}`,
    );
  };
  try {
    if (migrated) await migrate(url.href);
  } catch (error) {
    await drop();
    throw error;
  }
  const rows = async (sql: string, values?: unknown[]) => (await pool.query(sql, values)).rows;
  return { name, url: url.href, pool, rows, drop };
}
