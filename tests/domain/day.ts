import { randomUUID } from 'node:crypto';
import { isRefusal } from '@/domain/errors';
import { decide } from '@/domain/work/decide';
import { workRecordSchema } from '@/domain/work/records';
import { applyChanges, createWorkState } from '@/domain/work/state';

export const minute = (count: number) => new Date(Date.UTC(2027, 0, 6, 18, count)).toISOString();

/** Two planned runs with no store behind them. The first has two stops, the second one. */
export function createDay() {
  const driverId = randomUUID();
  const runs = ['First', 'Second'].map((name) => ({
    id: randomUUID(),
    name,
    driverId,
    status: 'planned',
    startedAt: null,
    finishedAt: null,
  }));
  const stops = [runs[0], runs[0], runs[1]].map((run, index) => ({
    id: randomUUID(),
    runId: run.id,
    venueId: randomUUID(),
    sequence: index + 1,
    windowStart: minute(0),
    windowEnd: minute(45),
    plannedDeliver: 1,
    plannedCollect: 1,
    status: 'pending',
    arrivedAt: null,
    completedAt: null,
    silent: false,
  }));
  const state = createWorkState(driverId, { runs, stops, kegs: [], events: [] });
  let minutes = 0;

  /** Each record happens a minute after the last. Gives its changes, or its refusal. */
  function act(draft) {
    const record = workRecordSchema.parse({ id: randomUUID(), at: minute(++minutes), ...draft });
    const decision = decide(state, record);
    if (!isRefusal(decision)) applyChanges(state, decision);
    return decision;
  }

  return {
    state,
    runs,
    stops,
    act,
    addKeg(kegState, place = {}) {
      const keg = {
        id: randomUUID(),
        state: kegState,
        currentVenueId: null,
        lastMove: null,
        ...place,
      };
      state.kegs.set(keg.id, keg);
      return keg;
    },
    scan: (kind, keg, stop?, more = {}) =>
      act({
        action: 'keg_event',
        kind,
        kegId: keg.id,
        runId: stop?.runId ?? runs[0].id,
        stopId: stop?.id,
        ...more,
      }),
    confirm: (stop, more = {}) =>
      act({ action: 'confirm', stopId: stop.id, delivered: 1, collected: 1, ...more }),
    logProblem: (stop, more = {}) =>
      act({ action: 'issue', stopId: stop.id, type: 'closed', note: 'Shut', ...more }),
  };
}
