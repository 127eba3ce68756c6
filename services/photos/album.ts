/**
 * The photos on this phone: their rows and their files. No network. A file is written before the
 * row that needs it and deleted after, so a kill can leave a spare file but never a row without one.
 */
import { Mutex } from 'async-mutex';
import type { PhotoTarget } from '@/domain/photos/target';
import type { ItemIds, Queued } from '@/domain/unsynced';
import type { PhotoFolder } from '@/services/device/photos';
import type { DriverCore } from '@/services/driverCore';
import { openQueue, type Queue } from '@/services/outbox/queue';
import { FILE_DAMAGED, FILE_MISSING } from './faults';

export interface PhotoEntry {
  target: PhotoTarget;
  takenAt: string;
  /** Kept here because its run may leave the phone first. */
  place: string;
  /** Of the compressed file. Null until that is made. */
  sha256: string | null;
  /** Set while the original is kept as well, in case a power cut spoils the compressed file. */
  compressedAt: string | null;
  /** The row now stands for the photo's removal, which the server has yet to hear of. */
  removed: boolean;
  storagePath: string | null;
  /** When it was acked, or its rejection dismissed. */
  settledAt: string | null;
}

export type PhotoItem = Queued<PhotoEntry>;
export type PhotoChange = Partial<Omit<PhotoItem, 'id' | 'payload'>> & {
  payload?: Partial<PhotoEntry>;
};

export interface Album extends Pick<Queue<PhotoEntry>, 'items' | 'pending' | 'add'> {
  folder: PhotoFolder;
  /** Does nothing to a photo that was removed, so that a late ack cannot undo the removal. */
  change(id: string, change: PhotoChange): Promise<void>;
  reject(id: string, reason: string): Promise<void>;
  /**
   * Whether the compressed file is as it was made. If not, the photo goes back to be compressed or,
   * with no original left, is rejected.
   */
  verify(id: string, sha256: string): Promise<boolean>;
  dismiss(ids: ItemIds): Promise<void>;
  forget(which: (item: PhotoItem) => boolean): Promise<void>;
}

const OWN_COPIES = ['original', 'upload', 'thumbnail'] as const;
type Copy = (typeof OWN_COPIES)[number] | 'download';

export function fileName(id: string, copy: Copy): string {
  return `${id}.${copy}.jpg`;
}

function filesOf(id: string): string[] {
  return OWN_COPIES.map((copy) => fileName(id, copy));
}

function filesNeededBy({ id, payload, syncState }: PhotoItem): string[] {
  if (payload.removed) return [];
  const thumbnail = fileName(id, 'thumbnail');
  if (syncState === 'synced') return [thumbnail];
  const needsOriginal = !payload.sha256 || payload.compressedAt;
  return needsOriginal ? filesOf(id) : [thumbnail, fileName(id, 'upload')];
}

export async function openAlbum({ clock, database, device, driverId }: DriverCore): Promise<Album> {
  const folder = await device.photos.openFolder(driverId);
  const queue = await openQueue<PhotoEntry>(database, driverId, 'photos');
  const turn = new Mutex();

  // One that cannot be deleted now goes at the next launch.
  async function freeSpare(names: string[]): Promise<void> {
    const needed = new Set(queue.items.getState().flatMap(filesNeededBy));
    await Promise.allSettled(names.filter((name) => !needed.has(name)).map(folder.remove));
  }

  const revise = (id: string, changeFor: (item: PhotoItem) => PhotoChange): Promise<void> =>
    turn.runExclusive(async () => {
      const item = queue.find(id);
      if (item && !item.payload.removed) {
        const { payload, ...status } = changeFor(item);
        await queue.update([{ id, ...status, payload: { ...item.payload, ...payload } }]);
      }
      await freeSpare(filesOf(id));
    });
  const change: Album['change'] = (id, changes) => revise(id, () => changes);

  // A folder that can't be read must not keep the driver from scanning.
  await freeSpare(await folder.list().catch(() => []));

  return {
    folder,
    items: queue.items,
    pending: queue.pending,
    add: queue.add,
    change,
    reject: (id, rejectReason) => change(id, { syncState: 'rejected', rejectReason }),
    async verify(id, sha256) {
      const name = fileName(id, 'upload');
      if ((await folder.sha256(name).catch(() => null)) === sha256) return true;
      const rejectReason = (await folder.has(name)) ? FILE_DAMAGED : FILE_MISSING;
      await revise(id, ({ syncState, payload }) => {
        // It may have been acked, or sent back already, while the file was being read.
        if (syncState === 'synced' || payload.sha256 !== sha256) return {};
        return payload.compressedAt
          ? { payload: { sha256: null, compressedAt: null } }
          : { syncState: 'rejected', rejectReason };
      });
      return false;
    },
    dismiss: (ids) =>
      turn.runExclusive(() => queue.dismiss(ids, { settledAt: clock.now().toISOString() })),
    forget: (which) =>
      turn.runExclusive(async () => {
        const gone = queue.items.getState().filter(which);
        await queue.remove((item) => gone.includes(item));
        await freeSpare(gone.flatMap(({ id }) => filesOf(id)));
      }),
  };
}
