import type { StoreApi } from 'zustand/vanilla';

/** A service's state, which others may read and watch but not set. */
export type Readable<State> = Omit<StoreApi<State>, 'setState'>;
