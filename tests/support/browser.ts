/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its pattern. */
import { test as base, expect } from '@playwright/test';
import { addPageSettings, createSignal, serveApp } from './browserApp';
import { createCamera } from './browserCamera';
import type { TestDatabase } from './database';
import { startTestServer, type TestServer } from './server';

export { expect };
export { expectAccessible } from './browserAccess';
export * from './browserApp';

interface Fixtures {
  camera: ReturnType<typeof createCamera>;
  signal: ReturnType<typeof createSignal>;
}

/** A worker's tests share these, so each test makes a dairy and a driver of its own. */
interface WorkerFixtures {
  appUrl: string;
  server: TestServer;
  db: TestDatabase['pool'];
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  appUrl: [
    async ({}, provide) => {
      const app = await serveApp();
      await provide(app.url);
      app.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  db: [({ server }, provide) => provide(server.database.pool), { scope: 'worker' }],

  baseURL: ({ appUrl }, provide) => provide(appUrl),
  page: async ({ page, server }, provide) => {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.stack || error.message));
    await addPageSettings(page, { apiUrl: server.url, panel: false });
    await provide(page);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },
  camera: ({ page }, provide) => provide(createCamera(page)),
  signal: ({ page, appUrl }, provide) => provide(createSignal(page, appUrl)),
});
