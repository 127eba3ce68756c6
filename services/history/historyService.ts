import { createStore } from 'zustand/vanilla';
import {
  pastRunsSchema,
  periodStatsSchema,
  STAT_PERIODS,
  type PastRuns,
  type PeriodStats,
} from '@/domain/history/stats';
import { isWaiting } from '@/domain/unsynced';
import type { WorkView } from '@/domain/work/view';
import { explain } from '@/services/api/errors';
import type { DriverCore } from '@/services/driverCore';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import type { Readable } from '@/services/store';
import type { WorkService } from '@/services/work/workService';

const HISTORY_KEY = 'history';

interface FetchedHistory extends PastRuns {
  periods: PeriodStats[];
  fetchedAt: string;
}

export interface HistoryState {
  /** The last result, which may be from an earlier launch. */
  history: FetchedHistory | null;
  /** Why the last refresh failed, or null if it didn't. */
  error: string | null;
}

export interface HistoryService {
  state: Readable<HistoryState>;
  /** Resolves once the figures and the first page are fresh, or the attempt has failed. */
  refresh(): Promise<void>;
  /** Adds the next page of runs. Gives what went wrong, in a driver's words, or null. */
  loadMore(): Promise<string | null>;
}

export function hasWorkWaiting({ unsynced }: WorkView): boolean {
  return unsynced.some(isWaiting);
}

/** The runs that have finished, once the server has all of the driver's work. */
function settledFinishes(view: WorkView): string | null {
  if (hasWorkWaiting(view)) return null;
  return [...view.runs.values()]
    .flatMap(({ id, status }) => (status === 'completed' ? id : []))
    .join();
}

export function createHistory(
  { api, cache, clock }: DriverCore,
  work: WorkService,
): HistoryService {
  const state = createStore<HistoryState>(() => ({ history: null, error: null }));
  const fetchRuns = (before?: string): Promise<PastRuns> =>
    api.send({ url: '/history/runs', params: { before } }, pastRunsSchema);
  const fetchStats = (days: number): Promise<PeriodStats> =>
    api.send({ url: '/history/stats', params: { days } }, periodStatsSchema);

  // A failure is shown and not thrown, so nothing is retried for a screen that nobody is on.
  const downloads = createRetryLoop(async () => {
    try {
      if (!state.getState().history) state.setState({ history: await cache.read(HISTORY_KEY) });
      const [page, ...periods] = await Promise.all([fetchRuns(), ...STAT_PERIODS.map(fetchStats)]);
      const history = { ...page, periods, fetchedAt: clock.now().toISOString() };
      state.setState({ history, error: null });
      await cache.write(HISTORY_KEY, history);
    } catch (error) {
      state.setState({ error: explain(error) });
    }
    return false;
  });

  let counted = settledFinishes(work.view.getState());
  work.view.subscribe((view) => {
    const finishes = settledFinishes(view);
    if (!finishes || finishes === counted) return;
    counted = finishes;
    void downloads.retryNow();
  });

  return {
    state,
    refresh: downloads.retryNow,
    async loadMore() {
      const before = state.getState().history?.nextBefore;
      if (!before) return null;
      return fetchRuns(before).then(({ runs, nextBefore }) => {
        const { history } = state.getState();
        if (history?.nextBefore === before) {
          state.setState({ history: { ...history, runs: [...history.runs, ...runs], nextBefore } });
        }
        return null;
      }, explain);
    },
  };
}
