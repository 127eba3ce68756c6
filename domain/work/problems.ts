/** What Log Problem can fill in for the driver. */
import { looseCode } from '@/domain/kegCodes';
import type { Issue, IssueType } from '@/domain/model';
import { codeOf, type RefusedScan } from './scanLog';
import type { StopView } from './view';

/** What is already known of a problem when its form opens. */
export interface ProblemSeed {
  stopId: string;
  type?: IssueType;
  note?: string;
  /** These two come from a refused scan. */
  kegId?: string;
  scannedText?: string;
  /** The problem is the reason for skipping the stop. */
  skip?: boolean;
}

export function problemFrom(scan: RefusedScan, stopId: string): ProblemSeed {
  return {
    stopId,
    type: 'other',
    note: `Could not ${scan.target.kind}: ${scan.refusal.message}`,
    kegId: scan.keg?.id,
    scannedText: codeOf(scan),
  };
}

export function isLogged(scan: RefusedScan, issues: Issue[]): boolean {
  return issues.some(({ scannedText }) => scannedText === codeOf(scan));
}

/** The codes of this stop's kegs that hold what was typed, with the last scanned first. */
export function suggestCodes({ scans, kegsAtVenue }: StopView, typed: string): string[] {
  const kegs = [...scans.map(({ keg }) => keg).reverse(), ...kegsAtVenue];
  const codes = new Set(kegs.map(({ code }) => code));
  return [...codes].filter((code) => looseCode(code).includes(looseCode(typed)));
}
