import { useDriver } from '@/contexts/DriverContext';
import { canRemove, type PhotoView } from '@/domain/photos/view';
import { photoIdOf } from '@/domain/photos/wire';
import { useLive } from './useLive';

/** Undefined for a photo that only the server holds. */
export function usePhoto(idOrPath: string): PhotoView | undefined {
  const id = photoIdOf(idOrPath);
  return useLive(useDriver().photos.all, (all) => all.find((photo) => photo.id === id));
}

/** A message's photo goes with its message, so it is never removable by itself. */
export function useIsRemovable(photo: PhotoView | undefined): boolean {
  return useLive(useDriver().work.view, ({ stops }) => {
    if (!photo || photo.target.kind === 'chat') return false;
    return canRemove(photo, stops.get(photo.target.stopId));
  });
}
