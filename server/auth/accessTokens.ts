import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '@/server/http/apiError';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const AUDIENCE = 'kegaroo-driver';

export interface Bearer {
  driverId: string;
  expiresAt: Date;
}

export interface AccessTokens {
  issue: (driverId: string, lifetimeSeconds?: number) => Promise<string>;
  /** Throws `session_expired` for any token that is not good now. */
  verify: (token: string) => Promise<Bearer>;
}

export function createAccessTokens(secret: string): AccessTokens {
  const key = crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    async issue(driverId, lifetimeSeconds = ACCESS_TOKEN_SECONDS) {
      return new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(driverId)
        .setAudience(AUDIENCE)
        .setIssuedAt()
        .setExpirationTime(new Date(Date.now() + lifetimeSeconds * 1000))
        .sign(await key);
    },

    async verify(token) {
      try {
        const { payload } = await jwtVerify<{ sub: string; exp: number }>(token, await key, {
          algorithms: ['HS256'],
          audience: AUDIENCE,
          requiredClaims: ['sub', 'exp'],
        });
        return { driverId: payload.sub, expiresAt: new Date(payload.exp * 1000) };
      } catch (error) {
        throw error instanceof errors.JOSEError ? new ApiError('session_expired') : error;
      }
    },
  };
}
