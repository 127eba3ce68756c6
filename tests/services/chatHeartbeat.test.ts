import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { NoAnswerError } from '@/services/api/errors';
import { createConnection } from '@/services/chat/connection';
import { ANSWER_MS, dial, HEARTBEAT_MS } from '@/services/chat/socket';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function dialled() {
  const wire = { send: vi.fn(), close: vi.fn(), onmessage: null };
  const device = { apiUrl: 'https://api.dairy.example', openSocket: vi.fn(() => wire) };
  const onEnd = vi.fn();
  const socket = dial(device as never, 'token', { onFrame() {}, onEnd });
  const hear = (type: string) => wire.onmessage({ data: JSON.stringify({ type }) });
  return { wire, device, socket, onEnd, hear };
}

test('an idle socket lives while its heartbeats are answered, and ends at the first that is not', () => {
  const { wire, device, onEnd, hear } = dialled();
  expect(device.openSocket).toHaveBeenCalledWith('wss://api.dairy.example/ws?token=token');
  hear('ready');
  for (const beat of [1, 2, 3]) {
    vi.advanceTimersByTime(HEARTBEAT_MS + ANSWER_MS - 1);
    expect(wire.send.mock.calls).toEqual(Array(beat).fill(['{"type":"ping"}']));
    hear('pong');
  }
  hear('a frame from a newer server');
  expect(onEnd).not.toHaveBeenCalled();

  vi.advanceTimersByTime(HEARTBEAT_MS + ANSWER_MS);
  expect(onEnd).toHaveBeenCalledOnce();
  expect(wire.close).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

test('probing again and again does not put off the deadline', () => {
  const { socket, onEnd, hear } = dialled();
  hear('ready');
  for (let probes = 0; probes < 4; probes++) {
    socket.probe();
    vi.advanceTimersByTime(ANSWER_MS / 4);
  }
  expect(onEnd).toHaveBeenCalledOnce();
});

test('a socket that never says it is ready is given up', async () => {
  const { socket } = dialled();
  vi.advanceTimersByTime(ANSWER_MS);
  await expect(socket.ready).rejects.toThrow(NoAnswerError);
});

test('a socket that is dropped each time it opens is dialled less and less often', async () => {
  const openSocket = vi.fn(() => {
    const wire = { close() {}, onmessage: null, onclose: null };
    setTimeout(() => wire.onmessage({ data: '{"type":"ready"}' }), 10);
    setTimeout(() => wire.onclose(), 20);
    return wire;
  });
  const core = {
    api: { authorised: (attempt) => attempt('token') },
    device: { apiUrl: 'https://api.dairy.example', now: Date.now, openSocket },
  };
  void createConnection(core as never, { isWanted: () => true, onFrame() {} }).nudge();
  await vi.advanceTimersByTimeAsync(300_000);
  expect(openSocket.mock.calls.length).toBeGreaterThan(19);
  expect(openSocket.mock.calls.length).toBeLessThan(46);
});
