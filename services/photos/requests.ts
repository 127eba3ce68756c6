/** The photo routes. An answer counts only if it names the photo. */
import { z } from 'zod';
import {
  beginsAsJpeg,
  fieldsOf,
  finishAnswerSchema,
  photoAckSchema,
  RESUMABLE_PATH,
  type FinishAnswer,
  type PhotoAck,
  type PhotoDetails,
} from '@/domain/photos/wire';
import { ackSchema } from '@/domain/work/records';
import type { DriverApi } from '@/services/api/driverApi';
import type { ApiRequest } from '@/services/api/transport';

// Longer than other requests get: a phone's socket can take in most of a photo at once, and then
// reports nothing while a slow link drains it.
export const PHOTO_STALL_MS = 30_000;

export interface Sending {
  photo: PhotoDetails;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

function naming<Answer extends { id: string }>(
  id: string,
  schema: z.ZodType<Answer>,
): z.ZodType<Answer> {
  return schema.refine((answer) => answer.id === id);
}

export function postPhoto(
  api: DriverApi,
  { photo, signal, onProgress }: Sending,
  file: Blob,
): Promise<PhotoAck> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fieldsOf(photo))) form.append(name, value);
  form.append('photo', file);
  const request: ApiRequest = {
    method: 'POST',
    url: '/photos',
    data: form,
    signal,
    stallMs: PHOTO_STALL_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
  return api.send(request, naming(photo.id, photoAckSchema));
}

export function finishUpload(api: DriverApi, { photo, signal }: Sending): Promise<FinishAnswer> {
  const url = `${RESUMABLE_PATH}/${photo.id}/finish`;
  const request = { method: 'POST', url, data: fieldsOf(photo), signal };
  return api.send(request, naming(photo.id, finishAnswerSchema));
}

export async function deletePhoto(api: DriverApi, id: string): Promise<void> {
  await api.send({ method: 'DELETE', url: `/photos/${id}` }, naming(id, ackSchema));
}

export function getPhoto(api: DriverApi, id: string): Promise<Uint8Array<ArrayBuffer>> {
  const request: ApiRequest = {
    url: `/photos/${id}`,
    responseType: 'arraybuffer',
    transformResponse: (body: ArrayBuffer, _headers, status) =>
      status === 200 ? new Uint8Array(body) : JSON.parse(new TextDecoder().decode(body)),
  };
  return api.send(request, z.instanceof(Uint8Array).refine(beginsAsJpeg));
}
