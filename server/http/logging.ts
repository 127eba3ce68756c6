import type { Request, RequestHandler, Response } from 'express';
import { stdSerializers, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/**
 * Logs only what is named here. Headers and query strings carry tokens, and the other fields of
 * a database error quote whole rows.
 */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl, ip }: Request) => ({
        method,
        path: originalUrl.split('?')[0],
        ip,
      }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: (error: Error) => {
        const { type, message, stack } = stdSerializers.err(error);
        return { type, message, stack };
      },
    },
    customLogLevel: (req, res) => {
      if (res.statusCode >= 500) return 'error';
      return req.originalUrl === '/health' ? 'debug' : 'info';
    },
  });
}
