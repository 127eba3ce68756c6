import { refusal, type ErrorCode, type Refusal } from '@/domain/errors';
import type { Run, RunStatus } from '@/domain/model';
import type { RecordOf } from './records';
import type { Decision, WorkState } from './state';
import { isOpen } from './stopRules';

const WRONG_STATUS: Record<RunStatus, ErrorCode> = {
  planned: 'run_not_started',
  active: 'run_already_active',
  paused: 'run_paused',
  completed: 'run_finished',
  cancelled: 'run_cancelled',
};

/** Why something can't be done to a run in its present status. */
export function refusalFor(run: Run): Refusal {
  return refusal(WRONG_STATUS[run.status]);
}

export function isUnderWay(run: Run): boolean {
  return run.status === 'active' || run.status === 'paused';
}

export function isOver(status: RunStatus): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function changeRun(
  state: WorkState,
  run: Run,
  { action, at }: RecordOf<'start' | 'pause' | 'finish'>,
): Decision {
  if (action === 'start') return start(state, run, at);
  if (run.status !== 'active') return refusalFor(run);
  if (action === 'pause') return { run: { ...run, status: 'paused' } };
  if ([...state.stops.values()].some((stop) => stop.runId === run.id && isOpen(stop))) {
    return refusal('stops_remaining');
  }
  return { run: { ...run, status: 'completed', finishedAt: at } };
}

function start(state: WorkState, run: Run, at: string): Decision {
  if (run.status !== 'planned' && run.status !== 'paused') return refusalFor(run);
  if ([...state.runs.values()].some(({ status }) => status === 'active')) {
    return refusal('another_run_active');
  }
  return { run: { ...run, status: 'active', startedAt: run.startedAt ?? at } };
}
