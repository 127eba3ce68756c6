import { useEffect, useState } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import { isRefusal } from '@/domain/errors';
import type { PhotoTarget } from '@/domain/photos/target';
import { useBusy } from './useBusy';

interface PhotoCapture {
  /** The capture that the driver is deciding about. */
  previewUri: string | null;
  busy: boolean;
  problem: string | null;
  shoot: (takePicture: () => Promise<string>) => void;
  retake: () => void;
  keep: () => void;
}

export function usePhotoCapture(target: PhotoTarget, onKept: () => void): PhotoCapture {
  const { clock } = useAppServices();
  const { photos } = useDriver();
  const [shot, setShot] = useState<{ uri: string; takenAt: Date } | null>(null);
  const [kept, setKept] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const [busy, run] = useBusy();

  useEffect(() => {
    if (shot) return () => void photos.discardCapture(shot.uri);
  }, [photos, shot]);

  async function shoot(takePicture: () => Promise<string>): Promise<void> {
    const takenAt = clock.now();
    setProblem(null);
    await takePicture().then(
      (uri) => setShot({ uri, takenAt }),
      async () => setProblem(await photos.explainFailedCapture()),
    );
  }

  async function keep(): Promise<void> {
    if (!shot) return;
    const result = await photos.add(shot.uri, target, shot.takenAt);
    if (isRefusal(result)) return setProblem(result.message);
    setKept(true);
    onKept();
  }

  return {
    previewUri: shot?.uri ?? null,
    // The screen can still be tapped while it slides away.
    busy: busy || kept,
    problem,
    shoot: (takePicture) => run(() => shoot(takePicture)),
    keep: () => run(keep),
    retake() {
      setShot(null);
      setProblem(null);
    },
  };
}
