import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readSettings, SetupError, type Settings } from '@/server/settings';

export const LOOPBACK = '127.0.0.1';

/** What makes one checkout's demo its own, so that several can share a PostgreSQL server. */
interface Instance {
  database: string;
  tokenSecret: string;
  /** That of the browser that last showed the demo, or at first this computer's. */
  timeZone: string;
}

export interface DevSettings {
  /** Reaches the PostgreSQL server, on which the demo makes its own database. */
  serverUrl: string;
  api: Settings;
  appPort: number;
  dataDir: string;
  instance: Instance;
}

const instanceFile = (dataDir: string): string => path.join(dataDir, 'instance.json');

export function saveInstance(dataDir: string, instance: Instance): void {
  const file = instanceFile(dataDir);
  mkdirSync(dataDir, { recursive: true });
  writeFileSync(`${file}.new`, JSON.stringify(instance, null, 2), { mode: 0o600 });
  renameSync(`${file}.new`, file);
}

function openInstance(dataDir: string): Instance {
  if (!existsSync(instanceFile(dataDir))) {
    saveInstance(dataDir, {
      database: `kegaroo_dev_${randomBytes(4).toString('hex')}`,
      tokenSecret: randomBytes(32).toString('hex'),
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  }
  return JSON.parse(readFileSync(instanceFile(dataDir), 'utf8'));
}

function readPort(setting: string, value: string): number {
  const { data } = z.coerce.number().int().min(1).max(65535).safeParse(value);
  if (!data) throw new SetupError(`${setting} must be a whole number from 1 to 65535.`);
  return data;
}

/** A real deployment's secret, host and photo folder may be in the environment too, and are left alone. */
export function readDevSettings(
  { DATABASE_URL, PORT, APP_PORT, VALHALLA_URL, LOG_LEVEL }: Record<string, string | undefined>,
  dataDir: string,
): DevSettings {
  const appPort = readPort('APP_PORT', APP_PORT || '8081');
  const instance = openInstance(dataDir);
  const api = readSettings({
    DATABASE_URL: DATABASE_URL || `postgres://${LOOPBACK}:5432/postgres`,
    LOG_LEVEL: LOG_LEVEL || 'warn',
    PORT: String(readPort('PORT', PORT || '4000')),
    VALHALLA_URL,
    HOST: LOOPBACK,
    TOKEN_SECRET: instance.tokenSecret,
    PHOTO_DIR: path.join(dataDir, 'photos'),
  });
  if (appPort === api.port) throw new SetupError('PORT and APP_PORT must differ.');

  const own = new URL(api.databaseUrl);
  if (own.pathname === `/${instance.database}`) {
    throw new SetupError(
      'DATABASE_URL names the demo’s own database. End it in /postgres instead.',
    );
  }
  own.pathname = instance.database;
  return {
    serverUrl: api.databaseUrl,
    api: { ...api, databaseUrl: own.href },
    appPort,
    dataDir,
    instance,
  };
}
