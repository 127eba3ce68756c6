import { createStore } from 'zustand/vanilla';
import type { Coordinates } from '@/domain/model';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import type { WorkService } from '@/services/work/workService';

export type TrackingService = Lane & { lastPosition: () => Coordinates | null };

export async function openTracking(
  _core: DriverCore,
  _work: WorkService,
): Promise<TrackingService> {
  const nothing = async (): Promise<void> => undefined;
  return {
    unsynced: createStore(() => []),
    retryNow: nothing,
    dismiss: nothing,
    stop: nothing,
    discard: nothing,
    lastPosition: () => null,
  };
}
