import { AssertionError } from 'node:assert';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '@/tests/support/server';
import { simulate } from './simulate';

const DAYS = { numRuns: 36, seed: 20270107, endOnFailure: true };
const PATIENT = { timeout: 600_000 };

async function newServer() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return server;
}

test('nothing is lost or doubled through three dozen days of faults', PATIENT, async () => {
  const tally = await simulate(await newServer(), DAYS);
  // Days in which nothing happened would keep every promise too.
  for (const count of Object.values(tally)) expect(count).toBeGreaterThan(DAYS.numRuns);
});

test('the same days fail on a server that forgets what it has answered', PATIENT, async () => {
  const server = await newServer();
  await server.database.pool.query(`
    CREATE FUNCTION forget() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END';
    CREATE TRIGGER forget BEFORE INSERT ON settled_records FOR EACH ROW EXECUTE FUNCTION forget()`);
  const { cause } = await simulate(server, DAYS).catch((error) => error);
  expect(cause).toBeInstanceOf(AssertionError);
  expect(cause.stack).toContain('nothingLostOrDoubled');
});
