import type { IncomingMessage } from 'node:http';
import type { RequestHandler } from 'express';
import { ApiError } from '@/server/http/apiError';
import type { AccessTokens } from './accessTokens';

const driverIds = new WeakMap<IncomingMessage, string>();

export function authenticate(tokens: AccessTokens): RequestHandler {
  return async (req, _res, next) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '') ?? [];
    driverIds.set(req, (await tokens.verify(token)).driverId);
    next();
  };
}

/** Whose token the request carries. Whether they may still use the app is for `asDriver`. */
export function driverIdOf(req: IncomingMessage): string {
  const driverId = driverIds.get(req);
  if (!driverId) throw new ApiError('session_expired');
  return driverId;
}
