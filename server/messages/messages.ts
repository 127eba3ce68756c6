import type { SendFrame } from '@/domain/chat/frames';
import {
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessagePage,
  type MessageQuery,
} from '@/domain/chat/messages';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';
import { ApiError } from '@/server/http/apiError';
import { isOwnChatPhoto } from '@/server/photos/rows';
import { lockConversation } from './conversations';

const MESSAGE_COLUMNS = `id, conversation_id AS "conversationId", sender_id AS "senderId",
  client_id AS "clientId", body, photo_path AS "photoPath", sent_at AS "sentAt"`;

const readAfter = statement<Message>(`
  SELECT ${MESSAGE_COLUMNS} FROM messages WHERE conversation_id = $1 AND sent_at > $2
  ORDER BY sent_at LIMIT ${MESSAGE_PAGE_SIZE + 1}`);

const readBefore = statement<Message>(`
  SELECT ${MESSAGE_COLUMNS} FROM messages WHERE conversation_id = $1 AND sent_at < $2
  ORDER BY sent_at DESC LIMIT ${MESSAGE_PAGE_SIZE + 1}`);

const readSentBefore = statement<Message>(
  `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE sender_id = $1 AND client_id = $2`,
);

const insert = statement<Pick<Message, 'sentAt'>>(`
  INSERT INTO messages (conversation_id, sender_id, client_id, body, photo_path)
  VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (sender_id, client_id) DO NOTHING RETURNING sent_at AS "sentAt"`);

export async function readMessages(
  db: Queryable,
  conversationId: string,
  { after, before = 'infinity' }: MessageQuery,
): Promise<MessagePage> {
  const found = await (after
    ? readAfter(db, conversationId, after)
    : readBefore(db, conversationId, before));
  const page = found.slice(0, MESSAGE_PAGE_SIZE);
  return { messages: after ? page : page.reverse(), more: found.length > page.length };
}

/** Gives the message's time, which for a repeat is the time that it got at first. */
export async function saveMessage(
  db: Queryable,
  driverId: string,
  { conversationId, clientId, body, photoPath = null }: SendFrame,
): Promise<string> {
  await lockConversation(db, conversationId);
  const [earlier] = await readSentBefore(db, driverId, clientId);
  const isRepeat =
    earlier?.conversationId === conversationId &&
    earlier.body === body &&
    earlier.photoPath === photoPath;
  if (isRepeat) return earlier.sentAt;

  if (photoPath && !(await isOwnChatPhoto(db, conversationId, photoPath))) {
    throw new ApiError('unknown_photo');
  }
  const [saved] = await insert(db, conversationId, driverId, clientId, body, photoPath);
  if (!saved) throw new ApiError('id_reused');
  return saved.sentAt;
}
