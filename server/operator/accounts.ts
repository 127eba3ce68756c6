import { hashPassword } from '@/server/auth/passwords';
import type { Queryable } from '@/server/db/pool';
import { isUniqueViolation } from '@/server/db/transaction';
import { findDriver, listDairies, storedEmail, type Dairy } from './directory';
import { OperatorError } from './errors';
import { byName } from './names';

export interface NewDairy {
  name: string;
  timeZone: string;
  contactName: string;
  contactAvatarUrl?: string | null;
}

export interface NewDriver {
  dairyId: string | null;
  email: string;
  password: string;
  displayName: string;
  avatarUrl?: string | null;
  vehicleRego?: string | null;
}

/** What is left out stays as it is, and null removes it. */
type DriverChanges = Partial<Pick<NewDriver, 'displayName' | 'avatarUrl' | 'vehicleRego'>>;

export async function addDairy(
  db: Queryable,
  { name, timeZone, contactName, contactAvatarUrl }: NewDairy,
): Promise<{ id: string; contactId: string }> {
  await refuseNamesake(db, name);
  const { rows } = await db.query(
    `WITH dairy AS (INSERT INTO dairies (name, time_zone) VALUES ($1, $2) RETURNING id)
     INSERT INTO contacts (dairy_id, role, name, avatar_url) SELECT id, 'dairy', $3, $4 FROM dairy
     RETURNING dairy_id AS id, id AS "contactId"`,
    [name, timeZone, contactName, contactAvatarUrl],
  );
  return rows[0];
}

/** What is left out stays as it is. The contact keeps their threads under a new name. */
export async function updateDairy(
  db: Queryable,
  dairy: Dairy,
  { name, timeZone, contactName, contactAvatarUrl }: Partial<NewDairy>,
): Promise<void> {
  if (name) await refuseNamesake(db, name, dairy);
  await db.query(
    `WITH dairy AS (
       UPDATE dairies SET name = coalesce($2, name), time_zone = coalesce($3, time_zone) WHERE id = $1
     )
     UPDATE contacts SET name = coalesce($4, name), avatar_url = coalesce($5, avatar_url)
     WHERE id = (SELECT id FROM contacts WHERE dairy_id = $1 AND role = 'dairy' ORDER BY name LIMIT 1)`,
    [dairy.id, name, timeZone, contactName, contactAvatarUrl],
  );
}

async function refuseNamesake(db: Queryable, name: string, itself?: Dairy): Promise<void> {
  const namesake = byName(await listDairies(db))(name);
  if (namesake && namesake.id !== itself?.id) {
    throw new OperatorError(`There is already a dairy called ${namesake.name}.`);
  }
}

export async function addDriver(
  db: Queryable,
  { dairyId, email, password, displayName, avatarUrl, vehicleRego }: NewDriver,
): Promise<{ id: string }> {
  const login = [storedEmail(email), await hashPassword(password)];
  const { rows } = await db
    .query(
      `WITH login AS (INSERT INTO logins (email, password_hash) VALUES ($1, $2) RETURNING id)
       INSERT INTO drivers (auth_user_id, dairy_id, display_name, avatar_url, vehicle_rego)
       SELECT id, $3, $4, $5, $6 FROM login RETURNING id`,
      [...login, dairyId, displayName, avatarUrl, vehicleRego],
    )
    .catch((error: unknown) => {
      if (!isUniqueViolation(error)) throw error;
      throw new OperatorError(`There is already a driver with the email ${storedEmail(email)}.`);
    });
  return rows[0];
}

export async function updateDriver(
  db: Queryable,
  email: string,
  changes: DriverChanges,
): Promise<void> {
  const { id } = await findDriver(db, email);
  await db.query(
    `UPDATE drivers SET
       display_name = coalesce($2::jsonb ->> 'displayName', display_name),
       avatar_url = CASE WHEN $2 ? 'avatarUrl' THEN $2 ->> 'avatarUrl' ELSE avatar_url END,
       vehicle_rego = CASE WHEN $2 ? 'vehicleRego' THEN $2 ->> 'vehicleRego' ELSE vehicle_rego END
     WHERE id = $1`,
    [id, JSON.stringify(changes)],
  );
}

async function setActive(db: Queryable, email: string, active: boolean): Promise<void> {
  const { id } = await findDriver(db, email);
  await db.query('UPDATE drivers SET active = $2 WHERE id = $1', [id, active]);
}

export function deactivateDriver(db: Queryable, email: string): Promise<void> {
  return setActive(db, email, false);
}

export function reactivateDriver(db: Queryable, email: string): Promise<void> {
  return setActive(db, email, true);
}

/** Also signs the driver out on every phone. */
export async function resetPassword(db: Queryable, email: string, password: string): Promise<void> {
  const driver = await findDriver(db, email);
  await db.query('UPDATE logins SET password_hash = $2 WHERE email = $1', [
    driver.email,
    await hashPassword(password),
  ]);
}
