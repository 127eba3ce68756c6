/**
 * A glove often taps twice. Where the first tap puts a different button under the thumb (Confirm
 * stop, then Complete stop), the second must not press it. So the buttons inside any guard rest
 * for a moment after one of them is pressed. Every other control, and scrolling, stays live.
 */
import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

const DOUBLE_TAP_MS = 300;

interface Rest {
  resting: StoreApi<boolean>;
  begin: () => void;
}

interface PressProps {
  onPress: () => void;
  style: ViewStyle;
}

function createRest(): Rest {
  const resting = createStore(() => false);
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    resting,
    begin() {
      clearTimeout(timer);
      timer = setTimeout(() => resting.setState(false), DOUBLE_TAP_MS);
      resting.setState(true);
    },
  };
}

function useRestingPress(
  { resting, begin }: Rest,
  guarded: boolean,
  onPress: () => void,
): PressProps {
  const inert = useStore(resting, (isResting) => guarded && isResting);
  return {
    style: inert ? { pointerEvents: 'none' } : {},
    onPress() {
      // A busy phone can queue the second tap before it has drawn the first.
      if (guarded && resting.getState()) return;
      if (guarded) begin();
      onPress();
    },
  };
}

const GuardContext = createContext(false);
const sharedRest = createRest();

export const restGuardedButtons = sharedRest.begin;

export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  return <GuardContext value>{children}</GuardContext>;
}

/** A button's props. They change nothing outside a guard. */
export function useGuardedPress(onPress: () => void): PressProps {
  return useRestingPress(sharedRest, use(GuardContext), onPress);
}

/** A switch's props. A second tap would flip it back, so it rests too, but by itself. */
export function useSwitchPress(onPress: () => void): PressProps {
  const [ownRest] = useState(createRest);
  return useRestingPress(ownRest, true, onPress);
}
