import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionConfig } from '@/server/db/pool';

const RETRY_MS = 1000;
// A connection that only listens would never find out that its link had died.
const CHECK_MS = 10_000;

interface Hearer {
  /** Something of this driver's has changed. */
  onNews: (driverId: string) => void;
  /** Listening has begun, or begun again. Anybody's news may have gone unheard before now. */
  onListening: () => void;
}

/** Listens on a connection of its own, through any outage, until its result is called. */
export function listenForNews(
  databaseUrl: string,
  logger: Logger,
  { onNews, onListening }: Hearer,
): () => Promise<void> {
  const stopping = new AbortController();
  let client: pg.Client;
  let listening = false;

  async function listenUntilLost(): Promise<never> {
    const lost = new AbortController();
    client = new pg.Client({ ...connectionConfig(databaseUrl), query_timeout: CHECK_MS });
    client.on('error', () => lost.abort());
    client.on('notification', ({ payload = '' }) => onNews(payload));
    await client.connect();
    await client.query('LISTEN driver_news');
    listening = true;
    onListening();
    for (;;) {
      await sleep(CHECK_MS, undefined, { signal: lost.signal });
      await client.query('SELECT');
    }
  }

  // A polite goodbye would wait on a link that may be dead.
  const hangUp = (): void => void client.connection.stream.destroy();

  async function keepListening(): Promise<void> {
    const { signal } = stopping;
    while (!signal.aborted) {
      await listenUntilLost().catch(hangUp);
      if (listening && !signal.aborted) logger.warn('live messages wait for the database');
      listening = false;
      await sleep(RETRY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const stopped = keepListening();
  return () => {
    stopping.abort();
    hangUp();
    return stopped;
  };
}
