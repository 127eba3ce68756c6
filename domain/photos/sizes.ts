export interface Rendition {
  longSide: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

export const UPLOAD_RENDITION: Rendition = { longSide: 1600, quality: 0.8 };
export const THUMBNAIL_RENDITION: Rendition = { longSide: 480, quality: 0.7 };

/** What the server takes. Both are several times what the app sends. */
export const PHOTO_BYTES_MAX = 8 * 1024 * 1024;
export const PHOTO_PIXELS_MAX = 16_000_000;

/** With less free space the phone takes no more photos, so that scans can still be saved. */
export const FREE_BYTES_MIN = 25 * 1024 * 1024;

/** The one side to set so that an upright image fits and keeps its shape, or null if it fits. */
export function sideToShrink(
  { width, height }: { width: number; height: number },
  longSide: number,
): { width: number } | { height: number } | null {
  if (Math.max(width, height) <= longSide) return null;
  return width >= height ? { width: longSide } : { height: longSide };
}
