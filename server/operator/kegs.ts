import { isRefusal } from '@/domain/errors';
import { looseCode, matchKeg, normaliseCode } from '@/domain/kegCodes';
import type { KegEventKind, KegState, ListedKeg } from '@/domain/model';
import { STATE_AFTER } from '@/domain/work/kegRules';
import type { Queryable } from '@/server/db/pool';
import { LISTED_KEG_COLUMNS } from '@/server/work/rows';
import { venueFinder, type Dairy } from './directory';
import { OperatorError, quoted, refuse } from './errors';
import { placeConflict } from './values/kegs';

export interface KegWhereabouts {
  state: KegState;
  venue: string | null;
}

export type FleetKeg = KegWhereabouts & { code: string; capacityLitres: number };

export interface Correction {
  code: string;
  state: KegState;
  venue?: string;
  reason: string;
}

/** A scan or a correction, with where it left the keg. */
interface KegMove extends KegWhereabouts {
  at: string;
  kind: KegEventKind | 'correction';
  fromState: KegState;
  fromVenue: string | null;
  driver: string | null;
  run: string | null;
  lat: number | null;
  lng: number | null;
  undoneAt: string | null;
  reason: string | null;
}

const FLEET = `
  SELECT k.code, k.capacity_litres AS "capacityLitres", k.state, v.name AS venue
  FROM kegs k LEFT JOIN venues v ON v.id = k.current_venue_id`;

const MOVES = `
  SELECT m.at, m.kind, m.from_state AS "fromState", origin.name AS "fromVenue", m.to_state AS state,
    destination.name AS venue, d.display_name AS driver, r.name AS run, m.lat, m.lng,
    m.undone_at AS "undoneAt", m.reason
  FROM (
    SELECT applied_order, at, kind, from_state, from_venue_id, NULL AS to_state,
      (SELECT venue_id FROM stops WHERE id = stop_id AND kind = 'deliver') AS to_venue_id,
      driver_id, run_id, lat, lng, undone_at, NULL AS reason
    FROM keg_events WHERE keg_id = $1
    UNION ALL
    SELECT applied_order, at, 'correction', from_state, from_venue_id, to_state, to_venue_id,
      NULL, NULL, NULL, NULL, NULL, reason
    FROM keg_corrections WHERE keg_id = $1
  ) m
  LEFT JOIN venues origin ON origin.id = m.from_venue_id
  LEFT JOIN venues destination ON destination.id = m.to_venue_id
  LEFT JOIN drivers d ON d.id = m.driver_id
  LEFT JOIN runs r ON r.id = m.run_id
  ORDER BY m.applied_order`;

const codeOrder = new Intl.Collator('en', { numeric: true });

/** In the order that a person would put them: K-9 before K-10. */
export async function listKegs(db: Queryable, dairy: Dairy): Promise<FleetKeg[]> {
  const { rows } = await db.query<FleetKeg>(`${FLEET} WHERE k.dairy_id = $1`, [dairy.id]);
  return rows.sort((a, b) => codeOrder.compare(a.code, b.code));
}

/** Takes a code as a driver could type it, with or without its hyphens. */
export async function findKeg(db: Queryable, dairy: Dairy, code: string): Promise<ListedKeg> {
  const sql = `SELECT ${LISTED_KEG_COLUMNS} FROM kegs WHERE dairy_id = $1`;
  const exact = await db.query<ListedKeg>(`${sql} AND code = $2`, [dairy.id, normaliseCode(code)]);
  const { rows } = exact.rowCount ? exact : await db.query<ListedKeg>(sql, [dairy.id]);
  const alike = rows.filter((keg) => looseCode(keg.code) === looseCode(code));
  const keg = matchKeg(alike, code, 'typed');
  if (!isRefusal(keg)) return keg;
  if (alike.length > 0) refuse(code, `could be ${alike.map((one) => one.code).join(' or ')}.`);
  throw new OperatorError(`${dairy.name} has no keg with the code ${quoted(code)}.`);
}

export async function correctKeg(
  db: Queryable,
  dairy: Dairy,
  { code, state, venue: venueName, reason }: Correction,
): Promise<{ code: string; from: KegWhereabouts; to: KegWhereabouts }> {
  const conflict = placeConflict(state, venueName);
  if (conflict) throw new OperatorError(conflict);
  const keg = await findKeg(db, dairy, code);
  const venue = venueName ? (await venueFinder(db, dairy))(venueName) : undefined;
  const { rows } = await db.query(
    `INSERT INTO keg_corrections (keg_id, to_state, to_venue_id, reason) VALUES ($1, $2, $3, $4)
     RETURNING from_state AS state, (SELECT name FROM venues WHERE venues.id = from_venue_id) AS venue`,
    [keg.id, state, venue?.id, reason],
  );
  return { code: keg.code, from: rows[0], to: { state, venue: venue?.name ?? null } };
}

export async function kegTrail(
  db: Queryable,
  dairy: Dairy,
  code: string,
): Promise<FleetKeg & { moves: KegMove[] }> {
  const { id } = await findKeg(db, dairy, code);
  const { rows } = await db.query<KegMove>(MOVES, [id]);
  const moves = rows.map((move) =>
    move.kind === 'correction' ? move : { ...move, state: STATE_AFTER[move.kind] },
  );
  return { ...(await readKeg(db, id)), moves };
}

async function readKeg(db: Queryable, id: string): Promise<FleetKeg> {
  return (await db.query(`${FLEET} WHERE k.id = $1`, [id])).rows[0];
}
