import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';

/** Something that whoever starts the server must put right. Its message is all that they need. */
export class SetupError extends Error {}

const PRIVATE_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const subnet = z.union([z.cidrv4(), z.cidrv6()]);

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function webAddress(example: string): z.ZodURL {
  return z.url({ protocol: /^https?$/, error: `must be an address such as ${example}` });
}

function isProxy(name: string): boolean {
  return PRIVATE_RANGES.includes(name) || isIP(name) > 0 || subnet.safeParse(name).success;
}

const databaseSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'must be an address such as postgres://user:password@host:5432/kegaroo, with any # / or ? in the password percent-encoded',
  }),
});

const SECRET_ADVICE = 'must be at least 32 random characters; `openssl rand -hex 32` makes some';
const PROXY_ADVICE = 'must be the number of proxies in front of the server, or their addresses';

const environmentSchema = databaseSchema.extend({
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(10),
  TOKEN_SECRET: z.string(SECRET_ADVICE).min(32, SECRET_ADVICE),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65535).default(4000),
  // No default: a folder beside the program would be lost with the next release.
  PHOTO_DIR: z.string('must name the folder that keeps the photos'),
  VALHALLA_URL: webAddress('http://valhalla.internal:8002').optional(),
  TRUST_PROXY: z
    .union(
      [wholeNumber(0, 10), list.refine((names) => names.every(isProxy), PROXY_ADVICE)],
      PROXY_ADVICE,
    )
    .default(PRIVATE_RANGES),
  CORS_ORIGINS: list.pipe(z.array(webAddress('https://app.dairy.example'))).default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export interface Settings {
  databaseUrl: string;
  poolSize: number;
  tokenSecret: string;
  host: string;
  port: number;
  photoDir: string;
  valhallaUrl?: string;
  trustProxy: number | string[];
  corsOrigins: (string | RegExp)[];
  logLevel: (typeof LOG_LEVELS)[number];
}

type Environment = Record<string, string | undefined>;

function check<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const filledIn = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(filledIn));
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new SetupError([...new Set(faults)].join('\n'));
}

export function readDatabaseUrl(environment: Environment): string {
  return check(databaseSchema, environment).DATABASE_URL;
}

/** Throws a `SetupError` that names every setting that is wrong, and none of their values. */
export function readSettings(environment: Environment): Settings {
  const checked = check(environmentSchema, environment);
  return {
    databaseUrl: checked.DATABASE_URL,
    poolSize: checked.DATABASE_POOL_SIZE,
    tokenSecret: checked.TOKEN_SECRET,
    host: checked.HOST,
    port: checked.PORT,
    photoDir: resolve(checked.PHOTO_DIR),
    valhallaUrl: checked.VALHALLA_URL,
    trustProxy: checked.TRUST_PROXY,
    corsOrigins: checked.CORS_ORIGINS.map((address) => new URL(address).origin),
    logLevel: checked.LOG_LEVEL,
  };
}
