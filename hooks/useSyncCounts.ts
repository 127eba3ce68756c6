import { useDriver } from '@/contexts/DriverContext';
import { isWaiting } from '@/domain/unsynced';
import { useLive } from './useLive';

export function useSyncCounts(): { waiting: number; rejected: number } {
  const { unsynced } = useDriver().outbox;
  const total = useLive(unsynced, (items) => items.length);
  const waiting = useLive(unsynced, (items) => items.filter(isWaiting).length);
  return { waiting, rejected: total - waiting };
}
