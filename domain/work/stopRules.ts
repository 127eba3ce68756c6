import { refusal } from '@/domain/errors';
import type { Issue, RunStatus, Stop } from '@/domain/model';
import type { RecordOf } from './records';
import type { Changes, Decision, WorkState } from './state';

type StopRecord = RecordOf<'arrive' | 'issue' | 'skip' | 'confirm'>;

export interface KegCounts {
  delivered: number;
  collected: number;
}

/** An open stop keeps its run from finishing. */
export function isOpen(stop: Stop): boolean {
  return stop.status === 'pending' || stop.status === 'arrived';
}

export function isOverdue(stop: Stop, now: Date): boolean {
  return isOpen(stop) && now.toISOString() > stop.windowEnd;
}

/** Nobody is waiting at a stop that the dairy has called off, so it is never overdue. */
export function isOverdueOn(runStatus: RunStatus, stop: Stop, now: Date): boolean {
  return runStatus !== 'cancelled' && isOverdue(stop, now);
}

/** Skipped, or left as a problem, and never confirmed. */
export function isMissed(stop: Stop): boolean {
  return !isOpen(stop) && !stop.completedAt;
}

export function countsDiffer(stop: Stop, { delivered, collected }: KegCounts): boolean {
  return delivered !== stop.plannedDeliver || collected !== stop.plannedCollect;
}

/** Working at a stop means that the driver is there, whether or not they said so. */
export function attended(stop: Stop, at: string): Stop {
  return { ...stop, status: 'arrived', arrivedAt: stop.arrivedAt ?? at };
}

export function changeStop(state: WorkState, stop: Stop, record: StopRecord): Decision {
  switch (record.action) {
    case 'arrive':
      // Only the driver can choose to return to a stop.
      return record.automatic && stop.status !== 'pending' ? {} : arrive(stop, record.at);
    case 'issue':
      if (record.kegId && !state.kegs.has(record.kegId)) return refusal('unknown_keg');
      return {
        issue: issueFrom(record),
        stop: record.keepOpen ? undefined : { ...stop, status: 'problem' },
      };
    case 'skip':
      if (stop.status !== 'pending') return refusal('stop_not_pending');
      return { issue: issueFrom(record), stop: { ...stop, status: 'skipped' } };
    case 'confirm':
      return confirm(stop, record);
  }
}

function arrive(stop: Stop, at: string): Changes {
  // An automatic arrival can race the driver's own, and neither deserves a rejection.
  if (stop.status === 'arrived' || stop.status === 'completed') return {};
  // Coming back starts the clock again, or the time away would count as minutes at the stop.
  return { stop: attended(stop.completedAt ? stop : { ...stop, arrivedAt: null }, at) };
}

function confirm(stop: Stop, record: RecordOf<'confirm'>): Decision {
  if (stop.status === 'completed') return refusal('stop_confirmed');
  const { at, note, silent, delivered, collected } = record;

  let issue: Issue | undefined;
  if (countsDiffer(stop, record)) {
    if (!note) return refusal('note_required');
    issue = issueFrom({ ...record, type: 'other', note });
  }

  // The first confirmation fixes the time, the silence and the notice for good.
  if (stop.completedAt) return { issue, stop: { ...stop, status: 'completed' } };
  return {
    issue,
    stop: { ...attended(stop, at), status: 'completed', completedAt: at, silent },
    notice: silent
      ? undefined
      : { stopId: stop.id, venueId: stop.venueId, delivered, collected, at },
  };
}

type IssueSource = Pick<RecordOf<'issue'>, 'id' | 'at' | 'stopId' | 'type' | 'note'> &
  Partial<Pick<Issue, 'kegId' | 'scannedText'>>;

function issueFrom(source: IssueSource): Issue {
  const { id, at, stopId, type, note, kegId = null, scannedText = null } = source;
  return { id, stopId, kegId, type, note, scannedText, createdAt: at, resolved: false };
}
