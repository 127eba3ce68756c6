import { groupBy } from '@/domain/groupBy';
import type { KegEventKind, Run, Stop } from '@/domain/model';
import { EARLIER_RUN, needsAttention, type UnsyncedItem } from '@/domain/unsynced';
import type { WorkEntry } from './entries';
import { replay, type PhoneWork } from './replay';
import { listScans, syncStatusOf } from './scanRows';
import { byId, type WorkState } from './state';
import { isOpen } from './stopRules';
import type { RunView, ScanRow, StopView, UnsettledRow, WorkView } from './view';
import { describeRecord } from './wording';

export function buildView(work: PhoneWork): WorkView {
  const { sheet, driverId } = work;
  const state = replay(work);
  const queue = byId(work.queue);
  const venues = byId(sheet?.venues ?? []);
  const contacts = byId(sheet?.contacts ?? []);
  const stopsOn = lookUp(state.stops.values(), ({ runId }) => runId);
  const scansAt = lookUp(listScans(state, queue), ({ stopId, runId }) => stopId ?? runId);
  const issuesAt = lookUp(state.issues.values(), ({ stopId }) => stopId);
  const unsettledAt = lookUp(listUnsettled(work, state), ({ stopId }) => stopId);
  const kegsAt = lookUp(state.kegs.values(), ({ currentVenueId }) => currentVenueId);
  const movedByMe = lookUp(state.kegs.values(), (keg) =>
    keg.lastMove?.driverId === driverId ? keg.state : null,
  );

  function viewStop(stop: Stop, index: number): StopView | [] {
    const venue = venues.get(stop.venueId);
    if (!venue) return [];
    const scans = scansAt(stop.id);
    return {
      ...stop,
      position: index + 1,
      venue,
      contact: contacts.get(venue.contactId ?? '') ?? null,
      scans,
      delivered: count(scans, 'deliver'),
      collected: count(scans, 'collect'),
      issues: issuesAt(stop.id).map((issue) => ({
        ...issue,
        ...syncStatusOf(issue.id, queue),
        kegCode: state.kegs.get(issue.kegId ?? '')?.code ?? null,
      })),
      unsettled: unsettledAt(stop.id),
      kegsAtVenue: kegsAt(venue.id),
    };
  }

  function viewRun(run: Run): RunView {
    const stops = stopsOn(run.id)
      .sort((a, b) => a.sequence - b.sequence)
      .flatMap(viewStop);
    return {
      ...run,
      stops,
      openStops: stops.filter(isOpen),
      plannedDeliver: stops.reduce((sum, stop) => sum + stop.plannedDeliver, 0),
      plannedCollect: stops.reduce((sum, stop) => sum + stop.plannedCollect, 0),
      dairyScans: scansAt(run.id),
    };
  }

  const runList = [...state.runs.values()].map(viewRun);
  const runs = byId(runList);
  const stops = byId(runList.flatMap((run) => run.stops));
  return {
    downloaded: sheet && { date: sheet.date, at: sheet.serverTime },
    runs,
    stops,
    activeRun: runList.find(({ status }) => status === 'active') ?? null,
    van: { full: movedByMe('in_transit'), empty: movedByMe('returning') },
    unsynced: work.queue
      .filter(needsAttention)
      .map(({ id, payload, rejectReason }): UnsyncedItem => {
        const { stopId, runId } = payload.scope;
        const place = stops.get(stopId ?? '')?.venue ?? runs.get(runId ?? '');
        return {
          id,
          lane: 'work',
          title: titleOf(payload, state),
          place: place?.name ?? EARLIER_RUN,
          at: payload.record.at,
          rejectReason,
        };
      }),
  };
}

function listUnsettled({ queue }: PhoneWork, state: WorkState): UnsettledRow[] {
  return queue
    .filter(
      ({ syncState, payload }) => syncState !== 'synced' && payload.record.action !== 'keg_event',
    )
    .map(({ id, payload, syncState, rejectReason }) => ({
      id,
      stopId: payload.scope.stopId,
      action: payload.record.action,
      title: titleOf(payload, state),
      syncState,
      rejectReason,
    }));
}

function titleOf({ record, scope }: WorkEntry, state: WorkState): string {
  return describeRecord(record, state.kegs.get(scope.kegId ?? '')?.code);
}

function count(scans: ScanRow[], kind: KegEventKind): number {
  return scans.filter((scan) => scan.counted && scan.kind === kind).length;
}

function lookUp<Row>(
  rows: Iterable<Row>,
  keyOf: (row: Row) => string | null,
): (key: string) => Row[] {
  const groups = groupBy(rows, keyOf);
  return (key) => groups.get(key) ?? [];
}
