import type { Upload } from 'tus-js-client';
import type { Rendition } from '@/domain/photos/sizes';

/** One driver's files in document storage. Only names are stored, since the folder can move. */
export interface PhotoFolder {
  list(): Promise<string[]>;
  has(name: string): Promise<boolean>;
  /** Good for this launch only. */
  uriOf(name: string): string;
  /** Takes over a temporary file, replacing any of that name. */
  moveIn(uri: string, name: string): Promise<void>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /** In lower-case hex. */
  sha256(name: string): Promise<string>;
  /** The file as this platform's FormData takes it. */
  formPart(name: string): Promise<Blob>;
  /** The file as this platform's tus client takes it. */
  resumableSource(name: string): Promise<Upload['file']>;
}

export interface PhotoDevice {
  /** Must not fail for anything wrong with the disk, since the app's launch waits for it. */
  openFolder(driverId: string): Promise<PhotoFolder>;
  freeBytes(): Promise<number>;
  /** Writes a temporary JPEG that is upright, never enlarged and without the original's metadata. */
  render(uri: string, rendition: Rendition): Promise<string>;
  /** Deletes a capture that the driver did not use, if it is still there. */
  discard(uri: string): Promise<void>;
}
