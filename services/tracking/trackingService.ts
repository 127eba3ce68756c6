/** Tracks for as long as a run is active. It watches the day by itself, and needs no screen. */
import type { Fix } from '@/domain/tracking/fix';
import { PING_INTERVAL_MS } from '@/domain/tracking/pings';
import { isTracking, type TrackingStatus } from '@/domain/tracking/status';
import type { RunView } from '@/domain/work/view';
import type { DriverCore } from '@/services/driverCore';
import type { Lane } from '@/services/outbox/lanes';
import type { Readable } from '@/services/store';
import type { WorkService } from '@/services/work/workService';
import { createLocationSwitch } from './locationSwitch';
import { openPingLane } from './pingLane';
import { openTrail, type Trail } from './trail';

// Just after a ping falls due, so that it acts only when the phone's own updates have not.
const BACKSTOP_MS = PING_INTERVAL_MS + 1_000;

export interface TrackingService extends Lane, Pick<Trail, 'position' | 'lastPosition'> {
  status: Readable<TrackingStatus>;
  /** Shows the phone's prompt, and tracks if the driver agrees. */
  askPermission(): Promise<void>;
}

// For no fix in a basement, or no room on the disk. The next fix or the backstop tries again.
const leaveForNextTime = (): void => undefined;

export async function openTracking(core: DriverCore, work: WorkService): Promise<TrackingService> {
  const { location, activity } = core.device;
  let stopped = false;
  let backstop: ReturnType<typeof setTimeout> | undefined;
  const activeRun = (): RunView | null => (stopped ? null : work.view.getState().activeRun);

  const pings = await openPingLane(core, work);
  const trail = await openTrail(core, { activeRun, submit: work.submit, addPing: pings.add });
  const updates = createLocationSwitch(core.device, () => activeRun() !== null);

  async function receive(fixes: Fix[]): Promise<void> {
    // Fixes that were not expected mean updates left running, or location turned back on.
    if (!activeRun() || !isTracking(updates.status.getState())) await updates.align();
    const { pinged, arrived } = await trail.take(fixes);
    if (pinged) restartBackstop();
    // A retry timer may never fire in the background, so each ping is also the next attempt.
    await Promise.all([pinged && pings.retryNow(), arrived && work.retryNow()]);
  }

  /** Looks at the permission afresh, and takes a reading rather than wait for an update. */
  async function check(): Promise<TrackingStatus> {
    // By now the phone's updates may belong to the next driver.
    if (stopped) return 'idle';
    if (backstop === undefined) restartBackstop();
    const status = await updates.align();
    if (isTracking(status)) {
      location
        .readFix()
        .then((fix) => (stopped ? undefined : receive([fix])))
        .catch(leaveForNextTime);
    }
    return status;
  }

  // A parked iPhone may send no updates, and nothing tells an app that location was switched off.
  function restartBackstop(): void {
    clearTimeout(backstop);
    backstop = undefined;
    if (!activeRun()) return;
    backstop = setTimeout(() => {
      backstop = undefined;
      void check();
    }, BACKSTOP_MS);
  }

  async function askPermission(): Promise<void> {
    await location.askPermission().catch(leaveForNextTime);
    await check();
  }

  async function changeRun(startedHere: boolean): Promise<void> {
    trail.reset().catch(leaveForNextTime);
    restartBackstop();
    const status = await check();
    if (startedHere && status === 'askable' && activity.isInForeground()) await askPermission();
  }

  const unsubscribe = work.view.subscribe(({ activeRun: run }, before) => {
    // A run that is already active when it is first downloaded gets the banner, not a prompt.
    if (run?.id !== before.activeRun?.id) void changeRun(run !== null && before.runs.has(run.id));
  });
  location.deliverTo((fixes) => receive(fixes).catch(leaveForNextTime));

  return {
    status: updates.status,
    position: trail.position,
    lastPosition: trail.lastPosition,
    askPermission,
    unsynced: pings.unsynced,
    dismiss: pings.dismiss,
    discard: pings.discard,
    async retryNow() {
      await Promise.all([check(), pings.retryNow()]);
    },
    async stop() {
      stopped = true;
      unsubscribe();
      clearTimeout(backstop);
      location.deliverTo(null);
      await Promise.all([pings.stop(), trail.close(), updates.align()]);
    },
  };
}
