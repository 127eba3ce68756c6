import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createAccessTokens } from '@/server/auth/accessTokens';
import { createClient, type ServerClient } from './serverClient';

export interface ServerProcess {
  url: string;
  pid: number;
  photoDir: string;
  /** A client for this driver, without the cost of a sign-in. */
  clientFor: (driverId: string) => Promise<ServerClient>;
  /** Sends SIGTERM, and gives the exit code. */
  stop: () => Promise<number | null>;
}

interface Options {
  /** Node's arguments. By default they run the server from its source. */
  args?: string[];
  cwd?: string;
  env?: Record<string, string>;
}

/** The server's own entry point in a process of its own, with default settings on a free port. */
export async function startServerProcess(
  databaseUrl: string,
  { args = ['--import', 'tsx', 'server/main.ts'], cwd, env }: Options = {},
): Promise<ServerProcess> {
  const secret = randomBytes(32).toString('hex');
  const photoDir = await mkdtemp(join(tmpdir(), 'kegaroo-photos-'));
  const settings = { DATABASE_URL: databaseUrl, TOKEN_SECRET: secret, PHOTO_DIR: photoDir };
  const child = spawn(process.execPath, args, {
    cwd: cwd ?? join(import.meta.dirname, '../..'),
    env: { ...process.env, ...settings, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').finally(() => rm(photoDir, { recursive: true, force: true }));

  const port = await new Promise((listening, failed) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"listening"')) listening(JSON.parse(line).port);
      if (line.includes('"statusCode":500')) console.error(line);
    });
    void exited.then(([code]) => failed(new Error(`The server ended with code ${code}.`)));
  });

  const url = `http://127.0.0.1:${port}`;
  const tokens = createAccessTokens(secret);
  return {
    url,
    pid: child.pid!,
    photoDir,
    clientFor: async (driverId) => createClient(url, await tokens.issue(driverId)),
    async stop() {
      child.kill('SIGTERM');
      return (await exited)[0];
    },
  };
}
