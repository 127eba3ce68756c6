import { Router, type ErrorRequestHandler } from 'express';
import { driverIdOf } from '@/server/auth/authenticate';
import { asDriver } from '@/server/db/asDriver';
import type { Dependencies, Feature } from '@/server/feature';
import { ApiError } from '@/server/http/apiError';
import { idParamSchema, parseInput } from '@/server/http/input';
import { SetupError } from '@/server/settings';
import { createAcceptor } from './accept';
import { isDiskFull, openArchive } from './archive';
import { multipartUpload } from './multipart';
import { resumableUploads } from './resumable';
import { findPhotoPath, removePhotoRow } from './rows';
import { HOUR_MS, sweep } from './sweep';

const explainFullDisk: ErrorRequestHandler = (cause, _req, _res, next) =>
  next(isDiskFull(cause) ? new ApiError('storage_full', undefined, { cause }) : cause);

export async function photosFeature(dependencies: Dependencies): Promise<Feature> {
  const { pool, settings, logger } = dependencies;
  const archive = await openArchive(settings.photoDir).catch(({ message }: Error) => {
    throw new SetupError(`Can’t keep photos in PHOTO_DIR: ${message}`);
  });
  const accept = createAcceptor(pool, archive);
  const router = Router();

  router.post('/photos', multipartUpload(pool, archive, accept));
  router.use(resumableUploads(dependencies, archive, accept));

  router.get('/photos/:id', async (req, res) => {
    const { id } = parseInput(idParamSchema, req.params);
    const path = await asDriver(pool, driverIdOf(req), (db) => findPhotoPath(db, id));
    if (!path) throw new ApiError('not_found', 'This photo is no longer available.');
    res.sendFile(path, { root: archive.root });
  });

  router.delete('/photos/:id', async (req, res) => {
    const { id } = parseInput(idParamSchema, req.params);
    const path = await asDriver(pool, driverIdOf(req), async (db) => {
      const unwanted = await removePhotoRow(db, id);
      if (unwanted) await archive.mark(unwanted);
      return unwanted;
    });
    if (path) await archive.drop(path);
    res.json({ id, syncState: 'synced' });
  });
  router.use(explainFullDisk);

  const sweepNow = (): Promise<void> =>
    sweep(pool, archive).catch((err) => logger.warn({ err }, 'photo sweep failed'));
  let sweeping = sweepNow();
  const hourly = setInterval(() => (sweeping = sweepNow()), HOUR_MS);

  return {
    router,
    async close() {
      clearInterval(hourly);
      await sweeping;
    },
  };
}
