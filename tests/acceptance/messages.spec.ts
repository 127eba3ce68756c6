import { inTransaction } from '@/server/db/transaction';
import {
  button,
  expect,
  expectAccessible,
  heading,
  openTab,
  shown,
  signIn,
  syncPill,
  test,
} from '@/tests/support/browser';
import { expectSynced, field, group, reachFirstStop } from '@/tests/support/browserStop';
import { conversationOf, numbered, reply, savedBodies } from '@/tests/support/chat';
import { createMorning, createRun, createVenues, today } from '@/tests/support/fixtures';
import { makeJpeg, postPhoto } from '@/tests/support/photos';

async function openMessages(page, db) {
  const morning = await createMorning(db);
  await signIn(page, morning.driver);
  await openTab(page, 'Messages');
  return conversationOf(db, morning.driver, morning.dairy.contactId);
}

const dairyRow = (page) => button(page, /^Dispatch .*Dairy team/);

async function send(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

test('check 11: a message to the dairy appears at once, and the reply arrives live', async ({
  page,
  db,
}) => {
  const withDairy = await openMessages(page, db);
  await dairyRow(page).click();
  await expect(shown(page, 'No messages yet')).toBeVisible();
  await expectAccessible(page);

  // While this lock is held, the server can neither save nor acknowledge the message.
  await inTransaction(db, async (holder) => {
    await holder.query('SELECT FROM conversations WHERE id = $1 FOR UPDATE', [withDairy]);
    await send(page, 'Running 10 minutes late');
    await expect(group(page, 'From you')).toHaveText(/^Running 10 minutes late.*Sending$/);
  });
  await expect(group(page, 'From you')).toHaveText(/^Running 10 minutes late\d+:\d\d [ap]m.*Sent$/);
  await expect(field(page, 'Message')).toBeEmpty();
  expect(await savedBodies(db, withDairy)).toEqual(['Running 10 minutes late']);

  // With fetching ruled out, only the socket can bring the reply.
  await page.route(/\/conversations(\/.*\/messages.*)?$/, (route) => route.abort());
  await reply(db, withDairy, 'Thanks, <b>noted</b>');
  await expect(group(page, 'From Dispatch')).toContainText('Thanks, <b>noted</b>');
  await expectAccessible(page);
  const unread = () => db.query('SELECT unread FROM conversations WHERE id = $1', [withDairy]);
  await expect.poll(async () => (await unread()).rows).toEqual([{ unread: 0 }]);
});

test('replies are counted on the tab and in the list until they are read', async ({ page, db }) => {
  const withDairy = await openMessages(page, db);
  await reply(db, withDairy, 'Morning', 'The gate code is 4471');
  const tab = page.getByRole('tab', { name: 'Messages' });
  await expect(tab).toHaveAccessibleName('Unread: 2, Messages');
  await expect(dairyRow(page)).toHaveAccessibleName(/The gate code is 4471 2 new$/);
  await expectAccessible(page);

  await dairyRow(page).click();
  await expect(group(page, 'From Dispatch')).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(tab).toHaveAccessibleName('Messages');
});

test('offline, a message shows "Sending" and a draft is kept, also through a restart', async ({
  page,
  db,
  signal,
}) => {
  const withDairy = await openMessages(page, db);
  await dairyRow(page).click();
  await signal.cut();
  await send(page, 'In the basement');
  await expect(group(page, 'From you')).toContainText('Sending');
  await field(page, 'Message').fill('Half a thought');
  await expect(syncPill(page)).toContainText('1 pending');
  await expectAccessible(page);

  await page.reload();
  await openTab(page, 'Messages');
  await expect(dairyRow(page)).toContainText('Draft: Half a thought');
  await dairyRow(page).click();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
  await expect(group(page, 'From you')).toContainText('Sending');

  await reply(db, withDairy, 'Where are you?');
  await signal.restore();
  await expect(group(page, 'From you')).toHaveText(/Sent$/);
  await expect(group(page, 'From Dispatch')).toContainText('Where are you?');
  expect(await savedBodies(db, withDairy)).toEqual(['Where are you?', 'In the basement']);
});

test('from a stop, the driver sends its contact a photo', async ({ page, db, camera }) => {
  const morning = await createMorning(db, { status: 'active' });
  const { venue } = await reachFirstStop(page, morning);
  await button(page, /^Message/).click();
  await expect(heading(page, venue.contactName)).toBeVisible();

  await camera.showImage(await makeJpeg({ width: 640, height: 480 }));
  await button(page, 'Send a photo').click();
  await button(page, 'Take photo').click();
  await button(page, /^(Use|Send) photo$/).click();
  await expect(group(page, 'From you')).toHaveText(/Sent$/);
  await expect(group(page, 'From you').getByRole('img', { name: 'Photo' })).toBeVisible();
  await expectSynced(page);
  await expectAccessible(page);
  const withVenue = await conversationOf(db, morning.driver, venue.contactId);
  expect(await savedBodies(db, withVenue)).toEqual(['photo']);

  await button(page, 'Open photo').click();
  await expect(heading(page, /photo/i)).toBeVisible();
});

test('hundreds of contacts can be searched, and thousands of messages scrolled back through', async ({
  page,
  db,
}) => {
  const { dairy, driver } = await createMorning(db);
  const names = [...numbered(300, 'Venue'), 'Café O’Brien'];
  const venues = await createVenues(
    db,
    dairy,
    names.map((name) => ({ name })),
  );
  await createRun(
    db,
    driver,
    venues.map((venue) => ({ venue })),
    { date: today(-9) },
  );
  await reply(db, await conversationOf(db, driver, venues.at(-1).contactId), ...numbered(3000));
  await signIn(page, driver);
  await openTab(page, 'Messages');
  await expect(dairyRow(page)).toBeVisible();
  expect(await button(page, /No messages yet/).count()).toBeLessThan(60);

  await page.getByLabel('Search contacts').fill('cafe obrien');
  await expect(dairyRow(page)).toBeHidden();
  await button(page, /Café O’Brien Note 3000 99\+ new/).click();
  await expect(shown(page, 'Note 3000')).toBeInViewport();
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(shown(page, 'Note 2880')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await shown(page, /^Note \d+$/).count()).toBeLessThan(100);
});

test('a contact’s photo loads in the thread, on a second try if need be', async ({
  page,
  db,
  server,
}) => {
  const { dairy, driver } = await createMorning(db);
  const conversationId = await conversationOf(db, driver, dairy.contactId);
  const { body } = await postPhoto(await server.signIn(driver), { conversationId });
  await db.query(
    `WITH theirs AS (UPDATE photos SET driver_id = NULL WHERE id = $1 RETURNING *)
     INSERT INTO messages (conversation_id, sender_id, photo_path)
     SELECT conversation_id, $2, storage_path FROM theirs`,
    [body.id, dairy.contactId],
  );
  await page.route(`${server.url}/photos/*`, (route) => route.abort());
  await signIn(page, driver);
  await openTab(page, 'Messages');
  await expect(dairyRow(page)).toContainText('Photo');
  await dairyRow(page).click();
  await expect(button(page, 'Photo not loaded. Try again')).toBeVisible();

  await page.unrouteAll();
  await group(page, 'From Dispatch').getByRole('button').click();
  await expect(page.getByRole('img', { name: 'Photo' }).first()).toBeVisible();
});
