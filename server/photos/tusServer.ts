/**
 * The tus protocol, which only gathers bytes. An upload is addressed by its photo's id and kept in
 * its driver's own folder, so a phone has no URL to remember and cannot name anyone else's.
 *
 * Its locks are one server's own. Two servers that write one upload at once put the same bytes at
 * the same offsets, and the hash is checked at the end whatever happened.
 */
import type { IncomingMessage } from 'node:http';
import type { FileStore } from '@tus/file-store';
import { ERRORS, Server, type ServerOptions } from '@tus/server';
import type { Logger } from 'pino';
import { PHOTO_BYTES_MAX } from '@/domain/photos/sizes';
import { photoIdOf, RESUMABLE_PATH } from '@/domain/photos/wire';
import { driverIdOf } from '@/server/auth/authenticate';
import { ApiError } from '@/server/http/apiError';
import { toApiError } from '@/server/http/errors';
import { idParamSchema, parseInput } from '@/server/http/input';
import { isDiskFull } from './archive';
import { tooManyBytes } from './inspect';

type TusRequest = Parameters<NonNullable<ServerOptions['namingFunction']>>[0];

export function uploadName(driverId: string, photoId: string): string {
  return `${driverId}/${photoId}`;
}

function nameFor(request: TusRequest, id: unknown): string {
  const driverId = driverIdOf(request.runtime?.node?.req as IncomingMessage);
  return uploadName(driverId, parseInput(idParamSchema, { id }).id);
}

/** Null leaves tus's own answer. Its 409 only means "ask where to resume", and is no refusal. */
function inOurWords(error: Error | { status_code: number }): ApiError | null {
  if (error === ERRORS.ERR_MAX_SIZE_EXCEEDED) return tooManyBytes();
  if (error === ERRORS.FILE_WRITE_ERROR || isDiskFull(error)) return new ApiError('storage_full');
  if (error === ERRORS.UNSUPPORTED_CONCATENATION_EXTENSION)
    return new ApiError('malformed_request');
  if (!('status_code' in error)) return toApiError(error);
  return error.status_code < 500 ? null : new ApiError('unavailable');
}

export function createTusServer(datastore: FileStore, logger: Logger): Server {
  return new Server({
    path: RESUMABLE_PATH,
    datastore,
    maxSize: PHOTO_BYTES_MAX,
    // A phone that resumes has given up on its last request, so there is little to wait for.
    lockDrainTimeout: 100,
    // Leaves the app's own CORS header standing.
    allowedOrigins: () => false,
    namingFunction: (request, metadata) => nameFor(request, metadata?.id),
    getFileIdFromRequest: nameFor,
    generateUrl: (_request, { path, id }) => `${path}/${photoIdOf(id)}`,
    onResponseError(_request, cause) {
      const error = inOurWords(cause);
      if (!error) return undefined;
      if (error.status >= 500) logger.error({ err: cause }, 'resumable upload failed');
      return { status_code: error.status, body: JSON.stringify(error.refusal) };
    },
  });
}
