import { DEPOT, placeOn } from '@/dev/streets/grid';
import { startDevRouter, type DevRouter } from '@/dev/streets/router';
import {
  button,
  expect,
  expectAccessible,
  heading,
  openRun,
  shown,
  signIn,
  test,
} from '@/tests/support/browser';
import { standAt } from '@/tests/support/browserTracking';
import { createCityRun } from '@/tests/support/cityRun';
import { away } from '@/tests/support/locationDevice';

const turns = (page) => page.getByRole('list', { name: 'Turns' }).getByRole('listitem');
const figure = (page, name) => page.getByRole('group', { name });

async function openNavigate(page, run) {
  await openRun(page, run);
  await button(page, /^Navigate/).click();
  await expect(heading(page, 'Navigate')).toBeVisible();
}

async function setOff(page, db) {
  const city = await createCityRun(db);
  await signIn(page, city.driver);
  await openNavigate(page, city.run);
  return city;
}

async function expectAddressOnly(page, { venue }, reason) {
  await expect(shown(page, reason)).toBeVisible();
  await expect(shown(page, venue.address)).toBeVisible();
  await expect(button(page, 'Open in Maps')).toBeEnabled();
  await expect(button(page, 'Arrived')).toBeEnabled();
  await expect(turns(page)).toHaveCount(0);
  await expect(page.getByTestId('route-line')).toHaveAttribute('points', '');
  await expectAccessible(page);
}

test.describe('with a router', () => {
  let router: DevRouter | null;
  test.beforeAll(async ({ server }) => {
    router = await startDevRouter();
    test.skip(!router, 'Valhalla has no binary for this machine.');
    await server.restart({ valhallaUrl: router?.url });
  });
  test.afterAll(async ({ server }) => {
    await server.restart({ valhallaUrl: undefined });
    await router?.close();
  });

  test('Navigate leads to the next stop, follows the van, and Arrived opens Stop', async ({
    page,
    db,
  }) => {
    await standAt(page, DEPOT);
    await setOff(page, db);

    await expect(turns(page)).toContainText([
      'Drive south on Spencer Street',
      'Turn left onto Bourke Street',
      'Turn left onto Hardware Lane',
      'destination',
    ]);
    await expect(figure(page, 'Distance: 1.3 km')).toBeVisible();
    await expect(figure(page, /^ETA: \d+:\d\d [ap]m$/)).toBeVisible();
    await expect(page.getByTestId('route-line')).toBeVisible();
    await expectAccessible(page);

    await standAt(page, placeOn('Bourke Street', 0.2));
    await expect(turns(page).first()).toContainText('Drive east on Bourke Street');
    await expect(figure(page, 'Distance: 480 m')).toBeVisible();

    await standAt(page, placeOn('Bourke Street', 0.41));
    await expect(shown(page, 'You’re here')).toBeVisible();
    await expect(turns(page).nth(1)).toContainText('Turn left onto Hardware Lane');

    await standAt(page, placeOn('Hardware Lane', 0.2));
    await expect(figure(page, 'Deliver: 2')).toBeVisible();
    await expect(turns(page)).toHaveCount(0);
    await button(page, 'Arrived').click();
    await expect(heading(page, /^Stop/)).toBeVisible();
    await expect(heading(page, 'Navigate')).toHaveCount(0);
  });

  test('offline, Navigate shows the saved route, and never for another stop', async ({
    page,
    db,
    signal,
  }) => {
    await standAt(page, DEPOT);
    const { run, stops } = await setOff(page, db);
    await expect(turns(page)).toHaveCount(4);

    await signal.cut();
    await page.reload();
    await openNavigate(page, run);
    await expect(shown(page, 'No signal')).toBeVisible();
    await expect(shown(page, 'This is the last saved route.')).toBeVisible();
    await expect(shown(page, stops[0].venue.address)).toBeVisible();
    await expect(turns(page)).toHaveCount(4);
    await expect(figure(page, /^Saved at/)).toBeVisible();
    await expect(figure(page, /^ETA/)).toHaveCount(0);
    await expectAccessible(page);

    await page.reload();
    await db.query(`UPDATE stops SET status = 'skipped' WHERE id = $1`, [stops[0].id]);
    await signal.restore();
    await openRun(page, run);
    await expect(shown(page, /^Skipped$/)).toBeVisible();
    await signal.cut();
    await button(page, /^Navigate/).click();
    await expectAddressOnly(page, stops[1], 'No signal');

    await signal.restore();
    await expect(turns(page).filter({ hasText: 'Collins Street' })).toHaveCount(1);
  });

  test('off the map, Navigate invents no turns', async ({ page, db }) => {
    await standAt(page, away(DEPOT, 8_000, 270));
    const { stops } = await setOff(page, db);
    await expectAddressOnly(page, stops[0], 'No route found from here');
    await expect(figure(page, 'Straight line: 8.9 km')).toBeVisible();
    await expect(figure(page, 'Direction: East')).toBeVisible();
  });
});

test('with no router, Navigate keeps the address, the maps link and Arrived', async ({
  page,
  db,
}) => {
  await standAt(page, DEPOT);
  const { stops } = await setOff(page, db);
  await expectAddressOnly(page, stops[0], 'Directions aren’t set up');

  await button(page, 'Open in Maps').click();
  await expect(shown(page, `opens ${stops[0].venue.address}`)).toBeVisible();

  await button(page, 'Arrived').click();
  await expect(heading(page, /^Stop/)).toBeVisible();
  const stored = async () =>
    (await db.query('SELECT status FROM stops WHERE id = $1', [stops[0].id])).rows;
  await expect.poll(stored).toEqual([{ status: 'arrived' }]);
});

test('with location refused, Navigate says why it has no directions', async ({ page, db }) => {
  const { stops } = await setOff(page, db);
  await expect(shown(page, 'Fleet tracking is off')).toBeVisible();
  await expectAddressOnly(page, stops[0], 'Your location isn’t known');
});

test('Navigate says so when the dairy cancels the run on the way', async ({ page, db }) => {
  await standAt(page, DEPOT);
  const { run } = await setOff(page, db);
  await db.query(`UPDATE runs SET status = 'cancelled' WHERE id = $1`, [run.id]);
  await standAt(page, placeOn('Spencer Street', 0.5));

  await expect(shown(page, 'The dairy cancelled this run')).toBeVisible();
  await expect(button(page, 'Arrived')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Back to run').click();
  await expect(heading(page, run.name)).toBeVisible();
});
