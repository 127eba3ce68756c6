import { hashPassword } from '@/server/auth/passwords';
import type { Queryable } from '@/server/db/pool';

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

const storedForm = (email: string) => email.trim().toLowerCase();

export async function addDairy(
  db: Queryable,
  { name, timeZone, contactName, contactAvatarUrl }: NewDairy,
): Promise<{ id: string; contactId: string }> {
  const { rows } = await db.query(
    `WITH dairy AS (INSERT INTO dairies (name, time_zone) VALUES ($1, $2) RETURNING id)
     INSERT INTO contacts (dairy_id, role, name, avatar_url) SELECT id, 'dairy', $3, $4 FROM dairy
     RETURNING dairy_id AS id, id AS "contactId"`,
    [name, timeZone, contactName, contactAvatarUrl],
  );
  return rows[0];
}

export async function addDriver(
  db: Queryable,
  { dairyId, email, password, displayName, avatarUrl, vehicleRego }: NewDriver,
): Promise<{ id: string }> {
  const { rows } = await db.query(
    `WITH login AS (INSERT INTO logins (email, password_hash) VALUES ($1, $2) RETURNING id)
     INSERT INTO drivers (auth_user_id, dairy_id, display_name, avatar_url, vehicle_rego)
     SELECT id, $3, $4, $5, $6 FROM login RETURNING id`,
    [storedForm(email), await hashPassword(password), dairyId, displayName, avatarUrl, vehicleRego],
  );
  return rows[0];
}

export async function deactivateDriver(db: Queryable, email: string): Promise<void> {
  const { rowCount } = await db.query(
    'UPDATE drivers SET active = false FROM logins WHERE logins.id = auth_user_id AND email = $1',
    [storedForm(email)],
  );
  if (!rowCount) throw new Error(`No driver has the email ${email}.`);
}

/** Also signs the driver out on every phone. */
export async function resetPassword(db: Queryable, email: string, password: string): Promise<void> {
  const { rowCount } = await db.query('UPDATE logins SET password_hash = $2 WHERE email = $1', [
    storedForm(email),
    await hashPassword(password),
  ]);
  if (!rowCount) throw new Error(`No driver has the email ${email}.`);
}
