import QRCode from 'qrcode';
import sharp from 'sharp';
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
import {
  expectSynced,
  field,
  group,
  kegRow,
  letFramesPass,
  reachFirstStop,
  refusalOf,
  scanEach,
  toggle,
} from '@/tests/support/browserStop';
import { createKegs, createMorning, createVenues } from '@/tests/support/fixtures';

async function placeOf(db, keg) {
  const { rows } = await db.query('SELECT * FROM kegs WHERE id = $1', [keg.id]);
  return { state: rows[0].state, venue: rows[0].current_venue_id };
}

async function trailOf(db, keg) {
  const { rows } = await db.query(
    'SELECT kind, undone_at FROM keg_events WHERE keg_id = $1 ORDER BY applied_order',
    [keg.id],
  );
  return rows.map((row) => (row.undone_at ? `${row.kind} undone` : row.kind));
}

test('check 4: a delivered keg is at the venue, and the counter rises by one', async ({
  page,
  db,
  camera,
}) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const [keg] = stop.full;
  await expect(group(page, 'Deliver')).toContainText('0 of 2');

  await button(page, 'Scan to deliver').click();
  await toggle(page, 'Torch').click();
  await expect(toggle(page, 'Torch')).toBeChecked();
  await camera.showLabel(keg.code);
  await expect(shown(page, `${keg.code} delivered`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await expect(group(page, 'Deliver')).toContainText('1 of 2');
  await expect(kegRow(page, keg)).toContainText('At venue');
  await expect(kegRow(page, keg)).toContainText('Synced');
  expect(await placeOf(db, keg)).toEqual({ state: 'at_venue', venue: stop.venue.id });
  await expectAccessible(page);
});

test('check 5: the same label again is "Already scanned", and the count holds', async ({
  page,
  db,
  camera,
}) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const [keg] = stop.full;
  await button(page, 'Scan to deliver').click();
  await scanEach(page, camera, [keg]);

  await letFramesPass(page, 6);
  await page.evaluate(() => {
    const stalledUntil = performance.now() + 4_000;
    while (performance.now() < stalledUntil);
  });
  await letFramesPass(page, 6);
  await expect(shown(page, `${keg.code} delivered`), 'held in view').toBeVisible();

  await camera.showNothing();
  await letFramesPass(page, 3);
  await camera.showLabel(keg.code);
  await expect(shown(page, 'Already scanned')).toBeVisible();
  await expect(shown(page, '1 of 2 kegs')).toBeVisible();
  await expectSynced(page);
  expect(await trailOf(db, keg)).toEqual(['deliver']);
});

for (const [link, title] of Object.entries({
  online: 'check 6: collecting a keg of another venue is refused, with "Log problem"',
  offline: 'a keg of another venue is refused with no signal too',
})) {
  test(title, async ({ page, db, camera, signal }) => {
    const morning = await createMorning(db, { status: 'active' });
    const [elsewhere] = await createVenues(db, morning.dairy, 1);
    const [stray] = await createKegs(db, morning.dairy, 1, { venue: elsewhere });
    const stop = await reachFirstStop(page, morning);
    if (link === 'offline') await signal.cut();

    await button(page, 'Scan to collect').click();
    await camera.showLabel(stray.code);
    await expect(shown(page, 'This keg is recorded at another venue.')).toBeVisible();
    await expect(shown(page, '0 of 1 keg')).toBeVisible();
    await expect(button(page, 'Log problem')).toBeVisible();
    await expectAccessible(page);

    await scanEach(page, camera, stop.empties);
    await expect(refusalOf(page, stray)).toContainText('This keg is recorded at another venue.');
    await button(page, 'Log problem').click();
    await expect(shown(page, stray.code)).toBeVisible();
    await expect(field(page, 'Note')).toHaveValue(/another venue/);
    await button(page, 'Save problem').click();
    await expect(refusalOf(page, stray)).toContainText('Problem logged');

    await signal.restore();
    await expectSynced(page);
    expect(await placeOf(db, stray)).toEqual({ state: 'at_venue', venue: elsewhere.id });
    const issues = await db.query('SELECT * FROM issues WHERE stop_id = $1', [stop.id]);
    expect(issues.rows).toMatchObject([{ keg_id: stray.id, scanned_text: stray.code }]);
  });
}

test('accepted and refused scans differ in colour, and a refusal can be dismissed', async ({
  page,
  db,
  camera,
}) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const fillOf = (hasText: string) =>
    page
      .getByRole('status')
      .filter({ hasText })
      .evaluate((strip) => getComputedStyle(strip).backgroundColor);
  const menu = { code: 'https://menu.example/<b>table</b>?n=4' };
  await button(page, 'Scan to deliver').click();

  await camera.showLabel(menu.code);
  const refused = await fillOf('Unknown keg');
  await camera.showLabel(stop.full[0].code);
  expect(await fillOf('delivered')).not.toBe(refused);

  await expect(refusalOf(page, menu)).toContainText(menu.code);
  await button(page, `Dismiss ${menu.code}`).click();
  await expect(refusalOf(page, menu)).toHaveCount(0);
});

test('two labels in view at once count once each', async ({ page, db, camera }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const labels = await Promise.all(
    stop.full.map(({ code }) => QRCode.toBuffer(code, { scale: 8 })),
  );
  await button(page, 'Scan to deliver').click();
  await camera.showImage(
    await sharp(labels, { join: { across: 2 } })
      .png()
      .toBuffer(),
  );

  await expect(shown(page, '2 of 2 kegs')).toBeVisible();
  await letFramesPass(page, 8);
  await expect(shown(page, 'Already scanned')).toHaveCount(0);
  await expectSynced(page);
  for (const keg of stop.full) expect(await trailOf(db, keg)).toEqual(['deliver']);
});

test('going on to collect does not refuse the label in view', async ({ page, db, camera }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await button(page, 'Scan to deliver').click();
  await scanEach(page, camera, stop.full);
  await button(page, 'Scan to collect').click();
  await expect(heading(page, 'Scan to collect')).toBeVisible();

  await letFramesPass(page, 6);
  await expect(shown(page, 'Already scanned')).toHaveCount(0);
  await scanEach(page, camera, stop.empties);
  await expectSynced(page);
  expect(await trailOf(db, stop.empties[0])).toEqual(['collect']);
});

test('a keg never loaded is loaded and delivered in one tap', async ({ page, db, camera }) => {
  const morning = await createMorning(db, { status: 'active' });
  const [forgotten] = await createKegs(db, morning.dairy, 1, { state: 'at_dairy' });
  const stop = await reachFirstStop(page, morning);
  await button(page, 'Scan to deliver').click();
  await camera.showLabel(forgotten.code);
  await expect(shown(page, 'This keg was not loaded onto the van.')).toBeVisible();

  // The offer outlasts further labels, and the change to collecting.
  await scanEach(page, camera, stop.full);
  await button(page, 'Scan to collect').click();
  await button(page, 'Load and deliver').click();
  await expect(shown(page, `${forgotten.code} delivered`)).toBeVisible();
  await expect(refusalOf(page, forgotten)).toHaveCount(0);
  await expectSynced(page);
  expect(await trailOf(db, forgotten)).toEqual(['load', 'deliver']);
});

test('Undo takes a scan back, in the Scanner and on the stop', async ({ page, db, camera }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const [first, second] = stop.full;
  await button(page, 'Scan to deliver').click();
  await scanEach(page, camera, [first, second]);

  await button(page, `Undo ${second.code}`).click();
  await letFramesPass(page, 6);
  await expect(kegRow(page, second), 'its label is still in view').toHaveCount(0);
  await button(page, 'Done').click();
  await button(page, `Undo ${first.code}`).click();
  await expect(group(page, 'Deliver')).toContainText('0 of 2');

  await button(page, 'Scan to deliver').click();
  await expect(kegRow(page, second)).toContainText('Synced');
  expect(await trailOf(db, second)).toEqual(['deliver undone', 'deliver']);
  expect(await placeOf(db, first)).toEqual({ state: 'in_transit', venue: null });
});

test('loading and unloading keep the van’s tally', async ({ page, db, camera }) => {
  const { dairy, driver, run } = await createMorning(db, { stops: 2 });
  const kegs = await createKegs(db, dairy, 3, { state: 'at_dairy' });
  await signIn(page, driver);
  await openRun(page, run);

  await button(page, 'Load').click();
  await scanEach(page, camera, kegs);
  await expect(shown(page, '3 of 4 kegs')).toBeVisible();
  await expect(shown(page, '3 full · 0 empty')).toBeVisible();
  await expectAccessible(page);
  await camera.showNothing();
  await button(page, 'Done').click();

  await button(page, 'Unload').click();
  await scanEach(page, camera, [kegs[0]]);
  await button(page, 'Done').click();
  await expect(shown(page, '2 full · 0 empty')).toBeVisible();
  await expectSynced(page);
  expect(await trailOf(db, kegs[0])).toEqual(['load', 'unload']);
  expect(await placeOf(db, kegs[1])).toEqual({ state: 'in_transit', venue: null });
});
