/** The photo lane. Compression and sending each have a loop, so a stalled upload holds up neither. */
import { Mutex } from 'async-mutex';
import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';
import type { Refusal } from '@/domain/errors';
import type { PhotoView } from '@/domain/photos/view';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import type { Readable } from '@/services/store';
import type { WorkService } from '@/services/work/workService';
import { createActions, type PhotoActions } from './actions';
import { createActivity } from './activity';
import { openAlbum, type PhotoItem } from './album';
import { createCompressor } from './compressor';
import { createDownloads } from './downloads';
import { createIssueWatch } from './issueWatch';
import { createSender } from './sender';
import { listUnsynced, viewPhotos } from './views';

const KEPT_DAYS = 7;

export interface PhotoService extends Lane, PhotoActions {
  /** This driver's photos on this phone, oldest first. */
  all: Readable<readonly PhotoView[]>;
  /** Has a waiting or rejected photo tried again now, without waiting for the result. */
  retry(id: string): Promise<Refusal | null>;
  /** Drops a message's photo from this phone once its message is done with it. The server is not told. */
  release(id: string): Promise<void>;
  /** The URI of a local copy of any photo that the server lets this driver see. */
  download(id: string): Promise<string>;
}

export async function openPhotos(core: DriverCore, work: WorkService): Promise<PhotoService> {
  const { api, clock, device } = core;
  const album = await openAlbum(core);
  const issues = createIssueWatch(work);
  const activity = createActivity();
  const all = createStore<readonly PhotoView[]>(() => viewPhotos(album, issues, activity));
  const unsynced = createStore(() => listUnsynced(album));
  const actions = createActions(core, { work, album, issues, all });
  const compressNext = createCompressor(device.photos, album, activity);
  const sender = createSender(core, album, issues, activity);

  async function prepareNext(): Promise<boolean> {
    for (const { id, payload } of album.pending()) {
      const { rejectReason } = issues.statusFor(payload.target);
      if (rejectReason) await album.reject(id, rejectReason);
    }
    return compressNext();
  }

  function isSpent({ syncState, payload: { settledAt, target } }: PhotoItem): boolean {
    if (!settledAt) return false;
    const isOld = dayjs(clock.now()).diff(settledAt, 'day') >= KEPT_DAYS;
    if (target.kind === 'chat') return isOld;
    return !work.view.getState().stops.has(target.stopId) && (syncState === 'synced' || isOld);
  }

  const fileWork = new Mutex();
  const preparing = createRetryLoop(() => fileWork.runExclusive(prepareNext));
  const sending = createRetryLoop(sender.sendNext);
  const nudge = (): void => void Promise.all([preparing.nudge(), sending.nudge()]);
  const publish = (): void => all.setState(viewPhotos(album, issues, activity), true);

  activity.subscribe(publish);
  album.items.subscribe((items) => {
    publish();
    unsynced.setState(listUnsynced(album), true);
    for (const { id, payload } of items) if (payload.removed) sender.abort(id);
    nudge();
  });
  const stopWatchingWork = work.view.subscribe(() => {
    const waiting = album.pending().filter(({ payload }) => payload.target.kind === 'issue');
    // Each is asked about at once, so that its problem is seen saved before its run can leave.
    const statuses = waiting.map(({ payload }) => issues.statusFor(payload.target));
    if (statuses.some(({ syncState }) => syncState !== 'pending')) nudge();
  });

  async function retryNow(): Promise<void> {
    await Promise.all([sending.retryNow(), preparing.retryNow().then(sending.nudge)]);
  }

  return {
    ...actions,
    all,
    unsynced,
    download: createDownloads(api, album.folder),
    async release(id) {
      await album.forget((item) => item.id === id);
      sender.abort(id);
    },
    async retry(id) {
      const refused = await actions.requeue(id);
      if (!refused) void retryNow();
      return refused;
    },
    async retryNow() {
      await Promise.allSettled([retryNow(), album.forget(isSpent)]);
    },
    async dismiss(id) {
      if (album.find(id)?.syncState !== 'rejected') return;
      await album.change(id, {
        dismissed: true,
        payload: { settledAt: clock.now().toISOString() },
      });
    },
    async stop() {
      stopWatchingWork();
      preparing.stop();
      sending.stop();
      sender.abort();
      // Or it could write files after `discard`, or under the next sign-in.
      await fileWork.waitForUnlock();
    },
    discard: () => album.forget(({ syncState }) => syncState !== 'synced'),
  };
}
