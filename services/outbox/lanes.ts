import { createStore } from 'zustand/vanilla';
import type { LaneName, UnsyncedItem } from '@/domain/unsynced';
import type { Readable } from '@/services/store';

/** A service that sends what it queued, in order, and waits for no other lane. */
export interface Lane {
  unsynced: Readable<readonly UnsyncedItem[]>;
  /** Called at launch, on reconnecting, on foregrounding and on Retry. */
  retryNow(): Promise<void>;
  /** The driver has read this item's rejection. */
  dismiss(id: string): Promise<void>;
  /** Ends its timers and subscriptions, without waiting for the network. */
  stop(): Promise<void>;
  /** After `stop`: deletes what the driver agreed to lose by signing out. */
  discard(): Promise<void>;
}

export interface Outbox {
  /** Every lane's waiting and rejected items. */
  unsynced: Readable<readonly UnsyncedItem[]>;
  retryNow(): Promise<void>;
  dismiss(item: UnsyncedItem): Promise<void>;
}

export function joinLanes(lanes: Record<LaneName, Lane>): Outbox {
  const all = Object.values(lanes);
  const gather = (): readonly UnsyncedItem[] => all.flatMap((lane) => lane.unsynced.getState());
  const unsynced = createStore(gather);
  for (const lane of all) lane.unsynced.subscribe(() => unsynced.setState(gather(), true));

  return {
    unsynced,
    async retryNow() {
      await Promise.all(all.map((lane) => lane.retryNow()));
    },
    dismiss: ({ lane, id }) => lanes[lane].dismiss(id),
  };
}
