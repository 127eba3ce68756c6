import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { Queryable } from '@/server/db/pool';

export async function conversationOf(db: Queryable, driver: { id: string }, contactId: string) {
  const { rows } = await db.query(
    'SELECT id FROM conversations WHERE driver_id = $1 AND contact_id = $2',
    [driver.id, contactId],
  );
  return rows[0].id as string;
}

/** As the contact, in the way that the platform's other apps do. */
export async function reply(db: Queryable, conversationId: string, ...bodies: string[]) {
  await db.query(
    `INSERT INTO messages (conversation_id, sender_id, body)
     SELECT id, contact_id, unnest($2::text[]) FROM conversations WHERE id = $1`,
    [conversationId, bodies],
  );
}

/** Oldest first. A photo reads "photo". */
export async function savedBodies(db: Queryable, conversationId: string) {
  const { rows } = await db.query(
    'SELECT body FROM messages WHERE conversation_id = $1 ORDER BY sent_at',
    [conversationId],
  );
  return rows.map(({ body }) => body || 'photo') as string[];
}

export const numbered = (count: number, word = 'Note') =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

/** A socket with no phone behind it. */
export async function openSocket(server: { url: string }, token: string) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws?token=${token}`);
  const frames: any[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const ofType = (...types: string[]) => frames.filter(({ type }) => types.includes(type));
  const answers = () => ofType('message.ack', 'error', 'pong');
  let asked = 0;

  /** Sends text or bytes as they are and anything else as JSON, and gives the answer. */
  async function ask(frame: unknown) {
    const turn = asked++;
    const raw = typeof frame === 'string' || frame instanceof Buffer;
    socket.send(raw ? frame : JSON.stringify(frame));
    while (!answers()[turn]) await once(socket, 'message');
    return answers()[turn];
  }

  return {
    socket: socket.setMaxListeners(0),
    frames,
    closed,
    ofType,
    ask,
    heard: () => ofType('message.new').map(({ message }) => message.body),
    say: (conversationId: string, body: string, more = {}) =>
      ask({ type: 'message.send', conversationId, body, clientId: randomUUID(), ...more }),
  };
}
