import { Router } from 'express';
import { snapshotQuerySchema } from '@/domain/work/snapshot';
import { driverIdOf } from '@/server/auth/authenticate';
import { asDriver } from '@/server/db/asDriver';
import type { Dependencies, Feature } from '@/server/feature';
import { parseInput } from '@/server/http/input';
import { readSnapshot } from './snapshot';

export function runsFeature({ pool }: Dependencies): Feature {
  const router = Router();
  router.get('/runs', async (req, res) => {
    const query = parseInput(snapshotQuerySchema, req.query);
    const driverId = driverIdOf(req);
    res.json(
      await asDriver(pool, driverId, (db) => readSnapshot(db, driverId, query), { snapshot: true }),
    );
  });
  return { router };
}
