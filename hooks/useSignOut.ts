import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import type { UnsyncedItem } from '@/domain/unsynced';
import { useBusy } from './useBusy';
import { useLive } from './useLive';

interface SignOut {
  /** What signing out now would discard. */
  unsynced: readonly UnsyncedItem[];
  activeRunName: string | undefined;
  busy: boolean;
  confirm: () => void;
}

export function useSignOut(): SignOut {
  const { account } = useAppServices();
  const { outbox, work } = useDriver();
  const unsynced = useLive(outbox.unsynced);
  const activeRunName = useLive(work.view, ({ activeRun }) => activeRun?.name);
  const [busy, run] = useBusy();
  return {
    unsynced,
    activeRunName,
    busy,
    confirm: () => run(() => account.signOut(unsynced)),
  };
}
