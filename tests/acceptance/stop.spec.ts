import { dayReport } from '@/server/operator/day';
import {
  button,
  expect,
  expectAccessible,
  heading,
  openRun,
  openStop,
  shown,
  signIn,
  syncPill,
  test,
} from '@/tests/support/browser';
import { rowsAt } from '@/tests/support/browserQueries';
import {
  confirmStop,
  expectSynced,
  field,
  group,
  kegRow,
  reachFirstStop,
  scanEach,
  scanStop,
  toggle,
} from '@/tests/support/browserStop';
import { createMorning } from '@/tests/support/fixtures';

test('check 7: scans and a confirm made offline show pending, then synced', async ({
  page,
  db,
  camera,
  signal,
}) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const scans = [...stop.full, ...stop.empties].map((keg) => kegRow(page, keg));
  const items = [...scans, group(page, 'Confirmation')];
  await signal.cut();
  await scanStop(page, camera, stop);
  await confirmStop(page);

  await openStop(page, stop);
  for (const item of items) await expect(item).toContainText('Pending');
  expect(await rowsAt(db, stop, 'kind', 'keg_events')).toEqual([]);
  await expectAccessible(page);

  await signal.restore();
  await Promise.all(items.map((item) => expect(item).toContainText('Synced', { timeout: 30_000 })));
  expect(await rowsAt(db, stop, 'kind', 'keg_events')).toHaveLength(3);
  expect(await rowsAt(db, stop, 'delivered, collected', 'delivery_notices')).toEqual([
    { delivered: 2, collected: 1 },
  ]);
});

test('check 8: a silent delivery sends no notice, and the dairy still has it', async ({
  page,
  db,
  camera,
}) => {
  const morning = await createMorning(db, { status: 'active' });
  const stop = await reachFirstStop(page, morning);
  await toggle(page, 'Silent delivery').click();
  await scanStop(page, camera, stop);
  await expect(toggle(page, 'Silent delivery')).toBeChecked();

  await page.reload();
  await openRun(page, morning.run);
  await openStop(page, stop);
  await expect(toggle(page, 'Silent delivery')).toBeChecked();
  await confirmStop(page);
  await expectSynced(page);

  expect(await rowsAt(db, stop, 'at', 'delivery_notices')).toEqual([]);
  expect(await rowsAt(db, stop, 'kind', 'keg_events')).toHaveLength(3);
  const saved = await db.query('SELECT status, silent FROM stops WHERE id = $1', [stop.id]);
  expect(saved.rows).toEqual([{ status: 'completed', silent: true }]);
  expect(await dayReport(db, morning.dairy, morning.run.date)).toMatchObject({
    deliveries: [{ venue: stop.venue.name, delivered: stop.full.map(({ code }) => code) }],
    notices: [],
  });
  await openStop(page, morning.stops[1]);
  await expect(toggle(page, 'Silent delivery')).not.toBeChecked();
});

test('after Arrived, an ordinary stop takes five taps and ends at the next stop', async ({
  page,
  db,
  camera,
}) => {
  const { driver, run, stops } = await createMorning(db, { status: 'active' });
  await signIn(page, driver);
  await openRun(page, run);
  await button(page, 'Navigate').click();
  await button(page, 'Arrived').click();
  await expect(heading(page, 'Stop 1 of 2')).toBeVisible();
  for (const name of [
    'Scan to deliver',
    'Scan to collect',
    'Add photo',
    'Log problem',
    'Confirm stop',
  ]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(toggle(page, 'Silent delivery')).toBeInViewport({ ratio: 1 });

  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  await scanStop(page, camera, stops[0]);
  await confirmStop(page);
  expect(await taps.jsonValue()).toEqual({ count: 5 });
  await expect(button(page, new RegExp(`Next stop.*${stops[1].venue.name}`))).toBeInViewport();
  await button(page, 'Back').click();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('a whole run goes from Start to Finish offline, with a restart in the middle', async ({
  page,
  db,
  camera,
  signal,
}) => {
  const { driver, run, stops } = await createMorning(db, { stops: 3 });
  await signIn(page, driver);
  await openRun(page, run);
  await signal.cut();
  await button(page, 'Start run').click();

  for (const stop of stops) {
    await openStop(page, stop);
    await button(page, 'Arrived').click();
    await scanStop(page, camera, stop);
    if (stop === stops[1]) {
      await page.reload();
      await openRun(page, run);
      await openStop(page, stop);
      await expect(group(page, 'Deliver')).toContainText('2 of 2');
    }
    await confirmStop(page);
  }
  await button(page, 'Finish run').click();
  await expect(syncPill(page)).toContainText('17 pending');

  await signal.restore();
  await expectSynced(page);
  const saved = await db.query('SELECT status FROM runs WHERE id = $1', [run.id]);
  expect(saved.rows).toEqual([{ status: 'completed' }]);
  for (const stop of stops) {
    const events = await rowsAt(db, stop, 'keg_id', 'keg_events');
    const kegs = [...stop.full, ...stop.empties];
    expect(events.map((event) => event.keg_id)).toEqual(kegs.map(({ id }) => id).sort());
    expect(await rowsAt(db, stop, 'at', 'delivery_notices')).toHaveLength(1);
  }
});

test('a scan that the server rejects is shown on the stop with its reason', async ({
  page,
  db,
  camera,
  signal,
}) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const [retired, sound] = stop.full;
  await signal.cut();
  await scanStop(page, camera, stop);
  await db.query("UPDATE kegs SET state = 'retired' WHERE id = $1", [retired.id]);

  await signal.restore();
  await expect(kegRow(page, retired)).toContainText('Rejected');
  await expect(kegRow(page, retired)).toContainText('This keg is retired.');
  await expect(kegRow(page, sound)).toContainText('Synced');
  await expect(shown(page, '1 scan did not count')).toBeVisible();
  await expect(group(page, 'Deliver')).toContainText('1 of 2');
  await expectAccessible(page);
});

test('a count that differs needs a note, which becomes an issue', async ({ page, db, camera }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const note = field(page, 'Why is the count different?');
  await button(page, 'Arrived').click();
  await button(page, 'Confirm stop').click();
  await expect(shown(page, '2 expected · 0 scanned')).toBeVisible();
  await expect(shown(page, '2 short')).toBeVisible();

  await note.fill('  ');
  await button(page, 'Complete stop').click();
  await expect(shown(page, 'Say why the count is different.')).toBeVisible();
  await expectAccessible(page);
  await note.fill('x'.repeat(501));
  await expect(shown(page, 'Use at most 500 characters.')).toBeVisible();

  await note.fill('The fridge was full.');
  await button(page, 'Keep scanning').click();
  await scanEach(page, camera, [stop.full[0]]);
  await button(page, 'Done').click();
  await confirmStop(page);
  await expectSynced(page);
  expect(await rowsAt(db, stop, 'type, note', 'issues')).toEqual([
    { type: 'other', note: 'The fridge was full.' },
  ]);
  await expect(button(page, new RegExp(`${stop.venue.name}.*Completed`))).toBeVisible();
});

test('a stop of a paused run offers to resume it before any work', async ({ page, db }) => {
  await reachFirstStop(page, await createMorning(db, { status: 'paused' }));
  await expect(shown(page, 'This run is paused.')).toBeVisible();
  await expect(button(page, 'Scan to deliver')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Resume run').click();
  await expect(button(page, 'Scan to deliver')).toBeVisible();
});

test('Message opens the thread with the venue’s contact', async ({ page, db }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await button(page, 'Message').click();
  await expect(heading(page, stop.venue.contactName)).toBeVisible();
});
