import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import { useLive } from './useLive';

interface SendBoxModel {
  text: string;
  error: string | null;
  change: (text: string) => void;
  send: () => void;
}

export function useSendBox(conversationId: string): SendBoxModel {
  const { chat } = useDriver();
  const text = useLive(chat.drafts, (drafts) => drafts[conversationId] ?? '');
  const [error, setError] = useState<string | null>(null);
  return {
    text,
    error,
    change(typed) {
      chat.setDraft(conversationId, typed);
      setError(null);
    },
    send: () => void chat.sendDraft(conversationId).then(setError),
  };
}
