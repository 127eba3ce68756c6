/** What a driver has set at a stop ahead of confirming it, kept across screens and restarts. */
import { createStore } from 'zustand/vanilla';
import type { DriverCore } from '@/services/driverCore';
import type { Readable } from '@/services/store';
import type { WorkService } from './workService';

const DRAFTS_KEY = 'stopDrafts';

export interface StopDraft {
  silent?: boolean;
  /** Why the count is different. */
  note?: string;
}

export interface StopDrafts {
  byStop: Readable<Record<string, StopDraft>>;
  change(stopId: string, changes: StopDraft): void;
}

export async function openStopDrafts(
  { cache }: DriverCore,
  work: WorkService,
): Promise<StopDrafts> {
  const stored = await cache.read<Record<string, StopDraft>>(DRAFTS_KEY);
  const byStop = createStore(() => stored ?? {});
  return {
    byStop,
    change(stopId, changes) {
      const { stops } = work.view.getState();
      const kept = Object.entries(byStop.getState()).filter(([id]) => stops.has(id));
      const drafts = Object.fromEntries(kept);
      drafts[stopId] = { ...drafts[stopId], ...changes };
      byStop.setState(drafts, true);
      // On a full phone the draft still holds in memory, and Confirm reports the lack of space.
      cache.write(DRAFTS_KEY, drafts).catch(() => undefined);
    },
  };
}
