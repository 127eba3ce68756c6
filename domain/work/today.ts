import dayjs from 'dayjs';
import { isUnderWay } from './runRules';
import type { RunView, WorkView } from './view';

/** The date on the phone's own calendar. */
export function localDate(instant: Date | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Today's runs in driving order, or null when the phone has not yet been told of today. */
export function runsOfToday({ runs, downloaded }: WorkView, now: Date): RunView[] | null {
  const today = localDate(now);
  const listed = [...runs.values()].filter(
    (run) =>
      run.date === today ||
      isUnderWay(run) ||
      // A run that ends after midnight still has its van to unload.
      (run.finishedAt !== null && localDate(run.finishedAt) === today),
  );
  const yesterday = localDate(dayjs(now).subtract(1, 'day').toDate());
  const coversToday = downloaded?.date === today || downloaded?.date === yesterday;
  if (listed.length === 0 && !coversToday) return null;
  return listed.sort((a, b) => sortKey(a).localeCompare(sortKey(b)));
}

function sortKey({ date, stops, name }: RunView): string {
  return `${date} ${stops[0]?.windowStart ?? ''} ${name}`;
}
