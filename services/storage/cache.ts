import type { Queryable } from './database';

/** JSON values by key, which belong to one owner: a driver, or the phone itself. */
export interface Cache {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown, within?: Queryable): Promise<void>;
  remove(key: string): Promise<void>;
}

export function createCache(database: Queryable, owner: string): Cache {
  return {
    async read(key) {
      const [row] = await database.query<{ value: string }>(
        'SELECT value FROM cache WHERE owner = ? AND key = ?',
        [owner, key],
      );
      return row ? JSON.parse(row.value) : null;
    },
    async write(key, value, within = database) {
      await within.query('INSERT OR REPLACE INTO cache (owner, key, value) VALUES (?, ?, ?)', [
        owner,
        key,
        JSON.stringify(value),
      ]);
    },
    async remove(key) {
      await database.query('DELETE FROM cache WHERE owner = ? AND key = ?', [owner, key]);
    },
  };
}
