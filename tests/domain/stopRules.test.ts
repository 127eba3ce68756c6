import { expect, test } from 'vitest';
import { isOverdue } from '@/domain/work/stopRules';
import { createDay, minute } from './day';

test('confirming completes the stop and writes the venue’s notice', () => {
  const { act, confirm, stops } = createDay();
  act({ action: 'arrive', stopId: stops[0].id });
  const { stop, notice, issue } = confirm(stops[0]);
  expect(stop).toMatchObject({ status: 'completed', arrivedAt: minute(1), completedAt: minute(2) });
  expect(notice).toMatchObject({ venueId: stops[0].venueId, delivered: 1, collected: 1 });
  expect(issue).toBeUndefined();
  expect(confirm(stops[0]).error).toBe('stop_confirmed');
  expect(act({ action: 'arrive', stopId: stops[0].id })).toEqual({});
});

test.each([{ delivered: 0 }, { collected: 2 }])('the count %o needs a note', (counts) => {
  const { confirm, stops } = createDay();
  expect(confirm(stops[0], counts).error).toBe('note_required');
  expect(confirm(stops[0], { ...counts, note: '  ' }).error).toBe('note_required');
  const { stop, issue } = confirm(stops[0], { ...counts, note: 'Fridge was full' });
  expect(stop.status).toBe('completed');
  expect(issue).toMatchObject({ type: 'other', note: 'Fridge was full' });
});

test('a silent stop stays silent when it is confirmed again after a problem', () => {
  const { confirm, logProblem, stops } = createDay();
  expect(confirm(stops[0], { silent: true }).notice).toBeUndefined();
  expect(logProblem(stops[0]).stop.status).toBe('problem');
  const { stop, notice } = confirm(stops[0], { silent: false });
  expect(stop).toMatchObject({ status: 'completed', completedAt: minute(1), silent: true });
  expect(notice).toBeUndefined();
});

test('a problem that keeps the stop open leaves its status alone', () => {
  const { logProblem, stops } = createDay();
  const { stop, issue } = logProblem(stops[0], { keepOpen: true });
  expect(stop).toBeUndefined();
  expect(issue.type).toBe('closed');
});

test('only a pending stop can be skipped, and it can still be completed', () => {
  const { act, confirm, stops } = createDay();
  const skip = (stop) => act({ action: 'skip', stopId: stop.id, type: 'access', note: 'Crane' });
  expect(skip(stops[0])).toMatchObject({ stop: { status: 'skipped' }, issue: { type: 'access' } });
  expect(confirm(stops[0]).stop.status).toBe('completed');
  act({ action: 'arrive', stopId: stops[1].id });
  expect(skip(stops[1]).error).toBe('stop_not_pending');
});

test('an automatic arrival never reopens a stop', () => {
  const { act, logProblem, stops } = createDay();
  logProblem(stops[0]);
  expect(act({ action: 'arrive', stopId: stops[0].id, automatic: true })).toEqual({});
});

test('returning to a problem stop times the visit afresh', () => {
  const { act, logProblem, stops } = createDay();
  act({ action: 'arrive', stopId: stops[0].id });
  logProblem(stops[0]);
  const { stop } = act({ action: 'arrive', stopId: stops[0].id });
  expect(stop).toMatchObject({ status: 'arrived', arrivedAt: minute(3) });
});

test.each([
  ['pending', 45, false],
  ['pending', 46, true],
  ['arrived', 46, true],
  ['completed', 46, false],
  ['problem', 46, false],
  ['skipped', 46, false],
])('a %s stop at minute %i of 45 is overdue: %s', (status, now, expected) => {
  expect(isOverdue({ ...createDay().stops[0], status }, new Date(minute(now)))).toBe(expected);
});
