/** `askable` and `refused` both lack permission. After `refused`, only settings can give it. */
export type LocationAccess = 'precise' | 'approximate' | 'askable' | 'refused' | 'switched_off';

/** `idle` with no active run, and `failed` when the phone would not start its updates. */
export type TrackingStatus = LocationAccess | 'idle' | 'failed';

export function isTracking(status: TrackingStatus): boolean {
  return status === 'precise' || status === 'approximate';
}
