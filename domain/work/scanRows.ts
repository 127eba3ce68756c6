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

type Scan = KegEvent | RecordOf<'keg_event'>;

/** The scans that the rules refuse and the driver has not taken back. */
function uncountedScans(state: WorkState, queue: QueueById): Scan[] {
  const scans = new Map<string, Scan>();
  for (const {
    id,
    payload: { record },
  } of queue.values()) {
    if (record.action === 'keg_event' && !state.events.has(id)) scans.set(id, record);
    if (record.action === 'undo') scans.delete(record.eventId);
  }
  return [...scans.values()];
}

/**
 * Scans that count, in the order made whatever the clock did. Those that don't are put among them
 * by their time, so that none vanishes unexplained.
 */
export function listScans(state: WorkState, queue: QueueById): ScanRow[] {
  const scans: Scan[] = [...state.events.values()].filter(({ undoneAt }) => !undoneAt);
  for (const scan of uncountedScans(state, queue).reverse()) {
    scans.splice(scans.findLastIndex(({ at }) => at < scan.at) + 1, 0, scan);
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
  return rows;
}
