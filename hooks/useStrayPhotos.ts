import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import { useLive } from './useLive';

interface StrayPhotos {
  count: number;
  attach: () => Promise<void>;
  problem: string | null;
}

/** Photos taken at this stop for a problem that was never saved, which a new problem may take over. */
export function useStrayPhotos(stopId: string, issueId: string): StrayPhotos {
  const { photos } = useDriver();
  const [problem, setProblem] = useState<string | null>(null);
  const strays = useLive(photos.all).filter(
    ({ stray, target }) => stray && target.kind === 'issue' && target.stopId === stopId,
  );

  async function attach(): Promise<void> {
    const refusals = await Promise.all(
      strays.map(({ id }) => photos.requeue(id, { kind: 'issue', stopId, issueId })),
    );
    setProblem(refusals.find(Boolean)?.message ?? null);
  }
  return { count: strays.length, attach, problem };
}
