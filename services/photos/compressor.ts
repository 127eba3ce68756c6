import { THUMBNAIL_RENDITION, UPLOAD_RENDITION } from '@/domain/photos/sizes';
import type { PhotoDevice } from '@/services/device/photos';
import type { Activity } from './activity';
import { fileName, type Album } from './album';
import { FILE_DAMAGED, FILE_MISSING, isPhoneFull, PHONE_FULL } from './faults';

// A want of memory passes and a damaged file does not, but the two fail alike.
const TRIES_MAX = 3;

/** Gives a step for a retry loop, which compresses the oldest original. */
export function createCompressor(
  device: PhotoDevice,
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

  return async () => {
    const id = album.pending().find(({ payload }) => !payload.sha256 && !payload.removed)?.id;
    if (!id) return false;

    const outcome = await compress(id).then(
      (sha256) => ({ payload: { sha256 } }),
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
