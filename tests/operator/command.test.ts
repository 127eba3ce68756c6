import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { replyToDriver } from '@/server/operator/messages';
import { createDatabase } from '@/tests/support/database';
import { startDatabaseProxy } from '@/tests/support/databaseProxy';
import { createDairy, createDriver, createMorning } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';
import { lines, operatorIn, type Outcome } from './rig';

vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();
const { pool, url } = server.database;
const folder = await mkdtemp(join(tmpdir(), 'kegaroo-operator-'));
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));
const operator = operatorIn(folder, url);
const dairy = await createDairy(pool, { name: 'Wattle Creek' });

function expectOneLine({ status, stdout, stderr }: Outcome, cause: RegExp) {
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.split('\n')).toEqual([expect.stringMatching(cause), '']);
}

test('a database that cannot be used is one line that says why', async () => {
  expectOneLine(await operatorIn(folder, '')(['day']), /^DATABASE_URL must be an address/);

  const proxy = await startDatabaseProxy(url);
  onTestFinished(proxy.close);
  await proxy.cut();
  for (const command of ['migrate', 'day']) {
    expectOneLine(await operatorIn(folder, proxy.url)([command]), /database at DATABASE_URL: \w/);
  }

  const empty = await createDatabase({ migrated: false });
  onTestFinished(empty.drop);
  expectOneLine(await operatorIn(folder, empty.url)(['day']), /not been set up.* migrate/);
});

test.each([
  ['import kegs nowhere.csv', /Can’t read .*nowhere.csv: there is no such file/],
  ['dirver list', /unknown command 'dirver'.*Did you mean driver/],
  ['dairy add --name A --contact B --time-zone AEST', /--time-zone "AEST" is not a time zone/],
  ['driver add a@dairy.example --name A --password', /unknown option '--password'/],
  ['driver add a@dairy.example --name A', /No password was given/],
  ['run cancel North 1/13/2027', /has the month first/],
])('%s fails in one line', async (command, cause) => {
  expectOneLine(await operator(command.split(' ')), cause);
});

test('an import lists its bad rows, a dry run saves nothing, and labels spare the file', async () => {
  const file = join(folder, 'kegs.csv');
  await writeFile(file, lines('Code,Litres', 'DRY-1,big', 'DRY-2,18', ',18'));
  expect(await operator(['import', 'kegs', 'kegs.csv'])).toEqual({
    status: 1,
    stdout: '',
    stderr: lines(
      'Line 2: Litres "big" is not a whole number of litres from 1 to 1000.',
      'Line 4: Code is empty.',
      'Nothing was imported. Fix 2 rows and import the file again.',
    ),
  });

  await writeFile(file, lines('Code,Litres', 'dry-1,18 L'));
  const { stdout } = await operator(['import', 'kegs', 'kegs.csv', '--dry-run']);
  expect(stdout).toMatch(/added +DRY-1 +18 +at dairy\n.*nothing was saved/s);
  expect(await server.database.rows("SELECT FROM kegs WHERE code LIKE 'DRY-%'")).toEqual([]);

  expectOneLine(await operator(['labels', 'kegs.csv']), /must end in \.html/);
  expect(await readFile(file, 'utf8')).toContain('dry-1');
});

test('an account is changed, shut, reopened and given a new password', async () => {
  const driver = await createDriver(pool, dairy);
  const phone = await server.signIn(driver);

  await operator([
    'driver',
    'update',
    driver.email,
    '--no-rego',
    '--avatar',
    'https://a.example/s',
  ]);
  expect((await phone.get('/me')).body).toMatchObject({
    displayName: driver.displayName,
    vehicleRego: null,
    avatarUrl: 'https://a.example/s',
  });

  await operator(['driver', 'deactivate', driver.email.toUpperCase()]);
  expect((await phone.get('/me')).body.error).toBe('account_not_active');
  expect((await operator(['driver', 'list'])).stdout).toMatch(
    RegExp(`${driver.email} +deactivated`),
  );
  await operator(['driver', 'reactivate', driver.email]);
  expect((await phone.get('/me')).status).toBe(200);

  expectOneLine(await operator(['driver', 'reset-password', driver.email], 'short'), /8 to 256/);
  const reset = await operator(['driver', 'reset-password', driver.email], '\ufeffa new phrase');
  expect(reset.stdout + reset.stderr).not.toContain('a new phrase');
  await expect(server.signIn(driver)).rejects.toThrow('401');
  await server.signIn({ ...driver, password: 'a new phrase' });
  const renewal = await phone.post('/auth/refresh', { refreshToken: phone.refreshToken });
  expect(renewal.status).toBe(401);
});

test('a run is cancelled, a keg corrected and a driver answered, all by name', async () => {
  const { driver, run, stops } = await createMorning(pool, { dairy, stops: 1, date: '2027-01-07' });
  const { venue, full } = stops[0]!;
  const said = async (...args: string[]) => (await operator(args)).stdout.trim();

  expect(await said('run', 'cancel', run.name.toUpperCase(), '7/1/27')).toBe(
    `Cancelled ${run.name} on Thu 7 Jan 2027, which was planned.`,
  );
  const place = ['--state', 'at venue', '--venue', venue.name];
  expect(await said('keg', 'correct', full[0]!.code, ...place, '--reason', 'Found')).toBe(
    `${full[0]!.code} was in transit, and is now at ${venue.name}.`,
  );
  expect(await said('message', 'reply', driver.email, 'Head back')).toBe(
    `Sent to ${driver.email} from Dispatch.`,
  );
});

test('control characters never reach the terminal, and JSON still carries them', async () => {
  const { email } = await createDriver(pool, dairy);
  const body = 'Gate\x1b[2J code\r\n\x9b31m\u202e1234\x07.';
  await replyToDriver(pool, email, body);

  const table = await operator(['message', 'list', email]);
  const json = await operator(['message', 'list', email, '--json']);
  expect(table.stdout.split('\n')).toHaveLength(4);
  expect((table.stdout + json.stdout).replaceAll('\n', '')).not.toMatch(/[\p{Cc}\u202e]/u);
  expect(JSON.parse(json.stdout)).toMatchObject([{ body }]);
});
