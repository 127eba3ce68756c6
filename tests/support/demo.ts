/** What `npm run dev` starts, but for Expo, on a database and ports of its own. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { startHost, type Host } from '@/dev/launch/host';
import { findFreePort } from '@/dev/launch/ports';
import { readDevSettings } from '@/dev/launch/settings';
import type { Credentials } from '@/domain/auth';
import { ADMIN_URL, administer } from './database';
import { createClient } from './serverClient';

const noPages: RequestHandler = (_req, res) => void res.send('The app');

export async function createDemo(answer = noPages) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'kegaroo-demo-'));
  const [port, appPort] = await Promise.all([findFreePort(), findFreePort()]);
  const environment = {
    DATABASE_URL: ADMIN_URL,
    PORT: String(port),
    APP_PORT: String(appPort),
    LOG_LEVEL: 'silent',
  };
  const settings = () => readDevSettings(environment, dataDir);
  const apiUrl = `http://127.0.0.1:${port}`;
  const appUrl = `http://127.0.0.1:${appPort}`;
  let host: Host | undefined;

  async function stop() {
    await host?.close();
    host = undefined;
  }

  const logIn = ({ email, password }: Credentials) =>
    createClient(apiUrl).post('/auth/login', { email, password });

  return {
    apiUrl,
    appUrl,
    settings,
    stop,
    async start() {
      await stop();
      host = await startHost(settings());
      await host.open({ answer });
    },
    logIn,
    signIn: async (login: Credentials) =>
      createClient(apiUrl, (await logIn(login)).body.accessToken),
    /** Asks as the demo's own page does. */
    desk: (name: string, body?: object) =>
      createClient(appUrl).request(body ? 'POST' : 'GET', `/desk/${name}`, body, {
        'sec-fetch-site': 'same-origin',
      }),
    async remove() {
      await stop();
      const { database } = settings().instance;
      await administer(
        `DROP DATABASE IF EXISTS ${database} WITH (FORCE)`,
        `DROP ROLE IF EXISTS ${database}_driver`,
      );
      await rm(dataDir, { recursive: true });
    },
  };
}

export type Demo = Awaited<ReturnType<typeof createDemo>>;
