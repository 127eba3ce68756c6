/** The demo's one address: the app's pages, the avatars and the panel's desk. */
import { createServer, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import express, { type RequestHandler } from 'express';
import { avatarOf, AVATARS_PATH } from '@/dev/demo/avatars/gallery';
import { DESK_PATH } from '@/dev/panel/deskTypes';
import { startBackend } from './backend';
import { deskRouter } from './desk';
import { listen } from './ports';
import type { DevSettings } from './settings';

/** Whatever serves the app itself: Expo, or in tests an export. */
export interface Pages {
  answer: RequestHandler;
  upgrade?: (req: IncomingMessage, socket: Duplex) => void;
}

export interface Host {
  /** Begins to answer at the demo's address. */
  open(pages: Pages): Promise<void>;
  close(): Promise<void>;
}

/** Another site can point a name of its own at 127.0.0.1, and would then count as this origin. */
function isForThisComputer({ headers }: IncomingMessage): boolean {
  return /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(headers.host ?? '');
}

export async function startHost(settings: DevSettings): Promise<Host> {
  const backend = await startBackend(settings);
  const app = express()
    .use((req, res, next) => {
      res.set('X-Frame-Options', 'SAMEORIGIN');
      if (isForThisComputer(req)) next();
      else res.status(403).type('text').send('Open the demo by localhost or 127.0.0.1.');
    })
    .get(`${AVATARS_PATH}/:name.svg`, (req, res) => {
      const avatar = avatarOf(req.params.name);
      if (avatar) res.type('svg').send(avatar);
      else res.sendStatus(404);
    })
    .use(DESK_PATH, deskRouter(backend, settings.api));
  const server = createServer(app);

  return {
    async open({ answer, upgrade }) {
      app.use(answer);
      server.on('upgrade', (req, socket) =>
        upgrade && isForThisComputer(req) ? upgrade(req, socket) : socket.destroy(),
      );
      await listen(server, settings.appPort);
    },
    async close() {
      server.close().closeAllConnections();
      await backend.close();
    },
  };
}
