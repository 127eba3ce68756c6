import type { Pool } from 'pg';
import type { RunStatus } from '@/domain/model';
import { isOver } from '@/domain/work/runRules';
import { inTransaction } from '@/server/db/transaction';
import type { Dairy } from './directory';
import { OperatorError, quoted } from './errors';
import { byName, nameKey } from './names';
import { dateInWords } from './wording';

interface CancelledRun {
  name: string;
  /** The status that it had until now. */
  was: RunStatus;
}

/** Whatever the driver has scanned stays, and so will what their phone has yet to send. */
export function cancelRun(
  pool: Pool,
  dairy: Dairy,
  { name, date }: { name: string; date: string },
): Promise<CancelledRun> {
  return inTransaction(pool, async (db) => {
    const { rows } = await db.query<CancelledRun & { id: string }>(
      `SELECT id, name, status AS was FROM runs WHERE dairy_id = $1 AND date = $2
       ORDER BY id FOR NO KEY UPDATE`,
      [dairy.id, date],
    );
    const live = rows.filter(({ was }) => was !== 'cancelled');
    const run = byName(live)(name) ?? rows.find((other) => nameKey(other.name) === nameKey(name));
    const day = dateInWords(date);
    if (!run) {
      const names = live.map((other) => other.name).sort();
      const choice = names.length > 0 ? ` That day has: ${names.join(', ')}.` : '';
      throw new OperatorError(
        `${dairy.name} has no run called ${quoted(name)} on ${day}.${choice}`,
      );
    }
    if (isOver(run.was)) {
      throw new OperatorError(`${run.name} on ${day} is already ${run.was}.`);
    }
    await db.query("UPDATE runs SET status = 'cancelled' WHERE id = $1", [run.id]);
    return { name: run.name, was: run.was };
  });
}
