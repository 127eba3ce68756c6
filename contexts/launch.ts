import { createStore } from 'zustand/vanilla';
import { openApp, type AppServices } from '@/services/appServices';
import type { Device } from '@/services/device/types';
import type { Readable } from '@/services/store';

export type Launch = Readable<AppServices | 'opening' | 'failed'>;

/** Opens the services at once, outside React: a background location task mounts no screen. */
export function launch(device: Device): Launch {
  const state = createStore<AppServices | 'opening' | 'failed'>(() => 'opening');
  openApp(device).then(
    (services) => state.setState(services, true),
    (error: unknown) => {
      console.warn('Kegaroo could not open its storage.', error);
      // Or each background fix would wait for ever, and keep the phone awake.
      device.location.deliverTo(null);
      state.setState('failed', true);
    },
  );
  return state;
}
