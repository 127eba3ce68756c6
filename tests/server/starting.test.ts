import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { migrate } from '@/server/migrate';
import { readSettings } from '@/server/settings';
import { createDatabase } from '@/tests/support/database';
import { startDatabaseProxy } from '@/tests/support/databaseProxy';
import { createMorning } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import * as make from '@/tests/support/serverRecords';

const REQUIRED = {
  DATABASE_URL: 'postgres://kegaroo:hunter2@localhost/kegaroo',
  TOKEN_SECRET: '0123456789abcdef'.repeat(2),
  PHOTO_DIR: '/srv/photos',
};

describe('settings', () => {
  test('that are missing are all named at once, and the example file holds no secret', async () => {
    expect(() => readSettings({})).toThrow(/^DATABASE_URL .*\nTOKEN_SECRET .*\nPHOTO_DIR .*$/);
    const example = parseEnv(await readFile('.env.example', 'utf8'));
    expect(() => readSettings(example)).toThrow(/TOKEN_SECRET/);
    expect(readSettings({ ...example, ...REQUIRED })).toEqual(readSettings(REQUIRED));
  });

  test.each([
    ['DATABASE_URL', 'mysql://kegaroo:hunter2@localhost/kegaroo'],
    ['TOKEN_SECRET', 'hunter2'],
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['DATABASE_POOL_SIZE', '0'],
    ['VALHALLA_URL', 'localhost:8002'],
    ['TRUST_PROXY', 'true'],
    ['CORS_ORIGINS', '*'],
    ['LOG_LEVEL', 'loud'],
  ])('refuse %s=%s, saying what is wanted and not what was given', (name, value) => {
    const read = () => readSettings({ ...REQUIRED, [name]: value });
    expect(read).toThrow(new RegExp(`^${name} must (?!.*hunter2)`));
  });

  test.each([
    ['DATABASE_URL', 'postgresql:///kegaroo?host=/run/postgresql', {}],
    ['VALHALLA_URL', 'http://localhost:8002', { valhallaUrl: 'http://localhost:8002' }],
    ['TRUST_PROXY', '2', { trustProxy: 2 }],
    ['TRUST_PROXY', 'loopback, 203.0.113.0/24', { trustProxy: ['loopback', '203.0.113.0/24'] }],
    [
      'CORS_ORIGINS',
      'https://A.example/, http://localhost:8081',
      { corsOrigins: ['https://a.example', 'http://localhost:8081'] },
    ],
  ])('read %s=%s', (name, value, expected) => {
    expect(readSettings({ ...REQUIRED, [name]: value })).toMatchObject(expected);
  });
});

async function newDatabase(options) {
  const database = await createDatabase(options);
  onTestFinished(database.drop);
  return database;
}

async function expectToServe(database) {
  const server = await startTestServer({ database });
  try {
    const { driver, run, stops } = await createMorning(database.pool);
    const client = await server.signIn(driver);
    await make.sync(client, [make.start(run), make.deliver(stops[0], stops[0].full[0])]);
    expect((await client.get(`/runs?date=${run.date}`)).body.kegEvents).toHaveLength(1);
  } finally {
    await server.close();
  }
}

describe('the database', () => {
  test('is migrated once by owners who are no superusers, all at the same time', async () => {
    const databases = await Promise.all(
      [1, 2].map(() => newDatabase({ migrated: false, managed: true })),
    );
    const ran = await Promise.all([...databases, ...databases].map(({ url }) => migrate(url)));
    expect(ran.filter((names) => names.length > 0)).toHaveLength(2);
    for (const database of databases) await expectToServe(database);
  });

  test('must be migrated before the server starts, and the message says how', async () => {
    const database = await newDatabase({ migrated: false });
    await expect(startTestServer({ database })).rejects.toThrow(/not been set up.*-- migrate/);
    await migrate(database.url);
    await database.rows("DELETE FROM migrations WHERE name = '006_kegs'");
    await expect(startTestServer({ database })).rejects.toThrow(/006_kegs.*-- migrate/);
  });

  test.each(['LATIN1', 'SQL_ASCII'])(
    'is not set up in %s, which can’t hold every note',
    async (name) => {
      const { url } = await newDatabase({
        migrated: false,
        settings: `ENCODING ${name} LOCALE 'C'`,
      });
      await expect(migrate(url)).rejects.toThrow(`Its encoding is ${name}.`);
    },
  );

  test('is not set up by a user who may not create tables, and the message says so', async () => {
    const database = await newDatabase({ migrated: false, managed: true });
    await database.rows('REVOKE CREATE ON SCHEMA public FROM pg_database_owner');
    await expect(migrate(database.url)).rejects.toThrow(
      /can’t create tables\. Make it the owner\.$/,
    );
  });

  test('gets its role back from migrate after a restore to another cluster', async () => {
    const database = await newDatabase({ managed: true });
    await database.pool.query(`
      DROP OWNED BY ${database.name}_driver; DROP ROLE ${database.name}_driver;
      GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA public TO PUBLIC`);
    await expect(startTestServer({ database })).rejects.toThrow(/request role.*-- migrate/);

    expect(await migrate(database.url)).toEqual([]);
    await expectToServe(database);
    expect(
      await database.rows(
        "SELECT has_function_privilege('public', 'find_login(text)', 'EXECUTE') AS open",
      ),
    ).toEqual([{ open: false }]);
  });

  test('is named by its setting when it can’t be reached', async () => {
    const database = await newDatabase({ migrated: false });
    const proxy = await startDatabaseProxy(database.url);
    onTestFinished(proxy.close);
    proxy.cut();
    await expect(startTestServer({ database, databaseUrl: proxy.url })).rejects.toThrow(
      /DATABASE_URL/,
    );
  });
});

test('only a listed origin passes CORS, with the headers of a resumable upload', async () => {
  const server = await startTestServer({ corsOrigins: ['https://app.example'] });
  onTestFinished(server.close);
  const preflight = async (origin) => {
    const { headers } = await server.client().request('OPTIONS', '/photos', undefined, {
      origin,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization,tus-resumable,upload-offset',
    });
    return Object.fromEntries(headers);
  };
  expect(await preflight('https://app.example')).toMatchObject({
    'access-control-allow-origin': 'https://app.example',
    'access-control-allow-methods': expect.stringContaining('PATCH'),
    'access-control-allow-headers': 'authorization,tus-resumable,upload-offset',
  });
  expect(await preflight('https://other.example')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});
