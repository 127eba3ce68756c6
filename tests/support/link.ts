/** An HTTP proxy on loopback that stands between a phone and the server, and misbehaves to order. */
import { once } from 'node:events';
import { createServer, request as httpRequest, type IncomingMessage } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export type Fault =
  | 'none'
  | 'lose-request'
  | 'lose-answer'
  /** Reaches the server twice at once. */
  | 'repeat'
  /** The phone sees a failure, and the request reaches the server a little later all the same. */
  | 'straggle'
  /** The answer is held back a little, so that others overtake it. */
  | 'dawdle'
  /** The answer is held back until `release`. */
  | 'hold'
  /** A café's Wi-Fi answers 200 with its own page. */
  | 'portal'
  /** No answer ever comes. */
  | 'stall';

export interface SeenRequest {
  method: string;
  path: string;
  headers: IncomingMessage['headers'];
  body: Buffer;
}

const HELD_MS = 30;

export async function openLink(serverUrl: string) {
  const { hostname: host, port } = new URL(serverUrl);
  const sockets = new Set<Duplex>();
  const inFlight = new Set<Promise<unknown>>();
  const held: (() => void)[] = [];
  let isCut = false;

  async function forward({ method, url, headers }: IncomingMessage, body: Buffer) {
    const outgoing = httpRequest({ host, port, method, path: url, headers, agent: false });
    outgoing.on('error', () => undefined).end(body);
    const [answer] = await once(outgoing, 'response');
    return { status: answer.statusCode, headers: answer.headers, body: await buffer(answer) };
  }

  async function relay(request: IncomingMessage, response) {
    const body = await buffer(request);
    const seen = {
      method: request.method!,
      path: request.url!.split('?')[0],
      headers: request.headers,
      body,
    };
    link.requests.push(seen);
    const fault = link.faultFor(seen);
    if (fault === 'stall') return;
    if (fault === 'lose-request') return response.destroy();
    if (fault === 'portal') return response.writeHead(200).end('<h1>Welcome to free Wi-Fi</h1>');
    if (fault === 'straggle') await sleep(HELD_MS, response.destroy());

    if (link.roundTripMs) await sleep(link.roundTripMs / 2);
    const copies = Array.from({ length: fault === 'repeat' ? 2 : 1 }, () => forward(request, body));
    const [answer] = await Promise.all(copies);
    if (link.roundTripMs) await sleep(link.roundTripMs / 2);

    if (fault === 'dawdle') await sleep(HELD_MS);
    if (fault === 'hold') await new Promise<void>((resolve) => held.push(resolve));
    if (fault === 'lose-answer') return response.destroy();
    // A kept connection would outlive a killed phone here, since every phone shares Node's agent.
    response.writeHead(answer.status, { ...answer.headers, connection: 'close' }).end(answer.body);
  }

  const proxy = createServer((request, response) => {
    const relaying = relay(request, response)
      .catch(() => response.destroy())
      .finally(() => inFlight.delete(relaying));
    inFlight.add(relaying);
  });
  proxy.on('connection', (socket) => {
    if (isCut) socket.destroy();
    else sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  proxy.on('upgrade', ({ url, headers }, socket) => {
    const upstream = connect(Number(port), host);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    socket.pipe(upstream).pipe(socket);
    upstream.on('error', () => socket.destroy());
    socket.on('error', () => undefined).on('close', () => upstream.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const link = {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    requests: [] as SeenRequest[],
    roundTripMs: 0,
    faultFor: (_request: SeenRequest): Fault => 'none',
    heldCount: () => held.length,
    release() {
      for (const resume of held.splice(0)) resume();
    },
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    restore() {
      isCut = false;
    },
    /** Waits for the requests that are still on their way. */
    drained: () => Promise.all(inFlight),
    async close() {
      link.cut();
      link.release();
      await Promise.all([link.drained(), once(proxy.close(), 'close')]);
    },
  };
  return link;
}
