import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import type { StopView } from '@/domain/work/view';
import { usePickupPhotos } from '@/hooks/usePickupPhotos';
import { PhotoSet } from './photo-set';

export function PickupPhotos({ stop }: { stop: StopView }): ReactElement | null {
  const pickup = usePickupPhotos(stop);
  if (!pickup.editable && pickup.photos.length === 0) return null;
  return (
    <Card>
      <PhotoSet label="Pickup photos" {...pickup} />
    </Card>
  );
}
