/** What becomes of each fix on an active run: the driver's position, a ping, an arrival. */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { stopReached } from '@/domain/tracking/arrival';
import { FIX_LIFETIME_MS, isCurrent, usableFixes, type Fix } from '@/domain/tracking/fix';
import { isPingDue } from '@/domain/tracking/pings';
import type { RunView, StopView } from '@/domain/work/view';
import type { DriverCore } from '@/services/driverCore';
import type { Readable } from '@/services/store';
import type { WorkService } from '@/services/work/workService';
import type { PingLane } from './pingLane';

// Kept on disk, because Android may launch the app afresh for every fix.
const LAST_PING_KEY = 'lastPing';

export interface Trail {
  /** Becomes null when the last fix grows old. */
  position: Readable<Fix | null>;
  /** Where the driver is now, or null if that isn't known. */
  lastPosition(): Fix | null;
  /** Resolves once all is on disk, and says what there is to send. */
  take(readings: Fix[]): Promise<{ pinged: boolean; arrived: boolean }>;
  /** Forgets where the driver was, so that the next fix is a ping. */
  reset(): Promise<void>;
  close(): Promise<void>;
}

interface TrailParts {
  activeRun(): RunView | null;
  submit: WorkService['submit'];
  addPing: PingLane['add'];
}

export async function openTrail(
  { cache, clock, device }: DriverCore,
  { activeRun, submit, addPing }: TrailParts,
): Promise<Trail> {
  const position = createStore<Fix | null>(() => null);
  const turn = new Mutex();
  let lastPing = await cache.read<Fix>(LAST_PING_KEY);
  let expiry: ReturnType<typeof setTimeout> | undefined;

  // The timer that clears the position stands still while the phone sleeps, so this reads the clock.
  function lastPosition(): Fix | null {
    const fix = position.getState();
    return fix && isCurrent(fix, device.now()) ? fix : null;
  }

  function moveTo(fix: Fix | null): void {
    clearTimeout(expiry);
    if (fix) expiry = setTimeout(() => moveTo(null), fix.takenAt + FIX_LIFETIME_MS - device.now());
    position.setState(fix, true);
  }

  async function pingIfDue(fix: Fix, clockOffset: number): Promise<boolean> {
    const run = activeRun();
    if (!run || !isPingDue(lastPing, fix, device.now())) return false;
    const { lat, lng, speed, heading, takenAt } = fix;
    const at = new Date(takenAt + clockOffset).toISOString();
    await addPing({ runId: run.id, lat, lng, speed, heading, at });
    lastPing = fix;
    await cache.write(LAST_PING_KEY, fix);
    return true;
  }

  async function arriveIfThere(fix: Fix): Promise<boolean> {
    const stop = stopReached(activeRun()?.stops.filter(mayArrive) ?? [], fix);
    if (!stop) return false;
    return (await submit({ action: 'arrive', stopId: stop.id, automatic: true })) === null;
  }

  return {
    position,
    lastPosition,
    take: (readings) =>
      turn.runExclusive(async () => {
        const clockOffset = clock.now().getTime() - device.now();
        const fixes = activeRun() ? usableFixes(readings, device.now(), clockOffset) : [];
        // Fixes that come late still belong on the trail, but don't say where the driver is.
        const known = lastPosition()?.takenAt ?? 0;
        const here = fixes.findLast((fix) => fix.takenAt >= known && isCurrent(fix, device.now()));
        if (here) moveTo(here);

        let pinged = false;
        for (const fix of fixes) pinged = (await pingIfDue(fix, clockOffset)) || pinged;
        return { pinged, arrived: here !== undefined && (await arriveIfThere(here)) };
      }),
    reset: () =>
      turn.runExclusive(() => {
        moveTo(null);
        lastPing = null;
        return cache.remove(LAST_PING_KEY);
      }),
    close: () => turn.runExclusive(() => moveTo(null)),
  };
}

// A rejected arrival leaves its stop pending, where every later fix would make another.
function mayArrive({ status, unsettled }: StopView): boolean {
  return status !== 'pending' || !unsettled.some(({ action }) => action === 'arrive');
}
