/** Lists dairies, drivers and venues, and finds each by what staff call it. */
import type { Queryable } from '@/server/db/pool';
import { OperatorError, quoted } from './errors';
import { byName } from './names';

export interface Dairy {
  id: string;
  name: string;
  timeZone: string;
}

export interface ListedDriver {
  id: string;
  dairyId: string | null;
  email: string;
  name: string;
  vehicleRego: string | null;
  avatarUrl: string | null;
  active: boolean;
}

export interface ListedVenue {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  avatarUrl: string | null;
  contact: string | null;
  contactAvatarUrl: string | null;
}

const DRIVERS = `
  SELECT d.id, d.dairy_id AS "dairyId", l.email, d.display_name AS name,
    d.vehicle_rego AS "vehicleRego", d.avatar_url AS "avatarUrl", d.active
  FROM drivers d JOIN logins l ON l.id = d.auth_user_id`;

export function storedEmail(email: string): string {
  return email.trim().toLowerCase();
}

export async function listDairies(db: Queryable): Promise<(Dairy & { contacts: string[] })[]> {
  const { rows } = await db.query(`
    SELECT id, name, time_zone AS "timeZone",
      ARRAY(SELECT name FROM contacts WHERE dairy_id = d.id AND role = 'dairy' ORDER BY name) AS contacts
    FROM dairies d ORDER BY lower(name)`);
  return rows;
}

/** The name can be left out while there is only one dairy. */
export async function findDairy(db: Queryable, name?: string): Promise<Dairy> {
  const dairies = await listDairies(db);
  const [first, second] = dairies;
  if (!first) throw new OperatorError('There is no dairy yet. Add one with `dairy add`.');
  if (name === undefined && !second) return first;

  const dairy = name === undefined ? undefined : byName(dairies)(name);
  if (dairy) return dairy;
  const cause =
    name === undefined ? 'Say which dairy with --dairy.' : `No dairy is called ${quoted(name)}.`;
  throw new OperatorError(`${cause} Choose from: ${dairies.map((one) => one.name).join(', ')}.`);
}

export async function listDrivers(db: Queryable, dairy: Dairy): Promise<ListedDriver[]> {
  const sql = `${DRIVERS} WHERE d.dairy_id = $1 ORDER BY lower(d.display_name), l.email`;
  return (await db.query(sql, [dairy.id])).rows;
}

export async function findDriver(db: Queryable, email: string): Promise<ListedDriver> {
  const { rows } = await db.query(`${DRIVERS} WHERE l.email = $1`, [storedEmail(email)]);
  if (!rows[0]) throw new OperatorError(`No driver has the email ${quoted(email)}.`);
  return rows[0];
}

export async function listVenues(db: Queryable, dairy: Dairy): Promise<ListedVenue[]> {
  const { rows } = await db.query(
    `SELECT v.id, v.name, v.address, v.lat, v.lng, v.avatar_url AS "avatarUrl",
       c.name AS contact, c.avatar_url AS "contactAvatarUrl"
     FROM venues v LEFT JOIN contacts c ON c.id = v.contact_id
     WHERE v.dairy_id = $1 ORDER BY lower(v.name)`,
    [dairy.id],
  );
  return rows;
}

export type NamedVenue = Pick<ListedVenue, 'id' | 'name'>;

/** Gives a look-up of the dairy's venues by name, which refuses one that it does not know. */
export async function venueFinder(
  db: Queryable,
  dairy: Dairy,
): Promise<(name: string) => NamedVenue> {
  const sql = 'SELECT id, name FROM venues WHERE dairy_id = $1';
  const find = byName((await db.query<NamedVenue>(sql, [dairy.id])).rows);
  return (name) => {
    const venue = find(name);
    if (venue) return venue;
    throw new OperatorError(
      `${quoted(name)} is not a venue of ${dairy.name}. Check the spelling, or import it first.`,
    );
  };
}
