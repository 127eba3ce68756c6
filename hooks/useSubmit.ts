import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import type { WorkDraft } from '@/domain/work/records';
import { useBusy } from './useBusy';

export interface Submitter {
  busy: boolean;
  /** Why the last record was not saved. */
  error: string | null;
  /** How many records have been asked for. */
  attempts: number;
  submit: (draft: WorkDraft, onSaved?: () => void) => void;
  clearError: () => void;
}

/** Saves one record at a time. */
export function useSubmit(): Submitter {
  const { work } = useDriver();
  const [busy, run] = useBusy();
  const [error, setError] = useState<string | null>(null);
  const [attempts, setAttempts] = useState(0);

  const submit: Submitter['submit'] = (draft, onSaved) =>
    run(async () => {
      setAttempts((count) => count + 1);
      const refused = await work.submit(draft);
      setError(refused?.message ?? null);
      if (!refused) onSaved?.();
    });
  return { busy, error, attempts, submit, clearError: () => setError(null) };
}
