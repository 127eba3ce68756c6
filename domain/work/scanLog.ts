/** What the Scanner has to tell the driver. Accepted scans are records; refusals live only here. */
import type { ScanResult, ScanTarget } from './scanResult';

export type LoggedScan = ScanResult & { target: ScanTarget; typed?: boolean };
export type RefusedScan = Extract<LoggedScan, { accepted: false }>;

export interface ScanLog {
  latest: LoggedScan | null;
  /** Newest first, one for each label, until its keg is accepted or the driver dismisses it. */
  refused: RefusedScan[];
}

export const EMPTY_SCAN_LOG: ScanLog = { latest: null, refused: [] };

export function codeOf(result: ScanResult): string {
  return result.accepted ? result.keg.code : (result.keg?.code ?? result.scannedText.trim());
}

/** A repeat is only a notice: its keg is already counted. */
export function isRepeat(result: ScanResult): boolean {
  return !result.accepted && result.refusal.error === 'already_scanned';
}

/** A typed code that names no keg stays in the field, so the next one typed is its correction. */
function replaces(scan: LoggedScan, earlier: RefusedScan): boolean {
  return codeOf(earlier) === codeOf(scan) || Boolean(scan.typed && earlier.typed && !earlier.keg);
}

export function logScan({ refused }: ScanLog, scan: LoggedScan): ScanLog {
  const others = refused.filter((earlier) => !replaces(scan, earlier));
  return { latest: scan, refused: scan.accepted || isRepeat(scan) ? others : [scan, ...others] };
}

export function dismissScan({ latest, refused }: ScanLog, scan: RefusedScan): ScanLog {
  return {
    latest: latest === scan ? null : latest,
    refused: refused.filter((other) => other !== scan),
  };
}
