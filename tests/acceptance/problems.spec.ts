import {
  button,
  expect,
  expectAccessible,
  heading,
  openStop,
  shown,
  test,
} from '@/tests/support/browser';
import {
  choose,
  confirmStop,
  expectSynced,
  field,
  group,
  reachFirstStop,
  scanStop,
  toggle,
} from '@/tests/support/browserStop';
import { createMorning, minutesFromNow } from '@/tests/support/fixtures';

async function onRecord(db, stop) {
  const { rows } = await db.query(
    `SELECT status, type, note, keg_id FROM stops JOIN issues ON stop_id = stops.id
     WHERE stops.id = $1`,
    [stop.id],
  );
  return rows;
}

test('check 10: a late stop shows as overdue, and logging that makes it a problem', async ({
  page,
  db,
  camera,
}) => {
  const stops = [{ windowEnd: minutesFromNow(-10) }];
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active', stops }));
  await expect(shown(page, /^Overdue$/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Log overdue').click();
  await expect(page.getByRole('radio', { name: 'Overdue' })).toBeChecked();
  await field(page, 'Note').fill('Held up at the bridge.');
  await button(page, 'Save problem').click();

  await expect(shown(page, /^Problem$/)).toBeVisible();
  await expect(group(page, 'Problem: Overdue')).toContainText('Synced');
  expect(await onRecord(db, stop)).toEqual([
    { status: 'problem', type: 'overdue', note: 'Held up at the bridge.', keg_id: null },
  ]);
  await expectAccessible(page);

  // The café still gets its milk.
  await scanStop(page, camera, stop);
  await confirmStop(page);
  await expectSynced(page);
  expect(await onRecord(db, stop)).toMatchObject([{ status: 'completed' }]);
});

test('a problem needs a type and a note, and may name a keg and keep the stop open', async ({
  page,
  db,
}) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  const [keg] = stop.empties;
  await button(page, 'Arrived').click();
  await button(page, 'Log problem').click();

  await field(page, 'Keg (optional)').fill('no such keg');
  await button(page, 'Save problem').click();
  await expect(shown(page, 'Choose one of these.')).toBeVisible();
  await expect(shown(page, 'Write a note for the dairy.')).toBeVisible();
  await expect(shown(page, 'Unknown keg')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Note').fill('x'.repeat(501));
  await expect(shown(page, 'Use at most 500 characters.')).toBeVisible();

  await choose(page, 'Damaged keg');
  await field(page, 'Note').fill('The valve is cracked.');
  await button(page, 'Clear keg').click();
  await choose(page, keg.code);
  await toggle(page, 'Keep stop open').click();
  await button(page, 'Save problem').click();

  await expect(group(page, 'Problem: Damaged keg')).toContainText(keg.code);
  await expectSynced(page);
  expect(await onRecord(db, stop)).toEqual([
    { status: 'arrived', type: 'damaged', note: 'The valve is cracked.', keg_id: keg.id },
  ]);
});

test('leaving a half-written problem asks first', async ({ page, db }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await button(page, 'Log problem').click();
  await field(page, 'Note').fill('The gate');

  await button(page, 'Back').click();
  await expect(heading(page, 'Discard this problem?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Note')).toHaveValue('The gate');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Stop 1 of 2')).toBeVisible();
  await expectSynced(page);
  expect(await onRecord(db, stop)).toEqual([]);
});

test('a stop is skipped with a reason, and can be returned to', async ({ page, db, camera }) => {
  const stop = await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await button(page, 'Skip stop').click();
  await choose(page, 'Venue closed');
  await button(page, 'Skip this stop').click();
  await expect(shown(page, 'Write a note for the dairy.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Note').fill('Nobody in until six.');
  await button(page, 'Skip this stop').click();

  await expect(button(page, new RegExp(`${stop.venue.name}.*Skipped`))).toBeVisible();
  await expectSynced(page);
  expect(await onRecord(db, stop)).toMatchObject([{ status: 'skipped', type: 'closed' }]);

  await openStop(page, stop);
  await button(page, 'Reopen stop').click();
  await scanStop(page, camera, stop);
  await confirmStop(page);
  await expectSynced(page);
  expect(await onRecord(db, stop)).toMatchObject([{ status: 'completed' }]);
});
