/** The columns that give each table's rows in the shapes that the rules and the API use. */
import type { Keg, KegEvent, KegPlace, KegState, ListedKeg } from '@/domain/model';

export const RUN_COLUMNS = `id, dairy_id AS "dairyId", driver_id AS "driverId", date, name, status,
  started_at AS "startedAt", finished_at AS "finishedAt"`;

export const STOP_COLUMNS = `id, run_id AS "runId", venue_id AS "venueId", sequence,
  window_start AS "windowStart", window_end AS "windowEnd",
  planned_deliver AS "plannedDeliver", planned_collect AS "plannedCollect",
  status, arrived_at AS "arrivedAt", completed_at AS "completedAt", silent`;

export const LISTED_KEG_COLUMNS = 'id, code, capacity_litres AS "capacityLitres", state';

export const KEG_COLUMNS = `${LISTED_KEG_COLUMNS}, current_venue_id AS "venueId",
  last_move_id AS "moveId", last_move_at AS "movedAt", last_move_driver_id AS "movedBy"`;

export const EVENT_COLUMNS = `id, keg_id AS "kegId", run_id AS "runId", stop_id AS "stopId",
  driver_id AS "driverId", kind, at, lat, lng, undone_at AS "undoneAt",
  from_state AS state, from_venue_id AS "venueId",
  from_move_id AS "moveId", from_move_at AS "movedAt", from_move_driver_id AS "movedBy"`;

interface PlaceColumns {
  state: KegState;
  venueId: string | null;
  moveId: string | null;
  movedAt: string | null;
  movedBy: string | null;
}

export type KegRow = ListedKeg & PlaceColumns;
export type EventRow = Omit<KegEvent, 'from'> & PlaceColumns;

function placeFrom({ state, venueId, moveId, movedAt, movedBy }: PlaceColumns): KegPlace {
  const lastMove = moveId && movedAt ? { eventId: moveId, at: movedAt, driverId: movedBy } : null;
  return { state, currentVenueId: venueId, lastMove };
}

export function kegFrom(row: KegRow): Keg {
  return { id: row.id, code: row.code, capacityLitres: row.capacityLitres, ...placeFrom(row) };
}

export function eventFrom(row: EventRow): KegEvent {
  const { id, kegId, runId, stopId, driverId, kind, at, lat, lng, undoneAt } = row;
  return { id, kegId, runId, stopId, driverId, kind, at, lat, lng, from: placeFrom(row), undoneAt };
}
