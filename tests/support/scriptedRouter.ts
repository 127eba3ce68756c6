import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import polyline from '@mapbox/polyline';
import express, { type Response } from 'express';

/** A straight 1.5 km between the locations, in the shape of Valhalla's answer. */
export function tripBetween(locations: { lat: number; lon: number }[], changes = {}) {
  const leg = {
    shape: polyline.encode(
      locations.map(({ lat, lon }) => [lat, lon]),
      6,
    ),
    maneuvers: [
      { type: 1, instruction: 'Drive east.', length: 1.5 },
      { type: 4, instruction: 'You have arrived.', length: 0 },
    ],
    summary: { length: 1.5, time: 180 },
    ...changes,
  };
  return { trip: { units: 'kilometers', legs: [leg] } };
}

const behave = (res: Response, locations): unknown => res.json(tripBetween(locations));

/** For faults that the real engine won't produce to order, and for machines without it. */
export async function startScriptedRouter() {
  const server = express()
    .post('/route', express.json(), (req, res) => void router.answer(res, req.body.locations))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const router = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    answer: behave,
    reset: () => void (router.answer = behave),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return router;
}
