import { Router } from 'express';
import { pingBatchSchema } from '@/domain/tracking/pings';
import { driverIdOf } from '@/server/auth/authenticate';
import { asDriver } from '@/server/db/asDriver';
import type { Dependencies, Feature } from '@/server/feature';
import { parseInput } from '@/server/http/input';
import { storePings } from './storePings';

export function trackingFeature({ pool }: Dependencies): Feature {
  const router = Router();
  router.post('/pings/batch', async (req, res) => {
    const { pings } = parseInput(pingBatchSchema, req.body);
    res.json(await asDriver(pool, driverIdOf(req), (db) => storePings(db, pings)));
  });
  return { router };
}
