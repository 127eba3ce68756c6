import { useDriver } from '@/contexts/DriverContext';
import { destinationOf } from '@/domain/navigation/directions';
import { runsOfToday, runToDrive } from '@/domain/work/today';
import type { RunView, StopView } from '@/domain/work/view';
import { useLive } from './useLive';
import { useNow } from './useNow';
import { useOnline } from './useOnline';

interface Today {
  now: Date;
  driverName: string;
  /** Null until the phone has been told of today. */
  runs: RunView[] | null;
  /** The run to drive now, which gets the screen's one bright button. */
  leadRunId: string | undefined;
  nextStopOf: (run: RunView) => StopView | null;
  downloadError: string | null;
  downloadedAt: string | undefined;
  online: boolean;
  refresh: () => Promise<void>;
}

export function useToday(): Today {
  const { profile, tracking, work } = useDriver();
  const online = useOnline();
  const driverName = useLive(profile, ({ displayName }) => displayName);
  const view = useLive(work.view);
  const downloadError = useLive(work.downloadError);
  const position = useLive(tracking.position);
  const now = useNow();
  const runs = runsOfToday(view, now);
  return {
    now,
    driverName,
    runs,
    leadRunId: runToDrive(view, runs ?? [])?.id,
    nextStopOf: ({ stops }) => destinationOf(stops, position),
    downloadError,
    downloadedAt: view.downloaded?.at,
    online,
    refresh: work.refresh,
  };
}
