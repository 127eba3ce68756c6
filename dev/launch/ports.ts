import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import { SetupError } from '@/server/settings';
import { LOOPBACK } from './settings';

/** Binding isn't proof enough: a program on IPv6's loopback would still answer for "localhost". */
export async function requireFreePort(setting: string, port: number): Promise<void> {
  const probe = connect(port, 'localhost');
  const taken = await once(probe, 'connect').catch(() => false);
  probe.destroy();
  if (taken) {
    throw new SetupError(`Port ${port} is in use. Stop what has it, or set ${setting} to another.`);
  }
}

export async function listen(server: Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listen(server, 0);
  await once(server.close(), 'close');
  return port;
}
