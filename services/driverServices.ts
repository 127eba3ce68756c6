import { createStore } from 'zustand/vanilla';
import { profileSchema, type Profile } from '@/domain/auth';
import { openChat, type ChatService } from '@/services/chat/chatService';
import { createHistory, type HistoryService } from '@/services/history/historyService';
import { createRoutes, type RouteService } from '@/services/navigation/routeService';
import { joinLanes, type Outbox } from '@/services/outbox/lanes';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import { openPhotos, type PhotoService } from '@/services/photos/photoService';
import { openTracking, type TrackingService } from '@/services/tracking/trackingService';
import { createScanner, type Scanner } from '@/services/work/scanner';
import { openStopDrafts, type StopDrafts } from '@/services/work/stopDrafts';
import { openWork, type WorkService } from '@/services/work/workService';
import type { DriverCore } from './driverCore';
import type { Readable } from './store';

export const PROFILE_KEY = 'profile';

/** Everything that lives from one driver's sign-in to its end. */
export interface DriverServices {
  profile: Readable<Profile>;
  work: WorkService;
  stopDrafts: StopDrafts;
  scanner: Scanner;
  photos: PhotoService;
  chat: ChatService;
  tracking: TrackingService;
  routes: RouteService;
  history: HistoryService;
  outbox: Outbox;
  stop(): Promise<void>;
}

export async function openDriverServices(
  core: DriverCore,
  known: Profile,
): Promise<DriverServices> {
  const { api, cache, device } = core;
  const work = await openWork(core);
  const stopDrafts = await openStopDrafts(core, work);
  const photos = await openPhotos(core, work);
  const chat = await openChat(core, work, photos);
  const tracking = await openTracking(core, work);
  const lanes = { work, photos, messages: chat, pings: tracking };
  const outbox = joinLanes(lanes);

  const profile = createStore(() => known);
  const profileUpdates = createRetryLoop(async () => {
    if (!device.activity.isInForeground()) return false;
    const fresh = await api.send({ url: '/me' }, profileSchema);
    await cache.write(PROFILE_KEY, fresh);
    profile.setState(fresh, true);
    return false;
  });

  const catchUp = (): void => void Promise.all([outbox.retryNow(), profileUpdates.retryNow()]);
  const subscriptions = [
    device.activity.onForeground(catchUp),
    device.network.watch((connected) => connected && catchUp()),
  ];
  catchUp();

  return {
    profile,
    work,
    stopDrafts,
    scanner: createScanner(core, work, tracking.lastPosition),
    photos,
    chat,
    tracking,
    routes: createRoutes(core, work, tracking),
    history: createHistory(core, work),
    outbox,
    async stop() {
      api.close();
      profileUpdates.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.allSettled([...Object.values(lanes), stopDrafts].map((part) => part.stop()));
    },
  };
}
