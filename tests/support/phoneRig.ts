import { afterAll, onTestFinished } from 'vitest';
import { createMorning } from './fixtures';
import { createPhone } from './phone';
import { startTestServer } from './server';

/** One server for a test file, and for each test a signed-in phone with a run to drive. */
export async function startPhoneRig() {
  const server = await startTestServer();
  afterAll(server.close);
  const { pool, rows } = server.database;

  async function newPhone(adapt?: Parameters<typeof createPhone>[1]) {
    const phone = await createPhone(server.url, adapt);
    onTestFinished(phone.close);
    return phone;
  }

  async function signedIn(
    details?: Parameters<typeof createMorning>[1],
    adapt?: Parameters<typeof createPhone>[1],
  ) {
    const morning = await createMorning(pool, details);
    const phone = await newPhone(adapt);
    await phone.signIn(morning.driver);
    const eventsOnServer = () =>
      rows('SELECT * FROM keg_events WHERE run_id = $1 ORDER BY applied_order', [morning.run.id]);
    return { ...morning, phone, eventsOnServer };
  }

  return { server, pool, rows, newPhone, signedIn };
}
