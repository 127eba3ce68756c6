import { z } from 'zod';
import { mergeLists, withMessage, withTally, type Receipts } from '@/domain/chat/inbox';
import {
  conversationListSchema,
  tallySchema,
  type Conversation,
  type Message,
  type Tally,
} from '@/domain/chat/messages';
import { isRejection } from '@/services/api/errors';
import type { DriverCore } from '@/services/driverCore';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import { openSavedStore } from '@/services/storage/savedStore';
import type { Readable } from '@/services/store';

export interface Inbox {
  /** Null until the first download. */
  conversations: Readable<readonly Conversation[] | null>;
  receipts: Readable<Receipts>;
  find(conversationId: string): Conversation | undefined;
  download(): Promise<void>;
  noteMessage(message: Message): void;
  noteTally(conversationId: string, tally: Tally): void;
  /** The driver has seen everything up to this `sentAt`. The server is told when it can be. */
  markRead(conversationId: string, upTo: string): void;
  sendReceipts(): Promise<void>;
  stop(): Promise<void>;
}

export async function openInbox({ api, cache }: DriverCore): Promise<Inbox> {
  const [conversations, receipts] = await Promise.all([
    openSavedStore<readonly Conversation[] | null>(cache, 'conversations', null),
    openSavedStore<Receipts>(cache, 'readReceipts', {}),
  ]);
  const find: Inbox['find'] = (id) => conversations.getState()?.find((known) => known.id === id);

  function change(id: string, revise: (known: Conversation) => Conversation): void {
    const known = find(id);
    const revised = known && revise(known);
    if (!revised || revised === known) return;
    const all = conversations.getState() ?? [];
    conversations.setState(
      all.map((other) => (other === known ? revised : other)),
      true,
    );
  }
  const noteTally: Inbox['noteTally'] = (id, tally) =>
    change(id, (known) => withTally(known, tally));

  const reporting = createRetryLoop(async () => {
    const [first] = Object.entries(receipts.getState());
    if (!first) return false;
    const [id, upTo] = first;
    try {
      const request = { method: 'POST', url: `/conversations/${id}/read`, data: { upTo } };
      noteTally(id, await api.send(request, tallySchema.extend({ conversationId: z.literal(id) })));
    } catch (error) {
      if (!isRejection(error)) throw error;
    }
    const { [id]: latest, ...others } = receipts.getState();
    if (latest === upTo) receipts.setState(others, true);
    return true;
  });

  return {
    conversations,
    receipts,
    find,
    noteTally,
    noteMessage: (message) =>
      change(message.conversationId, (known) => withMessage(known, message)),
    async download() {
      const answer = await api.send({ url: '/conversations' }, conversationListSchema);
      conversations.setState((known) => mergeLists(known ?? [], answer.conversations), true);
    },
    markRead(id, upTo) {
      if (!find(id)?.unread || upTo <= (receipts.getState()[id] ?? '')) return;
      receipts.setState({ [id]: upTo });
      void reporting.nudge();
    },
    sendReceipts: reporting.retryNow,
    async stop() {
      reporting.stop();
      await Promise.all([conversations.close(), receipts.close()]);
    },
  };
}
