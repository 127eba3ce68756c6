/**
 * One driver's items in one lane of the outbox, in the order queued. Each is a row of its own,
 * and is on disk before anything in memory shows it.
 */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ItemIds, LaneName, Queued } from '@/domain/unsynced';
import { byId } from '@/domain/work/state';
import type { Queryable } from '@/services/storage/database';
import type { Readable } from '@/services/store';

export const PENDING = { syncState: 'pending', rejectReason: null, dismissed: false } as const;

export type QueuePatch<Payload> = Partial<Queued<Payload>> & { id: string };

export interface Queue<Payload> {
  items: Readable<readonly Queued<Payload>[]>;
  pending(): Queued<Payload>[];
  find(id: string): Queued<Payload> | undefined;
  /** Each of these four is atomic. */
  add(items: Pick<Queued<Payload>, 'id' | 'payload'>[]): Promise<void>;
  /** A patch for an item that has gone does nothing. */
  update(patches: QueuePatch<Payload>[]): Promise<void>;
  /** Marks those of these items that were rejected, and adds `note` to their payloads. */
  dismiss(ids: ItemIds, note?: Partial<Payload>): Promise<void>;
  remove(which: (item: Queued<Payload>) => boolean): Promise<void>;
}

// Rows cross to SQLite and back as one JSON text: expo-sqlite pays for each value that it carries.
const READ = `
  SELECT json_group_array(json_object(
    'id', id, 'payload', json(payload), 'syncState', sync_state, 'rejectReason', reject_reason,
    'dismissed', json(iif(dismissed, 'true', 'false')))) AS items
  FROM (SELECT * FROM outbox WHERE driver_id = ? AND lane = ? ORDER BY seq)`;
const INSERT = `
  INSERT INTO outbox (driver_id, lane, id, payload, sync_state, reject_reason, dismissed)
  SELECT ?, ?, value ->> 'id', value -> 'payload', value ->> 'syncState', value ->> 'rejectReason',
    value ->> 'dismissed'
  FROM json_each(?) WHERE true ORDER BY key`;
const UPDATE = `${INSERT}
  ON CONFLICT DO UPDATE SET payload = excluded.payload, sync_state = excluded.sync_state,
    reject_reason = excluded.reject_reason, dismissed = excluded.dismissed`;
const DELETE = `
  DELETE FROM outbox WHERE driver_id = ? AND lane = ? AND id IN (SELECT value FROM json_each(?))`;

export async function openQueue<Payload>(
  database: Queryable,
  driverId: string,
  lane: LaneName,
): Promise<Queue<Payload>> {
  const [stored] = await database.query<{ items: string }>(READ, [driverId, lane]);
  const items = createStore<readonly Queued<Payload>[]>(() => JSON.parse(stored?.items ?? '[]'));
  const turn = new Mutex();

  async function commit(sql: string, rows: unknown[], next: Queued<Payload>[]): Promise<void> {
    if (rows.length === 0) return;
    await database.query(sql, [driverId, lane, JSON.stringify(rows)]);
    items.setState(next, true);
  }

  const update: Queue<Payload>['update'] = (patches) =>
    turn.runExclusive(() => {
      const patchOf = byId(patches);
      const next = items
        .getState()
        .map((item) => (patchOf.has(item.id) ? { ...item, ...patchOf.get(item.id) } : item));
      const changed = next.filter(({ id }) => patchOf.has(id));
      return commit(UPDATE, changed, next);
    });

  return {
    items,
    pending: () => items.getState().filter(({ syncState }) => syncState === 'pending'),
    find: (id) => items.getState().find((item) => item.id === id),
    add: (fresh) =>
      turn.runExclusive(() => {
        const added = fresh.map(({ id, payload }) => ({ id, payload, ...PENDING }));
        return commit(INSERT, added, [...items.getState(), ...added]);
      }),
    update,
    dismiss: (ids, note) =>
      update(
        items
          .getState()
          .filter(({ id, syncState }) => ids.has(id) && syncState === 'rejected')
          .map(({ id, payload }) => ({ id, dismissed: true, payload: { ...payload, ...note } })),
      ),
    remove: (which) =>
      turn.runExclusive(() => {
        const gone = new Set(items.getState().flatMap((item) => (which(item) ? item.id : [])));
        const next = items.getState().filter(({ id }) => !gone.has(id));
        return commit(DELETE, [...gone], next);
      }),
  };
}
