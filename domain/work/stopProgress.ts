import type { SyncState } from '@/domain/model';
import type { StopView } from './view';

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

/** For a stop that has been confirmed. */
export function confirmSyncState({ unsettled }: StopView): SyncState {
  const waiting = unsettled.some((row) => row.action === 'confirm' && row.syncState === 'pending');
  return waiting ? 'pending' : 'synced';
}
