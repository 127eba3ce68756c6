import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import { inboxRows, searchInbox, type InboxRow } from '@/domain/chat/inbox';
import { useLive } from './useLive';

// About two screens of contacts.
const SEARCH_FROM = 10;

interface InboxModel {
  /** Null until the first download. */
  rows: InboxRow[] | null;
  drafts: Readonly<Record<string, string>>;
  error: string | null;
  searchable: boolean;
  query: string;
  setQuery: (query: string) => void;
  refresh: () => Promise<void>;
}

export function useInbox(): InboxModel {
  const { chat } = useDriver();
  const conversations = useLive(chat.conversations);
  const outgoing = useLive(chat.outgoing);
  const receipts = useLive(chat.receipts);
  const drafts = useLive(chat.drafts);
  const error = useLive(chat.downloadError);
  const [query, setQuery] = useState('');

  const all = conversations && inboxRows(conversations, outgoing, receipts);
  return {
    rows: all && searchInbox(all, query),
    drafts,
    error,
    searchable: query !== '' || (all?.length ?? 0) >= SEARCH_FROM,
    query,
    setQuery,
    refresh: chat.refresh,
  };
}
