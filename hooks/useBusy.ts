import { useRef, useState } from 'react';

/** Runs one action at a time, so that a double tap does not do a thing twice. */
export function useBusy(): [busy: boolean, run: (action: () => Promise<unknown>) => void] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  function run(action: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void action().finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return [busy, run];
}
