import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import type { WorkDraft } from '@/domain/work/records';
import { useBusy } from './useBusy';

interface Submitter {
  busy: boolean;
  /** Why the last record was not saved. */
  error: string | null;
  submit: (draft: WorkDraft, onSaved?: () => void) => void;
  clearError: () => void;
}

/** Saves one record at a time. */
export function useSubmit(): Submitter {
  const { work } = useDriver();
  const [busy, run] = useBusy();
  const [error, setError] = useState<string | null>(null);

  const submit: Submitter['submit'] = (draft, onSaved) =>
    run(async () => {
      const refused = await work.submit(draft);
      setError(refused?.message ?? null);
      if (!refused) onSaved?.();
    });
  return { busy, error, submit, clearError: () => setError(null) };
}
