import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import type { TrackingStatus } from '@/domain/tracking/status';
import { useLive } from './useLive';

interface TrackingStatusModel {
  status: TrackingStatus;
  /** Asks for permission if the phone still will, and tries to start. */
  turnOn: () => void;
  openSettings: () => void;
}

export function useTrackingStatus(runId: string): TrackingStatusModel {
  const { device } = useAppServices();
  const { work, tracking } = useDriver();
  const isActive = useLive(work.view, ({ activeRun }) => activeRun?.id === runId);
  const status = useLive(tracking.status);
  return {
    status: isActive ? status : 'idle',
    turnOn: () => void tracking.askPermission(),
    openSettings: () => void device.openSettings(),
  };
}
