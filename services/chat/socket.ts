/**
 * One socket, from dialling to its end. A link can die with no word to either side, and a phone's
 * WebSocket has no keepalive, so everything that is sent has a deadline for its answer.
 */
import {
  decodeFrame,
  serverFrameSchema,
  SOCKET_PATH,
  type PhoneFrame,
  type SendFrame,
  type ServerFrame,
} from '@/domain/chat/frames';
import { ApiError, NoAnswerError } from '@/services/api/errors';
import type { Device } from '@/services/device/types';

export const HEARTBEAT_MS = 15_000;
export const ANSWER_MS = 10_000;

export interface ChatSocket {
  /** Rejects with the server's refusal, or with `NoAnswerError`. */
  ready: Promise<void>;
  /** Gives the message's `sentAt`. One at a time. */
  send(frame: SendFrame): Promise<string>;
  /** Has it prove that it is alive now, without waiting for the next heartbeat. */
  probe(): void;
  close(): void;
}

interface SocketHearer {
  onFrame(frame: ServerFrame): void;
  onEnd(): void;
}

interface Waiter<Value> {
  resolve(value: Value): void;
  reject(error: Error): void;
}

export function dial(device: Device, token: string, { onFrame, onEnd }: SocketHearer): ChatSocket {
  const address = device.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  const socket = device.openSocket(`${address}?token=${encodeURIComponent(token)}`);
  let opening: Waiter<void>;
  const ready = new Promise<void>((resolve, reject) => (opening = { resolve, reject }));
  let sending: (Waiter<string> & { clientId: string }) | null = null;
  let state: 'asking' | 'resting' | 'ended' = 'asking';
  let timer = setTimeout(close, ANSWER_MS);

  function end(error: Error): void {
    if (state === 'ended') return;
    state = 'ended';
    clearTimeout(timer);
    socket.close();
    opening.reject(error);
    sending?.reject(error);
    onEnd();
  }

  function close(): void {
    end(new NoAnswerError());
  }

  function enter(next: 'asking' | 'resting'): void {
    state = next;
    clearTimeout(timer);
    timer = next === 'asking' ? setTimeout(close, ANSWER_MS) : setTimeout(probe, HEARTBEAT_MS);
  }

  function ask(frame: PhoneFrame): void {
    if (state === 'resting') enter('asking');
    socket.send(JSON.stringify(frame));
  }

  function probe(): void {
    if (state === 'resting') ask({ type: 'ping' });
  }

  function hear(frame: ServerFrame): void {
    if (frame.type === 'error' && !frame.clientId) return end(new ApiError(frame.status, frame));
    if (frame.type === 'ready') opening.resolve();
    if (sending && 'clientId' in frame && frame.clientId === sending.clientId) {
      if (frame.type === 'message.ack') sending.resolve(frame.sentAt);
      else sending.reject(new ApiError(frame.status, frame));
      sending = null;
    }
    enter(sending ? 'asking' : 'resting');
    onFrame(frame);
  }

  socket.onclose = close;
  socket.onerror = close;
  socket.onmessage = ({ data }) => {
    // A newer server may send kinds of frame that this app does not know.
    const frame = serverFrameSchema.safeParse(decodeFrame(data)).data;
    if (frame && state !== 'ended') hear(frame);
  };

  return {
    ready,
    probe,
    close,
    send: (frame) =>
      new Promise((resolve, reject) => {
        if (state === 'ended') throw new NoAnswerError();
        sending = { clientId: frame.clientId, resolve, reject };
        ask(frame);
      }),
  };
}
