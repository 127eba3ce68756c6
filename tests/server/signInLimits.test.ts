import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import {
  FAILURES_MAX,
  limitSignIns,
  SUSPECT_AFTER_FAILURES,
  SUSPECT_FAILURES_MAX,
  SUSPECT_PAUSE_MS,
  WAITING_PER_ADDRESS_MAX,
} from '@/server/auth/signInLimits';
import { ApiError } from '@/server/http/apiError';
import { createDairy, createDriver } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer();
const { pool } = server.database;
const dairy = await createDairy(pool);
afterAll(server.close);

/** The test stands where a proxy on the same machine would, and names the client as one does. */
async function attempt(from, { email, password = 'a wrong guess' }, instance = server) {
  const headers = from ? { 'x-forwarded-for': from } : {};
  return (await instance.client().post('/auth/login', { email, password }, headers)).status;
}
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const checked = (statuses) => statuses.filter((status) => status === 401).length;

test('a burst of guesses is cut off, and the driver still signs in from their own phone', async () => {
  const driver = await createDriver(pool, dairy);
  const statuses = await times(25, () => attempt('203.0.113.1', { email: driver.email }));
  expect(checked(statuses)).toBe(FAILURES_MAX);
  expect(await attempt('203.0.113.1', driver)).toBe(429);
  expect(await attempt('198.51.100.1', driver)).toBe(200);
});

test.each([
  ['a depot’s shared address', '203.0.113.2'],
  ['a proxy that names no client', null],
])('many failures through %s lock out no other driver there', async (_where, from) => {
  await times(SUSPECT_AFTER_FAILURES, (n) => attempt(from, { email: `guess${n}@dairy.example` }));
  const more = await times(FAILURES_MAX, () => attempt(from, { email: 'next@dairy.example' }));
  expect(checked(more)).toBe(SUSPECT_FAILURES_MAX);

  const driver = await createDriver(pool, dairy);
  expect(await attempt(from, { email: driver.email })).toBe(401);
  expect(await attempt(from, driver)).toBe(200);
});

test.each([
  ['addresses that it puts in the header itself', (n) => `198.51.100.${n}, 203.0.113.3`],
  [
    'the addresses of its IPv6 network',
    (n) => (n % 2 ? `2001:db8::${n}` : `2001:db8:0:0:${n}:1:2:3`),
  ],
  ['its source ports', (n) => `203.0.113.4:${40000 + n}`],
  ['its IPv6 source ports', (n) => `[2001:db8:1:2:3:4:5:6]:${40000 + n}`],
])('a client gets no more guesses from %s', async (_how, from) => {
  const statuses = await times(15, (n) => attempt(from(n), { email: 'target@dairy.example' }));
  expect(checked(statuses)).toBe(FAILURES_MAX);
});

test('the header counts for nothing when no proxy is trusted', async () => {
  const direct = await server.startSecond({ trustProxy: 0 });
  const guess = (n) => attempt(`198.51.100.${n}`, { email: 'target@dairy.example' }, direct);
  expect(checked(await times(15, guess))).toBe(FAILURES_MAX);
});

test('signing in wipes the slate', async () => {
  const driver = await createDriver(pool, dairy);
  for (let round = 0; round < 2; round++) {
    await times(FAILURES_MAX - 1, () => attempt('203.0.113.5', { email: driver.email }));
    expect(await attempt('203.0.113.5', driver)).toBe(200);
  }
});

test('one address’s queue is bounded, and holds up no other', async () => {
  const guard = limitSignIns();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const queue = times(WAITING_PER_ADDRESS_MAX, (n) => guard('203.0.113.6', `${n}`, () => held));
  await expect(guard('203.0.113.6', 'late', () => held)).rejects.toMatchObject({ status: 429 });
  expect(await guard('203.0.113.7', 'other', async () => 'in')).toBe('in');
  release();
  await queue;
  expect(await guard('203.0.113.6', 'late', async () => 'in')).toBe('in');
});

test('an address that tries one email after another gets one guess for each pause', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const guard = limitSignIns();
  const guess = vi.fn(() => Promise.reject(new ApiError('wrong_credentials')));
  void times(WAITING_PER_ADDRESS_MAX, (n) => guard('203.0.113.8', `${n}`, guess).catch(() => {}));

  await vi.advanceTimersByTimeAsync(9.5 * SUSPECT_PAUSE_MS);
  expect(guess).toHaveBeenCalledTimes(SUSPECT_AFTER_FAILURES + 10);
  expect(await guard('203.0.113.9', '0', async () => 'in')).toBe('in');
});
