import dayjs from 'dayjs';
import type { Pool } from 'pg';
import { findDriver } from '@/server/operator/directory';
import { replyToDriver } from '@/server/operator/messages';
import { TESS } from './cast';

const DAY = 24 * 60;
const DISPATCH = TESS.dairy.contact;

// prettier-ignore
const ALREADY_READ: [minutesAgo: number, contact: string, from: 'Tess' | 'them', body: string][] = [
  [3 * DAY,      'Joel',   'them', 'Our loading zone is down to half an hour, so come early if you can.'],
  [3 * DAY - 9,  'Joel',   'Tess', 'No worries. You’re second on my run.'],
  [2 * DAY + 12, DISPATCH, 'Tess', 'The tail lift is sticking again.'],
  [2 * DAY,      DISPATCH, 'them', 'Thanks Tess. The workshop will look at it on your day off.'],
  [55,           'Mina',   'them', 'The side door is open and the empties are by the cool room.'],
];

export async function seedMessages(pool: Pool, now: Date): Promise<void> {
  const { id } = await findDriver(pool, TESS.email);
  // The operator can neither backdate a message nor write as a driver.
  for (const [minutesAgo, contact, from, body] of ALREADY_READ) {
    await pool.query(
      `INSERT INTO messages (conversation_id, sender_id, body, sent_at)
       SELECT conversations.id, CASE WHEN $3 THEN driver_id ELSE contact_id END, $4, $5
       FROM conversations JOIN contacts ON contacts.id = contact_id
       WHERE driver_id = $1 AND name = $2`,
      [id, contact, from === 'Tess', body, dayjs(now).subtract(minutesAgo, 'minute').toDate()],
    );
  }
  await pool.query('UPDATE conversations SET unread = 0');
  await replyToDriver(pool, TESS.email, 'Tail lift is fixed and your van is loaded. Drive safe.');
}
