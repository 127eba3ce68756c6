import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { RequestHandler } from 'express';
import multer from 'multer';
import type { Pool } from 'pg';
import { PHOTO_BYTES_MAX } from '@/domain/photos/sizes';
import { photoFieldsSchema, type PhotoAck } from '@/domain/photos/wire';
import { driverIdOf } from '@/server/auth/authenticate';
import { asDriver } from '@/server/db/asDriver';
import { ApiError } from '@/server/http/apiError';
import { parseInput } from '@/server/http/input';
import type { AcceptPhoto } from './accept';
import type { Archive } from './archive';
import { damagedInTransit, tooManyBytes } from './inspect';

function explainFormError(error: Error): never {
  if (error instanceof multer.MulterError) {
    if (error.code === 'LIMIT_FILE_SIZE') throw tooManyBytes();
    throw new ApiError('invalid_input', `The form is not valid: ${error.message}.`);
  }
  // What is not the disk's fault is the parser's report of a form that is cut short or garbled.
  throw 'syscall' in error ? error : damagedInTransit();
}

export function multipartUpload(pool: Pool, archive: Archive, accept: AcceptPhoto): RequestHandler {
  const limits = {
    fileSize: PHOTO_BYTES_MAX,
    files: 1,
    fields: 12,
    fieldSize: 200,
    fieldNestingDepth: 0,
  };
  const readForm = promisify(multer({ dest: archive.incoming, limits }).single('photo'));

  return async (req, res) => {
    const driverId = driverIdOf(req);
    await asDriver(pool, driverId, async () => undefined);
    await readForm(req, res).catch(explainFormError);
    const file = req.file?.path;
    if (!file) throw new ApiError('invalid_input', 'photo: Send the file in a multipart form.');

    const receive = async (): Promise<PhotoAck> =>
      accept(driverId, parseInput(photoFieldsSchema, req.body), file);
    res.json(await receive().finally(() => rm(file, { force: true })));
  };
}
