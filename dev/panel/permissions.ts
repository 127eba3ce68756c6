/** The phone's Settings app: what Kegaroo is allowed to use. */
import { getDistance } from 'geolib';
import type { CanvasCamera } from '@/dev/camera/canvasCamera';
import { locationAllowed, parkVan } from '@/dev/standIns/van';
import type { Coordinates } from '@/domain/model';
import type { Hand } from './hand';

// A computer's position wanders, which should not call the van back from a drive.
const WANDER_METRES = 25;

/** The app looks at its permissions again when it returns to the front. */
function returnFromSettings(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function allowCamera(hand: Hand, cameraAllowed: boolean): void {
  if (cameraAllowed === hand.state.getState().cameraAllowed) return;
  hand.setCamera({ cameraAllowed });
  returnFromSettings();
}

export function allowLocation(allowed: boolean): void {
  if (allowed === locationAllowed.getState()) return;
  locationAllowed.setState(allowed);
  returnFromSettings();
}

/** The panel never asks the browser for anything, but goes by whatever the browser has been told. */
export function followBrowser(hand: Hand, camera: CanvasCamera): void {
  if (camera.wasScripted) hand.setCamera({ webcam: true });
  else void follow(camera.browserPermission(), (state) => allowCamera(hand, state !== 'denied'));

  let watch = 0;
  void follow(navigator.permissions.query({ name: 'geolocation' }), (state) => {
    allowLocation(state !== 'denied');
    navigator.geolocation.clearWatch(watch);
    if (state === 'granted') watch = keepVanAtBrowser();
  });
}

async function follow(
  query: Promise<PermissionStatus>,
  onState: (state: PermissionState) => void,
): Promise<void> {
  const permission = await query;
  permission.onchange = () => onState(permission.state);
  onState(permission.state);
}

function keepVanAtBrowser(): number {
  let last: Coordinates | undefined;
  return navigator.geolocation.watchPosition(({ coords }) => {
    const place = { lat: coords.latitude, lng: coords.longitude };
    if (last && getDistance(last, place) < WANDER_METRES) return;
    last = place;
    parkVan(place);
  });
}
