/**
 * Deploys what `npm run build` made the way that an operator would: outside the checkout, on its
 * production dependencies alone, as a database user who is no superuser.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase } from '@/tests/support/database';
import { today } from '@/tests/support/fixtures';
import { createClient } from '@/tests/support/serverClient';
import { startServerProcess, type ServerProcess } from '@/tests/support/serverProcess';

const dist = join(import.meta.dirname, '../../dist');
assert.ok(existsSync(join(dist, 'main.js')), 'Run `npm run build` first.');

const database = await createDatabase({ migrated: false, managed: true });
const host = await mkdtemp(join(tmpdir(), 'kegaroo-release-'));
const npm = (args: string[], input = '') =>
  execFileSync('npm', args, {
    cwd: host,
    env: { ...process.env, DATABASE_URL: undefined },
    input,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
const operator = (line: string, input?: string) =>
  npm(['run', '--silent', 'operator', '--', ...line.split(' ')], input);

let server: ServerProcess | undefined;
try {
  await cp(dist, host, { recursive: true });
  await writeFile(join(host, '.env'), `DATABASE_URL=${database.url}\n`);
  npm(['ci', '--omit=dev', '--no-audit', '--no-fund', '--prefer-offline']);
  for (const unwanted of ['expo', 'react-native', 'tsx', 'typescript', 'esbuild']) {
    assert.ok(!existsSync(join(host, 'node_modules', unwanted)), `${unwanted} was installed.`);
  }

  operator('migrate');
  assert.deepEqual(await database.rows('TABLE logins'), [], 'A new database has an account.');
  const credentials = { email: 'sam@dairy.example', password: randomBytes(12).toString('hex') };
  operator('dairy add --name Wattle --time-zone Australia/Melbourne --contact Dispatch');
  operator(`driver add ${credentials.email} --name Sam`, `${credentials.password}\n`);

  server = await startServerProcess(database.url, { args: ['main.js'], cwd: host });
  const visitor = createClient(server.url);
  assert.deepEqual((await visitor.get('/health')).body, { status: 'ok' });
  const { body: tokens } = await visitor.post('/auth/login', credentials);
  const driver = createClient(server.url, tokens.accessToken);
  assert.equal((await driver.get('/me')).body.dairy?.name, 'Wattle');
  assert.deepEqual((await driver.get(`/runs?date=${today()}`)).body.runs, []);

  assert.equal(await server.stop(), 0, 'The server did not stop cleanly on SIGTERM.');
  console.log('The server build installs, migrates, signs a driver in and stops cleanly.');
} finally {
  await server?.stop();
  await rm(host, { recursive: true, force: true });
  await database.drop();
}
