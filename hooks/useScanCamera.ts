import { useState } from 'react';
import { useCameraAccess, type CameraAccess } from './useCameraAccess';

export interface ScanCamera {
  /** `failed`: it is allowed, but missing, broken or in use by another app. */
  state: CameraAccess['state'] | 'failed';
  openSettings: () => void;
  fail: () => void;
  retry: () => void;
}

export function useScanCamera(): ScanCamera {
  const { state, openSettings } = useCameraAccess();
  const [failed, setFailed] = useState(false);
  return {
    state: failed && state === 'granted' ? 'failed' : state,
    openSettings,
    fail: () => setFailed(true),
    retry: () => setFailed(false),
  };
}
