import { useState } from 'react';
import { useDriver } from '@/contexts/DriverContext';
import { isWaiting, type UnsyncedItem } from '@/domain/unsynced';
import { explain } from '@/services/api/errors';
import { useBusy } from './useBusy';
import { useLive } from './useLive';
import { useOnline } from './useOnline';

interface SyncSheetModel {
  online: boolean;
  waiting: UnsyncedItem[];
  rejected: UnsyncedItem[];
  retrying: boolean;
  /** A retry has ended since the sheet was opened. */
  retried: boolean;
  error: string | null;
  retry: () => void;
  dismiss: (items: UnsyncedItem[]) => void;
}

export function useSyncSheet(): SyncSheetModel {
  const { outbox, work } = useDriver();
  const online = useOnline();
  const unsynced = useLive(outbox.unsynced);
  const [retrying, run] = useBusy();
  const [retried, setRetried] = useState(false);
  const [error, setError] = useState<string | null>(null);
  return {
    online,
    waiting: unsynced.filter(isWaiting),
    rejected: unsynced.filter((item) => !isWaiting(item)),
    retrying,
    retried,
    error,
    retry: () =>
      run(async () => {
        // Every lane tries again, but a photo can take minutes, so the button waits only for the scans.
        void outbox.retryNow();
        await work.retryNow();
        setRetried(true);
      }),
    dismiss: (items) =>
      void outbox
        .dismiss(items)
        .then(() => null, explain)
        .then(setError),
  };
}
