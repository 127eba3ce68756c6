import { addDays, localDate } from '@/domain/dates';
import { isOver, isUnderWay } from './runRules';
import type { RunView, WorkView } from './view';

/**
 * A phone whose battery went flat can wake up years ago. Its scans would then be older than moves
 * that it already knows of, and be rejected, so the time is never before the last download.
 */
export function plausibleNow({ downloaded }: WorkView, now: Date): Date {
  return downloaded && now < new Date(downloaded.at) ? new Date(downloaded.at) : now;
}

/** Today's runs in driving order, or null when the phone has not yet been told of today. */
export function runsOfToday(view: WorkView, now: Date): RunView[] | null {
  const { runs, downloaded } = view;
  const today = localDate(plausibleNow(view, now));
  const listed = [...runs.values()].filter(
    (run) =>
      run.date === today ||
      isUnderWay(run) ||
      // A run that ends after midnight still has its van to unload.
      (run.finishedAt !== null && localDate(run.finishedAt) === today),
  );
  const coversToday = downloaded?.date === today || downloaded?.date === addDays(today, -1);
  if (listed.length === 0 && !coversToday) return null;
  return listed.sort((a, b) => sortKey(a).localeCompare(sortKey(b)));
}

/** The active run, or else the first of `runs` that can be started or resumed. */
export function runToDrive({ activeRun }: WorkView, runs: RunView[]): RunView | null {
  return activeRun ?? runs.find(({ status }) => !isOver(status)) ?? null;
}

function sortKey({ date, stops, name }: RunView): string {
  return `${date} ${stops[0]?.windowStart ?? ''} ${name}`;
}
