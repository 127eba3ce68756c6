/**
 * The dairy's kegs, or those that changed since a cursor. A cursor reads `origin.first.open…`:
 * the transactions that its snapshot could not see are `first` and up, and those still open.
 */
import type { ListedKeg } from '@/domain/model';
import type { Snapshot } from '@/domain/work/snapshot';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';
import { LISTED_KEG_COLUMNS } from '@/server/work/rows';

const OPEN_TRANSACTIONS_MAX = 8;
const CURSOR = /^[0-9a-f]{16}(\.[1-9]\d{0,17})+$/;

interface Position {
  origin: string;
  /** The transactions still open, in order, and then the first that has not begun. */
  unseen: string[];
}

// Transaction ids mean nothing outside one history of one database. A restore gives a new table
// or a newly started PostgreSQL, and either changes the origin, as a change of dairy does.
const readPosition = statement<Position>(`
  SELECT
    left(encode(sha256(convert_to(concat_ws(' ', extract(epoch FROM pg_postmaster_start_time()),
      oid, pg_relation_filenode('kegs'), current_dairy_id()), 'UTF8')), 'hex'), 16) AS origin,
    (ARRAY(SELECT pg_snapshot_xip(now) ORDER BY 1) || pg_snapshot_xmax(now))::text[] AS unseen
  FROM pg_database, pg_current_snapshot() AS now WHERE datname = current_database()`);

const readAll = statement<ListedKeg>(`SELECT ${LISTED_KEG_COLUMNS} FROM kegs`);

// The upper bound leaves out rows that a restore brought with another cluster's higher ids.
const readChanged = statement<ListedKeg>(`
  SELECT ${LISTED_KEG_COLUMNS} FROM kegs WHERE changed_in >= $1 AND changed_in < $3
  UNION
  SELECT ${LISTED_KEG_COLUMNS} FROM kegs WHERE changed_in = ANY ($2)`);

export async function readKegList(
  db: Queryable,
  cursor = '',
): Promise<Pick<Snapshot, 'kegs' | 'kegsWhole' | 'kegCursor'>> {
  const [now] = (await readPosition(db)) as [Position];
  const end = now.unseen.at(-1);
  const [origin, first, ...open] = CURSOR.test(cursor) ? cursor.split('.') : [];
  const usable = origin === now.origin && Number(first) <= Number(end);
  return {
    kegs: await (usable ? readChanged(db, first, open, end) : readAll(db)),
    kegsWhole: !usable,
    kegCursor: cursorAt(now),
  };
}

/** Stays short on a busy database by starting earlier, which at worst sends a keg twice. */
function cursorAt({ origin, unseen }: Position): string {
  const open = unseen.slice(0, OPEN_TRANSACTIONS_MAX + 1);
  const first = open.pop();
  return [origin, first, ...open].join('.');
}
