/** A server for the file, and for each test a driver at work with a phone. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import type { Fault, SeenRequest } from './link';
import type { AdaptDevice } from './phone';
import { startPhoneRig } from './phoneRig';
import { sha256Of } from './photoDevice';
import { filesIn, filesOn, photosOn, pickupAt, takePhoto } from './photos';

export const isMultipart = ({ method, path }: SeenRequest) =>
  method === 'POST' && path === '/photos';
export const isFinish = ({ path }: SeenRequest) => /^\/photo-uploads\/.+\/finish$/.test(path);
export const carriesPhoto = (request: SeenRequest) =>
  request.path.startsWith('/photo') && request.body.length > 0 && !isFinish(request);

export async function startPhotoScenes() {
  const { server, rows, signedIn } = await startPhoneRig();

  async function createScene(adapt?: AdaptDevice) {
    const { phone, ...morning } = await signedIn({ stops: 2, status: 'active' }, adapt);
    const [stop] = morning.stops;

    return {
      ...morning,
      stop,
      phone,
      async take(target = pickupAt(stop), picture?: Parameters<typeof takePhoto>[2]) {
        const result = await takePhoto(phone, target, picture);
        if ('error' in result) throw new Error(result.message);
        return result.id;
      },
      states: () => photosOn(phone).map(({ state }) => state),
      /** Which copies are on the phone: original, upload, thumbnail or download. */
      copies: async () => (await filesOn(phone)).map((name) => name.split('.')[1]).sort(),
      faultOnce(fault: Fault, which: (request: SeenRequest) => boolean) {
        phone.link.faultFor = (request) => {
          if (!which(request)) return 'none';
          phone.link.faultFor = () => 'none';
          return fault;
        };
      },
      /** Makes the run an old one, and waits until it has left the phone. */
      async retireRun() {
        await phone.driver.work.retryNow();
        await rows(`UPDATE runs SET date = date - 3, status = 'cancelled' WHERE id = $1`, [
          morning.run.id,
        ]);
        await expect
          .poll(() => phone.driver.work.refresh().then(() => phone.view.runs.size))
          .toBe(0);
      },
      /** The driver's live photos in order of arrival, each checked to have one whole file. */
      async stored() {
        const photos = await rows(
          'SELECT * FROM photos WHERE driver_id = $1 AND removed_at IS NULL ORDER BY received_at',
          [morning.driver.id],
        );
        const files = await filesIn(server.settings.photoDir);
        for (const { id, storage_path, sha256 } of photos) {
          expect(files.filter((file) => file.includes(id))).toEqual([storage_path]);
          expect(sha256Of(await readFile(join(server.settings.photoDir, storage_path)))).toBe(
            sha256,
          );
        }
        return photos.map(({ id }) => id);
      },
    };
  }
  return { server, createScene };
}
