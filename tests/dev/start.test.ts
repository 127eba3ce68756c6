import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { findFreePort, listen } from '@/dev/launch/ports';
import { ADMIN_URL, administer } from '@/tests/support/database';

/** Runs what `npm run dev` runs, and gives the one line with which it must fail. */
async function refusalWith(settings: Record<string, string>) {
  const [port, appPort] = await Promise.all([findFreePort(), findFreePort()]);
  const env = { ...process.env, PORT: String(port), APP_PORT: String(appPort), ...settings };
  const { code, stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/start.ts'],
    { env, timeout: 50_000 },
  ).catch((failure) => failure);
  const lines = `${stdout}${stderr}`.trim().split('\n');
  expect(lines).toHaveLength(1);
  expect(code).toBe(1);
  return lines[0];
}

test('with no PostgreSQL, one line names DATABASE_URL and not its password', async () => {
  const DATABASE_URL = `postgres://someone:not-for-logs@127.0.0.1:${await findFreePort()}/postgres`;
  const line = await refusalWith({ DATABASE_URL });
  expect(line).toMatch(/PostgreSQL.*DATABASE_URL/);
  expect(line).not.toContain('not-for-logs');
});

test('a user who may not create a database is told which rights are missing', async () => {
  const url = new URL(ADMIN_URL);
  url.username = `kegaroo_test_${randomBytes(6).toString('hex')}`;
  url.password = randomBytes(16).toString('hex');
  await administer(`CREATE ROLE ${url.username} LOGIN PASSWORD '${url.password}'`);
  onTestFinished(() => administer(`DROP ROLE ${url.username}`));
  expect(await refusalWith({ DATABASE_URL: url.href })).toMatch(/CREATEDB.*DATABASE_URL/);
});

test.each(['PORT', 'APP_PORT'])('a busy port names %s', async (setting) => {
  const squatter = createServer();
  const port = await listen(squatter, 0);
  onTestFinished(() => void squatter.close());
  expect(await refusalWith({ [setting]: String(port) })).toBe(
    `Port ${port} is in use. Stop what has it, or set ${setting} to another.`,
  );
});
