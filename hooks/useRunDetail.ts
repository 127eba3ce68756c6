import { useDriver } from '@/contexts/DriverContext';
import type { RunView, WorkView } from '@/domain/work/view';
import { useLive } from './useLive';

interface RunDetail {
  /** Undefined once the run has left the phone. */
  run: RunView | undefined;
  van: WorkView['van'];
  refresh: () => Promise<void>;
}

export function useRunDetail(runId: string): RunDetail {
  const { work } = useDriver();
  const { runs, van } = useLive(work.view);
  return { run: runs.get(runId), van, refresh: work.refresh };
}
