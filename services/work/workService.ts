import type { Refusal } from '@/domain/errors';
import { unsyncedAmong } from '@/domain/unsynced';
import type { WorkDraft } from '@/domain/work/records';
import { plausibleNow } from '@/domain/work/today';
import type { SyncStatus } from '@/domain/work/view';
import { createDownloadLoop } from '@/services/api/downloadLoop';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import { notSaved } from '@/services/storage/faults';
import { derive, type Readable } from '@/services/store';
import { downloadSnapshot } from './download';
import { openLedger, type Ledger } from './ledger';
import { uploadNext } from './upload';

// How soon a run that the dairy adds or cancels shows on an open screen.
const POLL_MS = 60_000;

export interface WorkService extends Lane, Pick<Ledger, 'view' | 'kegsResembling'> {
  /** Why the last download failed, or null if it didn't. */
  downloadError: Readable<string | null>;
  /** Saves all of the drafts or none. Null means that they are on disk; it never waits for signal. */
  submit(...drafts: WorkDraft[]): Promise<Refusal | null>;
  /** Null if the record was never queued, or has left the queue because a snapshot holds it. */
  queuedStatus(recordId: string): SyncStatus | null;
  /** Resolves once a fresh snapshot is stored, or the attempt has failed. */
  refresh(): Promise<void>;
}

export async function openWork(core: DriverCore): Promise<WorkService> {
  const { api, clock, device } = core;
  const ledger = await openLedger(core);
  const { view, queue } = ledger;

  const downloads = createDownloadLoop(() => downloadSnapshot(core, ledger));
  const uploads = createRetryLoop(async () => {
    const outcomes = await uploadNext(api, queue);
    // A rejection means that the server knows something that this phone doesn't.
    if (outcomes.some(({ syncState }) => syncState === 'rejected')) void downloads.retryNow();
    return outcomes.length > 0;
  });
  const poll = setInterval(() => {
    if (device.activity.isInForeground()) void downloads.nudge();
  }, POLL_MS);

  return {
    view,
    unsynced: derive([view], () => view.getState().unsynced),
    downloadError: downloads.error,
    kegsResembling: ledger.kegsResembling,
    refresh: downloads.retryNow,
    queuedStatus: (recordId) => queue.find(recordId) ?? null,
    async submit(...drafts) {
      const at = plausibleNow(view.getState(), clock.now()).toISOString();
      const stamped = drafts.map((draft) => ({ ...draft, id: draft.id ?? device.newId(), at }));
      const refused = await ledger.record(stamped).catch(notSaved);
      if (!refused) void uploads.nudge();
      return refused;
    },
    async retryNow() {
      // In a pocket, Android may launch the app afresh for every position that it reports.
      await Promise.all([
        uploads.retryNow(),
        device.activity.isInForeground() && downloads.retryNow(),
      ]);
    },
    dismiss: queue.dismiss,
    async stop() {
      clearInterval(poll);
      uploads.stop();
      downloads.stop();
    },
    discard: (ids) => queue.remove(unsyncedAmong(ids)),
  };
}
