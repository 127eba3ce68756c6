import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import type { Coordinates } from '@/domain/model';
import {
  destinationOf,
  directionsTo,
  isAtDoor,
  type Directions,
} from '@/domain/navigation/directions';
import { isAt } from '@/domain/tracking/arrival';
import type { RunView, StopView } from '@/domain/work/view';
import { useBusy } from './useBusy';
import { useLive } from './useLive';

interface Leg {
  stop: StopView;
  driver: Coordinates | null;
  directions: Directions;
  /** The stop is arrived, and the driver is known to be there still. */
  isThere: boolean;
  atDoor: boolean;
}

interface DirectionsModel {
  run: RunView | undefined;
  /** Null unless the run is active and has a stop left. */
  leg: Leg | null;
  error: string | null;
  retrying: boolean;
  retry: () => void;
  arrive: (stop: StopView) => void;
  openInMaps: (stop: StopView) => void;
}

export function useDirections(runId: string, onArrived: (stopId: string) => void): DirectionsModel {
  const { device } = useAppServices();
  const { work, tracking, routes } = useDriver();
  const run = useLive(work.view, ({ runs }) => runs.get(runId));
  const driver = useLive(tracking.position);
  const routeState = useLive(routes.state);
  const [error, setError] = useState<string | null>(null);
  const [retrying, runRetry] = useBusy();
  const [, runArrival] = useBusy();
  useFocusEffect(useCallback(() => routes.follow(runId), [routes, runId]));

  const stop = run?.status === 'active' ? destinationOf(run.stops, driver) : null;
  return {
    run,
    leg: stop && {
      stop,
      driver,
      directions: directionsTo(stop.id, routeState),
      isThere: stop.status === 'arrived' && driver !== null && isAt(stop, driver),
      atDoor: stop.status === 'arrived' && driver !== null && isAtDoor(stop, driver),
    },
    error,
    retrying,
    retry: () => runRetry(routes.refresh),
    arrive: ({ id: stopId, status }) =>
      runArrival(async () => {
        const refused =
          status === 'arrived' ? null : await work.submit({ action: 'arrive', stopId });
        setError(refused && refused.message);
        if (!refused) onArrived(stopId);
      }),
    openInMaps: ({ venue }) =>
      void device.location.openInMaps(venue).then(
        () => setError(null),
        () => setError('No maps app would open. Install one, or head for the address.'),
      ),
  };
}
