import { createStore, type StoreApi } from 'zustand/vanilla';

/** What is happening to one photo just now. None of it outlives a launch. */
export type Attempt = { id: string; progress?: number; problem?: string } | null;

export type Activity = StoreApi<{ compressing: Attempt; sending: Attempt }>;

export function createActivity(): Activity {
  return createStore<ReturnType<Activity['getState']>>(() => ({
    compressing: null,
    sending: null,
  }));
}
