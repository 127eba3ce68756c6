import { createHash, randomBytes } from 'node:crypto';
import dayjs from 'dayjs';
import type { Credentials, Tokens } from '@/domain/auth';
import { asVisitor } from '@/server/db/asDriver';
import { statement } from '@/server/db/statement';
import type { Dependencies } from '@/server/feature';
import { ApiError } from '@/server/http/apiError';
import { admit, type Account } from './admit';
import { passwordMatches } from './passwords';

const REFRESH_TOKEN_DAYS = 30;
const ACCOUNT = 'driver_id AS id, dairy_id AS "dairyId", active';

const findLogin = statement<Account & { loginId: string; passwordHash: string }>(
  `SELECT ${ACCOUNT}, login_id AS "loginId", password_hash AS "passwordHash" FROM find_login($1)`,
);
const startSession = statement<{ id: string | null }>('SELECT start_session($1, $2, $3, $4) AS id');
const renewSession = statement<Account>(`SELECT ${ACCOUNT} FROM renew_session($1, $2, $3)`);
const endSession = statement('SELECT end_session($1)');

const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();

function newRefreshToken(): { token: string; hash: Buffer; expiry: Date } {
  const token = randomBytes(32).toString('base64url');
  return { token, hash: hashOf(token), expiry: dayjs().add(REFRESH_TOKEN_DAYS, 'day').toDate() };
}

export async function signIn(
  { pool, tokens }: Dependencies,
  { email, password }: Credentials,
): Promise<Tokens> {
  // No connection is held during the slow check of the password.
  const [login] = await asVisitor(pool, (db) => findLogin(db, email));
  const matches = await passwordMatches(password, login?.passwordHash);
  if (!login || !matches) throw new ApiError('wrong_credentials');
  const driver = admit(login);

  const { token, hash, expiry } = newRefreshToken();
  const [session] = await asVisitor(pool, (db) =>
    startSession(db, login.loginId, login.passwordHash, hash, expiry),
  );
  if (!session?.id) throw new ApiError('wrong_credentials');
  return { accessToken: await tokens.issue(driver.id), refreshToken: token };
}

export async function renew({ pool, tokens }: Dependencies, refreshToken: string): Promise<Tokens> {
  const { token, hash, expiry } = newRefreshToken();
  const driver = await asVisitor(pool, async (db) => {
    const [account] = await renewSession(db, hashOf(refreshToken), hash, expiry);
    return admit(account);
  });
  return { accessToken: await tokens.issue(driver.id), refreshToken: token };
}

export async function signOut({ pool }: Dependencies, refreshToken: string): Promise<void> {
  await asVisitor(pool, (db) => endSession(db, hashOf(refreshToken)));
}
