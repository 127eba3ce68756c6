/** A TCP proxy on loopback with a mobile link's narrow uplink and delay, which can drop mid-request. */
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 1400;
// A timer fires late. Up to this much of the lost time is made up, so that the rate holds.
const CATCH_UP_MS = 30;

async function until(time: number) {
  if (time > performance.now()) await sleep(time - performance.now());
}

export async function openSlowLink(
  serverUrl: string,
  { bitsPerSecond = Infinity, roundTripMs = 0 } = {},
) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let uplinkFreeAt = 0;

  /** Runs actions in order, each half a round trip after it was given. */
  function delayLine() {
    let last = Promise.resolve();
    return (action: () => unknown) => {
      const due = performance.now() + roundTripMs / 2;
      last = last.then(() => until(due)).then(() => void action());
    };
  }

  async function sendUp(phone: Socket, server: Socket, later: ReturnType<typeof delayLine>) {
    // The TCP handshake.
    await sleep(roundTripMs);
    for await (const chunk of phone) {
      for (let at = 0; at < chunk.length && !server.destroyed; at += PACKET_BYTES) {
        if (link.bytesUp >= link.deadAfterBytes) return once(phone.resume(), 'close');
        const packet = chunk.subarray(at, at + PACKET_BYTES);
        const start = Math.max(uplinkFreeAt, performance.now() - CATCH_UP_MS);
        uplinkFreeAt = start + (packet.length * 8000) / bitsPerSecond;
        await until(uplinkFreeAt);
        link.bytesUp += packet.length;
        later(() => server.write(packet));
      }
    }
  }

  const proxy = createServer({ noDelay: true }, (phone) => {
    const server = connect({ host: hostname, port: Number(port), noDelay: true });
    for (const socket of [phone, server]) {
      sockets.add(socket.on('error', () => undefined).on('close', () => sockets.delete(socket)));
    }
    const [up, down] = [delayLine(), delayLine()];
    server.on('data', (chunk) => down(() => phone.write(chunk)));
    server.on('close', () => down(() => phone.end()));
    const hangUp = () => up(() => server.end());
    sendUp(phone, server, up).then(hangUp, hangUp);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const link = {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** All that the phone has put on the air, whether or not it arrived. */
    bytesUp: 0,
    /** A connection that sends past this count goes silent for good, and neither end is told. */
    deadAfterBytes: Infinity,
    /** Drops every connection, and what was on its way. */
    cut() {
      for (const socket of sockets) socket.destroy();
    },
    async close() {
      link.cut();
      await once(proxy.close(), 'close');
    },
  };
  return link;
}
