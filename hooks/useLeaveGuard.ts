import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface LeaveGuard {
  asking: boolean;
  stay: () => void;
  leave: () => void;
}

/** Holds a screen open while it has something unsaved, however the driver tries to leave it. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  // iOS can freeze if the question opens while it is still undoing a swipe back.
  useEffect(() => navigation.setOptions({ gestureEnabled: !unsaved }), [navigation, unsaved]);
  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave() {
      onDiscard?.();
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
  };
}
