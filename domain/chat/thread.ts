import { MESSAGE_PAGE_SIZE, type Message, type MessagePage } from './messages';
import { messageStateOf, type MessageState, type OutgoingItem } from './outgoing';

/** An unbroken stretch of one conversation, oldest first. */
export interface Thread {
  messages: readonly Message[];
  hasOlder: boolean;
}

export interface ThreadRow {
  /** It stays the same from writing a message to its being sent. */
  key: string;
  mine: boolean;
  body: string;
  /** Its photo's path on the server, or its id on this phone. */
  photo: string | null;
  at: string;
  state: MessageState;
  failReason: string | null;
}

export function newestIn(thread: Thread | undefined): string | null {
  return thread?.messages.at(-1)?.sentAt ?? null;
}

/** Adds the messages that directly follow `after`, unless that would leave a gap. */
export function withNewer(
  thread: Thread | undefined,
  after: string | null,
  messages: readonly Message[],
): Thread | undefined {
  const newest = newestIn(thread) ?? '';
  const fresh = messages.filter(({ sentAt }) => sentAt > newest);
  if ((after ?? '') > newest || fresh.length === 0) return thread;
  return { messages: [...(thread?.messages ?? []), ...fresh], hasOlder: thread?.hasOlder ?? false };
}

export function withOlder(thread: Thread, before: string, page: MessagePage): Thread {
  if (thread.messages[0]?.sentAt !== before) return thread;
  return { messages: [...page.messages, ...thread.messages], hasOlder: page.more };
}

export function lastPageOf(thread: Thread): Thread {
  if (thread.messages.length <= MESSAGE_PAGE_SIZE) return thread;
  return { messages: thread.messages.slice(-MESSAGE_PAGE_SIZE), hasOlder: true };
}

function savedRow(message: Message, driverId: string): ThreadRow {
  const mine = message.senderId === driverId;
  return {
    key: (mine && message.clientId) || message.id,
    mine,
    body: message.body,
    photo: message.photoPath,
    at: message.sentAt,
    state: 'sent',
    failReason: null,
  };
}

function writtenRow(item: OutgoingItem): ThreadRow {
  const { body, photo, sentAt, writtenAt } = item.payload;
  return {
    key: item.id,
    mine: true,
    body,
    photo: photo && item.id,
    at: sentAt ?? writtenAt,
    state: messageStateOf(item),
    failReason: item.rejectReason,
  };
}

/** Newest first. What is still to be sent will be newer than all the rest, whenever it was written. */
export function threadRows(
  thread: Thread | undefined,
  written: readonly OutgoingItem[],
  driverId: string,
): ThreadRow[] {
  const saved = thread?.messages.map((message) => savedRow(message, driverId)) ?? [];
  const savedKeys = new Set(saved.map(({ key }) => key));
  const isInThread = ({ id, payload: { sentAt } }: OutgoingItem): boolean =>
    sentAt ? sentAt <= (newestIn(thread) ?? '') : savedKeys.has(id);
  const rows = [...saved, ...written.filter((item) => !isInThread(item)).map(writtenRow)];
  const settled = rows.filter(({ state }) => state !== 'queued');
  settled.sort((a, b) => (a.at < b.at ? -1 : Number(a.at > b.at)));
  return [...settled, ...rows.filter(({ state }) => state === 'queued')].reverse();
}
