import { z } from 'zod';
import type { WorkEntry } from '@/domain/work/entries';
import {
  ackSchema,
  routeOf,
  SYNC_BATCH_MAX,
  syncAnswerSchema,
  type Outcome,
  type WorkRecord,
} from '@/domain/work/records';
import type { DriverApi } from '@/services/api/driverApi';
import { isRejection } from '@/services/api/errors';
import type { Queue, QueuePatch } from '@/services/outbox/queue';

/** Sends the oldest waiting records and saves their outcomes. Throws if they must wait. */
export async function uploadNext(api: DriverApi, queue: Queue<WorkEntry>): Promise<Outcome[]> {
  const records = queue
    .pending()
    .slice(0, SYNC_BATCH_MAX)
    .map(({ payload }) => payload.record);
  const [first] = records;
  if (!first) return [];

  const outcomes =
    records.length === 1 ? [await sendOne(api, first)] : await sendMany(api, records);
  await dropUndoneRejections(queue, outcomes);
  await queue.update(outcomes.flatMap(patchFor));
  return outcomes;
}

/** A scan that the driver took back and the server then refused has come out as both wanted. */
function dropUndoneRejections(queue: Queue<WorkEntry>, outcomes: Outcome[]): Promise<void> {
  const items = queue.items.getState();
  const rejected = new Set(
    [...items, ...outcomes].flatMap(({ id, syncState }) => (syncState === 'rejected' ? id : [])),
  );
  const moot = new Set(
    items.flatMap(({ id, payload: { record } }) =>
      record.action === 'undo' && rejected.has(record.eventId) ? [id, record.eventId] : [],
    ),
  );
  return queue.remove(({ id }) => moot.has(id));
}

async function sendOne(api: DriverApi, record: WorkRecord): Promise<Outcome> {
  const { id } = record;
  try {
    const request = { method: 'POST', url: routeOf(record), data: record };
    return await api.send(request, ackSchema.extend({ id: z.literal(id) }));
  } catch (error) {
    if (!isRejection(error)) throw error;
    return { id, syncState: 'rejected', error: error.code, message: error.message };
  }
}

async function sendMany(api: DriverApi, records: WorkRecord[]): Promise<Outcome[]> {
  const namingEach = syncAnswerSchema.refine(({ outcomes }) =>
    records.every(({ id }, index) => outcomes[index]?.id === id),
  );
  const answer = await api.send({ method: 'POST', url: '/sync', data: { records } }, namingEach);
  return answer.outcomes;
}

function patchFor(outcome: Outcome): QueuePatch<WorkEntry> | [] {
  const rejectReason = outcome.syncState === 'rejected' ? outcome.message : null;
  return outcome.id ? { id: outcome.id, syncState: outcome.syncState, rejectReason } : [];
}
