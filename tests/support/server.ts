import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import type { Credentials, Tokens } from '@/domain/auth';
import { createAccessTokens } from '@/server/auth/accessTokens';
import { readSettings, type Settings } from '@/server/settings';
import { startServer, type RunningServer } from '@/server/start';
import { createDatabase, type TestDatabase } from './database';
import { createClient, type ServerClient } from './serverClient';

export type DriverClient = ServerClient & Tokens;

export interface TestServer {
  url: string;
  port: number;
  settings: Settings;
  database: TestDatabase;
  /** Every line that the server has logged. */
  logs: string[];
  /** A client with this token, or with none. */
  client: (accessToken?: string) => ServerClient;
  signIn: (driver: Credentials) => Promise<DriverClient>;
  /** An access token that lasts this many seconds. A negative number gives an expired one. */
  mintToken: (driverId: string, lifetimeSeconds?: number) => Promise<string>;
  /** Cuts every connection and stops listening. The database and the photos stay. */
  stop: (graceMs?: number) => Promise<void>;
  /** Starts again on the same port. A new `tokenSecret` voids every access token. */
  restart: (changes?: Partial<Settings>) => Promise<void>;
  /** Another instance on the same database, secret and photos. It closes with this one. */
  startSecond: (changes?: Partial<Settings>) => Promise<TestServer>;
  /** Stops, and removes the photo folder and the database unless they were handed in. */
  close: () => Promise<void>;
}

type TestServerOptions = Partial<Settings> & { database?: TestDatabase };

/** The real server, in this process, on a free port and by default on a database of its own. */
export async function startTestServer({
  database: given,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const database = given ?? (await createDatabase());
  const photoDir = await mkdtemp(join(tmpdir(), 'kegaroo-photos-'));
  const settings: Settings = {
    ...readSettings({
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '4',
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
      PHOTO_DIR: photoDir,
    }),
    corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
    ...overrides,
  };

  const logs: string[] = [];
  const write = (line: string) => {
    logs.push(line);
    // A 500 is always a fault, and its cause is nowhere else to be seen.
    if (line.includes('"statusCode":500')) console.error(line);
  };
  const logger = pino({ level: settings.logLevel }, { write });

  let running: RunningServer | undefined;
  const others: TestServer[] = [];
  const stop = async (graceMs = 0) => {
    const stopping = running;
    running = undefined;
    await stopping?.close(graceMs);
  };
  const restart = async (changes: Partial<Settings> = {}) => {
    await stop();
    running = await startServer(Object.assign(settings, changes), logger);
    settings.port = running.port;
  };
  const close = async () => {
    await Promise.all([stop(), ...others.map((other) => other.close())]);
    await rm(photoDir, { recursive: true, force: true });
    if (!given) await database.drop();
  };

  try {
    await restart();
  } catch (error) {
    await close();
    throw error;
  }

  const url = `http://127.0.0.1:${settings.port}`;
  return {
    url,
    port: settings.port,
    settings,
    database,
    logs,
    stop,
    restart,
    close,
    client: (accessToken) => createClient(url, accessToken),
    mintToken: (driverId, seconds) =>
      createAccessTokens(settings.tokenSecret).issue(driverId, seconds),
    async signIn({ email, password }) {
      const { status, body } = await createClient(url).post('/auth/login', { email, password });
      if (status !== 200) throw new Error(`Sign-in answered ${status}: ${body.message}`);
      return { ...createClient(url, body.accessToken), ...body };
    },
    async startSecond(changes) {
      const other = await startTestServer({ ...settings, port: 0, ...changes, database });
      others.push(other);
      return other;
    },
  };
}
