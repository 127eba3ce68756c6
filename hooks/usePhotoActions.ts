import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import type { Refusal } from '@/domain/errors';

/** Each action answers whether it went through. */
interface PhotoActions {
  retry: (id: string) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
  /** Why the last one did not. */
  refused: string | null;
}

export function usePhotoActions(): PhotoActions {
  const { photos } = useDriver();
  const [refused, setRefused] = useState<string | null>(null);

  function report(refusal: Refusal | null): boolean {
    setRefused(refusal?.message ?? null);
    return !refusal;
  }
  return {
    retry: (id) => photos.retry(id).then(report),
    remove: (id) => photos.remove(id).then(report),
    refused,
  };
}
