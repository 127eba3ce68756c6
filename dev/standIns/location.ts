/** The phone's location in a browser: the pretend van's if there is one, or else the browser's. */
import type { Fix } from '@/domain/tracking/fix';
import { createFixInbox } from '@/services/device/fixInbox';
import type { LocationDevice } from '@/services/device/location';
import { showNote } from './note';
import { locationAllowed, vanPosition } from './van';

const REPEAT_MS = 5_000;
const ACCESS = { granted: 'precise', prompt: 'askable', denied: 'refused' } as const;

const inbox = createFixInbox();
let browserPosition: GeolocationCoordinates | null = null;
let endUpdates: (() => void) | null = null;

function currentFix(): Fix | null {
  if (!locationAllowed.getState()) return null;
  const van = vanPosition.getState();
  if (van) return { ...van, accuracy: 5, takenAt: Date.now() };
  if (!browserPosition) return null;
  const { latitude: lat, longitude: lng, accuracy, speed, heading } = browserPosition;
  return { lat, lng, accuracy, speed, heading, takenAt: Date.now() };
}

function report(): void {
  const fix = currentFix();
  if (fix) void inbox.deliver([fix]);
}

function watchBrowser(): number {
  return navigator.geolocation.watchPosition(
    ({ coords }) => {
      browserPosition = coords;
      report();
    },
    () => (browserPosition = null),
    { enableHighAccuracy: true },
  );
}

function beginUpdates(): () => void {
  const watch = vanPosition.getState() ? null : watchBrowser();
  const leaveVan = vanPosition.subscribe(report);
  // A browser reports only a move. A phone also reports standing still.
  const timer = setInterval(report, REPEAT_MS);
  return () => {
    if (watch !== null) navigator.geolocation.clearWatch(watch);
    browserPosition = null;
    leaveVan();
    clearInterval(timer);
  };
}

export const locationDevice: LocationDevice = {
  async access() {
    if (vanPosition.getState()) return locationAllowed.getState() ? 'precise' : 'refused';
    return ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];
  },
  async askPermission() {
    await new Promise((answered) => navigator.geolocation.getCurrentPosition(answered, answered));
  },
  async startUpdates() {
    endUpdates?.();
    endUpdates = beginUpdates();
  },
  async stopUpdates() {
    endUpdates?.();
    endUpdates = null;
  },
  readFix: async () => currentFix() ?? Promise.reject(new Error('The browser has no position.')),
  deliverTo: inbox.deliverTo,
  openInMaps: async ({ address }) => showNote(`On a phone, this opens ${address} in its maps app.`),
};
