/** `npm run dev`: the server on a demo database of its own, and the app in a browser. */
import path from 'node:path';
import { SetupError } from '@/server/settings';
import { requirePostgres } from './launch/database';
import { startExpo } from './launch/expo';
import { startHost, type Host } from './launch/host';
import { requireFreePort } from './launch/ports';
import { LOOPBACK, readDevSettings } from './launch/settings';
import logins from './logins.json' with { type: 'json' };
import { startDevRouter } from './streets/router';

const running: { close(): Promise<void> }[] = [];
let stopping = false;

async function stop(error?: unknown): Promise<void> {
  if (stopping) return;
  stopping = true;
  if (error) console.error(error instanceof SetupError ? error.message : error);
  await Promise.allSettled(running.map((part) => part.close()));
  process.exit(error ? 1 : 0);
}

async function start(): Promise<void> {
  const settings = readDevSettings(process.env, path.join(import.meta.dirname, 'data'));
  const { api, appPort, instance } = settings;
  const apiUrl = `http://${LOOPBACK}:${api.port}`;
  await requirePostgres(settings.serverUrl);
  await requireFreePort('PORT', api.port);
  await requireFreePort('APP_PORT', appPort);

  console.log('Getting the demo ready and bundling the app. The first time takes a minute or so.');
  const expo = await startExpo(apiUrl);
  const startServer = async (): Promise<Host> => {
    const router = api.valhallaUrl ? null : await startDevRouter();
    if (router) running.push(router);
    api.valhallaUrl ??= router?.url;
    const host = await startHost(settings);
    running.push(host);
    return host;
  };
  const [host, pages] = await Promise.all([startServer(), expo.pages]);
  await host.open(pages);

  const { email, password } = logins[0]!;
  console.log(`
Kegaroo is ready at http://localhost:${appPort}

  Sign in   ${email} / ${password} (more in dev/logins.json)
  App alone http://localhost:${appPort}/?panel=off (the browser's own camera and location)
  API       ${apiUrl}
  Database  ${instance.database}

Press Ctrl-C to stop.`);
  if (!api.valhallaUrl)
    console.log('Valhalla has no build for this computer, so Navigate has no turns.');
  await expo.failure;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop());
// npm passes a signal to its shell, and some shells then end without passing it on.
const shell = process.ppid;
setInterval(() => process.ppid === shell || stop(), 500);

await start().catch(stop);
