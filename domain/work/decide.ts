import { refusal } from '@/domain/errors';
import { moveKeg, undoScan } from './kegRules';
import type { WorkRecord } from './records';
import { changeRun } from './runRules';
import type { Decision, WorkState } from './state';
import { changeStop } from './stopRules';

/**
 * The one judge of a record, on the phone and on the server alike. It changes nothing:
 * `applyChanges` turns what it accepts into the next state.
 */
export function decide(state: WorkState, record: WorkRecord): Decision {
  if (record.action === 'keg_event') return moveKeg(state, record);
  if (record.action === 'undo') return undoScan(state, record);
  if ('runId' in record) {
    const run = state.runs.get(record.runId);
    return run ? changeRun(state, run, record) : refusal('unknown_run');
  }
  const stop = state.stops.get(record.stopId);
  return stop ? changeStop(state, stop, record) : refusal('unknown_stop');
}

export interface RecordScope {
  runId: string | null;
  stopId: string | null;
  kegId: string | null;
}

/** The run, stop and keg that a record is about, as far as `state` knows them. */
export function scopeOf(state: WorkState, record: WorkRecord): RecordScope {
  const named: Partial<RecordScope> | undefined =
    record.action === 'undo' ? state.events.get(record.eventId) : record;
  const stop = state.stops.get(named?.stopId ?? '');
  return {
    runId: stop?.runId ?? state.runs.get(named?.runId ?? '')?.id ?? null,
    stopId: stop?.id ?? null,
    kegId: state.kegs.get(named?.kegId ?? '')?.id ?? null,
  };
}
