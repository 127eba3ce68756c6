import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '@/services/device/types';
import type { Readable } from '@/services/store';

const ignoreChanges = (): Unsubscribe => () => {};

/**
 * Reads a service's state, and follows it only while this screen is in front, so that a scan does
 * not redraw the screens beneath the Scanner. `pick` must not build a new object or array.
 */
export function useLive<State>(store: Readable<State>): State;
export function useLive<State, Part>(store: Readable<State>, pick: (state: State) => Part): Part;
export function useLive<State>(store: Readable<State>, pick?: (state: State) => unknown): unknown {
  const focused = useIsFocused();
  return useSyncExternalStore(focused ? store.subscribe : ignoreChanges, () =>
    pick ? pick(store.getState()) : store.getState(),
  );
}
