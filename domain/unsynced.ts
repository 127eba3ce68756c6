import type { SyncState } from './model';

export type LaneName = 'work' | 'photos' | 'messages' | 'pings';

export type ItemIds = ReadonlySet<string>;

/** Something written on the phone first, and what has become of it. */
export interface Queued<Payload> {
  id: string;
  payload: Payload;
  syncState: SyncState;
  rejectReason: string | null;
  /** The driver has read the rejection. The item is kept, but no longer asks for attention. */
  dismissed: boolean;
}

/** One line of the list behind the sync pill, and of the sign-out warning. */
export interface UnsyncedItem {
  id: string;
  lane: LaneName;
  title: string;
  /** Where it belongs: a venue, a run or a contact. */
  place: string;
  at: string;
  /** Null while it is still waiting. */
  rejectReason: string | null;
}

/** The `place` of an item whose run has left the phone. */
export const EARLIER_RUN = 'An earlier run';

export function isWaiting({ rejectReason }: UnsyncedItem): boolean {
  return rejectReason === null;
}

export function needsAttention({ syncState, dismissed }: Queued<unknown>): boolean {
  return syncState !== 'synced' && !dismissed;
}

/** An item can be acked between being shown to the driver and being discarded, and then it stays. */
export function unsyncedAmong(ids: ItemIds): (item: Queued<unknown>) => boolean {
  return ({ id, syncState }) => ids.has(id) && syncState !== 'synced';
}
