import { isRefusal, refusal, type Refusal } from '@/domain/errors';
import { decide, scopeOf, type RecordScope } from './decide';
import { workRecordSchema, type WorkDraft, type WorkRecord } from './records';
import { refusalFor } from './runRules';
import { applyChanges, type WorkState } from './state';

/** A record in the phone's queue. Its scope is kept because its run may leave the snapshot. */
export interface WorkEntry {
  record: WorkRecord;
  scope: RecordScope;
}

export type StampedDraft = WorkDraft & Pick<WorkRecord, 'id' | 'at'>;

/** The phone's check before it queues anything: all of the drafts pass, or none. Uses up `state`. */
export function admit(state: WorkState, drafts: StampedDraft[]): WorkEntry[] | Refusal {
  const entries: WorkEntry[] = [];
  for (const draft of drafts) {
    const { data: record, error } = workRecordSchema.safeParse(draft);
    if (error) return refusal('invalid_input', error.issues[0]?.message);

    // Only the phone asks this. The server takes stop work on any run, since milk that was
    // delivered on a run cancelled meanwhile was still delivered.
    const scope = scopeOf(state, record);
    const run = state.runs.get(scope.runId ?? '');
    if (scope.stopId && run && run.status !== 'active') return refusalFor(run);

    const decision = decide(state, record);
    if (isRefusal(decision)) return decision;
    applyChanges(state, decision);
    entries.push({ record, scope });
  }
  return entries;
}
