import { createStore, type StoreApi } from 'zustand/vanilla';

/** A service's state, which others may read and watch but not set. */
export type Readable<State> = Omit<StoreApi<State>, 'setState'>;

/** State that is worked out afresh whenever one of its sources changes. */
export function derive<State>(sources: Readable<unknown>[], compute: () => State): Readable<State> {
  const store = createStore(compute);
  for (const source of sources) source.subscribe(() => store.setState(compute(), true));
  return store;
}
