import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { PHOTO_BYTES_MAX, PHOTO_PIXELS_MAX } from '@/domain/photos/sizes';
import { beginsAsJpeg } from '@/domain/photos/wire';
import { ApiError } from '@/server/http/apiError';

// Above the app's own, so that a second encoding loses nothing that can be seen.
const REWRITE_QUALITY = 90;

// No photo is decoded twice, so a cache would only hold memory.
sharp.cache(false);

export function tooManyBytes(): ApiError {
  return new ApiError('photo_too_large', `A photo may be at most ${PHOTO_BYTES_MAX / 2 ** 20} MB.`);
}

/** Not a refusal: the phone still has the photo whole, and sends it again. */
export function damagedInTransit(): ApiError {
  return new ApiError(
    'malformed_request',
    'This photo was damaged on the way. It will be sent again.',
  );
}

function unreadable(cause?: unknown): never {
  throw new ApiError('photo_damaged', undefined, { cause });
}

/** Gives the bytes to store: those sent, unless they carry metadata, which can hold a location. */
export async function inspectJpeg(bytes: Buffer, sha256: string): Promise<Buffer> {
  if (createHash('sha256').update(bytes).digest('hex') !== sha256) throw damagedInTransit();
  // Asked first, so that no other format's decoder ever sees an upload.
  if (!beginsAsJpeg(bytes)) throw new ApiError('photo_damaged', 'This file is not a JPEG photo.');

  const image = sharp(bytes, { failOn: 'warning', limitInputPixels: false });
  const { width, height, exif, xmp, iptc, comments } = await image.metadata().catch(unreadable);
  if (width * height > PHOTO_PIXELS_MAX) {
    const limit = `A photo may be at most ${PHOTO_PIXELS_MAX / 1e6} megapixels.`;
    throw new ApiError('photo_too_large', limit);
  }

  if (exif || xmp || iptc || comments) {
    return image.autoOrient().jpeg({ quality: REWRITE_QUALITY }).toBuffer().catch(unreadable);
  }
  // Shrinking reads every block of the file without holding the whole picture.
  await image.resize(64, 64, { fit: 'fill' }).raw().toBuffer().catch(unreadable);
  return bytes;
}
