import { THUMBNAIL_RENDITION, UPLOAD_RENDITION } from '@/domain/photos/sizes';
import type { DriverCore } from '@/services/driverCore';
import type { Activity } from './activity';
import { fileName, type Album } from './album';
import { FILE_DAMAGED, FILE_MISSING, isPhoneFull, PHONE_FULL } from './faults';

// A want of memory passes and a damaged file does not, but the two fail alike.
const TRIES_MAX = 3;
// Expo cannot flush a file, and a phone does so by itself in about 30 s.
const FLUSHED_WITHIN_MS = 120_000;

/** Gives a step for a retry loop, which frees spare originals and compresses the oldest new one. */
export function createCompressor(
  { clock, device: { photos: device } }: DriverCore,
  album: Album,
  activity: Activity,
): () => Promise<boolean> {
  const { folder } = album;
  let failed = { id: '', times: 0 };

  async function compress(id: string): Promise<string> {
    const upload = fileName(id, 'upload');
    const original = folder.uriOf(fileName(id, 'original'));
    await folder.moveIn(await device.render(original, UPLOAD_RENDITION), upload);
    const thumbnail = await device.render(folder.uriOf(upload), THUMBNAIL_RENDITION);
    await folder.moveIn(thumbnail, fileName(id, 'thumbnail'));
    return folder.sha256(upload);
  }

  async function reasonToGiveUp(id: string): Promise<string | null> {
    if (!(await folder.has(fileName(id, 'original')))) return FILE_MISSING;
    if (await isPhoneFull(device)) {
      activity.setState({ compressing: { id, problem: PHONE_FULL.message } });
      return null;
    }
    failed = { id, times: failed.id === id ? failed.times + 1 : 1 };
    return failed.times < TRIES_MAX ? null : FILE_DAMAGED;
  }

  async function freeOriginals(): Promise<void> {
    for (const { id, syncState, payload } of album.items.getState()) {
      const { sha256, compressedAt, removed } = payload;
      if (!sha256 || !compressedAt || removed || syncState === 'synced') continue;
      const age = Math.abs(clock.now().getTime() - Date.parse(compressedAt));
      if (age >= FLUSHED_WITHIN_MS && (await album.verify(id, sha256))) {
        await album.change(id, { payload: { compressedAt: null } });
      }
    }
  }

  return async () => {
    await freeOriginals();
    const id = album.pending().find(({ payload }) => !payload.sha256 && !payload.removed)?.id;
    if (!id) return false;

    const outcome = await compress(id).then(
      (sha256) => ({ payload: { sha256, compressedAt: clock.now().toISOString() } }),
      async (error: unknown) => {
        const rejectReason = await reasonToGiveUp(id);
        if (!rejectReason) throw error;
        return { syncState: 'rejected' as const, rejectReason };
      },
    );
    await album.change(id, outcome);
    activity.setState({ compressing: null });
    return true;
  };
}
