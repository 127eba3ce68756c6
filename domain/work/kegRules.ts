import { refusal, type ErrorCode } from '@/domain/errors';
import type { Keg, KegEvent, KegEventKind, KegState, Stop } from '@/domain/model';
import type { RecordOf } from './records';
import { liveEventsOf, type Decision, type WorkState } from './state';
import { attended } from './stopRules';

type Scan = RecordOf<'keg_event'>;

export const STATE_AFTER: Record<KegEventKind, KegState> = {
  load: 'in_transit',
  deliver: 'at_venue',
  collect: 'returning',
  unload: 'at_dairy',
};

export function moveKeg(state: WorkState, scan: Scan): Decision {
  const { id, at, kind, runId, stopId, kegId, lat, lng } = scan;
  const { driverId } = state;
  const stop = stopId ? state.stops.get(stopId) : undefined;
  const keg = state.kegs.get(kegId);
  if (!state.runs.has(runId)) return refusal('unknown_run');
  if (stopId && stop?.runId !== runId) return refusal('unknown_stop');
  if (!keg) return refusal('unknown_keg');

  const obstacle = obstacleTo(scan, state, keg, stop);
  if (obstacle) return refusal(obstacle);

  const from = { state: keg.state, currentVenueId: keg.currentVenueId, lastMove: keg.lastMove };
  return {
    event: { id, at, kind, runId, stopId, kegId, driverId, lat, lng, from, undoneAt: null },
    keg: {
      ...keg,
      state: STATE_AFTER[kind],
      currentVenueId: stop && kind === 'deliver' ? stop.venueId : null,
      lastMove: { eventId: id, at, driverId },
    },
    stop: stop && stop.status !== 'arrived' ? attended(stop, at) : undefined,
  };
}

function obstacleTo(scan: Scan, state: WorkState, keg: Keg, stop?: Stop): ErrorCode | null {
  const onThisRun = liveEventsOf(state, keg.id).filter(({ runId }) => runId === scan.runId);
  if (onThisRun.some((event) => repeats(scan, event, keg))) return 'already_scanned';
  if (stop?.status === 'completed') return 'stop_confirmed';
  if (keg.state === 'retired') return 'keg_retired';

  const { lastMove } = keg;
  if (lastMove && lastMove.driverId !== state.driverId && scan.at < lastMove.at) return 'keg_moved';

  // At the dairy, the keg in the driver's hands is the truth, whatever was on record.
  if (!stop) return null;

  if (keg.state === 'at_venue') {
    if (keg.currentVenueId !== stop.venueId) return 'wrong_venue';
    return scan.kind === 'collect' ? null : 'keg_already_here';
  }
  if (scan.kind === 'collect') return 'keg_not_at_venue';
  if (keg.state === 'in_transit') return null;
  return onThisRun.some(({ kind }) => kind === 'collect') ? 'keg_empty' : 'keg_not_loaded';
}

function repeats(scan: Scan, event: KegEvent, keg: Keg): boolean {
  if (scan.stopId) return event.stopId === scan.stopId;
  return event.kind === scan.kind && event.id === keg.lastMove?.eventId;
}

export function undoScan(
  state: WorkState,
  { eventId, at }: Pick<RecordOf<'undo'>, 'eventId' | 'at'>,
): Decision {
  const event = state.events.get(eventId);
  const keg = event && state.kegs.get(event.kegId);
  if (!event || !keg) return refusal('unknown_scan');
  if (event.undoneAt) return refusal('already_undone');
  if (event.stopId && state.stops.get(event.stopId)?.completedAt) return refusal('stop_confirmed');
  if (keg.lastMove?.eventId !== event.id) return refusal('scan_superseded');
  return { event: { ...event, undoneAt: at }, keg: { ...keg, ...event.from } };
}
