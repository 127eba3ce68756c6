import { refusal } from '@/domain/errors';
import { idField } from '@/domain/fields';
import type { DriverApi } from '@/services/api/driverApi';
import { ApiError } from '@/services/api/errors';
import type { PhotoFolder } from '@/services/device/photos';
import { fileName } from './album';
import { getPhoto } from './requests';

const KEPT_MAX = 100;

/** Fetches photos to show. The ones seen last are kept, until the next launch sweeps them. */
export function createDownloads(
  api: DriverApi,
  folder: PhotoFolder,
): (id: string) => Promise<string> {
  const kept = new Map<string, Promise<string>>();

  async function fetchToFile(id: string): Promise<string> {
    const name = fileName(id, 'download');
    await folder.write(name, await getPhoto(api, id));
    for (const old of [...kept.keys()].slice(0, -KEPT_MAX)) {
      kept.delete(old);
      await folder.remove(fileName(old, 'download'));
    }
    return folder.uriOf(name);
  }

  return async (id) => {
    // It may come from a message that another app wrote, and it goes into a URL and a file name.
    if (!idField.safeParse(id).success) throw new ApiError(404, refusal('unknown_photo'));
    const download = kept.get(id) ?? fetchToFile(id);
    kept.delete(id);
    kept.set(id, download);
    download.catch(() => kept.delete(id));
    return download;
  };
}
