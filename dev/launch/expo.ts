import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@/server/settings';
import type { Pages } from './host';
import { findFreePort } from './ports';
import { proxyTo } from './proxy';
import { LOOPBACK } from './settings';

interface Expo {
  /** Resolves once the app's bundle is built. */
  pages: Promise<Pages>;
  /** Rejects if Expo ends. */
  failure: Promise<never>;
}

/** Runs Expo's dev server on a spare port until this process ends. */
export async function startExpo(apiUrl: string): Promise<Expo> {
  const port = await findFreePort();
  const child = fork(
    path.join(import.meta.dirname, 'expoProcess.cjs'),
    ['start', '--web', '--localhost', '--port', String(port)],
    {
      cwd: path.dirname(import.meta.dirname),
      execArgv: [],
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_UNSTABLE_HEADLESS: '1',
        NODE_ENV: 'development',
      },
    },
  );

  // Expo's greeting names its own port, so it is kept back unless the start fails.
  let greeting: string | null = '';
  for (const output of [child.stdout!, child.stderr!]) {
    output.setEncoding('utf8').on('data', (text: string) => {
      if (greeting === null) process.stdout.write(text);
      else greeting += text;
    });
  }
  const fail = (what: string): never => {
    throw new SetupError(`${greeting ?? ''}${what}`);
  };

  async function bundle(): Promise<Pages> {
    const url = `http://${LOOPBACK}:${port}`;
    const html = await (await fetchPatiently(url)).text();
    const script = /<script src="([^"]+)"/.exec(html)?.[1] ?? fail('Expo served no app.');
    const app = await fetchPatiently(url + script);
    if (!app.ok) fail('The app could not be bundled.');
    // SQLite's worker is a bundle of its own, and the first screen waits for it.
    for (const [worker] of (await app.text()).matchAll(/(?<=")\/[\w/-]+\/worker\.bundle[^"]+/g)) {
      await (await fetchPatiently(url + worker)).text();
    }
    greeting = null;
    return proxyTo(port);
  }

  const failure = once(child, 'exit').then(() => fail('Expo stopped.'));
  return { pages: Promise.race([bundle(), failure]), failure };
}

/** Expo takes a while to listen, and on a slow computer a first bundle outlasts fetch's timeout. */
async function fetchPatiently(url: string): Promise<Response> {
  for (;;) {
    const answer = await fetch(url).catch(() => null);
    if (answer) return answer;
    await sleep(200);
  }
}
