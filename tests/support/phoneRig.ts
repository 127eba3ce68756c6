import { afterAll, onTestFinished } from 'vitest';
import { createMorning, type MorningDetails } from './fixtures';
import { createPhone, type AdaptDevice } from './phone';
import { startTestServer, type TestServer } from './server';

/** A phone that closes with the test. */
export async function phoneForTest(server: TestServer, adapt?: AdaptDevice) {
  const phone = await createPhone(server.url, adapt);
  onTestFinished(phone.close);
  return phone;
}

/** One server for a test file, and for each test a signed-in phone with a run to drive. */
export async function startPhoneRig() {
  const server = await startTestServer();
  afterAll(server.close);
  const { pool, rows } = server.database;
  const newPhone = (adapt?: AdaptDevice) => phoneForTest(server, adapt);

  async function signedIn(details?: MorningDetails, adapt?: AdaptDevice) {
    const morning = await createMorning(pool, details);
    const phone = await newPhone(adapt);
    await phone.signIn(morning.driver);
    const eventsOnServer = () =>
      rows('SELECT * FROM keg_events WHERE run_id = $1 ORDER BY applied_order', [morning.run.id]);
    return { ...morning, phone, eventsOnServer };
  }

  return { server, pool, rows, newPhone, signedIn };
}
