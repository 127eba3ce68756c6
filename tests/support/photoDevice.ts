/** A phone's photo storage on real files, with sharp doing the image manipulator's job. */
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { sideToShrink } from '@/domain/photos/sizes';
import type { PhotoDevice } from '@/services/device/photos';

export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export function createTestPhotoDevice(directory: string, documents = 'documents'): PhotoDevice {
  return {
    async openFolder(driverId) {
      const folder = join(directory, documents, driverId);
      await mkdir(folder, { recursive: true });
      const uriOf = (name: string) => join(folder, name);
      const read = (name: string) => readFile(uriOf(name));
      return {
        uriOf,
        list: () => readdir(folder),
        has: async (name) => existsSync(uriOf(name)),
        moveIn: (uri, name) => rename(uri, uriOf(name)),
        write: (name, bytes) => writeFile(uriOf(name), bytes),
        remove: (name) => rm(uriOf(name), { force: true }),
        sha256: async (name) => sha256Of(await read(name)),
        formPart: async (name) => new File([await read(name)], name, { type: 'image/jpeg' }),
        resumableSource: read,
      };
    },
    discard: (uri) => rm(uri, { force: true }),
    async freeBytes() {
      const { bavail, bsize } = await statfs(directory);
      return bavail * bsize;
    },
    async render(uri, { longSide, quality }) {
      const image = sharp(await readFile(uri)).autoOrient();
      const side = sideToShrink((await image.metadata()).autoOrient, longSide);
      if (side) image.resize(side);
      const rendered = join(directory, `${randomUUID()}.jpg`);
      await image.jpeg({ quality: quality * 100 }).toFile(rendered);
      return rendered;
    },
  };
}
