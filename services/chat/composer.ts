/** What the driver writes: drafts, and the outbox's lane of messages. No network. */
import { createStore } from 'zustand/vanilla';
import { messageBodyField } from '@/domain/chat/messages';
import type { Outgoing, OutgoingItem } from '@/domain/chat/outgoing';
import { invalidInput } from '@/domain/errors';
import { needsAttention, type UnsyncedItem } from '@/domain/unsynced';
import { explain } from '@/services/api/errors';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import { openQueue, type Queue } from '@/services/outbox/queue';
import type { PhotoService } from '@/services/photos/photoService';
import { openSavedStore } from '@/services/storage/savedStore';
import type { Readable } from '@/services/store';
import type { Inbox } from './inbox';
import type { IsFiled } from './threads';

const FAILED_KEPT_MS = 30 * 24 * 60 * 60_000;

const typedBody = messageBodyField.min(1, 'Write a message first.');

type Drafts = Readonly<Record<string, string>>;

export interface Composer extends Omit<Lane, 'retryNow'> {
  queue: Queue<Outgoing>;
  outgoing: Readable<readonly OutgoingItem[]>;
  /** By conversation. */
  drafts: Readable<Drafts>;
  setDraft(conversationId: string, text: string): void;
  /** Gives what went wrong, or null once the message is on disk. It never waits for signal. */
  send(conversationId: string, text: string): Promise<string | null>;
  /** Drops what its thread now holds, and old failures that the driver has read. */
  clearOut(isFiled: IsFiled): Promise<void>;
}

export async function openComposer(
  { database, driverId, cache, clock, device }: DriverCore,
  inbox: Inbox,
  _photos: PhotoService,
): Promise<Composer> {
  const queue = await openQueue<Outgoing>(database, driverId, 'messages');
  const drafts = await openSavedStore<Drafts>(cache, 'messageDrafts', {});

  const describe = ({ id, payload, rejectReason }: OutgoingItem): UnsyncedItem => ({
    id,
    lane: 'messages',
    title: payload.photo ? 'Photo message' : 'Message',
    place: inbox.find(payload.conversationId)?.contact.name ?? 'Messages',
    at: payload.writtenAt,
    rejectReason,
  });
  const listUnsynced = (): readonly UnsyncedItem[] =>
    queue.items.getState().filter(needsAttention).map(describe);
  const unsynced = createStore(listUnsynced);
  queue.items.subscribe(() => unsynced.setState(listUnsynced(), true));

  return {
    queue,
    outgoing: queue.items,
    unsynced,
    drafts,
    setDraft(conversationId, text) {
      const { [conversationId]: _replaced, ...others } = drafts.getState();
      drafts.setState(text ? { ...others, [conversationId]: text } : others, true);
    },
    async send(conversationId, text) {
      const { data: body, error } = typedBody.safeParse(text);
      if (error) return invalidInput(error).message;
      const writtenAt = clock.now().toISOString();
      const payload = { conversationId, body, photo: null, writtenAt, sentAt: null };
      return queue.add([{ id: device.newId(), payload }]).then(() => null, explain);
    },
    clearOut: (isFiled) =>
      queue.remove(({ dismissed, payload: { conversationId, sentAt, writtenAt } }) =>
        sentAt
          ? isFiled(conversationId, sentAt)
          : dismissed && clock.now().getTime() - Date.parse(writtenAt) > FAILED_KEPT_MS,
      ),
    async dismiss(id) {
      const item = queue.items.getState().find((queued) => queued.id === id);
      if (item?.syncState === 'rejected') await queue.update([{ id, dismissed: true }]);
    },
    stop: drafts.close,
    discard: () => queue.remove(({ syncState }) => syncState !== 'synced'),
  };
}
