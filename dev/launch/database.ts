/**
 * The demo's own database. It is marked once the seed has ended, and one without the mark is made
 * again, so a start that was cut short never leaves half a demo.
 */
import { rm } from 'node:fs/promises';
import pg from 'pg';
import { seedDemo } from '@/dev/demo/seed';
import { connectionConfig, openPool } from '@/server/db/pool';
import { migrate } from '@/server/migrate';
import { SetupError } from '@/server/settings';
import type { DevSettings } from './settings';

const SEEDED = 'The Kegaroo demo, made by npm run dev. Safe to drop.';
const NO_SUCH_DATABASE = '3D000';

async function connect(url: URL): Promise<pg.Client> {
  const client = new pg.Client(connectionConfig(url.href));
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === NO_SUCH_DATABASE && url.pathname !== '/postgres') {
      return connect(new URL(`/postgres${url.search}`, url));
    }
    throw new SetupError(
      `Can’t use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/postgres`,
    );
  }
}

export async function requirePostgres(serverUrl: string): Promise<void> {
  const server = await connect(new URL(serverUrl));
  const allowed = await server
    .query(
      'SELECT FROM pg_roles WHERE rolname = current_user AND (rolsuper OR rolcreatedb AND rolcreaterole)',
    )
    .finally(() => server.end());
  if (!allowed.rowCount) {
    throw new SetupError(
      `PostgreSQL’s user ${server.user} may not create the demo’s database and its role. Give it CREATEDB and CREATEROLE, or name another user in DATABASE_URL.`,
    );
  }
}

export async function prepareDatabase(
  { serverUrl, api, instance }: DevSettings,
  appUrl: string,
  { afresh }: { afresh: boolean },
): Promise<void> {
  const server = await connect(new URL(serverUrl));
  const pool = openPool(api.databaseUrl, { max: 2 });
  const name = pg.escapeIdentifier(instance.database);
  try {
    await server.query('SELECT pg_advisory_lock(hashtext($1))', [instance.database]);
    const marked = await server.query(
      "SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2",
      [instance.database, SEEDED],
    );
    const keep = marked.rowCount === 1 && !afresh;
    if (!keep) {
      await server.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
      await rm(api.photoDir, { recursive: true, force: true });
      await server.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    }
    await migrate(api.databaseUrl);
    if (!keep) {
      await seedDemo(pool, appUrl, { now: new Date(), timeZone: instance.timeZone });
      await server.query(`COMMENT ON DATABASE ${name} IS ${pg.escapeLiteral(SEEDED)}`);
    }
  } finally {
    await Promise.all([server.end(), pool.end()]);
  }
}
