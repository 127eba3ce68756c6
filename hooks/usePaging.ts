import { useState } from 'react';
import { useBusy } from './useBusy';

export interface Paging {
  busy: boolean;
  error: string | null;
  load: () => void;
}

/** `loadPage` gives what went wrong, or null. */
export function usePaging(loadPage: () => Promise<string | null>): Paging {
  const [busy, run] = useBusy();
  const [error, setError] = useState<string | null>(null);
  return { busy, error, load: () => run(async () => setError(await loadPage())) };
}
