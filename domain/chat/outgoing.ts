import type { SyncState } from '@/domain/model';
import type { Queued } from '@/domain/unsynced';

/** A message in the outbox. The item's id is its `clientId` and, if it has a photo, the photo's id. */
export interface Outgoing {
  conversationId: string;
  body: string;
  /** The path is null until the photo is uploaded. */
  photo: { path: string | null } | null;
  writtenAt: string;
  sentAt: string | null;
}

export type OutgoingItem = Queued<Outgoing>;

export type MessageState = 'queued' | 'sent' | 'failed';

const STATES: Record<SyncState, MessageState> = {
  pending: 'queued',
  synced: 'sent',
  rejected: 'failed',
};

export function messageStateOf({ syncState }: OutgoingItem): MessageState {
  return STATES[syncState];
}

export function awaitsPhoto({ payload }: OutgoingItem): boolean {
  return payload.photo?.path === null;
}

/**
 * The oldest message that can go. One that waits for its photo holds back those after it in its
 * own conversation, unless it is among those that have held them long enough.
 */
export function nextToSend(
  pending: readonly OutgoingItem[],
  overtakable: ReadonlySet<string>,
): OutgoingItem | undefined {
  const held = new Set<string>();
  for (const item of pending) {
    const { conversationId } = item.payload;
    if (!awaitsPhoto(item) && !held.has(conversationId)) return item;
    if (!overtakable.has(item.id)) held.add(conversationId);
  }
  return undefined;
}
