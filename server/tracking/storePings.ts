import { invalidInput, refusal } from '@/domain/errors';
import type { Run } from '@/domain/model';
import { pingSchema, type Ping, type PingReceipt } from '@/domain/tracking/pings';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';

const readRuns = statement<Pick<Run, 'id' | 'status'>>(
  'SELECT id, status FROM runs WHERE id = ANY($1)',
);

const insertPings = statement(`
  INSERT INTO position_pings (run_id, lat, lng, speed, heading, at, claimed_at)
  SELECT * FROM json_to_recordset($1) AS ("runId" uuid, lat float8, lng float8, speed float8,
    heading float8, at timestamptz, "claimedAt" timestamptz)
  -- In the key's order, so that two batches that overlap can't deadlock.
  ORDER BY "runId", coalesce("claimedAt", at)
  ON CONFLICT DO NOTHING`);

/** Stores each good ping on one of the driver's runs, whatever that run's status is by now. */
export async function storePings(db: Queryable, inputs: unknown[]): Promise<PingReceipt> {
  const checked = inputs.map((input) => pingSchema.safeParse(input));
  const runs = await readRuns(db, [...new Set(checked.flatMap(({ data }) => data?.runId ?? []))]);
  const ownRunIds = new Set(runs.map(({ id }) => id));
  const now = new Date().toISOString();

  const rows: (Ping & { claimedAt?: string })[] = [];
  const rejected: PingReceipt['rejected'] = [];
  for (const [index, { data: ping, error }] of checked.entries()) {
    if (error) rejected.push({ index, ...invalidInput(error) });
    else if (!ownRunIds.has(ping.runId)) rejected.push({ index, ...refusal('unknown_run') });
    // One dated in the future would stand as the van's latest position until then.
    else rows.push(ping.at > now ? { ...ping, at: now, claimedAt: ping.at } : ping);
  }
  await insertPings(db, JSON.stringify(rows));

  const cancelledRunIds = runs.filter(({ status }) => status === 'cancelled').map(({ id }) => id);
  return { received: inputs.length, rejected, cancelledRunIds };
}
