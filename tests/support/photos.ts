import { createHash, randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import sharp from 'sharp';
import type { PhotoTarget } from '@/domain/photos/target';
import { createMorning, type TestDairy } from './fixtures';
import type { Phone } from './phone';
import { sha256Of } from './photoDevice';
import type { TestServer } from './server';
import type { ServerClient } from './serverClient';

interface Picture {
  seed?: string | number;
  width?: number;
  height?: number;
  /** The size of its speckles in pixels. Finer ones make a bigger file. */
  grain?: number;
}

/** Coloured speckles, the same for the same seed. */
export function makeJpeg({
  seed = randomUUID(),
  width = 64,
  height = 48,
  grain = 8,
}: Picture = {}) {
  const raw = {
    width: Math.ceil(width / grain),
    height: Math.ceil(height / grain),
    channels: 3 as const,
  };
  const outputLength = raw.width * raw.height * raw.channels;
  const pixels = createHash('shake256', { outputLength }).update(String(seed)).digest();
  return sharp(pixels, { raw }).resize(width, height).jpeg({ quality: 80 }).toBuffer();
}

/** The shutter alone: gives the camera's temporary file. */
export async function capture(phone: Phone, picture: Picture | Buffer = {}) {
  const uri = join(phone.directory, `${randomUUID()}.jpg`);
  await writeFile(uri, Buffer.isBuffer(picture) ? picture : await makeJpeg(picture));
  return uri;
}

/** The shutter, then "Use photo". Gives `{ id }` or a refusal. */
export async function takePhoto(phone: Phone, target: PhotoTarget, picture?: Picture | Buffer) {
  const uri = await capture(phone, picture);
  return phone.driver.photos.add(uri, target);
}

export const pickupAt = (stop: { id: string }): PhotoTarget => ({
  kind: 'pickup',
  stopId: stop.id,
});

export const photosOn = (phone: Phone) => phone.driver.photos.all.getState();

export async function filesIn(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .sort();
}

/** Every driver's photo files, as `driverId/name`. */
export const filesOn = (phone: Phone) => filesIn(join(phone.directory, 'documents'));

/** A new driver at work, with an HTTP client and no phone. */
export async function uploader(server: TestServer, dairy?: TestDairy) {
  const morning = await createMorning(server.database.pool, { dairy, stops: 2, status: 'active' });
  const client = server.client(await server.mintToken(morning.driver.id));
  return { ...morning, client, stopId: morning.stops[0].id };
}

export function photoFields(bytes: Buffer, fields: object) {
  return {
    id: randomUUID(),
    takenAt: new Date().toISOString(),
    sha256: sha256Of(bytes),
    ...fields,
  };
}

/** A multipart upload with no phone. Whatever `fields` leaves out is filled in, but for the target. */
export async function postPhoto(client: ServerClient, fields: object, given?: Buffer) {
  const bytes = given ?? (await makeJpeg());
  const form = new FormData();
  for (const [name, value] of Object.entries(photoFields(bytes, fields))) form.append(name, value);
  form.append('photo', new File([bytes], 'photo.jpg', { type: 'image/jpeg' }));
  return client.post('/photos', form);
}

export const TUS_HEADERS = {
  'tus-resumable': '1.0.0',
  'content-type': 'application/offset+octet-stream',
};

export function startUpload(client: ServerClient, id: string, length: number, firstBytes?: Buffer) {
  const headers = {
    ...TUS_HEADERS,
    'upload-length': `${length}`,
    'upload-metadata': `id ${btoa(id)}`,
  };
  return client.post('/photo-uploads', firstBytes, headers);
}

/** As `postPhoto`, by resumable upload. Gives the answer of the step that it ended at. */
export async function uploadPhoto(client: ServerClient, given: object, givenBytes?: Buffer) {
  const bytes = givenBytes ?? (await makeJpeg());
  const fields = photoFields(bytes, given);
  const created = await startUpload(client, fields.id, bytes.length);
  const { status, body } = created;
  if (status !== 201)
    return { ...created, body: Buffer.isBuffer(body) ? JSON.parse(`${body}`) : body };
  const path = created.headers.get('location')!;
  await client.request('PATCH', path, bytes, { ...TUS_HEADERS, 'upload-offset': '0' });
  return client.post(`${path}/finish`, fields);
}
