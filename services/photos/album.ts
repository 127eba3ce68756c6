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

export interface PhotoEntry {
  target: PhotoTarget;
  takenAt: string;
  /** Kept here because its run may leave the phone first. */
  place: string;
  /** Of the compressed file. Null until that is made. */
  sha256: string | null;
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
  // The other two may be half made.
  if (!payload.sha256) return filesOf(id);
  const thumbnail = fileName(id, 'thumbnail');
  return syncState === 'synced' ? [thumbnail] : [thumbnail, fileName(id, 'upload')];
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

  const change: Album['change'] = (id, { payload, ...status }) =>
    turn.runExclusive(async () => {
      const item = queue.find(id);
      if (item && !item.payload.removed) {
        await queue.update([{ id, ...status, payload: { ...item.payload, ...payload } }]);
      }
      await freeSpare(filesOf(id));
    });

  // A folder that can't be read must not keep the driver from scanning.
  await freeSpare(await folder.list().catch(() => []));

  return {
    folder,
    items: queue.items,
    pending: queue.pending,
    add: queue.add,
    change,
    reject: (id, rejectReason) => change(id, { syncState: 'rejected', rejectReason }),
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
