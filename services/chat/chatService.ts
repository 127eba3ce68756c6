import { createStore } from 'zustand/vanilla';
import type { PhotoService } from '@/services/photos/photoService';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import type { WorkService } from '@/services/work/workService';

export type ChatService = Lane;

export async function openChat(
  _core: DriverCore,
  _work: WorkService,
  _photos: PhotoService,
): Promise<ChatService> {
  const nothing = async (): Promise<void> => undefined;
  return {
    unsynced: createStore(() => []),
    retryNow: nothing,
    dismiss: nothing,
    stop: nothing,
    discard: nothing,
  };
}
