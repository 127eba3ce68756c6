/** The last page of each of the latest conversations, kept for reading with no signal. */
import { lastPageOf, type Thread } from '@/domain/chat/thread';
import type { Cache } from '@/services/storage/cache';

const INDEX_KEY = 'threads';
const keyOf = (conversationId: string): string => `thread:${conversationId}`;

export type ThreadMap = ReadonlyMap<string, Thread>;

interface ThreadCache {
  /** Call this first. */
  read(): Promise<ThreadMap>;
  /** Writes those that have changed, and deletes those that are left out. */
  write(threads: ThreadMap): Promise<void>;
}

export function createThreadCache(cache: Cache): ThreadCache {
  const saved = new Map<string, Thread>();
  return {
    async read() {
      for (const id of (await cache.read<string[]>(INDEX_KEY)) ?? []) {
        const thread = await cache.read<Thread>(keyOf(id));
        if (thread) saved.set(id, thread);
      }
      return new Map(saved);
    },
    // In this order, a kill at any point leaves no thread that the index does not name.
    async write(threads) {
      for (const id of [...saved.keys()].filter((id) => !threads.has(id))) {
        await cache.remove(keyOf(id));
        saved.delete(id);
      }
      const ids = [...threads.keys()];
      if (ids.some((id) => !saved.has(id))) await cache.write(INDEX_KEY, ids);
      for (const [id, thread] of threads) {
        if (saved.get(id) !== thread) await cache.write(keyOf(id), lastPageOf(thread));
        saved.set(id, thread);
      }
    },
  };
}
