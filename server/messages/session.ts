/** One driver's open socket, from its `ready` to its end. */
import { Mutex } from 'async-mutex';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { decodeFrame, phoneFrameSchema, type ServerFrame } from '@/domain/chat/frames';
import type { Bearer } from '@/server/auth/accessTokens';
import { asDriver } from '@/server/db/asDriver';
import { ApiError } from '@/server/http/apiError';
import { toApiError } from '@/server/http/errors';
import { parseInput } from '@/server/http/input';
import type { Feed } from './feed';
import { saveMessage } from './messages';

const LOOK_AGAIN_MS = 1000;
const ENDING_STATUSES = [401, 403, 429];

const labelSchema = z.object({ clientId: z.string().max(64) });

export interface Session {
  /** Sends whatever is new. It never rejects, and tries again by itself if it has to. */
  sendNews: () => Promise<void>;
  end: (reason: ApiError) => void;
}

export type Caller = Bearer & { feed: Feed };

interface SessionParts {
  pool: Pool;
  logger: Logger;
  /** Counts a frame against its driver, and rejects if that is one too many. */
  admitFrame: (driverId: string) => Promise<unknown>;
}

function send(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

export function explainFailure(cause: unknown, logger: Logger): ApiError {
  const error = toApiError(cause);
  if (error.status === 500)
    logger.error({ statusCode: 500, reason: String(cause) }, 'socket error');
  return error;
}

/** Says why in a frame, since neither a browser nor a phone can read a refused handshake. */
export function turnAway(socket: WebSocket, { status, refusal }: ApiError): void {
  send(socket, { type: 'error', status, ...refusal });
  socket.close(4000 + status, refusal.error);
}

export function openSession(
  socket: WebSocket,
  { driverId, expiresAt, feed }: Caller,
  { pool, logger, admitFrame }: SessionParts,
): Session {
  const isOpen = (): boolean => socket.readyState === socket.OPEN;
  let nextLook: Promise<void> | undefined;
  let retry: NodeJS.Timeout | undefined;

  // One thing at a time keeps the messages in order, and a socket to one database connection.
  const turns = new Mutex();
  const inTurn = (task: () => Promise<void>): Promise<void> =>
    turns.runExclusive(() => (isOpen() ? task() : undefined));

  function end(reason: ApiError): void {
    if (isOpen()) turnAway(socket, reason);
  }

  function judge(cause: unknown): ApiError {
    const error = explainFailure(cause, logger);
    if (ENDING_STATUSES.includes(error.status)) end(error);
    return error;
  }

  async function look(): Promise<void> {
    nextLook = undefined;
    clearTimeout(retry);
    try {
      const { frames, more } = await feed();
      for (const frame of frames) send(socket, frame);
      if (more) void sendNews();
    } catch (cause) {
      judge(cause);
      if (isOpen()) retry = setTimeout(sendNews, LOOK_AGAIN_MS * (1 + Math.random()));
    }
  }
  const sendNews = (): Promise<void> => (nextLook ??= inTurn(look));

  async function answer(data: RawData, isBinary: boolean): Promise<void> {
    const input = isBinary ? undefined : decodeFrame(data.toString());
    try {
      if (input === undefined) throw new ApiError('malformed_request', 'Send JSON as text.');
      const frame = parseInput(phoneFrameSchema, input);
      if (frame.type === 'ping') return send(socket, { type: 'pong' });
      const sentAt = await asDriver(pool, driverId, (db) => saveMessage(db, driverId, frame));
      send(socket, { type: 'message.ack', ...labelSchema.parse(input), sentAt });
    } catch (cause) {
      const { status, refusal } = judge(cause);
      send(socket, { type: 'error', status, ...refusal, ...labelSchema.safeParse(input).data });
    }
  }

  const expiry = setTimeout(
    () => end(new ApiError('session_expired')),
    expiresAt.getTime() - Date.now(),
  );
  socket.on('close', () => {
    clearTimeout(expiry);
    clearTimeout(retry);
  });
  socket.on('message', (data, isBinary) => {
    if (!isOpen()) return;
    admitFrame(driverId).then(
      () => inTurn(() => answer(data, isBinary)),
      () => end(new ApiError('too_many_attempts', 'Too many messages at once. Wait a moment.')),
    );
  });
  send(socket, { type: 'ready' });
  // Nobody was listening for this socket during its handshake.
  void sendNews();
  return { sendNews, end };
}
