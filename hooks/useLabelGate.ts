import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { createLabelGate, GATE_TICK_MS } from '@/domain/work/labelGate';

/** Gives the camera's read handler, which calls `onShown` once for each showing of a label. */
export function useLabelGate(onShown: (text: string) => void): (text: string) => void {
  const [gate] = useState(createLabelGate);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(gate.tick, GATE_TICK_MS);
      return () => clearInterval(timer);
    }, [gate]),
  );

  // In a browser, expo-camera goes on calling the first handler that it was given.
  const newest = useRef(onShown);
  useLayoutEffect(() => {
    newest.current = onShown;
  });
  return (text) => {
    if (gate.admits(text)) newest.current(text);
  };
}
