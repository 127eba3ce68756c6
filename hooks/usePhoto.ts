import { useDriver } from '@/contexts/DriverContext';
import type { PhotoView } from '@/domain/photos/view';
import { photoIdOf } from '@/domain/photos/wire';
import { useLive } from './useLive';

/** Undefined for a photo that only the server holds. */
export function usePhoto(idOrPath: string): PhotoView | undefined {
  const id = photoIdOf(idOrPath);
  return useLive(useDriver().photos.all, (all) => all.find((photo) => photo.id === id));
}
