import type { RunStatus, Stop, SyncState } from '@/domain/model';
import type { ScanRow, StopView } from './view';

export interface Tally {
  kind: 'deliver' | 'collect';
  expected: number;
  scanned: number;
}

export function talliesOf(stop: StopView): Tally[] {
  return [
    { kind: 'deliver', expected: stop.plannedDeliver, scanned: stop.delivered },
    { kind: 'collect', expected: stop.plannedCollect, scanned: stop.collected },
  ];
}

/** Full kegs go in before empties come out. */
export function nextToScan(stop: StopView): Tally['kind'] | null {
  return talliesOf(stop).find(({ expected, scanned }) => scanned < expected)?.kind ?? null;
}

/** What Stop lets the driver do just now. */
export function offersAt(
  stop: Stop,
  runStatus: RunStatus,
): Record<'scan' | 'undo' | 'silence' | 'skip', boolean> {
  const active = runStatus === 'active';
  return {
    scan: active && stop.status !== 'completed',
    undo: active,
    silence: active && !stop.completedAt,
    skip: active && stop.status === 'pending',
  };
}

/** Scans that did not count, unless another scan of the same keg here did. */
export function uncountedScansAt({ scans }: StopView): ScanRow[] {
  const countedKegs = new Set(scans.flatMap(({ counted, keg }) => (counted ? keg.id : [])));
  return scans.filter(({ keg }) => !countedKegs.has(keg.id));
}

/** For a stop that has been confirmed. */
export function confirmSyncState({ unsettled }: StopView): SyncState {
  const waiting = unsettled.some((row) => row.action === 'confirm' && row.syncState === 'pending');
  return waiting ? 'pending' : 'synced';
}
