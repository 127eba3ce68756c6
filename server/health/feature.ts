import { Router } from 'express';
import { asVisitor } from '@/server/db/asDriver';
import type { Dependencies, Feature } from '@/server/feature';
import { ApiError } from '@/server/http/apiError';

export function healthFeature({ pool }: Dependencies): Feature {
  const router = Router();

  // Every phone asks this to learn whether it has signal, so it must cost the database nothing.
  router.head('/health', (_req, res) => {
    res.sendStatus(204);
  });

  router.get('/health', async (_req, res) => {
    const { rowCount: writable } = await asVisitor(pool, (db) =>
      db.query("SELECT WHERE current_setting('transaction_read_only') = 'off'"),
    ).catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The database is not answering.', { cause });
    });
    if (!writable) throw new ApiError('unavailable', 'The database is read-only.');
    res.json({ status: 'ok' });
  });

  return { router };
}
