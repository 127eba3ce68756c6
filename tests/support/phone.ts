/** The app's real services in Node, on a real SQLite file, behind a link that can be cut. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { WebSocket } from 'ws';
import type { Credentials } from '@/domain/auth';
import { openApp, type AppServices } from '@/services/appServices';
import type { Device, SqlConnection } from '@/services/device/types';
import { openLink } from './link';
import { createTestLocation } from './locationDevice';
import { createTestPhotoDevice } from './photoDevice';

export function openSqlite(file: string): SqlConnection & { close(): void } {
  const database = new sqlite.Database(file);
  // This build has no shared memory, so it can use WAL only when it holds the file alone.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    exec: async (script) => database.exec(script),
    query: async (sql, params = []) => database.all(sql, params) as never,
    close: () => database.close(),
  };
}

function listeners<Listener>() {
  const all = new Set<Listener>();
  const add = (listener: Listener) => {
    all.add(listener);
    return () => void all.delete(listener);
  };
  return { all, add };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** May replace parts of the device, and is called at each launch. */
export type AdaptDevice = (device: Device) => Device;

export async function createPhone(serverUrl: string, adapt: AdaptDevice = (device) => device) {
  const directory = await mkdtemp(join(tmpdir(), 'kegaroo-phone-'));
  const link = await openLink(serverUrl);
  const network = listeners<(connected: boolean) => void>();
  const foreground = listeners<() => void>();
  let hasSignal = true;

  function buildDevice(connection: SqlConnection): Device {
    function keychain() {
      if (phone.sqlite !== connection) throw new Error('The app was killed.');
      if (phone.keychainLocked) throw new Error('The keychain is locked.');
      return phone.keychain;
    }
    return {
      apiUrl: link.url,
      appVersion: '1.0.0',
      now: () => Date.now() + phone.clockSkewMs,
      newId: randomUUID,
      openDatabase: async () => connection,
      openSettings: async () => undefined,
      openSocket: (url) => new WebSocket(url) as never,
      secrets: {
        read: async (key) => keychain().get(key) ?? null,
        write: async (key, value) => void keychain().set(key, value),
        remove: async (key) => void keychain().delete(key),
      },
      network: {
        watch(listener) {
          if (!hasSignal) listener(false);
          return network.add(listener);
        },
      },
      activity: { isInForeground: () => true, onForeground: foreground.add },
      feedback: (outcome) => void phone.cues.push(outcome),
      photos: createTestPhotoDevice(directory),
      location: phone.location,
    };
  }

  const phone = {
    directory,
    link,
    location: createTestLocation(),
    keychain: new Map<string, string>(),
    keychainLocked: false,
    clockSkewMs: 0,
    cues: [] as string[],
    sqlite: null as ReturnType<typeof openSqlite> | null,
    app: null as unknown as AppServices,

    get account() {
      return phone.app.account.state.getState();
    },
    get driver() {
      return phone.account.driver!;
    },
    get view() {
      return phone.driver.work.view.getState();
    },
    get unsynced() {
      return phone.driver.outbox.unsynced.getState();
    },

    /** Also waits for the first snapshot. */
    async signIn({ email, password }: Credentials) {
      const problem = await phone.app.account.signIn({ email, password });
      if (problem) throw new Error(problem);
      await phone.driver.work.refresh();
    },
    setSignal(connected: boolean) {
      hasSignal = connected;
      if (connected) link.restore();
      else link.cut();
      for (const listener of network.all) listener(connected);
    },
    bringToForeground() {
      for (const listener of foreground.all) listener();
    },
    /** Storage goes first, so that nothing gets to tidy up. */
    async kill() {
      phone.sqlite?.close();
      phone.sqlite = null;
      link.cut();
      network.all.clear();
      foreground.all.clear();
      await phone.driver?.stop();
    },
    async launch() {
      if (hasSignal) link.restore();
      phone.sqlite = openSqlite(join(directory, 'kegaroo.db'));
      phone.app = await openApp(adapt(buildDevice(phone.sqlite)));
    },
    async relaunch() {
      await phone.kill();
      await phone.launch();
    },
    async close() {
      await phone.kill();
      await link.close();
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  await phone.launch();
  return phone;
}
