import type { ScanTarget } from './scanResult';
import { nextToScan, talliesOf, type Tally } from './stopProgress';
import type { IssueRow, ScanRow, WorkView } from './view';

/** How far one job of scanning has got. */
export interface ScanProgress {
  /** The venue's name, or at the dairy the run's. */
  place: string;
  /** Newest first. */
  rows: ScanRow[];
  scanned: number;
  expected: number;
  /** The stop's other job, once this one is done. */
  nextKind: Tally['kind'] | null;
  issues: IssueRow[];
}

/** Null once the run has left the phone. */
export function scanProgress(view: WorkView, target: ScanTarget): ScanProgress | null {
  const run = view.runs.get(target.runId);
  if (!run) return null;
  const stop = view.stops.get(target.stopId ?? '');
  const rows = (stop?.scans ?? run.dairyScans).filter(({ kind }) => kind === target.kind).reverse();
  const scanned = rows.filter(({ counted }) => counted).length;

  if (stop) {
    const expected = talliesOf(stop).find(({ kind }) => kind === target.kind)?.expected ?? 0;
    const nextKind = scanned >= expected ? nextToScan(stop) : null;
    return { place: stop.venue.name, rows, scanned, expected, nextKind, issues: stop.issues };
  }

  // Full kegs may stay on the van for the next run, so an unload waits only for the empties.
  const expected = target.kind === 'load' ? run.plannedDeliver : scanned + view.van.empty.length;
  return { place: run.name, rows, scanned, expected, nextKind: null, issues: [] };
}
