import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@/server/settings';
import type { Pages } from './host';
import { findFreePort } from './ports';
import { proxyTo } from './proxy';
import { LOOPBACK } from './settings';

export interface Expo {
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
    const html = await firstPage(url);
    const script = /<script src="([^"]+)"/.exec(html)?.[1] ?? fail('Expo served no app.');
    const answer = await fetch(new URL(script, url));
    await answer.arrayBuffer();
    if (!answer.ok) fail('The app could not be bundled.');
    greeting = null;
    return proxyTo(port);
  }

  const failure = once(child, 'exit').then(() => fail('Expo stopped.'));
  return { pages: Promise.race([bundle(), failure]), failure };
}

async function firstPage(url: string): Promise<string> {
  for (;;) {
    const answer = await fetch(url, { headers: { Accept: 'text/html' } }).catch(() => null);
    if (answer) return answer.text();
    await sleep(200);
  }
}
