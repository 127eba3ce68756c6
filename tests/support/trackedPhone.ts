import type { Coordinates, RunStatus } from '@/domain/model';
import type { Fix } from '@/domain/tracking/fix';
import type { LocationAccess } from '@/domain/tracking/status';
import { createCityRun, pingsOf } from './cityRun';
import { fixAt } from './locationDevice';
import { phoneForTest } from './phoneRig';
import type { TestServer } from './server';

interface Options {
  status?: RunStatus;
  permission?: LocationAccess;
  city?: Awaited<ReturnType<typeof createCityRun>>;
}

/** A signed-in phone, by default on an active run with location allowed. It closes with the test. */
export async function trackedPhone(
  server: TestServer,
  { status = 'active', permission = 'precise', city: given }: Options = {},
) {
  const { pool } = server.database;
  const city = given ?? (await createCityRun(pool, { status }));
  const screen = { on: true };
  const phone = await phoneForTest(server, (device) => ({
    ...device,
    activity: { ...device.activity, isInForeground: () => screen.on },
  }));
  phone.location.permission = permission;
  await phone.signIn(city.driver);
  await phone.driver.outbox.retryNow();

  const fix = (place: Coordinates, details: Partial<Fix> = {}) =>
    fixAt(place, { takenAt: Date.now() + phone.clockSkewMs, ...details });
  return {
    ...city,
    phone,
    screen,
    location: phone.location,
    fix,
    /** A second passes on the phone, and it reports this place. */
    moveTo(place: Coordinates, details?: Partial<Fix>) {
      phone.clockSkewMs += 1_000;
      return phone.location.report(fix(place, details));
    },
    act: (action: 'start' | 'pause' | 'finish') =>
      phone.driver.work.submit({ action, runId: city.run.id }),
    status: () => phone.driver.tracking.status.getState(),
    stored: () => pingsOf(pool, city.run),
  };
}
