import { isRefusal } from '@/domain/errors';
import type { KegEvent } from '@/domain/model';
import type { Queued } from '@/domain/unsynced';
import type { WorkEntry } from './entries';
import { undoScan } from './kegRules';
import type { RecordOf } from './records';
import type { WorkState } from './state';
import type { ScanRow, SyncStatus } from './view';

type QueueById = ReadonlyMap<string, Queued<WorkEntry>>;

/** What is no longer in the queue came in a snapshot, so it is synced. */
export function syncStatusOf(id: string, queue: QueueById): SyncStatus {
  const queued = queue.get(id);
  return { syncState: queued?.syncState ?? 'synced', rejectReason: queued?.rejectReason ?? null };
}

/** Scans that count, and with them those that don't, so that none vanishes unexplained. */
export function listScans(state: WorkState, queue: QueueById): ScanRow[] {
  const scans: (KegEvent | RecordOf<'keg_event'>)[] = [...state.events.values()].filter(
    ({ undoneAt }) => !undoneAt,
  );
  for (const { id, payload } of queue.values()) {
    if (payload.record.action === 'keg_event' && !state.events.has(id)) scans.push(payload.record);
  }

  const rows: ScanRow[] = [];
  for (const { id, runId, stopId, kegId, kind, at } of scans) {
    const keg = state.kegs.get(kegId);
    if (!keg) continue;
    const { syncState, rejectReason } = syncStatusOf(id, queue);
    const counted = state.events.has(id);
    const canUndo = !isRefusal(undoScan(state, { eventId: id, at }));
    rows.push({ id, runId, stopId, keg, kind, at, counted, canUndo, syncState, rejectReason });
  }
  return rows.sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}
