/** The photo lane. Compression and sending each have a loop, so a stalled upload holds up neither. */
import { Mutex } from 'async-mutex';
import dayjs from 'dayjs';
import type { Refusal } from '@/domain/errors';
import type { PhotoView } from '@/domain/photos/view';
import { unsyncedAmong, type ItemIds } from '@/domain/unsynced';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import { derive, type Readable } from '@/services/store';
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
  /** After `stop`: drops the photos of discarded messages, uploaded or not. The server is not told. */
  release(ids: ItemIds): Promise<void>;
  /** The URI of a local copy of any photo that the server lets this driver see. */
  download(id: string): Promise<string>;
}

export async function openPhotos(core: DriverCore, work: WorkService): Promise<PhotoService> {
  const { api, clock } = core;
  const album = await openAlbum(core);
  const issues = createIssueWatch(work);
  const activity = createActivity();
  const all = derive([album.items, activity], () => viewPhotos(album, issues, activity));
  const unsynced = derive([album.items], () => listUnsynced(album));
  const actions = createActions(core, { work, album, issues, all });
  const compressNext = createCompressor(core, album, activity);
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

  album.items.subscribe((items) => {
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
    release: (ids) => album.forget(({ id }) => ids.has(id)),
    async retry(id) {
      const refused = await actions.requeue(id);
      if (!refused) void retryNow();
      return refused;
    },
    async retryNow() {
      await Promise.allSettled([retryNow(), album.forget(isSpent)]);
    },
    dismiss: album.dismiss,
    async stop() {
      stopWatchingWork();
      preparing.stop();
      sending.stop();
      sender.abort();
      // Or it could write files after `discard`, or under the next sign-in.
      await fileWork.waitForUnlock();
    },
    discard: (ids) => album.forget(unsyncedAmong(ids)),
  };
}
