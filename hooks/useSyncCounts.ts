import { useDriver } from '@/contexts/DriverContext';
import { useLive } from './useLive';

export function useSyncCounts(): { waiting: number; rejected: number } {
  const { unsynced } = useDriver().outbox;
  const total = useLive(unsynced, (items) => items.length);
  const rejected = useLive(
    unsynced,
    (items) => items.filter((item) => item.rejectReason !== null).length,
  );
  return { waiting: total - rejected, rejected };
}
