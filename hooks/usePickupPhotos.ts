import { useDriver } from '@/contexts/DriverContext';
import { isSameTarget, type PhotoTarget } from '@/domain/photos/target';
import { invitesPickupPhotos, type PhotoView } from '@/domain/photos/view';
import type { StopView } from '@/domain/work/view';
import { useLive } from './useLive';

interface PickupPhotos {
  target: PhotoTarget;
  photos: PhotoView[];
  editable: boolean;
}

export function usePickupPhotos(stop: StopView): PickupPhotos {
  const { photos, work } = useDriver();
  const all = useLive(photos.all);
  const runStatus = useLive(work.view, (view) => view.runs.get(stop.runId)?.status);
  const target: PhotoTarget = { kind: 'pickup', stopId: stop.id };
  return {
    target,
    photos: all.filter((photo) => isSameTarget(photo.target, target)),
    editable: invitesPickupPhotos(stop, runStatus),
  };
}
