import sharp from 'sharp';
import {
  button,
  expect,
  expectAccessible,
  heading,
  openRun,
  openStop,
  shown,
  syncPill,
  test,
} from '@/tests/support/browser';
import {
  addPhoto,
  captureAsFile,
  loadedWidth,
  openCamera,
  storedPhotos,
} from '@/tests/support/browserPhotos';
import {
  choose,
  confirmStop,
  expectSynced,
  field,
  kegRow,
  reachFirstStop,
  scanStop,
  toggle,
} from '@/tests/support/browserStop';
import { createMorning } from '@/tests/support/fixtures';
import { sha256Of } from '@/tests/support/photoDevice';
import { makeJpeg, postPhoto } from '@/tests/support/photos';

test('three photos taken offline survive a reload and reach the server whole', async ({
  page,
  db,
  server,
  camera,
  signal,
}) => {
  const morning = await createMorning(db, { status: 'active' });
  const stop = await reachFirstStop(page, morning);
  const relaunch = async () => {
    await page.reload();
    await openRun(page, morning.run);
    await openStop(page, stop);
  };
  await signal.cut();
  for (const [width, height] of [
    [2000, 1500],
    [1080, 1920],
    [800, 600],
  ]) {
    await camera.showImage(await makeJpeg({ width, height, grain: 100 }));
    await addPhoto(page);
  }
  await expect(button(page, 'Add photo')).toHaveCount(0);

  await relaunch();
  await expect(button(page, /^Pickup photo \d, Waiting$/)).toHaveCount(3);
  await expect(syncPill(page)).toContainText('3 pending');
  await expectAccessible(page);
  await signal.restore();
  await expect(button(page, /^Pickup photo \d, Uploaded$/)).toHaveCount(3);

  const stored = await storedPhotos(server, morning.driver);
  const images = await Promise.all(stored.map(({ file }) => sharp(file).metadata()));
  expect(images.map(({ width, height }) => `${width}x${height}`)).toEqual([
    '1600x1200',
    '900x1600',
    '800x600',
  ]);
  for (const { file, sha256 } of stored) expect(sha256Of(file)).toBe(sha256);

  await signal.cut();
  await relaunch();
  await button(page, 'Pickup photo 1, Uploaded').scrollIntoViewIfNeeded();
  await expect.poll(() => loadedWidth(page, 'Pickup photo 1')).toBe(480);
  await button(page, 'Pickup photo 1, Uploaded').click();
  await expect(shown(page, 'This is a small copy')).toBeVisible();
  await signal.restore();
  await expect.poll(() => loadedWidth(page, 'Pickup photo')).toBe(1600);
});

test('double taps take one photo, which can be retaken, viewed and removed until Confirm', async ({
  page,
  db,
  server,
}) => {
  const morning = await createMorning(db, { status: 'active' });
  const stop = await reachFirstStop(page, morning);
  await button(page, 'Arrived').click();
  await openCamera(page);
  await toggle(page, 'Torch').click();
  await expect(toggle(page, 'Torch')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Take photo').dblclick();
  await button(page, 'Retake').click();
  await button(page, 'Take photo').click();
  await expect(heading(page, 'Check your photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use photo').click({ trial: true });
  await button(page, 'Use photo').evaluate((use: HTMLElement) => [use.click(), use.click()]);

  await button(page, 'Pickup photo 1, Uploaded').click();
  await expectSynced(page);
  expect(await storedPhotos(server, morning.driver)).toHaveLength(1);
  await expect(shown(page, /^Taken at \d+:\d\d [ap]m$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove photo').click();
  await expect(heading(page, 'Remove this photo?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove').click();
  await expect(shown(page, '0 of 3')).toBeVisible();
  await expectSynced(page);
  expect(await storedPhotos(server, morning.driver)).toEqual([]);

  await addPhoto(page);
  await confirmStop(page, 'They needed none today');
  await openStop(page, stop);
  await expect(button(page, 'Add photo')).toHaveCount(0);
  await button(page, 'Pickup photo 1, Uploaded').click();
  await expect(shown(page, /^Taken at/)).toBeVisible();
  await expect(button(page, 'Remove photo')).toHaveCount(0);
});

test('a refused camera offers settings, and works on return', async ({ page, db, camera }) => {
  await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await camera.deny();
  await button(page, 'Add photo').click();
  await expect(shown(page, 'Turn on the camera')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open settings').click();
  await expect(shown(page, 'this opens Settings')).toBeVisible();

  await camera.showNothing();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, 'Take photo')).toBeEnabled();
});

test('a refused photo shows the reason, and goes when retried', async ({ page, db, server }) => {
  const morning = await createMorning(db, { status: 'active' });
  const stop = await reachFirstStop(page, morning);
  const otherPhone = await server.signIn(morning.driver);
  const [first] = await Promise.all(
    [1, 2, 3].map(() => postPhoto(otherPhone, { stopId: stop.id })),
  );
  await addPhoto(page);
  await expect(shown(page, 'This stop already has 3 pickup photos.')).toBeVisible();
  await expect(syncPill(page)).toContainText('1 rejected');

  await otherPhone.delete(`/photos/${first.body.id}`);
  await button(page, 'Retry').click();
  await expect(button(page, 'Pickup photo 1, Uploaded')).toBeVisible();
});

test('scans made offline sync while a photo upload is stalled', async ({
  page,
  db,
  server,
  camera,
  signal,
}) => {
  const morning = await createMorning(db, { status: 'active' });
  const stop = await reachFirstStop(page, morning);
  await page.route(`${server.url}/photo**`, () => undefined);
  await page.route(`${server.url}/photo*/**`, () => undefined);
  await Promise.all([page.waitForRequest(`${server.url}/photos`), addPhoto(page)]);

  await signal.cut();
  await scanStop(page, camera, stop);
  await confirmStop(page);
  await openStop(page, stop);
  const kegs = [...stop.full, ...stop.empties];
  for (const keg of kegs) await expect(kegRow(page, keg)).toContainText('Pending');
  await signal.restore();
  for (const keg of kegs) await expect(kegRow(page, keg)).toContainText('Synced');
  await expect(syncPill(page)).toContainText('1 pending');
  expect(await storedPhotos(server, morning.driver)).toEqual([]);
});

test('the sync sheet’s Retry is free again while a photo is still going up', async ({
  page,
  db,
  server,
}) => {
  await reachFirstStop(page, await createMorning(db, { status: 'active' }));
  await page.route(`${server.url}/photos`, () => undefined);
  const [upload] = await Promise.all([page.waitForRequest(`${server.url}/photos`), addPhoto(page)]);

  await syncPill(page).click();
  await Promise.all([page.waitForResponse(`${server.url}/runs?*`), button(page, 'Retry').click()]);
  await expect(button(page, 'Retry')).toBeEnabled();
  expect(upload.failure(), 'the upload has not been given up').toBeNull();
});

test('a problem’s photo outlives a reload of its form, and joins the next one', async ({
  page,
  db,
  server,
}) => {
  const morning = await createMorning(db, { status: 'active' });
  const stop = await reachFirstStop(page, morning);
  await button(page, 'Log problem').click();
  await addPhoto(page);
  await page.reload();
  await openRun(page, morning.run);
  await openStop(page, stop);
  await button(page, 'Log problem').click();
  await button(page, 'Attach').click();
  await expect(button(page, 'Problem photo 1, Waiting')).toBeVisible();
  await choose(page, 'Damaged keg');
  await field(page, 'Note').fill('Dented collar');
  await button(page, 'Save problem').click();

  await expectSynced(page);
  expect(await storedPhotos(server, morning.driver)).toMatchObject([
    { issue_id: expect.any(String) },
  ]);
});

test('all eight EXIF orientations arrive upright, and no location leaves the phone', async ({
  page,
  db,
  server,
}) => {
  test.slow();
  const morning = await createMorning(db, { stops: 3, status: 'active' });
  const corners = async (image: sharp.Sharp) => [
    ...(await image.resize(2, 2, { fit: 'fill' }).raw().toBuffer()),
  ];
  const sensorImage = await makeJpeg({ seed: 1, width: 1700, height: 850, grain: 425 });
  const captures: Buffer[] = [];
  await reachFirstStop(page, morning);
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const capture = await sharp(sensorImage)
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '37/1 48/1 0/1' } })
      .toBuffer();
    captures.push(capture);
    await captureAsFile(page, capture);
    await addPhoto(page);
    if (orientation % 3 > 0) continue;
    await button(page, 'Back').click();
    await openStop(page, morning.stops[orientation / 3]);
  }

  await expectSynced(page);
  const stored = await storedPhotos(server, morning.driver);
  expect(stored).toHaveLength(8);
  for (const [index, { file, sha256 }] of stored.entries()) {
    const { width, height, exif } = await sharp(file).metadata();
    expect([width, height, exif]).toEqual(
      index < 4 ? [1600, 800, undefined] : [800, 1600, undefined],
    );
    // The server had nothing to take out, so this is the phone's own work.
    expect(sha256Of(file)).toBe(sha256);
    const upright = await corners(sharp(captures[index]).autoOrient());
    const gaps = (await corners(sharp(file))).map((value, at) => Math.abs(value - upright[at]));
    expect(Math.max(...gaps), `orientation ${index + 1}`).toBeLessThan(8);
  }
});
