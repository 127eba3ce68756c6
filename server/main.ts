import { pino } from 'pino';
import { readSettings, SetupError } from './settings';
import { startServer } from './start';

const SHUTDOWN_LIMIT_MS = 30_000;

try {
  const settings = readSettings(process.env);
  const logger = pino({ level: settings.logLevel });
  const server = await startServer(settings, logger);
  const signalled = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  logger.info({ host: settings.host, port: server.port }, 'listening');

  logger.info({ signal: await signalled }, 'stopping');
  // Whatever has not committed by then rolls back, and its phone sends it again.
  setTimeout(() => {
    logger.error({ waitingOn: process.getActiveResourcesInfo() }, 'gave up on a clean stop');
    process.exit(1);
  }, SHUTDOWN_LIMIT_MS).unref();
  await server.close();
  logger.info('stopped');
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
