import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import type { Refusal } from '@/domain/errors';
import type { PhotoView } from '@/domain/photos/view';
import { useOnline } from './useOnline';

interface PhotoActions {
  /** What to show beside Retry. With no signal, the screen already says why a photo waits. */
  problemOf: (photo: PhotoView) => string | null;
  /** These two answer whether they went through. */
  retry: (id: string) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
  /** Why the last one did not. */
  refused: string | null;
}

export function usePhotoActions(): PhotoActions {
  const { photos } = useDriver();
  const online = useOnline();
  const [refused, setRefused] = useState<string | null>(null);

  function report(refusal: Refusal | null): boolean {
    setRefused(refusal?.message ?? null);
    return !refusal;
  }
  return {
    problemOf: ({ state, problem }) => (online || state === 'rejected' ? problem : null),
    retry: (id) => photos.retry(id).then(report),
    remove: (id) => photos.remove(id).then(report),
    refused,
  };
}
