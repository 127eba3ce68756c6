/** What the driver writes: drafts, and the outbox's lane of messages. No network. */
import { messageBodyField } from '@/domain/chat/messages';
import type { Outgoing, OutgoingItem } from '@/domain/chat/outgoing';
import { invalidInput } from '@/domain/errors';
import { needsAttention, unsyncedAmong, type UnsyncedItem } from '@/domain/unsynced';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import { openQueue, type Queue } from '@/services/outbox/queue';
import type { PhotoService } from '@/services/photos/photoService';
import { notSaved } from '@/services/storage/faults';
import { openSavedStore } from '@/services/storage/savedStore';
import { derive, type Readable } from '@/services/store';
import type { Inbox } from './inbox';
import { followPhotos } from './photoMessages';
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
  /** The same for the draft, which is put back if it can't be sent. */
  sendDraft(conversationId: string): Promise<string | null>;
  /** Drops what its thread now holds, and old failures that the driver has read. */
  clearOut(isFiled: IsFiled): Promise<void>;
}

export async function openComposer(
  { database, driverId, cache, clock, device }: DriverCore,
  inbox: Inbox,
  photos: PhotoService,
): Promise<Composer> {
  const queue = await openQueue<Outgoing>(database, driverId, 'messages');
  const drafts = await openSavedStore<Drafts>(cache, 'messageDrafts', {});
  const stopFollowing = await followPhotos(photos, queue);

  const describe = ({ id, payload, rejectReason }: OutgoingItem): UnsyncedItem => ({
    id,
    lane: 'messages',
    title: payload.photo ? 'Photo message' : 'Message',
    place: inbox.find(payload.conversationId)?.contact.name ?? 'Messages',
    at: payload.writtenAt,
    rejectReason,
  });
  const unsynced = derive([queue.items], () =>
    queue.items.getState().filter(needsAttention).map(describe),
  );

  const draftOf = (conversationId: string): string => drafts.getState()[conversationId] ?? '';

  function setDraft(conversationId: string, text: string): void {
    const { [conversationId]: _replaced, ...others } = drafts.getState();
    drafts.setState(text ? { ...others, [conversationId]: text } : others, true);
  }

  async function send(conversationId: string, text: string): Promise<string | null> {
    const { data: body, error } = typedBody.safeParse(text);
    if (error) return invalidInput(error).message;
    const writtenAt = clock.now().toISOString();
    const payload = { conversationId, body, photo: null, writtenAt, sentAt: null };
    return queue.add([{ id: device.newId(), payload }]).then(
      () => null,
      (failure) => notSaved(failure).message,
    );
  }

  // Dropping such a message would have its photo make another.
  const hasPhotoHere = ({ id }: OutgoingItem): boolean =>
    photos.all.getState().some((photo) => photo.id === id);

  function isSpent({ dismissed, payload }: OutgoingItem, isFiled: IsFiled): boolean {
    if (payload.sentAt) return isFiled(payload.conversationId, payload.sentAt);
    return dismissed && clock.now().getTime() - Date.parse(payload.writtenAt) > FAILED_KEPT_MS;
  }

  return {
    queue,
    outgoing: queue.items,
    unsynced,
    drafts,
    setDraft,
    send,
    async sendDraft(conversationId) {
      const text = draftOf(conversationId);
      if (!text) return null;
      // At once, so that a second tap finds nothing to send and the next words start afresh.
      setDraft(conversationId, '');
      const problem = await send(conversationId, text);
      if (problem) setDraft(conversationId, text + draftOf(conversationId));
      return problem;
    },
    clearOut: (isFiled) => queue.remove((item) => isSpent(item, isFiled) && !hasPhotoHere(item)),
    async dismiss(ids) {
      await Promise.all([queue.dismiss(ids), photos.dismiss(ids)]);
    },
    stop() {
      stopFollowing();
      return drafts.close();
    },
    async discard(ids) {
      const unsent = queue.items.getState().filter(unsyncedAmong(ids));
      await photos.release(new Set(unsent.map(({ id }) => id)));
      await queue.remove(unsyncedAmong(ids));
    },
  };
}
