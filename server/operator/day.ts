import type { Pool, QueryResultRow } from 'pg';
import { inTransaction } from '@/server/db/transaction';
import type { DayReport, DayRun } from './dayRows';
import type { Dairy } from './directory';
import { todayIn } from './values/zone';

const RUN = 'r.id AS "runId", r.name AS run';
const AT_STOP = `${RUN}, s.sequence AS stop, v.name AS venue`;
const STOPS = `
  unnest($1::uuid[]) WITH ORDINALITY AS listed (id, place) JOIN runs r USING (id)
  JOIN stops s ON s.run_id = r.id JOIN venues v ON v.id = s.venue_id`;
const STOP_ORDER = 'listed.place, s.sequence';

// As on the driver's phone, today includes an earlier run that is still under way.
const RUNS = `
  SELECT ${RUN}, r.date, d.display_name AS driver, r.status,
    r.started_at AS "startedAt", r.finished_at AS "finishedAt"
  FROM runs r JOIN drivers d ON d.id = r.driver_id
  WHERE r.dairy_id = $1 AND (r.date = $2 OR ($3 AND r.date < $2 AND r.status IN ('active', 'paused')))
  ORDER BY r.date, lower(r.name), r.status <> 'cancelled', r.id`;

const PLANNED = `
  SELECT ${AT_STOP}, s.status, s.window_start AS "windowStart", s.window_end AS "windowEnd",
    s.planned_deliver AS "plannedDeliver", s.planned_collect AS "plannedCollect",
    s.arrived_at AS "arrivedAt"
  FROM ${STOPS} ORDER BY ${STOP_ORDER}`;

const DELIVERIES = `
  WITH scans AS (
    SELECT stop_id,
      array_agg(code ORDER BY applied_order) FILTER (WHERE kind = 'deliver') AS delivered,
      array_agg(code ORDER BY applied_order) FILTER (WHERE kind = 'collect') AS collected
    FROM keg_events JOIN kegs ON kegs.id = keg_id
    WHERE run_id = ANY ($1) AND undone_at IS NULL GROUP BY stop_id
  )
  SELECT ${AT_STOP}, coalesce(delivered, '{}') AS delivered, coalesce(collected, '{}') AS collected,
    s.silent, s.completed_at AS "confirmedAt"
  FROM ${STOPS} LEFT JOIN scans ON scans.stop_id = s.id
  WHERE s.completed_at IS NOT NULL OR scans.stop_id IS NOT NULL ORDER BY ${STOP_ORDER}`;

const NOTICES = `
  SELECT ${AT_STOP}, n.delivered, n.collected, n.at
  FROM ${STOPS} JOIN delivery_notices n ON n.stop_id = s.id ORDER BY ${STOP_ORDER}`;

const ISSUES = `
  SELECT ${AT_STOP}, i.type, i.note, (SELECT code FROM kegs WHERE id = i.keg_id) AS keg,
    i.scanned_text AS "scannedText", i.resolved, i.created_at AS at
  FROM ${STOPS} JOIN issues i ON i.stop_id = s.id ORDER BY i.created_at, ${STOP_ORDER}`;

// A record that named no run of the driver's belongs to the day on which it was made.
const REJECTED = `
  SELECT ${AT_STOP}, d.display_name AS driver, coalesce(x.content ->> 'kind', x.action) AS action,
    (SELECT code FROM kegs WHERE id = x.keg_id) AS keg, x.message AS reason, x.at
  FROM settled_records x JOIN drivers d ON d.id = x.driver_id
  LEFT JOIN runs r ON r.id = x.run_id
  LEFT JOIN stops s ON s.id = x.stop_id
  LEFT JOIN venues v ON v.id = s.venue_id
  WHERE x.error IS NOT NULL AND x.dairy_id = $2
    AND (x.run_id = ANY ($1) OR (x.run_id IS NULL AND (x.at AT TIME ZONE $4)::date = $3))
  ORDER BY x.at, x.id`;

const PHOTOS = `
  SELECT ${AT_STOP}, p.storage_path AS path, (SELECT type FROM issues WHERE id = p.issue_id) AS issue,
    p.taken_at AS "takenAt"
  FROM ${STOPS} JOIN photos p ON p.stop_id = s.id
  WHERE p.removed_at IS NULL ORDER BY ${STOP_ORDER}, p.taken_at`;

const POSITIONS = `
  SELECT ${RUN}, d.display_name AS driver, p.*
  FROM runs r JOIN drivers d ON d.id = r.driver_id,
    LATERAL (SELECT lat, lng, at FROM position_pings WHERE run_id = r.id ORDER BY at DESC LIMIT 1) p
  WHERE r.id = ANY ($1) ORDER BY lower(r.name), p.at`;

/** All that the dairy has received about one date's runs, as it stood at a single moment. */
export function dayReport(pool: Pool, dairy: Dairy, date: string): Promise<DayReport> {
  const { timeZone } = dairy;
  return inTransaction(
    pool,
    async (db) => {
      const isToday = date === todayIn(timeZone);
      const { rows: runs } = await db.query<DayRun>(RUNS, [dairy.id, date, isToday]);
      const runIds = runs.map(({ runId }) => runId);
      const read = async <Row extends QueryResultRow>(
        sql: string,
        ...more: unknown[]
      ): Promise<Row[]> => (await db.query<Row>(sql, [runIds, ...more])).rows;
      return {
        dairy: dairy.name,
        date,
        timeZone,
        runs,
        stops: await read(PLANNED),
        deliveries: await read(DELIVERIES),
        notices: await read(NOTICES),
        issues: await read(ISSUES),
        rejected: await read(REJECTED, dairy.id, date, timeZone),
        photos: await read(PHOTOS),
        positions: await read(POSITIONS),
      };
    },
    { snapshot: true },
  );
}
