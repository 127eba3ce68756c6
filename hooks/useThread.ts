import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import type { Conversation } from '@/domain/chat/messages';
import { newestIn, threadRows, type ThreadRow } from '@/domain/chat/thread';
import { useLive } from './useLive';
import { usePaging, type Paging } from './usePaging';

interface ThreadModel {
  conversation: Conversation | undefined;
  /** Newest first. */
  rows: ThreadRow[];
  /** The conversation has newer messages than this phone holds. */
  behind: boolean;
  error: string | null;
  refresh: () => void;
  /** Null at the start of the conversation. */
  older: Paging | null;
}

export function useThread(conversationId: string): ThreadModel {
  const { chat } = useDriver();
  const { activity } = useAppServices().device;
  const focused = useIsFocused();
  const conversation = useLive(chat.conversations, (all) =>
    all?.find(({ id }) => id === conversationId),
  );
  const thread = useLive(chat.threads, (all) => all?.get(conversationId));
  const outgoing = useLive(chat.outgoing);
  const error = useLive(chat.downloadError);
  const older = usePaging(() => chat.loadOlder(conversationId));
  const newest = newestIn(thread);
  const unread = conversation?.unread ?? 0;

  useEffect(() => chat.watch(conversationId), [chat, conversationId]);

  useEffect(() => {
    if (!focused || !newest || unread === 0) return;
    const read = (): void => chat.markRead(conversationId, newest);
    // A thread left open in a pocket has not been read.
    if (activity.isInForeground()) read();
    return activity.onForeground(read);
  }, [activity, chat, conversationId, focused, newest, unread]);

  const written = outgoing.filter(({ payload }) => payload.conversationId === conversationId);
  return {
    conversation,
    rows: conversation ? threadRows(thread, written, conversation.driverId) : [],
    behind: (newest ?? '') < (conversation?.lastMessage?.sentAt ?? ''),
    error,
    refresh: () => void chat.refresh(),
    older: thread?.hasOlder ? older : null,
  };
}
