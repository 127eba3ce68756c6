/** Who is signed in on this phone. Ending a sign-in keeps the queue, unless the driver says not to. */
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { profileSchema, tokensSchema, type Credentials, type Profile } from '@/domain/auth';
import type { UnsyncedItem } from '@/domain/unsynced';
import { createDriverApi } from '@/services/api/driverApi';
import { explain } from '@/services/api/errors';
import { createTokenVault } from '@/services/api/tokenVault';
import { withToken, type Send } from '@/services/api/transport';
import { createCache, type Cache } from '@/services/storage/cache';
import type { DriverCore } from './driverCore';
import { openDriverServices, PROFILE_KEY, type DriverServices } from './driverServices';
import type { Readable } from './store';

const SIGNED_IN_KEY = 'signedInDriverId';

export interface AccountState {
  driver: DriverServices | null;
  /** Why the server ended the last sign-in, if it did. */
  endedBecause: string | null;
}

export interface Account {
  state: Readable<AccountState>;
  /** Gives what went wrong, in a driver's words, or null. */
  signIn(credentials: Credentials): Promise<string | null>;
  /**
   * Deletes what the driver was shown and agreed to lose, and nothing else. If anything more is
   * unsynced by now, it does nothing and answers false.
   */
  signOut(discarding?: readonly UnsyncedItem[]): Promise<boolean>;
}

type PhoneCore = Omit<DriverCore, 'driverId' | 'api' | 'cache'>;

export async function openAccount(
  phone: PhoneCore,
  phoneCache: Cache,
  send: Send,
): Promise<Account> {
  const vault = createTokenVault(phone.device.secrets);
  const state = createStore<AccountState>(() => ({ driver: null, endedBecause: null }));
  const cacheOf = (driverId: string): Cache => createCache(phone.database, driverId);
  const turn = new Mutex();

  async function begin(profile: Profile): Promise<void> {
    const driverId = profile.id;
    const onTurnedAway = (reason: string): void =>
      void turn.runExclusive(async () => {
        if (state.getState().driver === driver) await end(driver, reason);
      });
    const api = createDriverApi({ driverId, send, vault, onTurnedAway });
    const core = { ...phone, driverId, api, cache: cacheOf(driverId) };
    const driver: DriverServices = await openDriverServices(core, profile);
    state.setState({ driver, endedBecause: null });
  }

  // Either half being gone ends the sign-in, so a locked keychain or a full disk can't keep it.
  const forget = (): Promise<unknown> =>
    Promise.allSettled([phoneCache.remove(SIGNED_IN_KEY), vault.clear()]);

  async function end(driver: DriverServices, endedBecause: string | null): Promise<void> {
    await driver.stop();
    await forget();
    state.setState({ driver: null, endedBecause });
  }

  async function revoke(driverId: string): Promise<void> {
    const tokens = await vault.read(driverId).catch(() => null);
    if (!tokens) return;
    const data = { refreshToken: tokens.refreshToken };
    // With no signal the token is only forgotten, and lapses by itself.
    send({ method: 'POST', url: '/auth/logout', data }, z.unknown()).catch(() => undefined);
  }

  const driverId = await phoneCache.read<string>(SIGNED_IN_KEY);
  const known = driverId ? await cacheOf(driverId).read<Profile>(PROFILE_KEY) : null;
  // An iPhone's keychain outlives the app, so a new install may find an old one's tokens.
  await turn.runExclusive(() => (known ? begin(known) : forget()));

  return {
    state,
    signIn: (credentials) =>
      turn
        .runExclusive(async () => {
          if (state.getState().driver) return null;
          const login = { method: 'POST', url: '/auth/login', data: credentials };
          const tokens = await send(login, tokensSchema);
          const profile = await send(withToken({ url: '/me' }, tokens.accessToken), profileSchema);
          await vault.write(profile.id, tokens);
          await cacheOf(profile.id).write(PROFILE_KEY, profile);
          await phoneCache.write(SIGNED_IN_KEY, profile.id);
          await begin(profile);
          return null;
        })
        .catch(explain),
    signOut: (discarding = []) =>
      turn.runExclusive(async () => {
        const { driver } = state.getState();
        if (!driver) return true;
        const agreed = new Set(discarding.map(({ id }) => id));
        if (driver.outbox.unsynced.getState().some(({ id }) => !agreed.has(id))) return false;
        await revoke(driver.profile.getState().id);
        await end(driver, null);
        // What a full disk won't let go of waits for this driver, as after an expired sign-in.
        await driver.outbox.discard(discarding).catch(() => undefined);
        return true;
      }),
  };
}
