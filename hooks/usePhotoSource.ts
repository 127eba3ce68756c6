import { useEffect, useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import { photoIdOf } from '@/domain/photos/wire';
import { explain } from '@/services/api/errors';
import { useOnline } from './useOnline';
import { usePhoto } from './usePhoto';

interface PhotoSource {
  /** A local file. It is the thumbnail, if there is one, until the full photo has been fetched. */
  uri: string | null;
  problem: string | null;
  retry: () => void;
}

/** Any photo that the driver may see: from this phone if it is here, and otherwise from the server. */
export function usePhotoSource(idOrPath: string, size: 'thumbnail' | 'full'): PhotoSource {
  const { photos } = useDriver();
  const online = useOnline();
  const id = photoIdOf(idOrPath);
  const own = usePhoto(id);
  const local = size === 'full' ? own?.fullUri : own?.thumbnailUri;
  const [tries, setTries] = useState(0);
  const [latest, setLatest] = useState<{ id: string; uri?: string; problem?: string } | null>(null);

  // A change of `online` is a reason to try again.
  useEffect(() => {
    if (local) return;
    let current = true;
    photos.download(id).then(
      (uri) => current && setLatest({ id, uri }),
      (error: unknown) => current && setLatest({ id, problem: explain(error) }),
    );
    return () => {
      current = false;
    };
  }, [photos, id, local, online, tries]);

  const fetched = !local && latest?.id === id ? latest : null;
  return {
    uri: local ?? fetched?.uri ?? own?.thumbnailUri ?? null,
    problem: fetched?.problem ?? null,
    retry() {
      setLatest(null);
      setTries(tries + 1);
    },
  };
}
