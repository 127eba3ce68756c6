import { awaitsPhoto, nextToSend, type Outgoing, type OutgoingItem } from '@/domain/chat/outgoing';
import { isRejection } from '@/services/api/errors';
import type { Queue, QueuePatch } from '@/services/outbox/queue';
import { createRetryLoop, type RetryLoop } from '@/services/outbox/retryLoop';
import type { Connection } from './connection';
import type { ChatSocket } from './socket';

// On a fair link a photo goes up in this time, and the order is kept. On a bad one it can take
// minutes, which "the gate is locked, what's the code?" does not have.
const PHOTO_PATIENCE_MS = 15_000;

async function sendOne(
  socket: ChatSocket,
  { id, payload }: OutgoingItem,
): Promise<QueuePatch<Outgoing>> {
  const { conversationId, body, photo } = payload;
  try {
    const message = { conversationId, body, photoPath: photo?.path, clientId: id };
    const sentAt = await socket.send({ type: 'message.send', ...message });
    return { id, syncState: 'synced', payload: { ...payload, sentAt } };
  } catch (error) {
    if (!isRejection(error)) throw error;
    return { id, syncState: 'rejected', rejectReason: error.message };
  }
}

/** Sends the queue over the socket, one message at a time, whenever there is both. */
export function createSender(queue: Queue<Outgoing>, { live }: Connection): RetryLoop {
  let overtakable = new Set<string>();
  let patience: ReturnType<typeof setTimeout> | undefined;

  // It starts once there is a socket, and runs on through drops, which a bad link has plenty of.
  function timePhotos(): void {
    const slow = queue.pending().flatMap((item) => (awaitsPhoto(item) ? item.id : []));
    if (slow.every((id) => overtakable.has(id))) return;
    patience ??= setTimeout(() => {
      patience = undefined;
      overtakable = new Set(slow);
      void sending.nudge();
    }, PHOTO_PATIENCE_MS);
  }

  const sending = createRetryLoop(async () => {
    const socket = live.getState();
    if (!socket) return false;
    timePhotos();
    const next = nextToSend(queue.pending(), overtakable);
    if (next) await queue.update([await sendOne(socket, next)]);
    return next !== undefined;
  });

  queue.items.subscribe(() => void sending.nudge());
  live.subscribe(() => void sending.retryNow());
  return {
    ...sending,
    stop() {
      sending.stop();
      clearTimeout(patience);
    },
  };
}
