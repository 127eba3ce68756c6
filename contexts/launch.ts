import { createStore } from 'zustand/vanilla';
import { openApp, type AppServices } from '@/services/appServices';
import type { Device } from '@/services/device/types';
import type { Readable } from '@/services/store';

export type { Device };

type LaunchState =
  | { status: 'opening' }
  | { status: 'open'; services: AppServices }
  | { status: 'failed'; retry: () => void };

/** Opens the services at once, outside React: a background location task mounts no screen. */
export function launch(device: Device): Readable<LaunchState> {
  const state = createStore<LaunchState>(() => ({ status: 'opening' }));
  function open(): void {
    state.setState({ status: 'opening' }, true);
    openApp(device).then(
      (services) => state.setState({ status: 'open', services }, true),
      (error: unknown) => {
        console.warn('Kegaroo could not open its storage.', error);
        state.setState({ status: 'failed', retry: open }, true);
      },
    );
  }
  open();
  return state;
}
