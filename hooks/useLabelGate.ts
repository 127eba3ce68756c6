import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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

  return (text) => {
    if (gate.admits(text)) onShown(text);
  };
}
