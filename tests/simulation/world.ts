import {
  createDairy,
  createDriver,
  createKegs,
  createRun,
  createVenues,
} from '@/tests/support/fixtures';
import { createPhone } from '@/tests/support/phone';

export const oneOf = (choices, pick) => choices[pick % choices.length];

/** Two drivers with two runs each, who meet at the same venues and have few kegs to share. */
export async function createWorld(server) {
  const { pool } = server.database;
  const dairy = await createDairy(pool);
  const venues = await createVenues(pool, dairy, 5);
  await createKegs(pool, dairy, 4, { state: 'at_dairy' });
  await createKegs(pool, dairy, 6, { state: 'in_transit' });
  await createKegs(pool, dairy, 1, { state: 'retired' });
  for (const venue of venues) await createKegs(pool, dairy, 2, { venue });
  const kegs = await server.database.rows(
    `SELECT kegs.* FROM kegs WHERE dairy_id = $1
     ORDER BY state, array_position($2, current_venue_id), right(code, 3)`,
    [dairy.id, venues.map(({ id }) => id)],
  );

  async function createVan(route) {
    const driver = await createDriver(pool, dairy);
    const stops = route.map((index) => ({ venue: venues[index], plannedDeliver: 1 }));
    const runs = [
      await createRun(pool, driver, stops, { name: `Early ${route}` }),
      await createRun(pool, driver, stops.slice(1), { name: `Late ${route}` }),
    ];
    const phone = await createPhone(server.url);
    await phone.signIn(driver);
    await phone.driver.chat.refresh();
    // All that the phone told the driver it had saved, noted outside the phone.
    const saw = { records: new Map(), photos: new Map(), messages: [] };
    return { driver, runs, phone, saw };
  }

  const vans = [await createVan([0, 1, 2, 3]), await createVan([4, 3, 2, 1])];
  return { server, dairy, kegs, vans };
}

/** The driver finds a good link and, if they were turned out, signs in again. */
export async function heal({ phone, driver }) {
  phone.link.faultFor = () => 'none';
  phone.setSignal(true);
  const problem = await phone.app.account.signIn({
    email: driver.email,
    password: driver.password,
  });
  if (problem) throw new Error(problem);
}
