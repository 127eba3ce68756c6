import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { connectionConfig, type Queryable } from './db/pool';
import { SetupError } from './settings';

export const MIGRATIONS_DIR = fileURLToPath(new URL('migrations', import.meta.url));

/** Brings a database up to date, and answers with the names of the migrations that it ran. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  // Loaded here, since a running server has no use for it.
  const { runner, PG_MIGRATE_LOCK_ID } = await import('node-pg-migrate');
  const client = new pg.Client(connectionConfig(databaseUrl));
  await client.connect();
  try {
    await requireSuitable(client);
    // Held until the connection ends, so that it covers the role as well.
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const ran = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      schema: 'public',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    await client.query('CALL set_up_request_role()');
    return ran.map(({ name }) => name);
  } finally {
    await client.end();
  }
}

async function requireSuitable(db: Queryable): Promise<void> {
  const { rows } = await db.query(`
    SELECT current_user AS name, has_schema_privilege('public', 'CREATE') AS "mayCreate",
      current_setting('server_encoding') AS encoding`);
  const [{ name, mayCreate, encoding }] = rows;
  if (!mayCreate) throw new Error(`The user "${name}" can’t create tables. Make it the owner.`);
  // Any other would fail on a note with an emoji, and hold up all of that driver's later work.
  if (encoding !== 'UTF8') {
    throw new Error(
      `Its encoding is ${encoding}. Make it with \`createdb --encoding=UTF8 --locale=C --template=template0\`.`,
    );
  }
}

export function unusableDatabase({ message, code }: NodeJS.ErrnoException): never {
  const lacksPassword = message.includes('client password must be');
  const reason = lacksPassword ? 'It asks for a password, and the address has none.' : message;
  throw new SetupError(`Can’t use the database at DATABASE_URL: ${reason || code}`);
}

export async function requireMigrated(db: Queryable): Promise<void> {
  const reason = await migrationNeeded(db).catch(unusableDatabase);
  if (reason) throw new SetupError(`${reason} Run \`npm run operator -- migrate\` first.`);
}

async function migrationNeeded(db: Queryable): Promise<string | null> {
  const table = await db.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
  if (!table.rowCount) return 'The database has not been set up.';

  const { rows } = await db.query<{ name: string }>('SELECT name FROM migrations');
  const outstanding = (await readdir(MIGRATIONS_DIR))
    .filter((file) => file.endsWith('.sql'))
    .map((file) => basename(file, '.sql'))
    .filter((name) => !rows.some((row) => row.name === name));
  if (outstanding.length > 0) return `The database lacks migrations: ${outstanding.join(', ')}.`;

  const role = await db.query(`
    SELECT FROM pg_roles
    WHERE rolname = request_role()
      AND pg_has_role(oid, 'MEMBER') AND has_table_privilege(oid, 'drivers', 'SELECT')`);
  return role.rowCount ? null : 'The database has no request role, as happens after a restore.';
}
