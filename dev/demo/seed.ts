import type { Pool } from 'pg';
import logins from '@/dev/logins.json' with { type: 'json' };
import { addDairy, addDriver, deactivateDriver, updateDriver } from '@/server/operator/accounts';
import { findDairy } from '@/server/operator/directory';
import { importVenues } from '@/server/operator/imports/venues';
import { avatarUrl } from './avatars/gallery';
import { DAIRIES, DAIRY_TIME_ZONE, DRIVERS } from './cast';
import { csvOf } from './csv';
import { buyKegs, restock } from './fleet';
import { seedHistory } from './history';
import { seedMessages } from './messages';
import type { Moment } from './moment';
import { callsOf } from './rounds';

/** Fills an empty database with everything up to this morning. */
export async function seedDemo(pool: Pool, appUrl: string, moment: Moment): Promise<void> {
  for (const { name, contact } of DAIRIES) {
    await addDairy(pool, { name, timeZone: DAIRY_TIME_ZONE, contactName: contact });
  }
  for (const { email, name, dairy, rego, inactive } of DRIVERS) {
    const { password } = logins.find((login) => login.email === email)!;
    const dairyId = dairy && (await findDairy(pool, dairy.name)).id;
    await addDriver(pool, { dairyId, email, password, displayName: name, vehicleRego: rego });
    if (inactive) await deactivateDriver(pool, email);
  }
  await describeCast(pool, appUrl);

  for (const dairy of DAIRIES) {
    const inFridges = callsOf(dairy).flatMap(({ venue, kegs }) => Array<string>(kegs).fill(venue));
    await buyKegs(pool, dairy, inFridges);
    await restock(pool, dairy);
  }
  await seedHistory(pool, moment);
  await seedMessages(pool, moment.now);
}

/** The venues, and everybody's avatar. Repeated when the app's port, and so their address, moves. */
export async function describeCast(pool: Pool, appUrl: string): Promise<void> {
  for (const { email, name } of DRIVERS) {
    await updateDriver(pool, email, { avatarUrl: avatarUrl(appUrl, name) });
  }
  for (const dairy of DAIRIES) {
    const venues = callsOf(dairy).map(({ venue, address, lat, lng, contact }) => ({
      Venue: venue,
      Address: address,
      Latitude: lat,
      Longitude: lng,
      Contact: contact,
      'Avatar URL': avatarUrl(appUrl, venue),
      'Contact avatar URL': avatarUrl(appUrl, contact),
    }));
    await importVenues(pool, await findDairy(pool, dairy.name), csvOf(venues));
    await pool.query("UPDATE contacts SET avatar_url = $2 WHERE role = 'dairy' AND name = $1", [
      dairy.contact,
      avatarUrl(appUrl, dairy.contact),
    ]);
  }
}
