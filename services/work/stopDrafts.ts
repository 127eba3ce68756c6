/** What a driver has set at a stop ahead of confirming it, kept across screens and restarts. */
import type { DriverCore } from '@/services/driverCore';
import { openSavedStore } from '@/services/storage/savedStore';
import type { Readable } from '@/services/store';
import type { WorkService } from './workService';

export interface StopDraft {
  silent?: boolean;
  /** Why the count is different. */
  note?: string;
}

export interface StopDrafts {
  byStop: Readable<Record<string, StopDraft>>;
  change(stopId: string, changes: StopDraft): void;
  stop(): Promise<void>;
}

export async function openStopDrafts(
  { cache }: DriverCore,
  work: WorkService,
): Promise<StopDrafts> {
  const byStop = await openSavedStore<Record<string, StopDraft>>(cache, 'stopDrafts', {});
  return {
    byStop,
    change(stopId, changes) {
      const { stops } = work.view.getState();
      const kept = Object.entries(byStop.getState()).filter(([id]) => stops.has(id));
      const drafts = Object.fromEntries(kept);
      drafts[stopId] = { ...drafts[stopId], ...changes };
      byStop.setState(drafts, true);
    },
    stop: byStop.close,
  };
}
