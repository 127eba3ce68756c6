import type { ErrorCode, Refusal } from '@/domain/errors';
import type { KegEventKind, ListedKeg } from '@/domain/model';

export interface ScanTarget {
  runId: string;
  stopId: string | null;
  kind: KegEventKind;
}

export type ScanOffer = 'load_and_deliver' | 'log_problem';

export type ScanResult =
  | { accepted: true; keg: ListedKeg }
  | {
      accepted: false;
      keg: ListedKeg | null;
      /** What was read, cut to the length that an issue keeps. */
      scannedText: string;
      refusal: Refusal;
      offer: ScanOffer | null;
    };

const ABOUT_THE_KEG: readonly ErrorCode[] = [
  'unknown_keg',
  'keg_retired',
  'keg_not_loaded',
  'keg_already_here',
  'keg_not_at_venue',
  'wrong_venue',
];

/** Whether the keg in hand disagrees with what is on record of it, which may be out of date. */
export function contradictsRecord({ error }: Refusal): boolean {
  return ABOUT_THE_KEG.includes(error);
}

/** The way on from a refused scan. A problem is logged against a stop, so loading has none. */
export function offerAfter(refused: Refusal, { stopId }: ScanTarget): ScanOffer | null {
  if (refused.error === 'keg_not_loaded') return 'load_and_deliver';
  return stopId && contradictsRecord(refused) ? 'log_problem' : null;
}
