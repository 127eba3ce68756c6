import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRetryLoop } from '@/services/outbox/retryLoop';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const failing = () => vi.fn().mockRejectedValue(new Error('No signal'));

test('a failing step backs off, to between 7.5 and 15 s, and never gives up', async () => {
  const step = failing();
  await createRetryLoop(step).nudge();
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(step.mock.calls.length).toBeGreaterThanOrEqual(240);
  expect(step.mock.calls.length).toBeLessThanOrEqual(485);
});

test('new work waits out the backoff, and Retry does not', async () => {
  const step = failing();
  const loop = createRetryLoop(step);
  await loop.nudge();
  await loop.nudge();
  expect(step).toHaveBeenCalledTimes(1);
  await loop.retryNow();
  expect(step).toHaveBeenCalledTimes(2);
});

test('signal that returns during a doomed attempt brings another straight after', async () => {
  const step = vi.fn(async () => false);
  const loop = createRetryLoop(step);
  step.mockImplementationOnce(async () => {
    void loop.retryNow();
    throw new Error('Timed out');
  });
  await loop.nudge();
  expect(step).toHaveBeenCalledTimes(2);
});

test('a stopped loop leaves no timer and takes no more steps', async () => {
  const step = failing();
  const loop = createRetryLoop(step);
  await loop.nudge();
  loop.stop();
  await loop.retryNow();
  expect(vi.getTimerCount()).toBe(0);
  expect(step).toHaveBeenCalledTimes(1);
});
