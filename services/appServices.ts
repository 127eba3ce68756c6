import { createStore } from 'zustand/vanilla';
import { createTransport } from '@/services/api/transport';
import type { Device } from '@/services/device/types';
import { createCache } from '@/services/storage/cache';
import { prepareDatabase } from '@/services/storage/database';
import { endTracking } from '@/services/tracking/locationSwitch';
import { openAccount, type Account } from './account';
import { openClock, type Clock } from './clock';
import type { Readable } from './store';

export interface AppServices {
  device: Device;
  clock: Clock;
  /** Whether the server seemed within reach when last heard of. */
  online: Readable<boolean>;
  account: Account;
}

/** Needs no network and no screen: a background location task starts the app this way too. */
export async function openApp(device: Device): Promise<AppServices> {
  const database = await prepareDatabase(await device.openDatabase());
  const phoneCache = createCache(database, 'phone');
  const clock = await openClock(device.now, phoneCache);

  const online = createStore(() => true);
  const setOnline = (reached: boolean): void => online.setState(reached);
  device.network.watch(setOnline);
  const send = createTransport(device.apiUrl, setOnline);

  const account = await openAccount({ device, database, clock, online }, phoneCache, send);
  // The system keeps a location task through a kill, so one can outlive its sign-in.
  if (!account.state.getState().driver) await endTracking(device.location);
  return { device, clock, online, account };
}
