import { localDate } from '@/domain/dates';
import { KEPT_RUNS_MAX, snapshotSchema } from '@/domain/work/snapshot';
import type { DriverCore } from '@/services/driverCore';
import type { Ledger } from './ledger';

/** Fetches and stores one snapshot. Answers true if what was asked for is already out of date. */
export async function downloadSnapshot(
  { api, clock }: DriverCore,
  ledger: Ledger,
): Promise<boolean> {
  const { queue } = ledger;
  // The server answers after its commit, so what was acked by now is in whatever it reads next.
  const acked = new Set(queue.items.getState().filter(({ syncState }) => syncState === 'synced'));
  const date = localDate(clock.now());
  const keep = runsToKeep(ledger);

  const setClock = clock.startReading();
  const params = { date, kegCursor: ledger.kegCursor(), keep: keep.join(',') || undefined };
  const snapshot = await api.send({ url: '/runs', params }, snapshotSchema);
  await setClock(snapshot.serverTime);

  const listed = new Set([...snapshot.runs, ...snapshot.nextRuns].map(({ id }) => id));
  const startedMeanwhile = runsToKeep(ledger).some((id) => !listed.has(id) && !keep.includes(id));
  if (startedMeanwhile || localDate(clock.now()) !== date) return true;

  await ledger.storeSnapshot(snapshot);
  await queue.remove(
    (item) => acked.has(item) || (item.dismissed && !listed.has(item.payload.scope.runId ?? '')),
  );
  return false;
}

/** A run stays on the phone past its date while it has work to send or a rejection to show. */
function runsToKeep({ queue }: Ledger): string[] {
  const runIds = queue.items
    .getState()
    .filter(({ dismissed }) => !dismissed)
    .flatMap(({ payload }) => payload.scope.runId ?? []);
  return [...new Set(runIds)].slice(-KEPT_RUNS_MAX);
}
