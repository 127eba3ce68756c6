import type { ServerFrame } from '@/domain/chat/frames';
import { hasNewDownload } from '@/domain/work/view';
import { createDownloadLoop } from '@/services/api/downloadLoop';
import { explain } from '@/services/api/errors';
import type { Unsubscribe } from '@/services/device/types';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import type { PhotoService } from '@/services/photos/photoService';
import type { Readable } from '@/services/store';
import type { WorkService } from '@/services/work/workService';
import { openComposer, type Composer } from './composer';
import { createConnection } from './connection';
import { openInbox, type Inbox } from './inbox';
import { createSender } from './sender';
import { createThreads, type Threads } from './threads';

export interface ChatService
  extends
    Lane,
    Pick<Inbox, 'conversations' | 'receipts' | 'markRead'>,
    Pick<Composer, 'outgoing' | 'drafts' | 'setDraft' | 'send' | 'sendDraft'> {
  threads: Threads['byConversation'];
  /** Why the last download failed, or null if it didn't. */
  downloadError: Readable<string | null>;
  /** Resolves once the list and its threads are up to date, or the attempt has failed. */
  refresh(): Promise<void>;
  watch(conversationId: string): Unsubscribe;
  /** Gives what went wrong, in a driver's words, or null. */
  loadOlder(conversationId: string): Promise<string | null>;
}

export async function openChat(
  core: DriverCore,
  work: WorkService,
  photos: PhotoService,
): Promise<ChatService> {
  const { device } = core;
  const inbox = await openInbox(core);
  const composer = await openComposer(core, inbox, photos);
  const threads = createThreads(core, inbox, composer.clearOut);

  let listsWanted = 0;
  const downloads = createDownloadLoop(async () => {
    const wanted = listsWanted;
    if (wanted > 0) await inbox.download();
    listsWanted -= wanted;
    await threads.catchUp();
    return false;
  });

  function refresh(): Promise<void> {
    listsWanted++;
    return downloads.retryNow();
  }

  function onFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') void Promise.all([refresh(), inbox.sendReceipts()]);
    if (frame.type === 'unread.update') inbox.noteTally(frame.conversationId, frame);
    if (frame.type !== 'message.new') return;
    if (!inbox.find(frame.message.conversationId)) return void refresh();
    inbox.noteMessage(frame.message);
    threads.noteMessage(frame.message, frame.previousSentAt);
    void downloads.nudge();
  }

  // In a pocket the app wakes often to report its position, and has no use for a socket then.
  const isWanted = (): boolean =>
    device.activity.isInForeground() || composer.queue.pending().length > 0;
  const connection = createConnection(core, { isWanted, onFrame });
  const sender = createSender(composer.queue, connection);

  /** A contact's conversation is fetched with their run, for a first message written offline. */
  function coverContacts(): void {
    const covered = new Set(inbox.conversations.getState()?.map(({ contactId }) => contactId));
    const stops = [...work.view.getState().stops.values()];
    if (stops.some(({ contact }) => contact && !covered.has(contact.id))) void refresh();
  }

  const subscriptions = [
    work.view.subscribe((view, before) => {
      if (hasNewDownload(view, before)) coverContacts();
    }),
    composer.outgoing.subscribe(() => void Promise.all([connection.nudge(), downloads.nudge()])),
    device.push?.onReceive(() => void refresh()),
  ];
  // Without push, the socket and the list do the same job.
  device.push?.register().catch(() => null);

  return {
    conversations: inbox.conversations,
    receipts: inbox.receipts,
    markRead: inbox.markRead,
    outgoing: composer.outgoing,
    unsynced: composer.unsynced,
    drafts: composer.drafts,
    setDraft: composer.setDraft,
    send: composer.send,
    sendDraft: composer.sendDraft,
    dismiss: composer.dismiss,
    discard: composer.discard,
    threads: threads.byConversation,
    downloadError: downloads.error,
    refresh,
    watch(conversationId) {
      const unwatch = threads.watch(conversationId);
      void downloads.retryNow();
      return unwatch;
    },
    loadOlder: (conversationId) => threads.loadOlder(conversationId).then(() => null, explain),
    async retryNow() {
      // The list does not wait for the socket, which some networks never let through.
      const listed = isWanted() && refresh();
      await Promise.all([
        listed,
        inbox.sendReceipts(),
        connection.retryNow().then(sender.retryNow),
      ]);
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe?.();
      for (const part of [downloads, sender, connection]) part.stop();
      await Promise.all([threads.stop(), inbox.stop(), composer.stop()]);
    },
  };
}
