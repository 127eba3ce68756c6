import { expect, test } from 'vitest';
import { createDay, minute } from './day';

test.each([
  ['planned', 'active', 'run_not_started', 'run_not_started'],
  ['active', 'run_already_active', 'paused', 'stops_remaining'],
  ['paused', 'active', 'run_paused', 'run_paused'],
  ['completed', 'run_finished', 'run_finished', 'run_finished'],
  ['cancelled', 'run_cancelled', 'run_cancelled', 'run_cancelled'],
])('on a %s run, start gives %s, pause %s and finish %s', (status, ...expected) => {
  const results = ['start', 'pause', 'finish'].map((action) => {
    const day = createDay();
    day.runs[0].status = status;
    const { run, error } = day.act({ action, runId: day.runs[0].id });
    return error ?? run.status;
  });
  expect(results).toEqual(expected);
});

test('only one run is active at a time, and resuming keeps the first start', () => {
  const { act, runs } = createDay();
  act({ action: 'start', runId: runs[0].id });
  expect(act({ action: 'start', runId: runs[1].id }).error).toBe('another_run_active');
  act({ action: 'pause', runId: runs[0].id });
  expect(act({ action: 'start', runId: runs[1].id }).run.status).toBe('active');
  act({ action: 'pause', runId: runs[1].id });
  expect(act({ action: 'start', runId: runs[0].id }).run.startedAt).toBe(minute(1));
});

test('a run finishes once none of its own stops is pending or arrived', () => {
  const { act, runs, stops, logProblem } = createDay();
  const finish = () => act({ action: 'finish', runId: runs[0].id });
  act({ action: 'start', runId: runs[0].id });
  act({ action: 'skip', stopId: stops[0].id, note: 'Road closed' });
  act({ action: 'arrive', stopId: stops[1].id });
  expect(finish().error).toBe('stops_remaining');
  logProblem(stops[1]);
  expect(finish().run).toMatchObject({ status: 'completed', finishedAt: minute(6) });
});
