import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import type { Refusal } from '@/domain/errors';
import { useBusy } from './useBusy';

export type RunAction = 'start' | 'pause' | 'finish';

export interface RunControls {
  act: (action: RunAction, runId: string, onDone?: () => void) => void;
  /** The last action that was refused, until the driver has read why. */
  refused: (Refusal & { action: RunAction }) | null;
  acknowledge: () => void;
}

export function useRunControls(): RunControls {
  const { work } = useDriver();
  const [refused, setRefused] = useState<RunControls['refused']>(null);
  const [, run] = useBusy();
  return {
    act: (action, runId, onDone) =>
      run(async () => {
        const refusal = await work.submit({ action, runId });
        if (refusal) setRefused({ ...refusal, action });
        else onDone?.();
      }),
    refused,
    acknowledge: () => setRefused(null),
  };
}
