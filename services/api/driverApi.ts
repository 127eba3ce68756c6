import { tokensSchema, type Tokens } from '@/domain/auth';
import { refusal } from '@/domain/errors';
import { ApiError, NoAnswerError } from './errors';
import type { TokenVault } from './tokenVault';
import { withToken, type Send } from './transport';

/** The server, as one signed-in driver. Failures are an `ApiError` or a `NoAnswerError`. */
export interface DriverApi {
  send: Send;
  /**
   * For traffic that is not a plain request. If `attempt` throws a 401 `ApiError`, it runs once
   * more with a fresh token. A 403 ends the sign-in.
   */
  authorised<Result>(attempt: (accessToken: string) => Promise<Result>): Promise<Result>;
  /** Cuts short what is under way. A late answer could write over what the next sign-in has saved. */
  close(): void;
}

interface DriverApiParts {
  driverId: string;
  send: Send;
  vault: TokenVault;
  onTurnedAway(reason: string): void;
}

function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function createDriverApi({
  driverId,
  send,
  vault,
  onTurnedAway,
}: DriverApiParts): DriverApi {
  let held: Tokens | null = null;
  let renewal: Promise<Tokens> | null = null;
  const closing = new AbortController();
  const { signal } = closing;

  function assertOpen(): void {
    if (signal.aborted) throw new NoAnswerError();
  }

  function turnAway(error: ApiError): never {
    if (!signal.aborted) onTurnedAway(error.message);
    throw error;
  }

  // A locked keychain throws, which only fails this attempt. An empty one means signing in again.
  async function currentTokens(): Promise<Tokens> {
    const stored = held ?? (await vault.read(driverId));
    held ??= stored;
    assertOpen();
    return held ?? turnAway(new ApiError(401, refusal('session_expired')));
  }

  async function renew({ refreshToken }: Tokens): Promise<Tokens> {
    try {
      const request = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
      const tokens = await send(request, tokensSchema);
      assertOpen();
      // Using the new refresh token revokes the stored one, so it is taken up only once it is stored.
      return (held = await vault.write(driverId, tokens).then(
        () => tokens,
        () => ({ ...tokens, refreshToken }),
      ));
    } catch (error) {
      if (hasStatus(error, 401)) turnAway(error);
      throw error;
    } finally {
      renewal = null;
    }
  }

  const authorised: DriverApi['authorised'] = async (attempt) => {
    const tokens = await currentTokens();
    try {
      return await attempt(tokens.accessToken).catch(async (error: unknown) => {
        if (!hasStatus(error, 401)) throw error;
        assertOpen();
        if (held === tokens) await (renewal ??= renew(tokens));
        return attempt((await currentTokens()).accessToken);
      });
    } catch (error) {
      if (hasStatus(error, 403)) turnAway(error);
      throw error;
    } finally {
      assertOpen();
    }
  };

  return {
    authorised,
    send: (request, answer) =>
      authorised((token) => send(withToken({ signal, ...request }, token), answer)),
    close: () => closing.abort(),
  };
}
