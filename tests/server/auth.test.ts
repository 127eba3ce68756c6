import { randomUUID } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { createAccessTokens } from '@/server/auth/accessTokens';
import { deactivateDriver, resetPassword } from '@/server/operator/accounts';
import { createDairy, createDriver, today } from '@/tests/support/fixtures';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer({ logLevel: 'trace' });
const { pool, rows } = server.database;
const dairy = await createDairy(pool);
afterAll(server.close);

const visitor = server.client();
const login = ({ email, password }) => visitor.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => visitor.post('/auth/refresh', { refreshToken });
const refused = (status, error) => ({ status, body: { error, message: expect.any(String) } });
const EXPIRED = refused(401, 'session_expired');

async function renewed(tokens) {
  const { status, body } = await refresh(tokens);
  expect(status).toBe(200);
  return body;
}

describe('signing in', () => {
  test('gives tokens that read the profile, however the email is typed', async () => {
    const driver = await createDriver(pool, dairy, { displayName: 'Zoë O’Brien' });
    const client = await server.signIn({ ...driver, email: ` ${driver.email.toUpperCase()} ` });
    expect((await client.get('/me')).body).toEqual({
      id: driver.id,
      dairyId: dairy.id,
      displayName: 'Zoë O’Brien',
      avatarUrl: null,
      vehicleRego: driver.vehicleRego,
      active: true,
      dairy: { id: dairy.id, name: dairy.name },
    });
    const { iat, exp } = decodeJwt(client.accessToken);
    expect(Math.round((exp - iat) / 60)).toBe(15);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const driver = await createDriver(pool, dairy);
    const wrong = await login({ ...driver, password: 'not the password' });
    expect(wrong).toMatchObject(refused(401, 'wrong_credentials'));
    expect((await login({ ...driver, email: 'nobody@dairy.example' })).body).toEqual(wrong.body);
  });

  test('accepts an accent however the keyboard composes it', async () => {
    const driver = await createDriver(pool, dairy, { password: 'caf\u00e9 au lait 42' });
    expect((await login({ ...driver, password: 'cafe\u0301 au lait 42' })).status).toBe(200);
  });

  test.each([
    ['account_not_active', () => createDriver(pool, dairy, { active: false })],
    ['no_dairy', () => createDriver(pool, null)],
  ])('tells %s only to someone who knows the password', async (error, create) => {
    const driver = await create();
    expect(await login(driver)).toMatchObject(refused(403, error));
    expect((await login({ ...driver, password: 'a guess' })).status).toBe(401);
  });

  test('stores neither the password nor the refresh token', async () => {
    const driver = await createDriver(pool, dairy);
    const { refreshToken } = await server.signIn(driver);
    const stored = await rows(
      `SELECT password_hash, token_hash = sha256(convert_to($2, 'UTF8')) AS hashed,
         round(extract(epoch FROM expires_at - now()) / 86400)::int AS days
       FROM logins JOIN refresh_tokens ON login_id = id WHERE email = $1`,
      [driver.email, refreshToken],
    );
    expect(stored).toEqual([
      { password_hash: expect.stringMatching(/^\$argon2id\$/), hashed: true, days: 30 },
    ]);
  });
});

describe('an access token', () => {
  test('is refused when missing, expired, unsigned, signed elsewhere or for nobody', async () => {
    const driver = await createDriver(pool, dairy);
    const { accessToken, refreshToken } = await server.signIn(driver);
    for (const token of [
      undefined,
      refreshToken,
      await server.mintToken(driver.id, -1),
      new UnsecuredJWT(decodeJwt(accessToken)).encode(),
      await createAccessTokens('the secret of some other server!').issue(driver.id),
      await server.mintToken(randomUUID()),
    ]) {
      expect(await server.client(token).get('/me')).toMatchObject(EXPIRED);
    }
  });

  test.each([
    ['account_not_active', (driver) => deactivateDriver(pool, driver.email)],
    ['no_dairy', (driver) => rows('UPDATE drivers SET dairy_id = NULL WHERE id = $1', [driver.id])],
  ])('meets %s on the very next request, until the dairy puts it right', async (error, block) => {
    const driver = await createDriver(pool, dairy);
    const client = await server.signIn(driver);
    await block(driver);
    expect(await client.get('/me')).toMatchObject(refused(403, error));
    expect(await client.get(`/runs?date=${today()}`)).toMatchObject(refused(403, error));
    expect(await client.post('/sync', { records: [] })).toMatchObject(refused(403, error));
    expect(await refresh(client)).toMatchObject(refused(403, error));

    await rows('UPDATE drivers SET active = true, dairy_id = $2 WHERE id = $1', [
      driver.id,
      dairy.id,
    ]);
    expect((await client.get('/me')).status).toBe(200);
  });
});

describe('a refresh token', () => {
  test('outlives a lost answer, and ends with its other successors once one is used', async () => {
    const first = await server.signIn(await createDriver(pool, dairy));
    const lost = await renewed(first);
    const second = await renewed(first);
    expect((await server.client(second.accessToken).get('/me')).status).toBe(200);

    const third = await renewed(second);
    expect(await refresh(first)).toMatchObject(EXPIRED);
    expect(await refresh(lost)).toMatchObject(EXPIRED);
    await renewed(third);
  });

  test('lets only one of two successors through when they are used at once', async () => {
    const first = await server.signIn(await createDriver(pool, dairy));
    const rivals = [await renewed(first), await renewed(first)];
    const answers = await Promise.all(rivals.map(refresh));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('works on another instance, and not once it has expired', async () => {
    const { refreshToken } = await server.signIn(await createDriver(pool, dairy));
    const other = await server.startSecond();
    const { body } = await other.client().post('/auth/refresh', { refreshToken });
    expect((await server.client(body.accessToken).get('/me')).status).toBe(200);

    await rows('UPDATE refresh_tokens SET expires_at = now()');
    expect(await refresh(body)).toMatchObject(EXPIRED);
  });

  test('ends at sign-out with its successors, and leaves another phone signed in', async () => {
    const driver = await createDriver(pool, dairy);
    const [phone, otherPhone] = [await server.signIn(driver), await server.signIn(driver)];
    const successor = await renewed(phone);
    const signOut = () => visitor.post('/auth/logout', { refreshToken: phone.refreshToken });
    expect((await signOut()).status).toBe(204);
    expect((await signOut()).status).toBe(204);
    expect(await refresh(phone)).toMatchObject(EXPIRED);
    expect(await refresh(successor)).toMatchObject(EXPIRED);
    await renewed(otherPhone);
  });

  test('ends on every phone when the password is reset', async () => {
    const driver = await createDriver(pool, dairy);
    const phones = [await server.signIn(driver), await server.signIn(driver)];
    await resetPassword(pool, driver.email, 'a brand new password');
    for (const phone of phones) expect(await refresh(phone)).toMatchObject(EXPIRED);
    expect((await login(driver)).status).toBe(401);
    expect((await login({ ...driver, password: 'a brand new password' })).status).toBe(200);
  });
});

test('neither the log nor an error holds a password or a token', async () => {
  const driver = await createDriver(pool, dairy);
  const client = await server.signIn(driver);
  await refresh(client);
  await client.get(`/ws?token=${client.accessToken}`, { cookie: `a=${client.refreshToken}` });
  const broken = await visitor.post('/auth/login', `{"password": ${driver.password}}`, {
    'content-type': 'application/json',
  });

  await expect.poll(() => server.logs.join('')).toContain('"statusCode":400');
  const said = server.logs.join('') + JSON.stringify(broken.body);
  expect(said).toContain('"path":"/ws"');
  for (const secret of [driver.password.slice(0, 8), client.accessToken, client.refreshToken]) {
    expect(said).not.toContain(secret);
  }
});
