import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { listen } from '@/dev/launch/ports';
import { LOOPBACK } from '@/dev/launch/settings';
import { buildEngine, loadValhalla } from './engine';
import { gridAsOsm } from './osm';

export interface DevRouter {
  /** For VALHALLA_URL. */
  url: string;
  close(): Promise<void>;
}

interface EngineError extends Error {
  code?: number;
  httpCode?: number;
}

/** The real engine on the drawn streets, behind Valhalla's HTTP route. Null where it can't run. */
export async function startDevRouter(): Promise<DevRouter | null> {
  const valhalla = loadValhalla();
  if (!valhalla) return null;
  const directory = await mkdtemp(join(tmpdir(), 'kegaroo-streets-'));
  const engine = await buildEngine(valhalla, directory, gridAsOsm());

  const app = express().post('/route', express.json(), (req, res) =>
    engine.route(req.body).then(
      (trip) => res.json(trip),
      ({ code, httpCode = 500, message }: EngineError) =>
        res.status(httpCode).json({ error_code: code, error: message, status_code: httpCode }),
    ),
  );
  const server = createServer(app);

  return {
    url: `http://${LOOPBACK}:${await listen(server, 0)}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
