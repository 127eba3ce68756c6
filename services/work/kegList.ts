/** The dairy's kegs stay in SQLite and are looked up, so that launch and scans don't grow with them. */
import { looseCode } from '@/domain/kegCodes';
import type { ListedKeg } from '@/domain/model';
import type { Snapshot } from '@/domain/work/snapshot';
import type { Queryable } from '@/services/storage/database';

interface KegList {
  withIds(ids: string[], within?: Queryable): Promise<ListedKeg[]>;
  /** The kegs whose codes differ from `text` at most in case, spaces and hyphens. */
  resembling(text: string): Promise<ListedKeg[]>;
  store(snapshot: Pick<Snapshot, 'kegs' | 'kegsWhole'>, within: Queryable): Promise<void>;
}

const SELECT = `
  SELECT json_group_array(
    json_object('id', id, 'code', code, 'capacityLitres', capacity_litres, 'state', state)) AS kegs
  FROM kegs WHERE driver_id = ?`;
const STORE = `
  INSERT OR REPLACE INTO kegs (driver_id, id, code, loose_code, capacity_litres, state)
  SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`;

export function createKegList(database: Queryable, driverId: string): KegList {
  async function select(from: Queryable, where: string, param: string): Promise<ListedKeg[]> {
    const [row] = await from.query<{ kegs: string }>(`${SELECT} AND ${where}`, [driverId, param]);
    return JSON.parse(row?.kegs ?? '[]');
  }

  return {
    withIds: (ids, within = database) =>
      select(within, 'id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)),
    resembling: (text) => select(database, 'loose_code = ?', looseCode(text)),
    async store({ kegs, kegsWhole }, within) {
      if (kegsWhole) await within.query('DELETE FROM kegs WHERE driver_id = ?', [driverId]);
      // In key order, a list too long for SQLite's cache takes a third fewer reads and writes.
      const inOrder = [...kegs].sort((a, b) => (a.id < b.id ? -1 : 1));
      const rows = inOrder.map(({ id, code, capacityLitres, state }) => [
        id,
        code,
        looseCode(code),
        capacityLitres,
        state,
      ]);
      await within.query(STORE, [driverId, JSON.stringify(rows)]);
    },
  };
}
