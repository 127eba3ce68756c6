import { createReadStream, createWriteStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '@/server/operator/errors';

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  EISDIR: 'it is a folder',
  EACCES: 'permission was denied',
  EBUSY: 'another program has it open',
};

/** `npm run` moves to the package's folder, but a path means what it did where it was typed. */
function typedPath(path: string): string {
  const viaNpm = process.env.npm_lifecycle_event === 'operator';
  return resolve((viaNpm && process.env.INIT_CWD) || '.', path);
}

function failedTo(verb: string, path: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new OperatorError(`Can’t ${verb} ${path}: ${CAUSES[error.code ?? ''] ?? error.message}.`);
  };
}

/** Stops one byte past `maxBytes`, which is enough to tell that a file is too large. */
export function readUpTo(typed: string, maxBytes: number): Promise<Buffer> {
  const path = typedPath(typed);
  return buffer(createReadStream(path, { end: maxBytes })).catch(failedTo('read', path));
}

/** Answers with the file's whole path. */
export async function writePieces(typed: string, pieces: AsyncIterable<string>): Promise<string> {
  const path = typedPath(typed);
  await pipeline(pieces, createWriteStream(path)).catch(failedTo('write', path));
  return path;
}
