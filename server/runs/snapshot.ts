import type { z } from 'zod';
import type { Contact, Issue, KegPlace, Run, Venue } from '@/domain/model';
import type { Snapshot, snapshotQuerySchema } from '@/domain/work/snapshot';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';
import {
  EVENT_COLUMNS,
  eventFrom,
  RUN_COLUMNS,
  STOP_COLUMNS,
  type EventRow,
} from '@/server/work/rows';
import { readKegList } from './kegList';

const midnight = (date: string): string =>
  `(SELECT (${date})::timestamp AT TIME ZONE time_zone FROM dairies)`;

const LISTED_TODAY = `date = $1 OR id = ANY ($2) OR status IN ('active', 'paused')
  OR (finished_at >= ${midnight('$1')} AND finished_at < ${midnight('$1 + 1')})`;

const readRuns = statement<Run & { today: boolean | null }>(`
  SELECT ${RUN_COLUMNS}, ${LISTED_TODAY} AS today
  FROM runs WHERE ${LISTED_TODAY} OR date = (SELECT $1 + 1)
  ORDER BY date, (SELECT min(window_start) FROM stops WHERE run_id = runs.id), name, id`);

const readStops = statement<Snapshot['stops'][number]>(`
  SELECT ${STOP_COLUMNS},
    to_json(ARRAY(SELECT id FROM kegs WHERE current_venue_id = stops.venue_id ORDER BY code))
      AS "kegIdsAtVenue"
  FROM stops WHERE run_id = ANY ($1) ORDER BY array_position($1, run_id), sequence`);

const VENUE_IDS = 'ARRAY(SELECT venue_id FROM stops WHERE run_id = ANY ($1))';

const readVenues = statement<Venue>(`
  SELECT id, dairy_id AS "dairyId", name, address, lat, lng, avatar_url AS "avatarUrl",
    contact_id AS "contactId"
  FROM venues WHERE id = ANY (${VENUE_IDS}) ORDER BY name`);

const readContacts = statement<Contact>(`
  SELECT id, venue_id AS "venueId", dairy_id AS "dairyId", name, role, avatar_url AS "avatarUrl"
  FROM contacts WHERE role = 'dairy' OR venue_id = ANY (${VENUE_IDS}) ORDER BY role, name, id`);

const readEvents = statement<EventRow & { latest: boolean }>(`
  SELECT ${EVENT_COLUMNS},
    id IS NOT DISTINCT FROM (SELECT last_move_id FROM kegs WHERE kegs.id = keg_id) AS latest
  FROM keg_events WHERE run_id = ANY ($1) ORDER BY applied_order`);

const readIssues = statement<Issue>(`
  SELECT id, stop_id AS "stopId", keg_id AS "kegId", type, note, scanned_text AS "scannedText",
    created_at AS "createdAt", resolved
  FROM issues WHERE stop_id = ANY (ARRAY(SELECT id FROM stops WHERE run_id = ANY ($1)))
  ORDER BY created_at, id`);

const readSettled = statement<{ id: string }>(
  'SELECT id FROM settled_records WHERE run_id = ANY ($1)',
);

/** Must run in a snapshot transaction, or a record could be listed as settled without its effects. */
export async function readSnapshot(
  db: Queryable,
  driverId: string,
  { date, keep, kegCursor }: z.output<typeof snapshotQuerySchema>,
): Promise<Snapshot> {
  const listed = await readRuns(db, date, keep);
  const runs: Run[] = [];
  const nextRuns: Run[] = [];
  for (const { today, ...run } of listed) (today ? runs : nextRuns).push(run);

  const runIds = listed.map(({ id }) => id);
  const [stops, venues, contacts, events, issues, settled] = await Promise.all([
    readStops(db, runIds),
    readVenues(db, runIds),
    readContacts(db, runIds),
    readEvents(db, runIds),
    readIssues(db, runIds),
    readSettled(db, runIds),
  ]);
  const kegList = await readKegList(db, kegCursor);

  const venueIds = new Set(venues.map(({ id }) => id));
  const discreet = ({ state, currentVenueId, lastMove }: KegPlace): KegPlace => ({
    state,
    currentVenueId: currentVenueId && venueIds.has(currentVenueId) ? currentVenueId : null,
    lastMove: lastMove?.driverId === driverId ? lastMove : null,
  });
  const kegEvents = events.map((row) => {
    const event = eventFrom(row);
    return { ...event, from: discreet(event.from), latest: row.latest };
  });

  return {
    date,
    serverTime: new Date().toISOString(),
    runs,
    nextRuns,
    stops,
    venues,
    contacts,
    kegEvents,
    issues,
    settledIds: settled.map(({ id }) => id),
    ...kegList,
  };
}
