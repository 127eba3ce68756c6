import { expect, test } from 'vitest';
import { scan } from '@/tests/support/driving';
import { startPhoneRig } from '@/tests/support/phoneRig';
import { pickupAt, takePhoto } from '@/tests/support/photos';

const { signedIn } = await startPhoneRig();
const active = { status: 'active' };

const fail = () => Promise.reject(new Error('Input/output error'));
const broken = (part, ...sound: string[]) =>
  Object.fromEntries(
    Object.entries(part).map(([name, value]) => [name, sound.includes(name) ? value : fail]),
  );

test('the app opens and scans with its photo folder, location and socket all broken', async () => {
  const { phone, stops, eventsOnServer } = await signedIn(active, (device) => ({
    ...device,
    photos: {
      ...broken(device.photos),
      openFolder: async (id) => broken(await device.photos.openFolder(id), 'uriOf'),
    },
    location: broken(device.location, 'deliverTo'),
    openSocket() {
      throw new Error('No sockets');
    },
  }));
  await phone.relaunch();
  await scan(phone, 'deliver', stops[0].full[0], stops[0]);
  await expect.poll(eventsOnServer).toHaveLength(1);

  const { error, message } = await takePhoto(phone, pickupAt(stops[0]));
  expect(error).toBe('not_saved');
  expect(message).not.toContain('space');
});

test('a launch in a pocket sends what is waiting, and downloads nothing', async () => {
  let inFront = true;
  const { phone, run, stops, eventsOnServer } = await signedIn({}, (device) => ({
    ...device,
    activity: { ...device.activity, isInForeground: () => inFront },
  }));
  phone.setSignal(false);
  await scan(phone, 'load', stops[0].full[0], run);
  await phone.driver.outbox.retryNow();
  await phone.kill();
  await phone.link.drained();
  inFront = false;
  phone.link.requests.length = 0;
  phone.setSignal(true);
  await phone.launch();
  await phone.driver.outbox.retryNow();

  const paths = () => phone.link.requests.map(({ path }) => path);
  expect(await eventsOnServer()).toHaveLength(1);
  expect(paths()).toEqual(['/keg-events']);
  inFront = true;
  phone.bringToForeground();
  await expect.poll(paths).toEqual(expect.arrayContaining(['/runs', '/me', '/conversations']));
});
