import { openDatabase } from '@/services/device/expo/database';

const SET_UP = 'sqlite-is-set-up';

/**
 * In a browser, SQLite sets up its files once, and never recovers from a reload halfway through.
 * Nothing can have been saved before it first opens, so until then each launch starts clean.
 */
export const openBrowserDatabase: typeof openDatabase = async () => {
  const root = await navigator.storage.getDirectory();
  const names: string[] = [];
  for await (const name of root.keys()) names.push(name);
  if (!names.includes(SET_UP)) {
    await Promise.all(names.map((name) => root.removeEntry(name, { recursive: true })));
  }
  const database = await openDatabase();
  await root.getFileHandle(SET_UP, { create: true });
  return database;
};
