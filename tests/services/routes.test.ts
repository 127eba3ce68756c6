import { getDistance } from 'geolib';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { DEPOT } from '@/dev/streets/grid';
import { directionsTo } from '@/domain/navigation/directions';
import { decodeLine } from '@/domain/navigation/route';
import { away } from '@/tests/support/locationDevice';
import { startScriptedRouter, tripBetween } from '@/tests/support/scriptedRouter';
import { startTestServer } from '@/tests/support/server';
import { trackedPhone } from '@/tests/support/trackedPhone';

const router = await startScriptedRouter();
const server = await startTestServer({ valhallaUrl: router.url });
afterEach(router.reset);
afterAll(() => Promise.all([server.close(), router.close()]));

async function navigating() {
  const rig = await trackedPhone(server);
  const { phone, run, stops } = rig;
  const to = (stop) => directionsTo(stop.id, phone.driver.routes.state.getState());
  const skip = ({ id }) => phone.driver.work.submit({ action: 'skip', stopId: id, note: 'Shut' });
  const asked = () => phone.link.requests.filter(({ path }) => path.endsWith('/route')).length;
  function open() {
    const leave = phone.driver.routes.follow(run.id);
    onTestFinished(leave);
    return leave;
  }
  await rig.moveTo(DEPOT);
  const leave = open();
  await expect.poll(() => to(stops[0]).status).toBe('found');
  return { ...rig, to, skip, asked, open, leave, route: to(stops[0]).route };
}

test('the route follows the van, and is not asked for again with every fix', async () => {
  const { phone, stops, moveTo, to, asked } = await navigating();
  for (const metres of [5, 10, 20]) await moveTo(away(DEPOT, metres));
  expect(asked()).toBe(1);

  phone.clockSkewMs += 5_000;
  const further = away(DEPOT, 200);
  await moveTo(further);
  await expect
    .poll(() => getDistance(decodeLine(to(stops[0]).route.polyline)[0], further))
    .toBeLessThan(2);
});

test('nothing is asked for with the screen off, or once Navigate is left', async () => {
  const { phone, screen, asked, leave } = await navigating();
  screen.on = false;
  await phone.driver.routes.refresh();
  screen.on = true;
  leave();
  await phone.driver.routes.refresh();
  expect(asked()).toBe(1);
});

test('the saved route outlives a relaunch offline, and is never given for another stop', async () => {
  const { phone, stops, location, fix, to, skip, open, leave, route } = await navigating();
  leave();
  phone.setSignal(false);
  location.reading = () => fix(DEPOT);
  await phone.relaunch();
  open();
  await expect.poll(() => to(stops[0])).toEqual({ status: 'no_signal', route });

  await skip(stops[0]);
  expect(to(stops[1]).route).toBeNull();
  await expect.poll(() => to(stops[1])).toEqual({ status: 'no_signal', route: null });

  phone.setSignal(true);
  await expect
    .poll(() => to(stops[1]))
    .toMatchObject({ status: 'found', route: { stopId: stops[1].id } });
});

test('it leads to the phone’s next stop before the server knows that the last is done', async () => {
  const { phone, stops, to, skip } = await navigating();
  phone.link.faultFor = ({ method }) => (method === 'POST' ? 'stall' : 'none');
  await skip(stops[0]);
  await expect.poll(() => to(stops[1]).status).toBe('found');
  expect(getDistance(decodeLine(to(stops[1]).route.polyline).at(-1), stops[1].venue)).toBeLessThan(
    2,
  );
});

test('a slow answer for the last stop is not shown for the next', async () => {
  const { phone, stops, to, skip } = await navigating();
  const held = [];
  router.answer = (res, locations) => held.push(() => res.json(tripBetween(locations)));
  void phone.driver.routes.refresh();
  await expect.poll(() => held.length).toBe(1);
  await skip(stops[0]);

  held[0]();
  await expect.poll(() => held.length).toBe(2);
  expect(to(stops[1])).toEqual({ status: 'loading', route: null });
  held[1]();
  await expect.poll(() => to(stops[1]).route?.stopId).toBe(stops[1].id);
});

test('while the router is down the saved route stays, and a new one comes by itself', async () => {
  const { phone, stops, to, route } = await navigating();
  router.answer = (res) => res.destroy();
  await phone.driver.routes.refresh();
  expect(to(stops[0])).toEqual({ status: 'router_down', route });
  expect(phone.app.online.getState()).toBe(true);

  router.reset();
  await expect.poll(() => to(stops[0]).status).toBe('found');
});

test('no route is planned from a position that has grown old', async () => {
  const { phone, stops, moveTo, to, asked, route } = await navigating();
  phone.clockSkewMs += 61_000;
  await phone.driver.routes.refresh();
  expect([to(stops[0]), asked()]).toEqual([{ status: 'no_position', route }, 1]);

  await moveTo(DEPOT);
  await expect.poll(() => to(stops[0]).status).toBe('found');
});
