import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRetryLoop } from '@/services/outbox/retryLoop';
import type { Cache } from './cache';

interface SavedStore<State> extends StoreApi<State> {
  /** Saves the last change, and none after it. */
  close(): Promise<void>;
}

/**
 * A store that is copied to the cache just behind its changes, a burst of them in one write. What
 * must be on disk before it shows belongs in the outbox instead.
 */
export async function openSavedStore<State>(
  cache: Cache,
  key: string,
  initial: State,
): Promise<SavedStore<State>> {
  let saved: State = (await cache.read<State>(key)) ?? initial;
  const store = createStore<State>(() => saved);
  const saves = createRetryLoop(async () => {
    const latest = store.getState();
    if (latest !== saved) await cache.write(key, latest);
    saved = latest;
    return false;
  });
  store.subscribe(() => void saves.nudge());
  return { ...store, close: () => saves.retryNow().then(saves.stop) };
}
