const FIRST_DELAY_MS = 1_000;
// Short enough that work goes up within half a minute of signal that nothing reported.
const LONGEST_DELAY_MS = 15_000;

/** Jittered, so that a fleet does not return to a restarted server all at once. */
export function backoffDelay(failures: number): number {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1));
  return ceiling * (0.5 + Math.random() / 2);
}

/** Each promise resolves once the loop rests, be it done or waiting to retry. None rejects. */
export interface RetryLoop {
  /** There is new work. It waits its turn if the loop is backing off. */
  nudge(): Promise<void>;
  /** Forgets the backoff and tries at once. */
  retryNow(): Promise<void>;
  /** No further step begins. One that is under way runs to its end. */
  stop(): void;
}

/** Runs `step`, one at a time, while it answers true. A throw is retried, without end. */
export function createRetryLoop(step: () => Promise<boolean>): RetryLoop {
  let running: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let wanted = false;
  let urged = false;
  let stopped = false;

  async function drain(): Promise<void> {
    while (wanted && !stopped) {
      wanted = urged = false;
      try {
        if (await step()) wanted = true;
        failures = 0;
      } catch {
        // This attempt began before the news that the link is back, so its failure says nothing.
        if (urged || stopped) continue;
        timer = setTimeout(wake, backoffDelay(++failures));
        break;
      }
    }
    running = null;
  }

  function wake(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    wanted = true;
    return (running ??= Promise.resolve().then(drain));
  }

  return {
    nudge: async () => (timer === undefined ? wake() : undefined),
    retryNow() {
      failures = 0;
      urged = true;
      return wake();
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
