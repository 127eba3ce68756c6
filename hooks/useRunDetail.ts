import { useDriver } from '@/contexts/DriverContext';
import { destinationOf } from '@/domain/navigation/directions';
import type { RunView, StopView, WorkView } from '@/domain/work/view';
import { useLive } from './useLive';

interface RunDetail {
  /** Undefined once the run has left the phone. */
  run: RunView | undefined;
  nextStop: StopView | null;
  van: WorkView['van'];
  refresh: () => Promise<void>;
}

export function useRunDetail(runId: string): RunDetail {
  const { tracking, work } = useDriver();
  const { runs, van } = useLive(work.view);
  const run = runs.get(runId);
  const nextStop = useLive(tracking.position, (fix) => destinationOf(run?.stops ?? [], fix));
  return { run, nextStop, van, refresh: work.refresh };
}
