/** The conversation list. News reaches it by socket and by request, in any order. */
import type { Conversation, Message, Tally } from './messages';
import { messageStateOf, type MessageState, type OutgoingItem } from './outgoing';

/** For each conversation, the last message that the driver has read and the server not been told. */
export type Receipts = Readonly<Record<string, string>>;

export interface InboxRow {
  conversation: Conversation;
  unread: number;
  last: { body: string; at: string; mine: boolean; state: MessageState } | null;
}

/** Between two messages the count can only fall, so of two tallies the later is always known. */
export function withTally(
  conversation: Conversation,
  { lastMessageAt, unread }: Tally,
): Conversation {
  const isLater =
    lastMessageAt === conversation.lastMessageAt
      ? unread < conversation.unread
      : (lastMessageAt ?? '') > (conversation.lastMessageAt ?? '');
  return isLater ? { ...conversation, lastMessageAt, unread } : conversation;
}

export function withMessage(
  conversation: Conversation,
  { senderId, body, sentAt }: Pick<Message, 'senderId' | 'body' | 'sentAt'>,
): Conversation {
  const isLater = sentAt > (conversation.lastMessage?.sentAt ?? '');
  return isLater ? { ...conversation, lastMessage: { senderId, body, sentAt } } : conversation;
}

/** The fetched list, with whatever the socket has told since the server read it. */
export function mergeLists(
  known: readonly Conversation[],
  fetched: Conversation[],
): Conversation[] {
  const knownById = new Map(known.map((conversation) => [conversation.id, conversation]));
  return fetched.map((fresh) => {
    const held = knownById.get(fresh.id);
    return held?.lastMessage ? withMessage(withTally(fresh, held), held.lastMessage) : fresh;
  });
}

export function unreadIn({ id, lastMessageAt, unread }: Conversation, receipts: Receipts): number {
  return (receipts[id] ?? '') >= (lastMessageAt ?? '') ? 0 : unread;
}

function savedLast({ lastMessage, driverId }: Conversation): InboxRow['last'] {
  if (!lastMessage) return null;
  const { body, sentAt, senderId } = lastMessage;
  return { body, at: sentAt, mine: senderId === driverId, state: 'sent' };
}

function lastOf(conversation: Conversation, written?: OutgoingItem): InboxRow['last'] {
  const saved = savedLast(conversation);
  if (!written) return saved;
  const at = written.payload.sentAt ?? written.payload.writtenAt;
  const state = messageStateOf(written);
  if (saved && state !== 'queued' && saved.at >= at) return saved;
  return { body: written.payload.body, at, mine: true, state };
}

/** The dairy team first, then the latest first. The silent ones keep the server's order, by name. */
export function inboxRows(
  conversations: readonly Conversation[],
  outgoing: readonly OutgoingItem[],
  receipts: Receipts,
): InboxRow[] {
  const lastWritten = new Map(outgoing.map((item) => [item.payload.conversationId, item]));
  const rank = ({ conversation }: InboxRow): number =>
    conversation.contact.role === 'dairy' ? 0 : 1;
  const time = ({ last }: InboxRow): number => (last ? Date.parse(last.at) : 0);
  return conversations
    .map((conversation) => ({
      conversation,
      unread: unreadIn(conversation, receipts),
      last: lastOf(conversation, lastWritten.get(conversation.id)),
    }))
    .sort((a, b) => rank(a) - rank(b) || time(b) - time(a));
}

/** Where the contact works, as a line beneath their name. */
export function workplaceOf({ venueName }: Conversation): string {
  return venueName ?? 'Dairy team';
}

/** So that "cafe obrien" finds "Café O’Brien". */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

export function searchInbox(rows: InboxRow[], query: string): InboxRow[] {
  const words = plain(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(({ conversation }) => {
    const names = plain(`${conversation.contact.name} ${workplaceOf(conversation)}`);
    return words.every((word) => names.includes(word));
  });
}
