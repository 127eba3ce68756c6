import type { DriverApi } from '@/services/api/driverApi';
import type { Device } from '@/services/device/types';
import type { Cache } from '@/services/storage/cache';
import type { Database } from '@/services/storage/database';
import type { Clock } from './clock';
import type { Readable } from './store';

/** What each of a signed-in driver's services is built on. */
export interface DriverCore {
  driverId: string;
  device: Device;
  database: Database;
  /** This driver's own. */
  cache: Cache;
  api: DriverApi;
  clock: Clock;
  /** Whether the server seemed within reach when last heard of. It never forbids an attempt. */
  online: Readable<boolean>;
}
