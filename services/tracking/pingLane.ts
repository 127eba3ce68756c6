/** The outbox's lane for pings. They come all morning, so they are listed only when stuck. */
import { createStore } from 'zustand/vanilla';
import { countOf } from '@/domain/plurals';
import { pingReceiptSchema, PINGS_MAX, type Ping, type PingReceipt } from '@/domain/tracking/pings';
import { EARLIER_RUN, type Queued, type UnsyncedItem } from '@/domain/unsynced';
import type { DriverApi } from '@/services/api/driverApi';
import { isRejection } from '@/services/api/errors';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import { openQueue } from '@/services/outbox/queue';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import type { WorkService } from '@/services/work/workService';

// A quarter of a full queue, so that a link that keeps dropping still makes headway.
const PINGS_PER_REQUEST = 500;
const HELD_UP_MS = 120_000;
// The ids of the two lines that stand for all of the pings.
const WAITING = 'waiting-pings';
const REJECTED = 'rejected-pings';

export interface PingLane extends Lane {
  /** Saves it, in place of the oldest if the queue is full. `retryNow` sends it. */
  add(ping: Ping): Promise<void>;
}

export async function openPingLane(
  { api, clock, database, device, driverId }: DriverCore,
  work: WorkService,
): Promise<PingLane> {
  const queue = await openQueue<Ping>(database, driverId, 'pings');
  let failing = false;

  function summarise(id: string, items: Queued<Ping>[]): UnsyncedItem[] {
    const [oldest] = items;
    if (!oldest) return [];
    const { runId, at } = oldest.payload;
    const title = countOf(items.length, 'van position');
    const place = work.view.getState().runs.get(runId)?.name ?? EARLIER_RUN;
    return [{ id, lane: 'pings', title, place, at, rejectReason: oldest.rejectReason }];
  }

  function listUnsynced(): UnsyncedItem[] {
    const isHeldUp = ({ at }: UnsyncedItem): boolean =>
      failing && clock.now().getTime() - Date.parse(at) >= HELD_UP_MS;
    return [
      ...summarise(WAITING, queue.pending()).filter(isHeldUp),
      ...summarise(REJECTED, queue.items.getState().filter(isRejected)),
    ];
  }

  const unsynced = createStore<readonly UnsyncedItem[]>(listUnsynced);
  function publish(): void {
    const lines = listUnsynced();
    if (lines.length > 0 || unsynced.getState().length > 0) unsynced.setState(lines, true);
  }
  queue.items.subscribe(publish);

  const uploads = createRetryLoop(async () => {
    const batch = queue.pending().slice(0, PINGS_PER_REQUEST);
    if (batch.length === 0) return false;
    const { rejected, cancelledRunIds } = await send(api, batch).catch((error: unknown) => {
      failing = true;
      publish();
      throw error;
    });
    failing = false;

    await queue.update(
      rejected.flatMap(({ index, message }) => {
        const id = batch[index]?.id;
        return id ? { id, syncState: 'rejected', rejectReason: message } : [];
      }),
    );
    const sent = new Set(batch.map(({ id }) => id));
    await queue.remove((item) => sent.has(item.id) && !isRejected(item));

    const { activeRun } = work.view.getState();
    if (activeRun && cancelledRunIds.includes(activeRun.id)) await work.refresh();
    return true;
  });

  return {
    unsynced,
    async add(payload) {
      const kept = new Set(
        queue.items
          .getState()
          .slice(1 - PINGS_MAX)
          .map(({ id }) => id),
      );
      await queue.remove(({ id }) => !kept.has(id));
      await queue.add([{ id: device.newId(), payload }]);
    },
    retryNow: uploads.retryNow,
    dismiss: (ids) => queue.remove((item) => isRejected(item) && ids.has(REJECTED)),
    stop: async () => uploads.stop(),
    discard: (ids) => queue.remove((item) => ids.has(isRejected(item) ? REJECTED : WAITING)),
  };
}

function isRejected({ syncState }: Queued<Ping>): boolean {
  return syncState === 'rejected';
}

async function send(api: DriverApi, batch: Queued<Ping>[]): Promise<PingReceipt> {
  const data = { pings: batch.map(({ payload }) => payload) };
  const countingAll = pingReceiptSchema.refine(({ received }) => received === batch.length);
  try {
    return await api.send({ method: 'POST', url: '/pings/batch', data }, countingAll);
  } catch (error) {
    if (!isRejection(error)) throw error;
    const rejected = batch.map((_, index) => ({
      index,
      error: error.code,
      message: error.message,
    }));
    return { received: batch.length, rejected, cancelledRunIds: [] };
  }
}
