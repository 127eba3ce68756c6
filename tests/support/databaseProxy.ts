import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { connectionConfig } from '@/server/db/pool';

interface DatabaseProxy {
  /** The same database, reached through the proxy. */
  url: string;
  /** Drops every connection, and each new one until `restore`. */
  cut: () => void;
  restore: () => void;
  close: () => Promise<void>;
}

/** An outage for one client, on a PostgreSQL server that other tests go on using. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(connectionConfig(databaseUrl));
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let down = false;

  const relay = (from: Socket, to: Socket) => {
    sockets.add(from.setNoDelay());
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      to.destroy();
    });
    from.pipe(to);
  };
  const listener = createServer((client) => {
    if (down) return void client.destroy();
    const upstream = connect(target);
    relay(client, upstream);
    relay(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((listener.address() as AddressInfo).port));
  const cut = () => {
    down = true;
    for (const socket of sockets) socket.destroy();
  };
  return {
    url: url.href,
    cut,
    restore: () => {
      down = false;
    },
    async close() {
      cut();
      await once(listener.close(), 'close');
    },
  };
}
