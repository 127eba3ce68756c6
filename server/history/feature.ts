import { Router } from 'express';
import { pastRunsQuerySchema, statsQuerySchema } from '@/domain/history/stats';
import { driverIdOf } from '@/server/auth/authenticate';
import { asDriver } from '@/server/db/asDriver';
import type { Dependencies, Feature } from '@/server/feature';
import { parseInput } from '@/server/http/input';
import { readPastRuns, readStats } from './queries';

export function historyFeature({ pool }: Dependencies): Feature {
  const router = Router();
  router.get('/history/stats', async (req, res) => {
    const { days } = parseInput(statsQuerySchema, req.query);
    res.json(
      await asDriver(pool, driverIdOf(req), (db) => readStats(db, days), { snapshot: true }),
    );
  });
  router.get('/history/runs', async (req, res) => {
    const { before } = parseInput(pastRunsQuerySchema, req.query);
    res.json(
      await asDriver(pool, driverIdOf(req), (db) => readPastRuns(db, before), { snapshot: true }),
    );
  });
  return { router };
}
