import { createStore } from 'zustand/vanilla';

import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import type { WorkService } from '@/services/work/workService';

export type PhotoService = Lane;

export async function openPhotos(_core: DriverCore, _work: WorkService): Promise<PhotoService> {
  const nothing = async (): Promise<void> => undefined;
  return {
    unsynced: createStore(() => []),
    retryNow: nothing,
    dismiss: nothing,
    stop: nothing,
    discard: nothing,
  };
}
