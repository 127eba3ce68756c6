import { Router } from 'express';
import { credentialsSchema, refreshRequestSchema, type Profile, type Tokens } from '@/domain/auth';
import { asDriver } from '@/server/db/asDriver';
import { statement } from '@/server/db/statement';
import type { Dependencies, Feature } from '@/server/feature';
import { jsonBody, parseInput } from '@/server/http/input';
import { driverIdOf } from './authenticate';
import { renew, signIn, signOut } from './sessions';
import { limitSignIns } from './signInLimits';

const AUTH_BYTES_MAX = 8 * 1024;

const readProfile = statement<Profile>(`
  SELECT d.id, d.dairy_id AS "dairyId", d.display_name AS "displayName",
    d.avatar_url AS "avatarUrl", d.vehicle_rego AS "vehicleRego", d.active,
    json_build_object('id', dairies.id, 'name', dairies.name) AS dairy
  FROM drivers d JOIN dairies ON dairies.id = d.dairy_id`);

export function sessionsFeature(dependencies: Dependencies): Feature {
  const router = Router();
  const withinLimits = limitSignIns();
  router.use('/auth', jsonBody(AUTH_BYTES_MAX));

  router.post('/auth/login', async (req, res) => {
    const credentials = parseInput(credentialsSchema, req.body);
    const attempt = (): Promise<Tokens> => signIn(dependencies, credentials);
    res.json(await withinLimits(req.ip ?? '', credentials.email, attempt));
  });

  router.post('/auth/refresh', async (req, res) => {
    res.json(await renew(dependencies, parseInput(refreshRequestSchema, req.body).refreshToken));
  });

  router.post('/auth/logout', async (req, res) => {
    await signOut(dependencies, parseInput(refreshRequestSchema, req.body).refreshToken);
    res.sendStatus(204);
  });

  return { router };
}

export function profileFeature({ pool }: Dependencies): Feature {
  const router = Router();
  router.get('/me', async (req, res) => {
    const [profile] = await asDriver(pool, driverIdOf(req), (db) => readProfile(db), {
      snapshot: true,
    });
    res.json(profile);
  });
  return { router };
}
