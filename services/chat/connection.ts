import { createStore } from 'zustand/vanilla';
import type { ServerFrame } from '@/domain/chat/frames';
import type { DriverCore } from '@/services/driverCore';
import { backoffDelay, createRetryLoop, type RetryLoop } from '@/services/outbox/retryLoop';
import type { Readable } from '@/services/store';
import { dial, type ChatSocket } from './socket';

// A socket that ends sooner counts as a failure, since each new one downloads the list again.
const SHORT_LIFE_MS = 5_000;

/** `retryNow` dials at once or, if a socket is open, has it prove that it is alive. */
export interface Connection extends RetryLoop {
  /** The socket, while it is ready. */
  live: Readable<ChatSocket | null>;
}

interface ConnectionUser {
  /** Whether a socket is worth dialling just now. */
  isWanted(): boolean;
  onFrame(frame: ServerFrame): void;
}

/** Keeps one socket open. The end of an access token is a drop like any other. */
export function createConnection(
  { api, device }: DriverCore,
  { isWanted, onFrame }: ConnectionUser,
): Connection {
  const live = createStore<ChatSocket | null>(() => null);
  let current: ChatSocket | null = null;
  let openedAt = 0;
  let drops = 0;
  let redial: ReturnType<typeof setTimeout> | undefined;

  function onEnd(): void {
    current = null;
    if (!live.getState()) return;
    live.setState(null, true);
    drops = device.now() - openedAt < SHORT_LIFE_MS ? drops + 1 : 1;
    clearTimeout(redial);
    redial = setTimeout(dialling.nudge, backoffDelay(drops));
  }

  const dialling: RetryLoop = createRetryLoop(async () => {
    if (current || !isWanted()) return false;
    await api.authorised((token) => (current = dial(device, token, { onFrame, onEnd })).ready);
    if (!current) throw new Error('The socket ended as it opened.');
    openedAt = device.now();
    live.setState(current, true);
    return false;
  });

  return {
    live,
    nudge: dialling.nudge,
    retryNow() {
      current?.probe();
      return dialling.retryNow();
    },
    stop() {
      dialling.stop();
      current?.close();
      clearTimeout(redial);
    },
  };
}
