import type { Cache } from '@/services/storage/cache';

const OFFSET_KEY = 'clockOffset';

/** The phone's time, corrected by the last known offset from the server's. */
export interface Clock {
  now(): Date;
  /** Call as a request leaves, and call its result with the time that the server answers. */
  startReading(): (serverTime: string) => Promise<void>;
}

export async function openClock(phoneNow: () => number, cache: Cache): Promise<Clock> {
  let offset = (await cache.read<number>(OFFSET_KEY)) ?? 0;
  return {
    now: () => new Date(phoneNow() + offset),
    startReading() {
      const sentAt = phoneNow();
      return async (serverTime) => {
        // The server read its clock somewhere between sending and now. Moving only as far as that
        // proves keeps a slow answer from spoiling a good offset.
        const least = Date.parse(serverTime) - phoneNow();
        const most = Date.parse(serverTime) - sentAt;
        const corrected = Math.max(least, Math.min(most, offset));
        if (corrected === offset) return;
        offset = corrected;
        await cache.write(OFFSET_KEY, offset);
      };
    },
  };
}
