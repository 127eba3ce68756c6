import { messageBodyField } from '@/domain/chat/messages';
import type { Queryable } from '@/server/db/pool';
import { findDriver } from './directory';
import { OperatorError, quoted } from './errors';
import { nameKey } from './names';

export interface DriverMessage {
  sentAt: string;
  contact: string;
  /** Null in a conversation with the dairy. */
  venue: string | null;
  fromDriver: boolean;
  body: string;
  photoPath: string | null;
}

interface Counterpart {
  conversationId: string;
  contactId: string;
  contact: string;
  venue: string | null;
}

const CONVERSATIONS = `
  conversations t JOIN contacts c ON c.id = t.contact_id LEFT JOIN venues v ON v.id = c.venue_id`;

/** All of a driver's messages or only the latest, oldest first. */
export async function readMessages(
  db: Queryable,
  driverEmail: string,
  { last }: { last?: number } = {},
): Promise<DriverMessage[]> {
  const driver = await findDriver(db, driverEmail);
  const { rows } = await db.query<DriverMessage>(
    `SELECT m.sent_at AS "sentAt", c.name AS contact, v.name AS venue,
       m.sender_id = t.driver_id AS "fromDriver", m.body, m.photo_path AS "photoPath"
     FROM ${CONVERSATIONS} JOIN messages m ON m.conversation_id = t.id
     WHERE t.driver_id = $1 ORDER BY m.sent_at DESC LIMIT $2`,
    [driver.id, last],
  );
  return rows.reverse();
}

/** Writes as the dairy's contact or as a venue's, and answers with that contact's name. */
export async function replyToDriver(
  db: Queryable,
  driverEmail: string,
  text: string,
  { venue = '' }: { venue?: string } = {},
): Promise<string> {
  const { data: body, error } = messageBodyField.safeParse(text);
  if (!body) throw new OperatorError(error?.issues[0]?.message ?? 'The message is empty.');

  const driver = await findDriver(db, driverEmail);
  // Of several contacts, the one whom the driver spoke with last answers.
  const { rows } = await db.query<Counterpart>(
    `SELECT t.id AS "conversationId", c.id AS "contactId", c.name AS contact, v.name AS venue
     FROM ${CONVERSATIONS} WHERE t.driver_id = $1 AND t.dairy_id = $2
     ORDER BY t.last_message_at DESC NULLS LAST, c.name`,
    [driver.id, driver.dairyId],
  );
  const sender = rows.find((row) => nameKey(row.venue ?? '') === nameKey(venue));
  if (!sender) {
    const where = venue ? `a venue called ${quoted(venue)} on their runs` : 'a dairy';
    throw new OperatorError(`${driver.name} has no contact at ${where}.`);
  }
  await db.query('INSERT INTO messages (conversation_id, sender_id, body) VALUES ($1, $2, $3)', [
    sender.conversationId,
    sender.contactId,
    body,
  ]);
  return sender.contact;
}
