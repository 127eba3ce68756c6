import type { ItemIds, LaneName, UnsyncedItem } from '@/domain/unsynced';
import { derive, type Readable } from '@/services/store';

/** A service that sends what it queued, in order, and waits for no other lane. */
export interface Lane {
  unsynced: Readable<readonly UnsyncedItem[]>;
  /** Called at launch, on reconnecting, on foregrounding and on Retry. */
  retryNow(): Promise<void>;
  /** The driver has read these items' rejections. */
  dismiss(ids: ItemIds): Promise<void>;
  /** Ends its timers and subscriptions, without waiting for the network. */
  stop(): Promise<void>;
  /** After `stop`: deletes those of these items that are still unsynced. */
  discard(ids: ItemIds): Promise<void>;
}

export interface Outbox {
  /** Every lane's waiting and rejected items. */
  unsynced: Readable<readonly UnsyncedItem[]>;
  retryNow(): Promise<void>;
  dismiss(items: readonly UnsyncedItem[]): Promise<void>;
  /** Only once the driver's services have stopped. */
  discard(items: readonly UnsyncedItem[]): Promise<void>;
}

export function joinLanes(lanes: Record<LaneName, Lane>): Outbox {
  const all = Object.values(lanes);

  async function inEachLane(
    act: 'dismiss' | 'discard',
    items: readonly UnsyncedItem[],
  ): Promise<void> {
    const idsIn = (name: string): ItemIds =>
      new Set(items.flatMap(({ id, lane }) => (lane === name ? id : [])));
    await Promise.all(Object.entries(lanes).map(([name, lane]) => lane[act](idsIn(name))));
  }

  return {
    unsynced: derive(
      all.map((lane) => lane.unsynced),
      () => all.flatMap((lane) => lane.unsynced.getState()),
    ),
    async retryNow() {
      await Promise.all(all.map((lane) => lane.retryNow()));
    },
    dismiss: (items) => inEachLane('dismiss', items),
    discard: (items) => inEachLane('discard', items),
  };
}
