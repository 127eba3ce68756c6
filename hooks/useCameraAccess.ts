import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';

export interface CameraAccess {
  state: 'asking' | 'granted' | 'denied';
  /** False once only the phone's settings can change the answer. */
  canAsk: boolean;
  ask: () => void;
  openSettings: () => void;
}

/** Asks for the camera as its screen opens, and looks again on a return from settings. */
export function useCameraAccess(): CameraAccess {
  const { device } = useAppServices();
  const [permission, request, check] = useCameraPermissions({ request: true });
  useEffect(() => device.activity.onForeground(() => void check()), [device, check]);

  const answer = permission?.granted ? 'granted' : 'denied';
  return {
    state: permission ? answer : 'asking',
    canAsk: permission?.canAskAgain ?? false,
    ask: () => void request(),
    openSettings: () => void device.openSettings(),
  };
}
