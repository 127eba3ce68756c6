import { createStore } from 'zustand/vanilla';
import { createRetryLoop, type RetryLoop } from '@/services/outbox/retryLoop';
import type { Readable } from '@/services/store';
import { explain } from './errors';

interface DownloadLoop extends RetryLoop {
  /** Why the last step failed, or null if it didn't. */
  error: Readable<string | null>;
}

export function createDownloadLoop(step: () => Promise<boolean>): DownloadLoop {
  const error = createStore<string | null>(() => null);
  const loop = createRetryLoop(async () => {
    try {
      const again = await step();
      error.setState(null);
      return again;
    } catch (failure) {
      error.setState(explain(failure));
      throw failure;
    }
  });
  return { ...loop, error };
}
