/**
 * What one socket has been told, and so what it has yet to hear. A notification only says "look
 * again", so any number of them can be lost in an outage and one look makes up for all.
 */
import type { Pool } from 'pg';
import type { ServerFrame } from '@/domain/chat/frames';
import type { Tally } from '@/domain/chat/messages';
import { asDriver } from '@/server/db/asDriver';
import type { Queryable } from '@/server/db/pool';
import { readTallies } from './conversations';
import { readMessages } from './messages';

const UNTOUCHED: Tally = { lastMessageAt: null, unread: 0 };

interface News {
  frames: ServerFrame[];
  /** A page was not enough, so look again. */
  more: boolean;
}

/** Gives what has happened since it was opened or last called. One call at a time. */
export type Feed = () => Promise<News>;

export async function openFeed(pool: Pool, driverId: string): Promise<Feed> {
  const start = await asDriver(pool, driverId, (db) => readTallies(db));
  let told = new Map<string, Tally>(start.map(({ id, ...tally }) => [id, tally]));

  async function look(db: Queryable): Promise<News & { reached: Map<string, Tally> }> {
    const frames: ServerFrame[] = [];
    const reached = new Map(told);
    let more = false;
    for (const { id, ...tally } of await readTallies(db)) {
      const known = told.get(id) ?? UNTOUCHED;
      if (tally.lastMessageAt === known.lastMessageAt && tally.unread === known.unread) continue;

      let previousSentAt = known.lastMessageAt;
      const page = await readMessages(db, id, { after: previousSentAt ?? '-infinity' });
      for (const message of page.messages) {
        frames.push({ type: 'message.new', message, previousSentAt });
        previousSentAt = message.sentAt;
      }
      if (page.more) more = true;
      else frames.push({ type: 'unread.update', conversationId: id, ...tally });
      reached.set(id, { ...tally, lastMessageAt: previousSentAt });
    }
    return { frames, more, reached };
  }

  return async () => {
    const { reached, ...news } = await asDriver(pool, driverId, look, { snapshot: true });
    told = reached;
    return news;
  };
}
