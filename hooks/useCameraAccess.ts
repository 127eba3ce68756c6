import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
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
  const [permission, request, check] = useCameraPermissions({ get: false });
  const [answered, setAnswered] = useState(false);
  useEffect(() => {
    void check()
      .then((known) => (!known.granted && known.canAskAgain ? request() : known))
      .finally(() => setAnswered(true));
    return device.activity.onForeground(() => void check());
  }, [device, check, request]);

  const withheld = answered ? 'denied' : 'asking';
  return {
    state: permission?.granted ? 'granted' : withheld,
    canAsk: permission?.canAskAgain ?? false,
    ask: () => void request(),
    openSettings: () => void device.openSettings(),
  };
}
