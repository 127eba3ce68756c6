import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Pool } from 'pg';
import { pino, type Logger } from 'pino';
import { createApp, type App } from './app';
import { createAccessTokens } from './auth/accessTokens';
import { openPool } from './db/pool';
import { migrationNeeded } from './migrate';
import { SetupError, type Settings } from './settings';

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
    // A link that dies in silence must not hold a request here, nor a driver's locks there.
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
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
    await checkDatabase(pool);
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

async function checkDatabase(pool: Pool): Promise<void> {
  const reason = await migrationNeeded(pool).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SetupError(`Can’t use the database at DATABASE_URL: ${message || code}`);
  });
  if (reason) throw new SetupError(`${reason} Run \`npm run operator -- migrate\` first.`);
}

async function drain(httpServer: Server, graceMs: number): Promise<void> {
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), graceMs);
  await new Promise((closed) => httpServer.close(closed));
  clearInterval(sweep);
  clearTimeout(deadline);
}
