import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pino, type Logger } from 'pino';
import { createApp, type App } from './app';
import { createAccessTokens } from './auth/accessTokens';
import { openPool } from './db/pool';
import { requireMigrated } from './migrate';
import { SetupError, type Settings } from './settings';

// PostgreSQL must give up before we do. It would not notice that we had gone, and each retry
// behind another app's lock would leave one more session waiting, until it had none to spare.
// These are set after connecting, since a pooler refuses them as start-up parameters.
const SESSION_LIMITS = `SET lock_timeout = '5s'; SET statement_timeout = '15s';
  SET idle_in_transaction_session_timeout = '20s'`;
// For a link that dies in silence.
const QUERY_TIMEOUT_MS = 20_000;
const SHUTDOWN_GRACE_MS = 8000;
// Longer than a proxy keeps an idle connection, or it would send requests down closing ones.
const KEEP_ALIVE_MS = 125_000;

export interface RunningServer {
  port: number;
  /** Takes no more requests, gives those under way `graceMs` to finish, and lets go of all else. */
  close: (graceMs?: number) => Promise<void>;
}

export async function startServer(
  settings: Settings,
  logger: Logger = pino({ level: settings.logLevel }),
): Promise<RunningServer> {
  const pool = openPool(settings.databaseUrl, {
    max: settings.poolSize,
    // A new connection has to prepare its statements again.
    idleTimeoutMillis: 300_000,
    query_timeout: QUERY_TIMEOUT_MS,
    onConnect: (db) => db.query(SESSION_LIMITS),
  });
  pool.on('error', ({ message }) => logger.warn({ reason: message }, 'database connection lost'));

  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  const tokens = createAccessTokens(settings.tokenSecret);
  let app: App | undefined;
  const close = async (graceMs = SHUTDOWN_GRACE_MS) => {
    await Promise.all([drain(httpServer, graceMs), app?.close()]);
    await pool.end();
  };

  try {
    await requireMigrated(pool);
    app = await createApp({ pool, settings, logger, tokens, httpServer });
    httpServer.on('request', app.handler).listen(settings.port, settings.host);
    await once(httpServer, 'listening').catch(({ message }: Error) => {
      throw new SetupError(`Can’t listen at HOST and PORT: ${message}`);
    });
  } catch (error) {
    await close(0);
    throw error;
  }
  return { port: (httpServer.address() as AddressInfo).port, close };
}

async function drain(httpServer: Server, graceMs: number): Promise<void> {
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), graceMs);
  await new Promise((closed) => httpServer.close(closed));
  clearInterval(sweep);
  clearTimeout(deadline);
}
