import { useStore } from 'zustand';
import { useDriver } from '@/contexts/DriverContext';
import { unreadIn } from '@/domain/chat/inbox';

export function useUnreadCount(): number {
  const { chat } = useDriver();
  const receipts = useStore(chat.receipts);
  return useStore(
    chat.conversations,
    (all) => all?.reduce((total, conversation) => total + unreadIn(conversation, receipts), 0) ?? 0,
  );
}
