/**
 * The accepted photos in PHOTO_DIR. A file and its row cannot change in one step, so a marker in
 * `unsettled/` names the file for as long as the two might disagree. The sweep looks only at marked
 * files: its cost does not grow with the archive, and pointing the server at the wrong database
 * cannot make it delete the rest.
 */
import { randomBytes } from 'node:crypto';
import { access, constants, mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export interface Archive {
  root: string;
  /** Holds uploads until they are accepted. */
  incoming: string;
  markers: string;
  /** Resolves once the file would survive a power cut. It stays marked until kept or dropped. */
  write(id: string, bytes: Buffer): Promise<string>;
  mark(path: string): Promise<void>;
  keep(path: string): Promise<void>;
  drop(path: string): Promise<void>;
}

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function openArchive(root: string): Promise<Archive> {
  const incoming = join(root, 'incoming');
  const markers = join(root, 'unsettled');
  for (const folder of [root, incoming, markers]) {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  }
  const markerOf = (path: string): string => join(markers, encodeURIComponent(path));

  const archive: Archive = {
    root,
    incoming,
    markers,
    async write(id, bytes) {
      // Each attempt has its own name, so that two copies arriving at once never share a file.
      const day = new Date().toISOString().slice(0, 10);
      const path = `${day}/${id}.${randomBytes(6).toString('hex')}.jpg`;
      const file = join(root, path);
      try {
        await archive.mark(path);
        await mkdir(dirname(file), { recursive: true });
        await writeFile(file, bytes, { flush: true });
        await Promise.all([dirname(file), root].map(syncFolder));
        return path;
      } catch (error) {
        await archive.drop(path);
        throw error;
      }
    },
    mark: (path) => writeFile(markerOf(path), ''),
    keep: (path) => rm(markerOf(path), { force: true }),
    async drop(path) {
      await rm(join(root, path), { force: true });
      await rm(markerOf(path), { force: true });
    },
  };
  return archive;
}

export function isDiskFull(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && ['ENOSPC', 'EDQUOT'].includes(String(error.code))
  );
}
