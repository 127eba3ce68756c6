/** The real server on the demo's database. Resetting and stopping each wait for what came before. */
import { Mutex } from 'async-mutex';
import type { Pool } from 'pg';
import { describeCast } from '@/dev/demo/seed';
import { prepareToday } from '@/dev/demo/today';
import { openPool } from '@/server/db/pool';
import { startServer, type RunningServer } from '@/server/start';
import { prepareDatabase } from './database';
import { saveInstance, type DevSettings } from './settings';

export interface Backend {
  /** As the database's owner. */
  withDatabase<Result>(work: (pool: Pool) => Promise<Result>): Promise<Result>;
  /** Makes sure that there is a day's work for a browser in this zone. */
  openDay(timeZone: string): Promise<void>;
  reset(): Promise<void>;
  close(): Promise<void>;
}

export async function startBackend(settings: DevSettings): Promise<Backend> {
  const { appPort, dataDir, instance } = settings;
  const appUrl = `http://localhost:${appPort}`;
  const api = { ...settings.api, corsOrigins: [appUrl, `http://127.0.0.1:${appPort}`] };
  const pool = openPool(api.databaseUrl, { max: 2, allowExitOnIdle: true });
  const turn = new Mutex();
  let server: RunningServer | undefined;

  const openDay = (): Promise<void> =>
    prepareToday(pool, { now: new Date(), timeZone: instance.timeZone });

  async function start(afresh: boolean): Promise<void> {
    await prepareDatabase(settings, appUrl, { afresh });
    await describeCast(pool, appUrl);
    await openDay();
    server = await startServer(api);
  }

  async function stop(): Promise<void> {
    await server?.close(0);
    server = undefined;
  }

  await start(false);
  return {
    withDatabase: (work) => turn.runExclusive(() => work(pool)),
    openDay: (timeZone) =>
      turn.runExclusive(() => {
        saveInstance(dataDir, Object.assign(instance, { timeZone }));
        return openDay();
      }),
    reset: () => turn.runExclusive(() => stop().then(() => start(true))),
    close: () => turn.runExclusive(() => stop().then(() => pool.end())),
  };
}
