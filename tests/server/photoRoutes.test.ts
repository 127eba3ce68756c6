import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { PHOTO_BYTES_MAX } from '@/domain/photos/sizes';
import {
  filesIn,
  makeJpeg,
  photoFields,
  postPhoto,
  uploader,
  uploadPhoto,
} from '@/tests/support/photos';
import { startTestServer } from '@/tests/support/server';
import { issue, send } from '@/tests/support/serverRecords';

const server = await startTestServer();
const second = await server.startSecond();
afterAll(server.close);
const { rows } = server.database;
const files = () => filesIn(server.settings.photoDir);
const outcome = ({ status, body }) => [status, body.error ?? body.syncState];

const jpeg = await makeJpeg({ width: 640, height: 480 });
const hugeOnPaper = Buffer.from(jpeg);
hugeOnPaper.writeUInt32BE(0xea60ea60, jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5);

describe.each([
  ['multipart', postPhoto],
  ['resumable', uploadPhoto],
])('a %s upload', (_, upload) => {
  test('is stored as sent, and a repeat gets the same ack', async () => {
    const { client, stopId } = await uploader(server);
    const id = randomUUID();
    const { body: ack } = await upload(client, { id, stopId }, jpeg);
    expect(ack).toEqual({ id, syncState: 'synced', storagePath: expect.stringContaining(id) });
    expect((await upload(client, { id, stopId }, jpeg)).body).toEqual(ack);
    expect(outcome(await upload(client, { id, stopId }))).toEqual([409, 'id_reused']);

    const { body, headers } = await client.get(`/photos/${id}`);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toBe('no-store');
    expect(jpeg.equals(body)).toBe(true);
    expect((await files()).filter((file) => file.includes(id))).toEqual([ack.storagePath]);
  });

  test.each([
    ['half a JPEG', async () => jpeg.subarray(0, jpeg.length / 2), 'photo_damaged'],
    ['a JPEG short of its last bytes', async () => jpeg.subarray(0, -12), 'photo_damaged'],
    ['an empty file', async () => Buffer.alloc(0), 'photo_damaged'],
    ['text', async () => Buffer.from('<svg width="9" height="9"/>'), 'photo_damaged'],
    ['a PNG', () => sharp(jpeg).png().toBuffer(), 'photo_damaged'],
    ['too many bytes', async () => Buffer.concat([jpeg], PHOTO_BYTES_MAX + 1), 'photo_too_large'],
    ['60,000 pixels a side', async () => hugeOnPaper, 'photo_too_large'],
  ])('of %s is refused, and leaves nothing', async (_, make, error) => {
    const { client, stopId } = await uploader(server);
    const before = await files();
    expect(outcome(await upload(client, { stopId }, await make()))).toEqual([422, error]);
    expect(await files()).toEqual(before);
    expect(await rows('SELECT FROM photos WHERE stop_id = $1', [stopId])).toEqual([]);
  });

  test('with the wrong hash may be sent again', async () => {
    const { client, stopId } = await uploader(server);
    const id = randomUUID();
    const sha256 = randomBytes(32).toString('hex');
    expect(outcome(await upload(client, { id, stopId, sha256 }))).toEqual([
      400,
      'malformed_request',
    ]);
    expect(outcome(await upload(client, { id, stopId }))).toEqual([200, 'synced']);
  });

  test('that carries a location is stored upright without it', async () => {
    const { client, stopId } = await uploader(server);
    const tagged = await sharp(jpeg)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '37/1 48/1 0/1' } })
      .toBuffer();
    const { body: ack } = await upload(client, { stopId }, tagged);
    const { width, height, exif } = await sharp(
      (await client.get(`/photos/${ack.id}`)).body,
    ).metadata();
    expect([width, height, exif]).toEqual([480, 640, undefined]);
    expect((await upload(client, { id: ack.id, stopId }, tagged)).body).toEqual(ack);
  });

  test('is held to three a stop when eight reach two servers at once', async () => {
    const { client, stopId } = await uploader(server);
    const clients = [client, second.client(client.accessToken)];
    const before = await files();
    const answers = await Promise.all(
      Array.from({ length: 8 }, (_, n) => upload(clients[n % 2], { stopId })),
    );
    expect(answers.map(outcome).sort()).toEqual([
      ...Array(3).fill([200, 'synced']),
      ...Array(5).fill([409, 'photo_limit']),
    ]);
    expect(await files()).toHaveLength(before.length + 3);
  });

  test('cannot name a workmate’s stop, problem, conversation or photo', async () => {
    const owner = await uploader(server);
    const { client, stopId } = await uploader(server, owner.dairy);
    const problem = issue(owner.stops[0]);
    await send(owner.client, problem);
    const [chat] = await rows('SELECT id FROM conversations WHERE driver_id = $1', [
      owner.driver.id,
    ]);
    const { id } = (await upload(owner.client, { conversationId: chat.id })).body;

    expect(outcome(await upload(client, { stopId: owner.stopId }))).toEqual([422, 'unknown_stop']);
    expect(outcome(await upload(client, { stopId, issueId: problem.id }))).toEqual([
      422,
      'unknown_issue',
    ]);
    expect(outcome(await upload(client, { conversationId: chat.id }))).toEqual([
      422,
      'unknown_conversation',
    ]);
    expect(outcome(await upload(client, { id, stopId }))).toEqual([409, 'id_reused']);
    expect(outcome(await client.get(`/photos/${id}`))).toEqual([404, 'not_found']);
    expect(outcome(await client.delete(`/photos/${id}`))).toEqual([422, 'unknown_photo']);
    expect((await owner.client.get(`/photos/${id}`)).status).toBe(200);
  });

  test('cannot bring back a removed photo, whichever came first', async () => {
    const { client, stopId } = await uploader(server);
    const before = await files();
    for (const id of [randomUUID(), (await upload(client, { stopId }, jpeg)).body.id]) {
      expect((await client.delete(`/photos/${id}`)).body).toEqual({ id, syncState: 'synced' });
      expect(outcome(await upload(client, { id, stopId }, jpeg))).toEqual([409, 'photo_removed']);
      expect(outcome(await client.delete(`/photos/${id}`))).toEqual([200, 'synced']);
      expect(outcome(await client.get(`/photos/${id}`))).toEqual([404, 'not_found']);
    }
    expect(await files()).toEqual(before);
  });

  test('needs one target, sound fields and an active driver', async () => {
    const { client, driver, stopId } = await uploader(server);
    const other = randomUUID();
    for (const fields of [
      {},
      { issueId: other },
      { stopId, conversationId: other },
      { stopId, id: '../x' },
      { stopId, takenAt: 'dawn' },
    ]) {
      expect(outcome(await upload(client, fields))).toEqual([422, 'invalid_input']);
    }
    expect(outcome(await upload(client, { stopId, issueId: '' }))).toEqual([200, 'synced']);
    expect(outcome(await upload(server.client(), { stopId }))).toEqual([401, 'session_expired']);
    await rows('UPDATE drivers SET active = false WHERE id = $1', [driver.id]);
    expect(outcome(await upload(client, { stopId }))).toEqual([403, 'account_not_active']);
  });
});

test('a form with no file is refused, and one cut short may be sent again', async () => {
  const { client, stopId } = await uploader(server);
  expect(outcome(await client.post('/photos', photoFields(jpeg, { stopId })))).toEqual([
    422,
    'invalid_input',
  ]);
  const before = await files();
  const cutShort =
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';
  const answer = await client.post('/photos', cutShort, {
    'content-type': 'multipart/form-data; boundary=b',
  });
  expect(outcome(answer)).toEqual([400, 'malformed_request']);
  await expect.poll(files).toEqual(before);
});
