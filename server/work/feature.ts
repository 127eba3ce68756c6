import { Router } from 'express';
import { statusOf } from '@/domain/errors';
import { RECORD_ROUTES, syncRequestSchema, type Outcome } from '@/domain/work/records';
import { driverIdOf } from '@/server/auth/authenticate';
import type { Dependencies, Feature } from '@/server/feature';
import { parseInput } from '@/server/http/input';
import { settle, type Verdict } from './settle';

function outcomeOf({ id, refusal }: Verdict): Pick<Outcome, 'id' | 'syncState'> {
  return refusal ? { id, syncState: 'rejected', ...refusal } : { id, syncState: 'synced' };
}

export function workFeature({ pool }: Dependencies): Feature {
  const router = Router();

  router.post('/sync', async (req, res) => {
    const { records } = parseInput(syncRequestSchema, req.body);
    const verdicts = await settle(pool, driverIdOf(req), records);
    res.json({ outcomes: verdicts.map(outcomeOf) });
  });

  for (const [action, path] of Object.entries(RECORD_ROUTES)) {
    router.post(path, async (req, res) => {
      const record = { ...req.body, ...req.params, action };
      const [verdict] = (await settle(pool, driverIdOf(req), [record])) as [Verdict];
      if (verdict.refusal) res.status(statusOf(verdict.refusal.error)).json(verdict.refusal);
      else res.json(outcomeOf(verdict));
    });
  }

  return { router };
}
