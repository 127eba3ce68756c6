/** What the panel asks of the dairy's side. None of it is part of the server that ships. */
import express, { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { z } from 'zod';
import { avatarUrl } from '@/dev/demo/avatars/gallery';
import { DRIVERS } from '@/dev/demo/cast';
import logins from '@/dev/logins.json' with { type: 'json' };
import type { Login } from '@/dev/panel/deskTypes';
import { messageBodyField } from '@/domain/chat/messages';
import { idField, latitudeField, longitudeField } from '@/domain/fields';
import { decodeLine } from '@/domain/navigation/route';
import { ApiError } from '@/server/http/apiError';
import { parseInput } from '@/server/http/input';
import { findDrive } from '@/server/navigation/valhalla';
import { OperatorError } from '@/server/operator/errors';
import { replyToDriver } from '@/server/operator/messages';
import type { Settings } from '@/server/settings';
import type { Backend } from './backend';
import { findAccount, readDairySide } from './dairySide';

const placeField = z.object({ lat: latitudeField, lng: longitudeField });
const timeZoneField = z.string().refine((timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}, 'This is not a time zone.');

// A browser sets this header itself, and no page's script can change it.
const fromOwnPageOnly: RequestHandler = (req, res, next) => {
  if (req.get('Sec-Fetch-Site') === 'same-origin') next();
  else res.status(403).json({ message: 'Only the demo’s own page may ask this.' });
};

const answerError: ErrorRequestHandler = (error: Error, _req, res, _next) => {
  const refused = [OperatorError, ApiError, SyntaxError].some((kind) => error instanceof kind);
  if (!refused) console.error(error);
  res.status(refused ? 422 : 500).json({ message: error.message });
};

export function deskRouter(backend: Backend, { photoDir, valhallaUrl }: Settings): Router {
  const router = Router().use(fromOwnPageOnly, express.json());

  router.post('/day', async (req, res) => {
    const { timeZone } = parseInput(z.object({ timeZone: timeZoneField }), req.body);
    await backend.openDay(timeZone);
    res.json({});
  });

  router.get('/logins', (_req, res) => {
    res.json(
      logins.map((login): Login => {
        const { name } = DRIVERS.find(({ email }) => email === login.email)!;
        return { ...login, name, avatarUrl: avatarUrl('', name) };
      }),
    );
  });

  router.get('/dairy', async (req, res) => {
    const query = parseInput(z.object({ driverId: idField, date: z.iso.date() }), req.query);
    res.json(await backend.withDatabase((pool) => readDairySide(pool, query.driverId, query.date)));
  });

  router.post('/reply', async (req, res) => {
    const reply = parseInput(z.object({ driverId: idField, body: messageBodyField }), req.body);
    await backend.withDatabase(async (pool) => {
      const { driver } = await findAccount(pool, reply.driverId);
      await replyToDriver(pool, driver.email, reply.body);
    });
    res.json({});
  });

  router.post('/streets', async (req, res) => {
    const { from, to } = parseInput(z.object({ from: placeField, to: placeField }), req.body);
    const drive = valhallaUrl && (await findDrive(valhallaUrl, from, to));
    res.json(drive ? decodeLine(drive.polyline) : []);
  });

  router.post('/reset', async (_req, res) => {
    await backend.reset();
    // The phone's database, photos and sign-in are all this origin's storage.
    res.set('Clear-Site-Data', '"storage"').json({});
  });

  return router.use('/photos', express.static(photoDir)).use(answerError);
}
