import type { Conversation, Tally } from '@/domain/chat/messages';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';
import { ApiError } from '@/server/http/apiError';

const PREVIEW_LENGTH = 120;

type ConversationRow = Omit<Conversation, 'lastMessage'> & {
  preview: { senderId: string; body: string } | null;
};

const readListed = statement<ConversationRow>(`
  SELECT c.id, c.dairy_id AS "dairyId", driver_id AS "driverId", contact_id AS "contactId",
    last_message_at AS "lastMessageAt", unread,
    json_build_object('name', p.name, 'role', p.role, 'avatarUrl', p.avatar_url) AS contact,
    (SELECT name FROM venues WHERE id = p.venue_id) AS "venueName",
    (SELECT json_build_object('senderId', sender_id, 'body', left(body, ${PREVIEW_LENGTH}))
     FROM messages WHERE conversation_id = c.id AND sent_at = c.last_message_at) AS preview
  FROM conversations c JOIN contacts p ON p.id = c.contact_id
  ORDER BY last_message_at DESC NULLS LAST, p.role, p.name, c.id`);

export const readTallies = statement<Tally & { id: string }>(`
  SELECT id, last_message_at AS "lastMessageAt", unread
  FROM conversations WHERE last_message_at IS NOT NULL`);

const find = statement('SELECT FROM conversations WHERE id = $1');
const lock = statement('SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE');

// It only ever falls, so a receipt that arrives late or twice does no harm.
const recount = statement<Tally>(`
  UPDATE conversations SET unread = least(unread, (
    SELECT count(*) FROM messages
    WHERE conversation_id = $1 AND sent_at > $2 AND sender_id <> conversations.driver_id))
  WHERE id = $1 RETURNING last_message_at AS "lastMessageAt", unread`);

export async function listConversations(db: Queryable): Promise<Conversation[]> {
  return (await readListed(db)).map(({ preview, ...conversation }) => {
    const sentAt = conversation.lastMessageAt;
    return { ...conversation, lastMessage: preview && sentAt ? { ...preview, sentAt } : null };
  });
}

export async function isOwnConversation(db: Queryable, id: string): Promise<boolean> {
  return (await find(db, id)).length > 0;
}

/** No message joins the conversation from now until the transaction ends. */
export async function lockConversation(db: Queryable, id: string): Promise<void> {
  if ((await lock(db, id)).length === 0) throw new ApiError('unknown_conversation');
}

export async function markRead(db: Queryable, id: string, upTo: string): Promise<Tally> {
  await lockConversation(db, id);
  const [tally] = await recount(db, id, upTo);
  return tally!;
}
