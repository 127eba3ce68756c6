import { useDriver } from '@/contexts/DriverContext';
import type { RunView, StopView } from '@/domain/work/view';
import { useLive } from './useLive';

/** Null once the stop's run has left the phone. */
export function useStop(stopId: string): { stop: StopView; run: RunView } | null {
  const view = useLive(useDriver().work.view);
  const stop = view.stops.get(stopId);
  const run = view.runs.get(stop?.runId ?? '');
  return stop && run ? { stop, run } : null;
}
