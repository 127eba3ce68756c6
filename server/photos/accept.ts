import { readFile } from 'node:fs/promises';
import { Semaphore } from 'async-mutex';
import type { Pool } from 'pg';
import type { PhotoAck, PhotoDetails } from '@/domain/photos/wire';
import { asDriver } from '@/server/db/asDriver';
import type { Archive } from './archive';
import { inspectJpeg } from './inspect';
import { addPhotoRow } from './rows';

// Uploads wait on disk, and only this many are in memory. It also leaves half of Node's four
// worker threads free for token checks.
const INSPECTIONS_AT_ONCE = 2;

/** Where both kinds of upload end. The caller deletes `file`. */
export type AcceptPhoto = (
  driverId: string,
  photo: PhotoDetails,
  file: string,
) => Promise<PhotoAck>;

export function createAcceptor(pool: Pool, archive: Archive): AcceptPhoto {
  const inspections = new Semaphore(INSPECTIONS_AT_ONCE);

  return async (driverId, photo, file) => {
    // What is stored is the copy that was checked: another server may still be writing to `file`.
    const written = await inspections.runExclusive(async () =>
      archive.write(photo.id, await inspectJpeg(await readFile(file), photo.sha256)),
    );

    let mayHaveCommitted = false;
    const storagePath = await asDriver(pool, driverId, async (db) => {
      const path = await addPhotoRow(db, photo, written);
      mayHaveCommitted = true;
      return path;
    }).catch(async (error: unknown) => {
      // A commit whose answer was lost may have landed, so that file is left for the sweep to judge.
      if (!mayHaveCommitted) await archive.drop(written);
      throw error;
    });

    await (storagePath === written ? archive.keep(written) : archive.drop(written));
    return { id: photo.id, syncState: 'synced', storagePath };
  };
}
