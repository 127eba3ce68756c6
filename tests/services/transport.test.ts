import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { isRejection, NoAnswerError } from '@/services/api/errors';
import { createTransport } from '@/services/api/transport';

async function ask(handler, stallMs?) {
  const server = createServer((_, response) => handler(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const send = createTransport(`http://127.0.0.1:${server.address().port}`, () => undefined);
  return send({ url: '/', stallMs }, z.object({ id: z.string() })).catch((error) => error);
}

test('a request on which nothing moves is given up', async () => {
  expect(await ask(() => undefined, 50)).toBeInstanceOf(NoAnswerError);
});

test('an answer that trickles in is waited for, however long it takes', async () => {
  const answer = await ask(async (response) => {
    for (let drip = 0; drip < 30; drip++) await sleep(100, response.write(' '));
    response.end('{"id":"slow"}');
  }, 2_000);
  expect(answer).toEqual({ id: 'slow' });
});

test.each([
  [409, '{"error":"keg_moved","message":"Moved"}', true],
  [422, '{"error":"from_a_newer_server","message":"No"}', true],
  [422, '<h1>Blocked by the proxy</h1>', false],
  [404, '{"error":"not_found","message":"Nothing"}', false],
  [503, '{"error":"unavailable","message":"Later"}', false],
])('%i with %s rejects the item: %s', async (status, body, expected) => {
  expect(isRejection(await ask((response) => response.writeHead(status).end(body)))).toBe(expected);
});
