/**
 * A glove often taps twice. Where the first tap puts a different button under the thumb (Confirm
 * stop, then Complete stop), the second must not press it. So the buttons inside any guard rest
 * for a moment after one of them is pressed. Every other control, and scrolling, stays live.
 */
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_MS = 300;

const GuardContext = createContext(false);
const resting = createStore(() => false);
let timer: ReturnType<typeof setTimeout> | undefined;

export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  return <GuardContext value>{children}</GuardContext>;
}

export function restGuardedButtons(): void {
  clearTimeout(timer);
  timer = setTimeout(() => resting.setState(false), DOUBLE_TAP_MS);
  resting.setState(true);
}

/** A Pressable's props. They change nothing outside a guard. */
export function useGuardedPress(onPress: () => void): { onPress: () => void; style: ViewStyle } {
  const guarded = use(GuardContext);
  const inert = useStore(resting, (isResting) => guarded && isResting);
  return {
    style: inert ? { pointerEvents: 'none' } : {},
    onPress() {
      // A busy phone can queue the second tap before it has drawn the first.
      if (guarded && resting.getState()) return;
      if (guarded) restGuardedButtons();
      onPress();
    },
  };
}
