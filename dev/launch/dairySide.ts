import type { Pool } from 'pg';
import type { DairySide, Receipt } from '@/dev/panel/deskTypes';
import { dayReport } from '@/server/operator/day';
import {
  listDairies,
  listDrivers,
  type Dairy,
  type ListedDriver,
} from '@/server/operator/directory';
import { OperatorError } from '@/server/operator/errors';
import { listKegs } from '@/server/operator/kegs';
import { readMessages } from '@/server/operator/messages';

const DAY_MS = 86_400_000;

export async function findAccount(
  pool: Pool,
  driverId: string,
): Promise<{ dairy: Dairy; driver: ListedDriver }> {
  for (const dairy of await listDairies(pool)) {
    const driver = (await listDrivers(pool, dairy)).find(({ id }) => id === driverId);
    if (driver) return { dairy, driver };
  }
  throw new OperatorError('This driver is not in the demo any more. Sign in again.');
}

/** A stop that is not yet confirmed has no time, and is the newest of all. */
function newestFirst(receipts: Receipt[]): Receipt[] {
  const now = new Date().toISOString();
  return receipts.sort((a, b) => (b.at ?? now).localeCompare(a.at ?? now));
}

export async function readDairySide(
  pool: Pool,
  driverId: string,
  date: string,
): Promise<DairySide> {
  const { dairy, driver } = await findAccount(pool, driverId);
  const day = await dayReport(pool, dairy, date);
  const written = (await readMessages(pool, driver.email)).filter(
    ({ fromDriver, sentAt }) => fromDriver && Date.parse(sentAt) > Date.now() - DAY_MS,
  );
  const messages = (toVenue: boolean): Receipt[] =>
    written
      .filter(({ venue }) => Boolean(venue) === toVenue)
      .map(({ venue, body, sentAt, photoPath }) => ({
        kind: 'message',
        title: venue ?? driver.name,
        detail: body ? `“${body}”` : 'Sent a photo',
        at: sentAt,
        photoPath,
      }));
  const receipt = (
    kind: Receipt['kind'],
    title: string | null,
    detail: string,
    at: string | null,
  ): Receipt => ({
    kind,
    title: title ?? 'At the dairy',
    detail,
    at,
  });
  const counts = (delivered: number, collected: number): string =>
    `${delivered} delivered, ${collected} collected`;

  return {
    dairy: newestFirst([
      ...day.deliveries.map(({ venue, delivered, collected, silent, confirmedAt }) => {
        const detail = counts(delivered.length, collected.length) + (silent ? ', silent' : '');
        return receipt('delivery', venue, detail, confirmedAt);
      }),
      ...day.issues.map(({ venue, note, at }) => receipt('problem', venue, note, at)),
      ...day.rejected.map(({ venue, reason, at }) => receipt('rejected', venue, reason, at)),
      ...day.photos.map(({ venue, path, takenAt }) => ({
        ...receipt('photo', venue, 'Photo', takenAt),
        photoPath: path,
      })),
      ...day.positions.map((ping) =>
        receipt(
          'position',
          ping.driver,
          `At ${ping.lat.toFixed(4)}, ${ping.lng.toFixed(4)}`,
          ping.at,
        ),
      ),
      ...messages(false),
    ]),
    venues: newestFirst([
      ...day.notices.map(({ venue, delivered, collected, at }) =>
        receipt('notice', venue, `Notice: ${counts(delivered, collected)}`, at),
      ),
      ...messages(true),
    ]),
    kegs: await listKegs(pool, dairy),
  };
}
