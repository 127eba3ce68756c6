import { useDriver } from '@/contexts/DriverContext';
import { canRemove, type PhotoView } from '@/domain/photos/view';
import { useLive } from './useLive';

/** A message's photo goes with its message, so it is never removable by itself. */
export function useIsRemovable(photo: PhotoView | undefined): boolean {
  return useLive(useDriver().work.view, ({ stops }) => {
    if (!photo || photo.target.kind === 'chat') return false;
    return canRemove(photo, stops.get(photo.target.stopId));
  });
}
