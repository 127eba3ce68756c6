/** The messages on this phone. Only a thread that is on screen holds more than one page. */
import { createStore } from 'zustand/vanilla';
import {
  messagePageSchema,
  type Message,
  type MessagePage,
  type MessageQuery,
} from '@/domain/chat/messages';
import { lastPageOf, newestIn, withNewer, withOlder, type Thread } from '@/domain/chat/thread';
import type { Unsubscribe } from '@/services/device/types';
import type { DriverCore } from '@/services/driverCore';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import type { Readable } from '@/services/store';
import type { Inbox } from './inbox';
import { createThreadCache, type ThreadMap } from './threadCache';

export const KEPT_THREADS_MAX = 30;

export interface Threads {
  /** Null until those on disk are read, which a launch does not wait for. */
  byConversation: Readable<ThreadMap | null>;
  /** Keeps a thread up to date and whole for as long as it is on screen. */
  watch(conversationId: string): Unsubscribe;
  noteMessage(message: Message, previousSentAt: string | null): void;
  /** Fetches what the inbox knows of and the threads lack. */
  catchUp(): Promise<void>;
  loadOlder(conversationId: string): Promise<void>;
  stop(): Promise<void>;
}

/** Whether the outbox can let go of a message that was sent, without its going from view. */
export type IsFiled = (conversationId: string, sentAt: string) => boolean;

export function createThreads(
  { api, cache }: DriverCore,
  inbox: Inbox,
  afterSaving: (isFiled: IsFiled) => Promise<void>,
): Threads {
  const disk = createThreadCache(cache);
  const byConversation = createStore<ThreadMap | null>(() => null);
  const watched: string[] = [];
  const threadOf = (id: string): Thread | undefined => byConversation.getState()?.get(id);

  let reading: Promise<void> | undefined;
  const readDisk = (): Promise<void> =>
    (reading ??= disk
      .read()
      // The server has it all.
      .catch((): ThreadMap => new Map())
      .then((threads) => byConversation.setState(threads, true)));

  function latestIds(): string[] {
    return (inbox.conversations.getState() ?? [])
      .flatMap(({ id, lastMessage: last }) => (last ? { id, at: Date.parse(last.sentAt) } : []))
      .sort((a, b) => b.at - a.at)
      .slice(0, KEPT_THREADS_MAX)
      .map(({ id }) => id);
  }

  function only(ids: string[]): ThreadMap {
    return new Map([...(byConversation.getState() ?? [])].filter(([id]) => ids.includes(id)));
  }

  const saving = createRetryLoop(async () => {
    if (!byConversation.getState()) return false;
    const keptIds = latestIds();
    const kept = only(keptIds);
    const listed = new Map(inbox.conversations.getState()?.map((known) => [known.id, known]));
    await disk.write(kept);
    await afterSaving((id, sentAt) => {
      const last = keptIds.includes(id)
        ? kept.get(id)?.messages.at(-1)
        : listed.get(id)?.lastMessage;
      return !listed.has(id) || (last?.sentAt ?? '') >= sentAt;
    });
    return false;
  });

  function put(id: string, thread: Thread | undefined): void {
    if (!thread || thread === threadOf(id)) return;
    const held = new Map(only([...watched, ...latestIds()]));
    byConversation.setState(held.set(id, watched.includes(id) ? thread : lastPageOf(thread)), true);
    void saving.nudge();
  }

  const fetchPage = (id: string, params: MessageQuery): Promise<MessagePage> =>
    api.send({ url: `/conversations/${id}/messages`, params }, messagePageSchema);

  async function fetchNewer(id: string): Promise<void> {
    const after = newestIn(threadOf(id));
    if ((after ?? '') >= (inbox.find(id)?.lastMessage?.sentAt ?? '')) return;
    const missed = after ? await fetchPage(id, { after }) : null;
    if (missed && !missed.more) return put(id, withNewer(threadOf(id), after, missed.messages));
    // More than a page behind, it starts again from the newest. The rest come by scrolling back.
    const { messages, more } = await fetchPage(id, {});
    put(id, { messages, hasOlder: more });
  }

  return {
    byConversation,
    watch(id) {
      watched.push(id);
      void readDisk();
      return () => {
        watched.splice(watched.indexOf(id), 1);
        const thread = threadOf(id);
        if (thread && !watched.includes(id)) put(id, lastPageOf(thread));
      };
    },
    noteMessage(message, previousSentAt) {
      const id = message.conversationId;
      if (byConversation.getState()) put(id, withNewer(threadOf(id), previousSentAt, [message]));
    },
    async catchUp() {
      await readDisk();
      for (const id of new Set([...watched, ...latestIds()])) await fetchNewer(id);
      await saving.nudge();
    },
    async loadOlder(id) {
      const before = threadOf(id)?.messages[0]?.sentAt;
      if (!before) return;
      const page = await fetchPage(id, { before });
      const thread = threadOf(id);
      put(id, thread && withOlder(thread, before, page));
    },
    stop: () => saving.retryNow().then(saving.stop),
  };
}
