/** Takes the upgrades, and knows whose sockets this server holds. */
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { WebSocketServer, type WebSocket } from 'ws';
import { SOCKET_PATH } from '@/domain/chat/frames';
import type { Dependencies } from '@/server/feature';
import { ApiError } from '@/server/http/apiError';
import { openFeed } from './feed';
import { listenForNews } from './listener';
import { explainFailure, openSession, turnAway, type Caller, type Session } from './session';

export const FRAME_BYTES_MAX = 64 * 1024;
export const FRAMES_MAX = { points: 200, duration: 10 };
export const SOCKETS_PER_DRIVER_MAX = 8;
const SWEEP_MS = 30_000;
const CLOSING_MS = 2000;
const GOING_AWAY = 1001;

/** Gives the function that ends them all. */
export function serveSockets(dependencies: Dependencies): () => Promise<void> {
  const { pool, settings, logger, tokens, httpServer } = dependencies;
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: FRAME_BYTES_MAX,
  });
  const frames = new RateLimiterMemory(FRAMES_MAX);
  const parts = { pool, logger, admitFrame: (driverId: string) => frames.consume(driverId) };
  const sessionsOf = new Map<string, Set<Session>>();
  const silent = new WeakSet<WebSocket>();

  async function identify({ url }: IncomingMessage): Promise<Caller> {
    const token = await tokens.verify(new URLSearchParams(url?.split('?')[1]).get('token') ?? '');
    return { ...token, feed: await openFeed(pool, token.driverId) };
  }

  function welcome(socket: WebSocket, caller: Caller): void {
    const sessions = sessionsOf.get(caller.driverId) ?? new Set();
    const session = openSession(socket, caller, parts);
    sessionsOf.set(caller.driverId, sessions.add(session));
    socket.on('pong', () => silent.delete(socket));
    socket.on('close', () => {
      sessions.delete(session);
      if (sessions.size === 0) sessionsOf.delete(caller.driverId);
    });
    // The oldest go, since on a bad link they are the ones that the phone has left for dead.
    for (const old of [...sessions].slice(0, -SOCKETS_PER_DRIVER_MAX)) {
      old.end(new ApiError('too_many_attempts', 'This account has too many connections.'));
    }
  }

  httpServer.on('upgrade', async (request: IncomingMessage, link: Duplex, head: Buffer) => {
    link.on('error', () => link.destroy());
    const caller = await identify(request).catch((cause) => explainFailure(cause, logger));
    sockets.handleUpgrade(request, link, head, (socket) => {
      // The library closes a socket that breaks the protocol, with the code that says how.
      socket.on('error', ({ message }) => logger.debug({ reason: message }, 'socket broken'));
      if (caller instanceof ApiError) turnAway(socket, caller);
      else welcome(socket, caller);
    });
  });

  const stopListening = listenForNews(settings.databaseUrl, logger, {
    onNews: (driverId) => sessionsOf.get(driverId)?.forEach((session) => session.sendNews()),
    // One by one, which leaves the pool to the requests that also waited for the database.
    async onListening() {
      const all = [...sessionsOf.values()].flatMap((sessions) => [...sessions]);
      for (const session of all) await session.sendNews();
    },
  });

  const sweep = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, SWEEP_MS);

  return async () => {
    clearInterval(sweep);
    for (const socket of sockets.clients) socket.close(GOING_AWAY);
    const deadline = setTimeout(() => sockets.clients.forEach((s) => s.terminate()), CLOSING_MS);
    await Promise.all([stopListening(), new Promise((closed) => sockets.close(closed))]);
    clearTimeout(deadline);
  };
}
