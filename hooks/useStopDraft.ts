import { useDriver } from '@/contexts/DriverContext';
import type { Stop } from '@/domain/model';
import type { StopDraft } from '@/services/work/stopDrafts';
import { useLive } from './useLive';

export function useStopDraft(stop: Stop): [Required<StopDraft>, (changes: StopDraft) => void] {
  const { stopDrafts } = useDriver();
  const draft = useLive(stopDrafts.byStop, (drafts) => drafts[stop.id]);
  // The first confirmation fixes the silence for good.
  const silent = stop.completedAt ? stop.silent : (draft?.silent ?? stop.silent);
  return [{ silent, note: draft?.note ?? '' }, (changes) => stopDrafts.change(stop.id, changes)];
}
