/**
 * Makes one message of each photo taken for a conversation, and keeps it in step with that photo.
 * It works from what is stored, at launch too, so a kill between the two writes can't part them.
 */
import { awaitsPhoto, type Outgoing, type OutgoingItem } from '@/domain/chat/outgoing';
import type { PhotoView } from '@/domain/photos/view';
import type { Unsubscribe } from '@/services/device/types';
import type { Queue, QueuePatch } from '@/services/outbox/queue';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import type { PhotoService } from '@/services/photos/photoService';

function messageFor({ id, target, takenAt }: PhotoView): Pick<OutgoingItem, 'id' | 'payload'> | [] {
  if (target.kind !== 'chat') return [];
  const { conversationId } = target;
  return {
    id,
    payload: { conversationId, body: '', photo: { path: null }, writtenAt: takenAt, sentAt: null },
  };
}

function patchFor(item: OutgoingItem, photo: PhotoView | undefined): QueuePatch<Outgoing> | [] {
  if (!photo) return [];
  // The driver can have a rejected photo tried again, which gives its message another chance.
  const syncState = photo.state === 'rejected' ? 'rejected' : 'pending';
  if (syncState === item.syncState && !photo.storagePath) return [];
  return {
    id: item.id,
    syncState,
    rejectReason: syncState === 'rejected' ? photo.problem : null,
    dismissed: false,
    payload: { ...item.payload, photo: { path: photo.storagePath } },
  };
}

export async function followPhotos(
  photos: PhotoService,
  queue: Queue<Outgoing>,
): Promise<Unsubscribe> {
  const following = createRetryLoop(async () => {
    const photoOf = new Map(photos.all.getState().map((photo) => [photo.id, photo]));
    const queued = new Set(queue.items.getState().map(({ id }) => id));
    await queue.add([...photoOf.values()].filter(({ id }) => !queued.has(id)).flatMap(messageFor));

    const waiting = queue.items.getState().filter(awaitsPhoto);
    await queue.update(waiting.flatMap((item) => patchFor(item, photoOf.get(item.id))));
    await queue.remove((item) => awaitsPhoto(item) && !photoOf.has(item.id));
    return false;
  });
  const unsubscribe = photos.all.subscribe(() => void following.nudge());
  await following.nudge();
  return () => {
    unsubscribe();
    following.stop();
  };
}
