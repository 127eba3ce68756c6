import { expect, test } from 'vitest';
import { act, workStop } from '@/tests/support/driving';
import { createRun, today } from '@/tests/support/fixtures';
import { startPhoneRig } from '@/tests/support/phoneRig';

const { pool, signedIn } = await startPhoneRig();

const stateOf = (phone) => phone.driver.history.state.getState();

test('a run finished offline is counted once it syncs, and that result shows offline', async () => {
  const { phone, run, stops } = await signedIn({ stops: 1, status: 'active' });
  phone.setSignal(false);
  await workStop(phone, stops[0]);
  await act(phone, { action: 'finish', runId: run.id });
  await phone.driver.history.refresh();
  expect(stateOf(phone)).toEqual({ history: null, error: expect.stringContaining('signal') });

  phone.setSignal(true);
  await expect.poll(() => stateOf(phone).history?.runs).toMatchObject([{ id: run.id }]);
  const { history } = stateOf(phone);
  expect(history.periods).toMatchObject(
    [7, 30].map((days) => ({ days, runsCompleted: 1, kegsDelivered: 2, onTimePercent: 100 })),
  );

  phone.setSignal(false);
  await phone.relaunch();
  await phone.driver.history.refresh();
  expect(stateOf(phone)).toEqual({ history, error: expect.stringContaining('signal') });
});

test('a page asked for twice at once is added once, and one that fails loses nothing', async () => {
  const { phone, driver, venues } = await signedIn();
  const dates = Array.from({ length: 20 }, (_, index) => today(-1 - index));
  for (const date of dates) await createRun(pool, driver, [{ venue: venues[0] }], { date });
  const { history } = phone.driver;
  await history.refresh();

  phone.setSignal(false);
  expect(await history.loadMore()).toContain('signal');
  phone.setSignal(true);
  await Promise.all([history.loadMore(), history.loadMore()]);
  expect(stateOf(phone).history.runs.map(({ date }) => date)).toEqual(dates);
});
