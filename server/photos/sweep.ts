/** Clears what crashes and abandoned uploads leave. Any number of servers may do so at once. */
import { readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Pool } from 'pg';
import type { Archive } from './archive';

export const HOUR_MS = 3_600_000;
// Long enough for a phone left in a van over a long weekend to resume.
const ABANDONED_AFTER_MS = 7 * 24 * HOUR_MS;
export const UNFINISHED_PER_DRIVER_MAX = 64;

/** Newest first, without any that vanish meanwhile. */
async function listFiles(folder: string): Promise<{ file: string; ageMs: number }[]> {
  const files = [];
  for (const name of await readdir(folder, { recursive: true })) {
    const file = join(folder, name);
    const stats = await stat(file).catch(() => null);
    if (stats?.isFile()) files.push({ file, ageMs: Date.now() - stats.mtimeMs });
  }
  return files.sort((a, b) => a.ageMs - b.ageMs);
}

/** The oldest give way, which costs their phone only a fresh start. A refusal would hold it up. */
export async function makeRoomForUpload(driverFolder: string): Promise<void> {
  const files = await listFiles(driverFolder).catch(() => []);
  const uploads = files.filter(({ file }) => !file.endsWith('.json'));
  for (const { file } of uploads.slice(UNFINISHED_PER_DRIVER_MAX - 1)) {
    await Promise.all([file, `${file}.json`].map((each) => rm(each, { force: true })));
  }
}

export async function sweep(pool: Pool, archive: Archive): Promise<void> {
  for (const { file, ageMs } of await listFiles(archive.incoming)) {
    if (ageMs > ABANDONED_AFTER_MS) await rm(file, { force: true });
  }
  for (const { file, ageMs } of await listFiles(archive.markers)) {
    // A newer one may belong to a request that is still under way, here or on another server.
    if (ageMs < HOUR_MS) continue;
    const path = decodeURIComponent(basename(file));
    const { rowCount } = await pool.query('SELECT FROM photos WHERE storage_path = $1', [path]);
    await (rowCount ? archive.keep(path) : archive.drop(path));
  }
}
