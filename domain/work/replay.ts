/**
 * The phone's picture of the day is the last snapshot with its own records played over it. So a
 * refresh cannot erase unsent work, and a rejection needs nothing rolled back.
 */
import { isRefusal } from '@/domain/errors';
import type { Keg, ListedKeg } from '@/domain/model';
import type { Queued } from '@/domain/unsynced';
import { decide } from './decide';
import type { WorkEntry } from './entries';
import type { DaySheet } from './snapshot';
import { applyChanges, createWorkState, type WorkState } from './state';

export interface PhoneWork {
  driverId: string;
  sheet: DaySheet | null;
  /** Only the kegs that the sheet or the queue mentions. */
  kegs: readonly ListedKeg[];
  queue: readonly Queued<WorkEntry>[];
}

export function replay({ driverId, sheet, kegs, queue }: PhoneWork): WorkState {
  const state = createWorkState(driverId, {
    runs: sheet ? [...sheet.runs, ...sheet.nextRuns] : [],
    stops: sheet?.stops ?? [],
    kegs: sheet ? placeKegs(kegs, sheet) : [],
    events: sheet?.kegEvents ?? [],
    issues: sheet?.issues,
  });
  const settled = new Set(sheet?.settledIds);
  for (const { id, syncState, payload } of queue) {
    if (syncState === 'rejected' || settled.has(id)) continue;
    const decision = decide(state, payload.record);
    if (!isRefusal(decision)) applyChanges(state, decision);
  }
  return state;
}

function placeKegs(kegs: readonly ListedKeg[], { stops, kegEvents }: DaySheet): Keg[] {
  const venueOf = new Map(
    stops.flatMap(({ kegIdsAtVenue, venueId }) =>
      kegIdsAtVenue.map((id) => [id, venueId] as const),
    ),
  );
  const lastMoveOf = new Map(
    kegEvents
      .filter(({ latest }) => latest)
      .map(({ id, kegId, at, driverId }) => [kegId, { eventId: id, at, driverId }]),
  );
  return kegs.map((keg) => ({
    ...keg,
    currentVenueId: venueOf.get(keg.id) ?? null,
    lastMove: lastMoveOf.get(keg.id) ?? null,
  }));
}

export function mentionedKegIds({ sheet, queue }: Pick<PhoneWork, 'sheet' | 'queue'>): string[] {
  const mentions = [
    ...(sheet?.kegEvents ?? []),
    ...(sheet?.issues ?? []),
    ...queue.map(({ payload }) => payload.scope),
  ];
  return [
    ...mentions.flatMap(({ kegId }) => kegId ?? []),
    ...(sheet?.stops ?? []).flatMap(({ kegIdsAtVenue }) => kegIdsAtVenue),
  ];
}
