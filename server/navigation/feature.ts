import { Router } from 'express';
import { z } from 'zod';
import { idField } from '@/domain/fields';
import { routeQuerySchema, type RouteAnswer } from '@/domain/navigation/route';
import { driverIdOf } from '@/server/auth/authenticate';
import { asDriver } from '@/server/db/asDriver';
import type { Dependencies, Feature } from '@/server/feature';
import { parseInput } from '@/server/http/input';
import { readJourney, type Journey } from './journey';
import { findDrive } from './valhalla';

const paramsSchema = z.object({ runId: idField });

export function navigationFeature({ pool, settings, logger }: Dependencies): Feature {
  async function plan({ from, stop }: Journey): Promise<RouteAnswer> {
    if (!stop) return { status: 'no_stop' };
    if (!settings.valhallaUrl) return { status: 'no_router' };
    if (!from) return { status: 'no_position' };
    try {
      const drive = await findDrive(settings.valhallaUrl, from, stop.venue);
      if (!drive) return { status: 'no_route' };
      const now = new Date();
      const eta = new Date(now.getTime() + drive.durationSeconds * 1_000).toISOString();
      return { status: 'found', stopId: stop.id, ...drive, plannedAt: now.toISOString(), eta };
    } catch (err) {
      logger.warn({ err }, 'The router at VALHALLA_URL gave no usable answer');
      return { status: 'router_down' };
    }
  }

  const router = Router();
  router.get('/runs/:runId/route', async (req, res) => {
    const { runId } = parseInput(paramsSchema, req.params);
    const query = parseInput(routeQuerySchema, req.query);
    // The transaction ends first, so that a slow router holds no database connection.
    const journey = await asDriver(pool, driverIdOf(req), (db) => readJourney(db, runId, query));
    res.json(await plan(journey));
  });
  return { router };
}
