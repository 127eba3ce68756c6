import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { UNFINISHED_PER_DRIVER_MAX } from '@/server/photos/sweep';
import {
  filesIn,
  makeJpeg,
  photoFields,
  startUpload,
  TUS_HEADERS,
  uploader,
} from '@/tests/support/photos';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer();
const second = await server.startSecond();
afterAll(server.close);
const files = () => filesIn(server.settings.photoDir);
const jpeg = await makeJpeg({ width: 640, height: 480 });

test('a resumable upload carries on at another server, and only for its own driver', async () => {
  const { client, dairy, stopId } = await uploader(server);
  const fields = photoFields(jpeg, { stopId });
  const created = await startUpload(client, fields.id, jpeg.length, jpeg.subarray(0, 1000));
  const path = created.headers.get('location')!;
  const patch = (from, offset: number) =>
    from.request('PATCH', path, jpeg.subarray(offset), {
      ...TUS_HEADERS,
      'upload-offset': `${offset}`,
    });

  const workmate = (await uploader(server, dairy)).client;
  expect((await workmate.request('HEAD', path, undefined, TUS_HEADERS)).status).toBe(404);
  expect((await patch(workmate, jpeg.length - 9)).status).toBe(404);
  expect((await patch(client, jpeg.length - 9)).status).toBe(409);
  const early = await client.post(`${path}/finish`, fields);
  expect([early.status, early.body]).toEqual([
    202,
    { id: fields.id, syncState: 'pending', received: 1000 },
  ]);

  expect((await patch(second.client(client.accessToken), 1000)).status).toBe(204);
  const answers = await Promise.all([1, 2, 3, 4].map(() => client.post(`${path}/finish`, fields)));
  const storagePath = answers[0].body.storagePath;
  for (const { body } of answers)
    expect(body).toEqual({ id: fields.id, syncState: 'synced', storagePath });
  expect((await files()).filter((file) => file.includes(fields.id))).toEqual([storagePath]);
});

test('one driver’s unfinished uploads cannot fill the disk', async () => {
  const { client, driver } = await uploader(server);
  for (let count = 0; count <= UNFINISHED_PER_DRIVER_MAX; count += 1)
    await startUpload(client, randomUUID(), 9);
  const kept = (await files()).filter(
    (file) => file.includes(driver.id) && !file.endsWith('.json'),
  );
  expect(kept).toHaveLength(UNFINISHED_PER_DRIVER_MAX);
});

test('removing a photo deletes what had arrived of it', async () => {
  const { client } = await uploader(server);
  const id = randomUUID();
  await startUpload(client, id, jpeg.length, jpeg);
  await client.delete(`/photos/${id}`);
  expect((await files()).join()).not.toContain(id);
});

test.each([
  ['POST', { 'upload-length': '-1' }],
  ['POST', { 'upload-length': '99999999999' }],
  ['POST', { 'upload-length': '2' }],
  ['POST', { 'upload-metadata': 'id' }],
  ['POST', { 'upload-metadata': `id ${btoa('../../x')}` }],
  ['POST', { 'upload-metadata': ', ,' }],
  ['POST', { 'upload-concat': 'partial' }],
  ['POST', { 'tus-resumable': '9' }],
  ['PATCH', { 'upload-offset': 'half' }],
  ['PATCH', { 'upload-offset': '0', 'upload-length': '5' }],
  ['PATCH', { 'upload-offset': '0', 'content-type': 'application/json' }],
])('%s with %j is refused as the sender’s fault', async (method, wrong) => {
  const { client } = await uploader(server);
  const id = randomUUID();
  await startUpload(client, id, 9);
  const headers = {
    ...TUS_HEADERS,
    'upload-length': '9',
    'upload-metadata': `id ${btoa(id)}`,
    ...wrong,
  };
  const path = method === 'POST' ? '/photo-uploads' : `/photo-uploads/${id}`;
  const { status } = await client.request(method, path, Buffer.from('[1,2]'), headers);
  expect(`${status}`).toMatch(/^4/);
});
