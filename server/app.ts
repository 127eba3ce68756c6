import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { authenticate } from './auth/authenticate';
import { profileFeature, sessionsFeature } from './auth/feature';
import type { Dependencies, Feature } from './feature';
import { healthFeature } from './health/feature';
import { historyFeature } from './history/feature';
import { answerError, notFound } from './http/errors';
import { jsonBody } from './http/input';
import { logRequests } from './http/logging';
import { messagesFeature } from './messages/feature';
import { navigationFeature } from './navigation/feature';
import { photosFeature } from './photos/feature';
import { runsFeature } from './runs/feature';
import { trackingFeature } from './tracking/feature';
import { workFeature } from './work/feature';

const SIGNED_IN_FEATURES: ((dependencies: Dependencies) => Feature | Promise<Feature>)[] = [
  workFeature,
  runsFeature,
  profileFeature,
  trackingFeature,
  navigationFeature,
  photosFeature,
  messagesFeature,
  historyFeature,
];

export interface App {
  handler: Express;
  close: () => Promise<void>;
}

export async function createApp(dependencies: Dependencies): Promise<App> {
  const { settings, logger, tokens } = dependencies;
  const features: Feature[] = [];
  const close = async (): Promise<void> => {
    await Promise.all(features.map((feature) => feature.close?.()));
  };
  try {
    for (const start of SIGNED_IN_FEATURES) features.push(await start(dependencies));
  } catch (error) {
    await close();
    throw error;
  }

  const handler = express();
  handler.set('trust proxy', settings.trustProxy);
  handler.set('etag', false);
  handler.use(
    logRequests(logger),
    helmet(),
    // A browser hides a resumable upload's headers unless they are exposed.
    cors({ origin: settings.corsOrigins, exposedHeaders: '*', maxAge: 7200 }),
    // Less than this leaves in TCP's first flight anyway.
    compression({ threshold: '4kb' }),
    (_req, res, next) => {
      res.set('Cache-Control', 'no-store');
      next();
    },
  );
  handler.use(healthFeature(dependencies).router, sessionsFeature(dependencies).router);
  handler.use(authenticate(tokens), jsonBody(), ...features.map(({ router }) => router));
  handler.use(notFound, answerError);
  return { handler, close };
}
