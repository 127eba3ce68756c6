/** A problem's photos are taken before the problem is saved, and then share its fate. */
import { refusal } from '@/domain/errors';
import type { PhotoTarget } from '@/domain/photos/target';
import type { SyncStatus } from '@/domain/work/view';
import type { WorkService } from '@/services/work/workService';

const SYNCED: SyncStatus = { syncState: 'synced', rejectReason: null };
const BEING_WRITTEN: SyncStatus = { syncState: 'pending', rejectReason: null };
const NEVER_SAVED: SyncStatus = {
  syncState: 'rejected',
  rejectReason: refusal('unknown_issue').message,
};

export interface IssueWatch {
  /** The status of what a photo must wait for. It is `synced` if there is nothing. */
  statusFor(target: PhotoTarget): SyncStatus;
  /** Its problem is still being written, or never was saved, so the server cannot have it. */
  isUnsaved(target: PhotoTarget): boolean;
  isStray(target: PhotoTarget): boolean;
  /** Notes that this problem's form is open. That is forgotten when the app closes, as the form is. */
  expect(target: PhotoTarget): void;
}

export function createIssueWatch(work: WorkService): IssueWatch {
  const openForms = new Set<string>();

  function statusFor(target: PhotoTarget): SyncStatus {
    if (target.kind !== 'issue') return SYNCED;
    const { issueId, stopId } = target;
    const stop = work.view.getState().stops.get(stopId);
    const listed = stop?.issues.some(({ id }) => id === issueId);
    const saved = work.queuedStatus(issueId) ?? (listed ? SYNCED : null);
    if (saved) {
      openForms.delete(issueId);
      return saved;
    }
    if (openForms.has(issueId)) return BEING_WRITTEN;
    // Once the run has left the phone only the server knows, so the photo is sent to find out.
    return stop ? NEVER_SAVED : SYNCED;
  }

  return {
    statusFor,
    isUnsaved: (target) => [BEING_WRITTEN, NEVER_SAVED].includes(statusFor(target)),
    isStray: (target) => statusFor(target) === NEVER_SAVED,
    expect(target) {
      if (target.kind === 'issue') openForms.add(target.issueId);
    },
  };
}
