import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { isTracking, type TrackingStatus } from '@/domain/tracking/status';
import type { LocationDevice } from '@/services/device/location';
import type { Device } from '@/services/device/types';
import type { Readable } from '@/services/store';

interface LocationSwitch {
  status: Readable<TrackingStatus>;
  /** Turns the phone's updates on or off, by what is wanted and allowed now. It never rejects. */
  align(): Promise<TrackingStatus>;
}

export function createLocationSwitch(
  { location, activity }: Device,
  isWanted: () => boolean,
): LocationSwitch {
  const status = createStore<TrackingStatus>(() => 'idle');
  // One at a time, or a slow start could outlast the stop that came after it.
  const turn = new Mutex();

  async function apply(): Promise<TrackingStatus> {
    if (!isWanted()) {
      await location.stopUpdates();
      return 'idle';
    }
    const access = await location.access();
    // Android refuses a start from the background, where updates that woke the app just go on.
    if (isTracking(access) && activity.isInForeground()) await location.startUpdates();
    return access;
  }

  return {
    status,
    align: () =>
      turn.runExclusive(async () => {
        status.setState(await apply().catch(() => 'failed' as const));
        return status.getState();
      }),
  };
}

/** For a launch with nobody signed in, which may find the last driver's updates still running. */
export async function endTracking(location: LocationDevice): Promise<void> {
  // If the phone won't stop them, their fixes go nowhere and the next launch tries again.
  await location.stopUpdates().catch(() => undefined);
  location.deliverTo(null);
}
