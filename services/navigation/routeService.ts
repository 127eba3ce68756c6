/** Directions to the next stop. They are asked for only while Navigate is on screen. */
import { createStore } from 'zustand/vanilla';
import {
  destinationOf,
  isReplanDue,
  originOf,
  REPLAN_SOONEST_MS,
  type RouteProblem,
  type RouteRequest,
  type RouteState,
} from '@/domain/navigation/directions';
import { routeAnswerSchema, type Route } from '@/domain/navigation/route';
import { ApiError } from '@/services/api/errors';
import type { Unsubscribe } from '@/services/device/types';
import type { DriverCore } from '@/services/driverCore';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import type { Readable } from '@/services/store';
import type { TrackingService } from '@/services/tracking/trackingService';
import type { WorkService } from '@/services/work/workService';

const ROUTE_KEY = 'lastRoute';

export interface RouteService {
  /** Read it through `directionsTo`, which keeps one stop's route from another. */
  state: Readable<RouteState>;
  /** Keeps the directions for this run fresh, until its result is called. */
  follow(runId: string): Unsubscribe;
  /** Asks again at once. Resolves when there is an answer or the attempt has failed. */
  refresh(): Promise<void>;
}

export function createRoutes(
  { api, cache, device, online }: DriverCore,
  work: WorkService,
  tracking: TrackingService,
): RouteService {
  const state = createStore<RouteState>(() => ({ saved: null, latest: null }));
  let followed: { runId: string } | null = null;
  let answered: RouteRequest | null = null;
  let restored = false;

  function ask(runId: string, request: RouteRequest): Promise<Route | { status: RouteProblem }> {
    // The stop is named because the server may not yet know which ones are done.
    const params = { stopId: request.stopId, ...request.from };
    return api
      .send({ url: `/runs/${runId}/route`, params }, routeAnswerSchema)
      .catch((error) => ({ status: error instanceof ApiError ? 'router_down' : 'no_signal' }));
  }

  const planning = createRetryLoop(async () => {
    if (!restored) state.setState({ saved: await cache.read<Route>(ROUTE_KEY) });
    restored = true;

    const run = followed && work.view.getState().runs.get(followed.runId);
    const fix = tracking.lastPosition();
    const stopId = destinationOf(run?.stops ?? [], fix)?.id;
    if (!run || !stopId || !device.activity.isInForeground()) return false;
    const request = fix && { stopId, from: originOf(fix), at: device.now() };
    if (request && !isReplanDue(answered, request)) return false;

    answered = null;
    const answer = request ? await ask(run.id, request) : ({ status: 'no_position' } as const);
    const latest = { stopId, status: answer.status };
    state.setState(answer.status === 'found' ? { latest, saved: answer } : { latest });
    if (answer.status === 'no_signal' || answer.status === 'router_down') {
      throw new Error('Directions are out of reach for now.');
    }
    answered = request;
    if (answer.status === 'found') await cache.write(ROUTE_KEY, answer);
    return false;
  });

  function refresh(): Promise<void> {
    answered = null;
    return planning.retryNow();
  }

  return {
    state,
    refresh,
    follow(runId) {
      const mine = (followed = { runId });
      const review = (): void => void planning.nudge();
      const timer = setInterval(review, REPLAN_SOONEST_MS);
      const subscriptions = [
        work.view.subscribe(() => void planning.retryNow()),
        tracking.position.subscribe(review),
        online.subscribe(() => void refresh()),
        device.activity.onForeground(() => void refresh()),
      ];
      state.setState({ latest: null });
      void refresh();
      return () => {
        if (followed === mine) followed = null;
        clearInterval(timer);
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },
  };
}
