import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Run } from '@/domain/model';
import type { WorkDraft } from '@/domain/work/records';
import type { Snapshot } from '@/domain/work/snapshot';
import { isOverdue } from '@/domain/work/stopRules';
import { todayIn } from '@/server/operator/values/zone';
import type { ServerClient } from '@/tests/support/serverClient';

export async function dayOf(client: ServerClient, timeZone = 'Australia/Melbourne') {
  return (await client.get(`/runs?date=${todayIn(timeZone)}`)).body as Snapshot;
}

export const stopsOf = (day: Snapshot, run: Run) =>
  day.stops.filter((stop) => stop.runId === run.id);

const loadedKegs = (day: Snapshot) =>
  day.kegEvents.filter(({ kind, latest }) => kind === 'load' && latest).map(({ kegId }) => kegId);

export function expectFreshMorning(day: Snapshot) {
  expect(day.runs.map((run) => [run.name, run.status, stopsOf(day, run).length])).toEqual([
    ['City cafés', 'planned', 8],
    ['Fridge top-up', 'planned', 3],
  ]);
  expect(loadedKegs(day)).toHaveLength(24);
  expect(day.stops.filter((stop) => isOverdue(stop, new Date()))).toEqual([day.stops[1]]);
  expect(Date.parse(day.stops[0].windowStart)).toBeLessThan(Date.now());
  for (const stop of day.stops) {
    expect(stop.plannedCollect).toBeGreaterThan(0);
    expect(stop.kegIdsAtVenue).toHaveLength(stop.plannedCollect);
  }
}

export async function submit(client: ServerClient, drafts: WorkDraft[]) {
  const at = new Date().toISOString();
  const records = drafts.map((draft) => ({ ...draft, id: randomUUID(), at }));
  const { body } = await client.post('/sync', { records });
  expect(body.outcomes).toEqual(records.map(({ id }) => ({ id, syncState: 'synced' })));
}

/** Starts a run and does its first stops as planned, from what is on the van. */
export async function work(client: ServerClient, day: Snapshot, run: Run, stops: number) {
  const full = loadedKegs(day);
  const runId = run.id;
  const visits = stopsOf(day, run)
    .slice(0, stops)
    .flatMap(({ id: stopId, plannedDeliver, plannedCollect, kegIdsAtVenue }): WorkDraft[] => {
      const scan = (kind: 'deliver' | 'collect') => (kegId: string) =>
        ({ action: 'keg_event', kind, kegId, runId, stopId }) as const;
      return [
        ...full.splice(0, plannedDeliver).map(scan('deliver')),
        ...kegIdsAtVenue.map(scan('collect')),
        { action: 'confirm', stopId, delivered: plannedDeliver, collected: plannedCollect },
      ];
    });
  await submit(client, [{ action: 'start', runId }, ...visits]);
}
