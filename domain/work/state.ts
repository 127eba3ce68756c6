import type { Refusal } from '@/domain/errors';
import type { Issue, Keg, KegEvent, Run, Stop } from '@/domain/model';

/**
 * What the rules need to know of one driver's work. For a set of records, that is: the runs that
 * they touch and any active one, those runs' stops, the kegs that they name, and those kegs'
 * events on those runs.
 */
export interface WorkState {
  driverId: string;
  runs: Map<string, Run>;
  stops: Map<string, Stop>;
  kegs: Map<string, Keg>;
  events: Map<string, KegEvent>;
  eventsByKeg: Map<string, Map<string, KegEvent>>;
  issues: Map<string, Issue>;
}

export interface DeliveryNotice {
  stopId: string;
  venueId: string;
  delivered: number;
  collected: number;
  at: string;
}

/** The rows that one accepted record adds or replaces. */
export interface Changes {
  run?: Run;
  stop?: Stop;
  keg?: Keg;
  event?: KegEvent;
  issue?: Issue;
  notice?: DeliveryNotice;
}

export type Decision = Changes | Refusal;

interface WorkRows {
  runs: Run[];
  stops: Stop[];
  kegs: Keg[];
  events: KegEvent[];
  issues?: Issue[];
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function createWorkState(driverId: string, rows: WorkRows): WorkState {
  const state: WorkState = {
    driverId,
    runs: byId(rows.runs),
    stops: byId(rows.stops),
    kegs: byId(rows.kegs),
    events: new Map(),
    eventsByKeg: new Map(),
    issues: byId(rows.issues ?? []),
  };
  for (const event of rows.events) applyChanges(state, { event });
  return state;
}

/** Changes `state` in place: copying it for each record would make a long backlog quadratic. */
export function applyChanges(state: WorkState, { run, stop, keg, event, issue }: Changes): void {
  if (run) state.runs.set(run.id, run);
  if (stop) state.stops.set(stop.id, stop);
  if (keg) state.kegs.set(keg.id, keg);
  if (issue) state.issues.set(issue.id, issue);
  if (event) {
    state.events.set(event.id, event);
    const trail = state.eventsByKeg.get(event.kegId) ?? new Map<string, KegEvent>();
    state.eventsByKeg.set(event.kegId, trail.set(event.id, event));
  }
}

export function liveEventsOf(state: WorkState, kegId: string): KegEvent[] {
  return [...(state.eventsByKeg.get(kegId)?.values() ?? [])].filter((event) => !event.undoneAt);
}
