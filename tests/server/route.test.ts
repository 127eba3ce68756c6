import { getDistance, getPathLength } from 'geolib';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { DEPOT, placeOn, STREETS } from '@/dev/streets/grid';
import { startDevRouter } from '@/dev/streets/router';
import { decodeLine } from '@/domain/navigation/route';
import { createCityRun } from '@/tests/support/cityRun';
import { minutesFromNow } from '@/tests/support/fixtures';
import { away } from '@/tests/support/locationDevice';
import { startScriptedRouter, tripBetween } from '@/tests/support/scriptedRouter';
import { startTestServer } from '@/tests/support/server';

const engine = await startDevRouter();
const scripted = await startScriptedRouter();
const server = await startTestServer({ valhallaUrl: `${scripted.url}/`, poolSize: 1 });
const onStreets = await server.startSecond({ valhallaUrl: engine?.url });
const { pool, rows } = server.database;
afterEach(scripted.reset);
afterAll(() => Promise.all([server.close(), scripted.close(), engine?.close()]));

async function onRun(instance = server) {
  const city = await createCityRun(pool);
  const client = await instance.signIn(city.driver);
  const ask = (query: object = DEPOT, runId = city.run.id) =>
    client.get(`/runs/${runId}/route?${new URLSearchParams({ ...query })}`);
  return { ...city, client, ask };
}

describe.skipIf(!engine)('with Valhalla on the drawn streets', () => {
  test('the route has turns, a line, a distance and an ETA that agree', async () => {
    const { stops, ask } = await onRun(onStreets);
    const { body } = await ask();

    expect(body).toMatchObject({ status: 'found', stopId: stops[0].id });
    expect(body.turns).toMatchObject([
      { kind: 'depart', instruction: 'Drive south on Spencer Street.' },
      { kind: 'left', instruction: 'Turn left onto Bourke Street.' },
      { kind: 'left', instruction: 'Turn left onto Hardware Lane.', distanceMetres: 58 },
      { kind: 'arrive' },
    ]);
    const line = decodeLine(body.polyline);
    expect(getDistance(line[0], DEPOT)).toBeLessThan(5);
    expect(getDistance(line.at(-1), stops[0].venue)).toBeLessThan(5);
    expect(Math.abs(getPathLength(line) - body.distanceMetres)).toBeLessThan(15);
    expect(Date.parse(body.eta) - Date.parse(body.plannedAt)).toBe(body.durationSeconds * 1000);
  });

  test('there is a way from every street, and each arrow matches its words', async () => {
    const { ask } = await onRun(onStreets);
    for (const name of Object.keys(STREETS)) {
      const { body } = await ask(placeOn(name, 0.7));
      expect(body.status, name).toBe('found');
      for (const { kind, instruction } of body.turns.slice(1, -1))
        expect(instruction).toContain(kind);
    }
  });

  test('a van that has missed its turn is led on, not told to drive back the way it came', async () => {
    const { ask } = await onRun(onStreets);
    const pastTheLane = placeOn('Bourke Street', 0.46);
    const firstTurn = async (query) =>
      (await ask({ ...pastTheLane, ...query })).body.turns[0].instruction;
    expect(await firstTurn({})).toBe('Drive west on Bourke Street.');
    expect(await firstTurn({ heading: 69.8 })).toBe('Drive east on Bourke Street.');
    // Across the street, as when leaving a car park.
    expect(await firstTurn({ heading: 160 })).toContain('Bourke Street');
  });

  test('a driver or a venue off the map gets no route', async () => {
    const { stops, ask } = await onRun(onStreets);
    expect((await ask(away(DEPOT, 8_000, 270))).body).toEqual({ status: 'no_route' });
    await rows('UPDATE venues SET lat = -31.95, lng = 115.86 WHERE id = $1', [stops[0].venueId]);
    expect((await ask()).body).toEqual({ status: 'no_route' });
  });
});

describe('where the route goes', () => {
  test('to the stop that the phone names, or else the first open one', async () => {
    const { run, stops, ask } = await onRun();
    const { body } = await ask({ ...DEPOT, stopId: stops[2].id });
    expect(body.stopId).toBe(stops[2].id);
    expect(getDistance(decodeLine(body.polyline).at(-1), stops[2].venue)).toBeLessThan(2);

    await rows(`UPDATE stops SET status = 'skipped' WHERE id = $1`, [stops[0].id]);
    expect((await ask()).body.stopId).toBe(stops[1].id);
    await rows(`UPDATE stops SET status = 'skipped' WHERE run_id = $1`, [run.id]);
    expect((await ask()).body).toEqual({ status: 'no_stop' });
  });

  test('from the latest ping if no position is given, but not from an old one', async () => {
    const { run, client, ask } = await onRun();
    const ping = (place, minutes) =>
      client.post('/pings/batch', {
        pings: [{ ...place, runId: run.id, at: minutesFromNow(minutes) }],
      });

    await ping(away(DEPOT, 900), -10);
    expect((await ask({})).body).toEqual({ status: 'no_position' });
    await ping(DEPOT, 0);
    expect(getDistance(decodeLine((await ask({})).body.polyline)[0], DEPOT)).toBeLessThan(2);
  });

  test('never to another driver’s run or stop', async () => {
    const { ask } = await onRun();
    const other = await createCityRun(pool);
    expect((await ask(DEPOT, other.run.id)).body.error).toBe('unknown_run');
    expect((await ask({ ...DEPOT, stopId: other.stops[0].id })).body.error).toBe('unknown_stop');
  });

  test.each([
    { lat: -37.8 },
    { lat: '', lng: '' },
    { lat: 'south', lng: 145 },
    { lat: 145, lng: -37.8 },
    { stopId: '1' },
  ])('%j is refused', async (query) => {
    const { ask } = await onRun();
    expect(await ask(query)).toMatchObject({ status: 422, body: { error: 'invalid_input' } });
  });
});

test('a password in VALHALLA_URL goes to the router as basic authentication', async () => {
  const valhallaUrl = scripted.url.replace('//', '//dairy:full%20cream@');
  const { ask } = await onRun(await server.startSecond({ valhallaUrl }));
  scripted.answer = (res, locations) =>
    res.req.get('Authorization') === `Basic ${btoa('dairy:full cream')}`
      ? res.json(tripBetween(locations))
      : res.sendStatus(401);
  expect((await ask()).body.status).toBe('found');
});

describe('when the router fails', () => {
  const altered = (changes) => (res, locations) => res.json(tripBetween(locations, changes));

  test.each([
    ['drops the connection', (res) => res.destroy()],
    ['answers 500', (res) => res.status(500).json({ error_code: 499 })],
    ['refuses the request', (res) => res.status(400).json({ error_code: 125 })],
    ['answers with a web page', (res) => res.send('<h1>It works!</h1>')],
    ['answers with other JSON', (res) => res.json({ routes: [] })],
    ['gives no turns', altered({ maneuvers: [] })],
    ['gives a negative distance', altered({ summary: { length: -1, time: 60 } })],
    ['gives an endless drive', altered({ summary: { length: 1, time: 1e300 } })],
    ['gives no line', altered({ shape: '' })],
    ['gives a garbled line', altered({ shape: '~~~~~~~~ not a line' })],
    [
      'gives a line to Sydney',
      (res, [from]) => res.json(tripBetween([from, { lat: -33.87, lon: 151.21 }])),
    ],
  ])('one that %s is reported as down, and logged', async (_, answer) => {
    const { ask } = await onRun();
    scripted.answer = answer;
    server.logs.length = 0;
    expect((await ask()).body).toEqual({ status: 'router_down' });
    expect(server.logs.join()).toContain('VALHALLA_URL');
    expect(server.logs.join()).not.toContain(String(DEPOT.lng));
  });

  test('one that never answers is given up on, and holds no database connection', async () => {
    const { client, ask } = await onRun();
    const reached = new Promise((resolve) => (scripted.answer = () => resolve(null)));
    const asking = ask();
    await reached;
    const first = await Promise.race([asking, client.get('/me')]);
    expect(first.body).toHaveProperty('displayName');
    expect((await asking).body).toEqual({ status: 'router_down' });
  });

  test('a server with no router says so', async () => {
    const { ask } = await onRun(await server.startSecond({ valhallaUrl: undefined }));
    expect((await ask()).body).toEqual({ status: 'no_router' });
  });
});
