/** Records as a phone makes them, for tests that talk to the server with no phone. */
import { randomUUID } from 'node:crypto';
import { routeOf } from '@/domain/work/records';
import type { ServerClient } from './serverClient';

type Row = { id: string };
type StopRow = Row & { runId: string; plannedDeliver: number; plannedCollect: number };

const record = (action: string, fields: object): any => ({
  id: randomUUID(),
  at: new Date().toISOString(),
  action,
  ...fields,
});

const onRun =
  (action: string) =>
  (run: Row, more = {}) =>
    record(action, { runId: run.id, ...more });
const atDairy =
  (kind: string) =>
  (run: Row, keg: Row, more = {}) =>
    record('keg_event', { kind, runId: run.id, kegId: keg.id, ...more });
const atStop =
  (kind: string) =>
  (stop: StopRow, keg: Row, more = {}) =>
    record('keg_event', { kind, runId: stop.runId, stopId: stop.id, kegId: keg.id, ...more });

export const start = onRun('start');
export const pause = onRun('pause');
export const finish = onRun('finish');
export const load = atDairy('load');
export const unload = atDairy('unload');
export const deliver = atStop('deliver');
export const collect = atStop('collect');
export const undo = (event: Row) => record('undo', { eventId: event.id });
export const arrive = (stop: Row, more = {}) => record('arrive', { stopId: stop.id, ...more });
export const skip = (stop: Row) => record('skip', { stopId: stop.id, note: 'Road closed' });
export const issue = (stop: Row, more = {}) =>
  record('issue', { stopId: stop.id, type: 'access', note: 'Gate locked', ...more });
export const confirm = (stop: StopRow, more = {}) =>
  record('confirm', {
    stopId: stop.id,
    delivered: stop.plannedDeliver,
    collected: stop.plannedCollect,
    ...more,
  });

/** Sends one record to its own route. */
export const send = (client: ServerClient, one: any) => client.post(routeOf(one), one);

/** Sends a batch, and gives "synced" or the error's code for each record. */
export async function sync(client: ServerClient, records: unknown[]): Promise<string[]> {
  const { status, body } = await client.post('/sync', { records });
  if (status !== 200) throw new Error(`/sync answered ${status}: ${body.message}`);
  return body.outcomes.map((outcome: any) => outcome.error ?? outcome.syncState);
}
