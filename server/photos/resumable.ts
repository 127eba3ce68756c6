import { join } from 'node:path';
import { FileStore } from '@tus/file-store';
import { Router, type RequestHandler } from 'express';
import {
  photoFieldsSchema,
  RESUMABLE_PATH,
  type FinishAnswer,
  type PhotoDetails,
} from '@/domain/photos/wire';
import { driverIdOf } from '@/server/auth/authenticate';
import { asDriver } from '@/server/db/asDriver';
import type { Dependencies } from '@/server/feature';
import { ApiError } from '@/server/http/apiError';
import { idParamSchema, parseInput } from '@/server/http/input';
import type { AcceptPhoto } from './accept';
import type { Archive } from './archive';
import { judgePhoto } from './rows';
import { makeRoomForUpload } from './sweep';
import { createTusServer, uploadName } from './tusServer';

export function resumableUploads(
  { pool, logger }: Dependencies,
  archive: Archive,
  accept: AcceptPhoto,
): Router {
  const store = new FileStore({ directory: archive.incoming });
  const tus = createTusServer(store, logger);
  // One that cannot be deleted now is swept later.
  const forget = (name: string): Promise<void> => store.remove(name).catch(() => undefined);

  async function finish(
    driverId: string,
    photo: PhotoDetails,
    name: string,
  ): Promise<FinishAnswer> {
    const { id } = photo;
    const held = await store.getUpload(name).catch(() => null);
    // The phone may have made the file again since it began, and the two must not be joined.
    const upload = (held?.metadata?.sha256 ?? photo.sha256) === photo.sha256 ? held : null;
    const storagePath = await asDriver(pool, driverId, (db) => judgePhoto(db, photo));
    if (storagePath) return { id, syncState: 'synced', storagePath };
    if (!upload || upload.offset !== upload.size) {
      return { id, syncState: 'pending', received: upload?.offset ?? 0 };
    }

    const file = join(archive.incoming, name);
    return accept(driverId, photo, file).catch((error: NodeJS.ErrnoException) => {
      // A repeat of this request got there first.
      if (error.code === 'ENOENT' && error.path === file) return finish(driverId, photo, name);
      throw error;
    });
  }

  const gather: RequestHandler = async (req, res) => {
    const driverId = driverIdOf(req);
    await asDriver(pool, driverId, async () => undefined);
    if (req.method === 'POST') await makeRoomForUpload(join(archive.incoming, driverId));
    if (!req.socket.destroyed) await tus.handle(req, res);
  };

  const router = Router();
  router.post(RESUMABLE_PATH, gather);
  router.route(`${RESUMABLE_PATH}/:id`).head(gather).patch(gather);

  // Whatever has arrived of a removed photo goes with it.
  router.delete('/photos/:id', async (req, _res, next) => {
    await forget(uploadName(driverIdOf(req), parseInput(idParamSchema, req.params).id));
    next();
  });

  // A step of its own, because tus tells a phone that lost the last answer only that all bytes came.
  router.post(`${RESUMABLE_PATH}/:id/finish`, async (req, res) => {
    const driverId = driverIdOf(req);
    const photo = parseInput(photoFieldsSchema, { ...req.body, id: req.params.id });
    const name = uploadName(driverId, photo.id);
    const answer = await finish(driverId, photo, name).catch(async (error: unknown) => {
      if (error instanceof ApiError && error.status < 500) await forget(name);
      throw error;
    });
    if (answer.syncState === 'synced') await forget(name);
    res.status(answer.syncState === 'synced' ? 200 : 202).json(answer);
  });
  return router;
}
