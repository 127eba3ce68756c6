import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { sideToShrink, type Rendition } from '@/domain/photos/sizes';

export async function renderJpeg(uri: string, { longSide, quality }: Rendition): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Each holds a whole bitmap, which the garbage collector does not know to hurry for.
  const bitmaps: { release(): void }[] = [context];
  try {
    // Loading applies the EXIF orientation, so only a rendered image knows its longer side.
    let image = await context.renderAsync();
    bitmaps.push(image);
    const side = sideToShrink(image, longSide);
    if (side) {
      image = await context.resize(side).renderAsync();
      bitmaps.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    for (const bitmap of bitmaps) bitmap.release();
  }
}

export async function sha256Of(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
