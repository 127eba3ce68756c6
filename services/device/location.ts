import type { MapsPlace } from '@/domain/navigation/mapsLink';
import type { Fix } from '@/domain/tracking/fix';
import type { LocationAccess } from '@/domain/tracking/status';

/** The phone keeps the app awake until this resolves. */
export type FixReceiver = (fixes: Fix[]) => Promise<void>;

export interface LocationDevice {
  /** Never shows a prompt. */
  access(): Promise<LocationAccess>;
  /** Resolves once the driver has answered. */
  askPermission(): Promise<void>;
  /** Only with the app in front. Updates then go on in the background. Repeating it is harmless. */
  startUpdates(): Promise<void>;
  /** Also ends updates that an earlier launch started. */
  stopUpdates(): Promise<void>;
  /** Takes one new reading, and rejects if it can't. */
  readFix(): Promise<Fix>;
  /** Fixes that come before the first call wait for it. With null, they are dropped. */
  deliverTo(receiver: FixReceiver | null): void;
  openInMaps(place: MapsPlace): Promise<void>;
}
