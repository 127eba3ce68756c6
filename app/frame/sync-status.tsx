import { useState, type ReactElement } from 'react';
import { SyncPill } from '@/components/sync/SyncPill';
import { useSyncCounts } from '@/hooks/useSyncCounts';
import { SyncSheet } from './sync-sheet';

export function SyncStatus(): ReactElement {
  const counts = useSyncCounts();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SyncPill {...counts} onPress={() => setOpen(true)} />
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
}
