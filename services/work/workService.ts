import { createStore } from 'zustand/vanilla';
import { refusal, type Refusal } from '@/domain/errors';
import type { WorkDraft } from '@/domain/work/records';
import type { SyncStatus } from '@/domain/work/view';
import { explain } from '@/services/api/errors';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import type { Readable } from '@/services/store';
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

  const unsynced = createStore(() => view.getState().unsynced);
  view.subscribe((latest) => unsynced.setState(latest.unsynced, true));

  const downloadError = createStore<string | null>(() => null);
  const downloads = createRetryLoop(async () => {
    try {
      const again = await downloadSnapshot(core, ledger);
      downloadError.setState(null);
      return again;
    } catch (error) {
      downloadError.setState(explain(error));
      throw error;
    }
  });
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
    unsynced,
    downloadError,
    kegsResembling: ledger.kegsResembling,
    refresh: downloads.retryNow,
    queuedStatus: (recordId) => queue.items.getState().find(({ id }) => id === recordId) ?? null,
    async submit(...drafts) {
      const at = clock.now().toISOString();
      const stamped = drafts.map((draft) => ({ ...draft, id: draft.id ?? device.newId(), at }));
      const refused = await ledger.record(stamped).catch(() => refusal('not_saved'));
      if (!refused) void uploads.nudge();
      return refused;
    },
    async retryNow() {
      await Promise.all([uploads.retryNow(), downloads.retryNow()]);
    },
    async dismiss(id) {
      const item = queue.items.getState().find((queued) => queued.id === id);
      if (item?.syncState === 'rejected') await queue.update([{ id, dismissed: true }]);
    },
    async stop() {
      clearInterval(poll);
      uploads.stop();
      downloads.stop();
    },
    discard: () => queue.remove(({ syncState }) => syncState !== 'synced'),
  };
}
