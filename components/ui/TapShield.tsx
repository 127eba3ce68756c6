import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for a moment after it mounts, so that the second half of a gloved double tap
 * does not press whatever the first half put under the thumb. A new `key` raises it again.
 */
export function TapShield(): ReactElement | null {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!raised) return null;
  return <View aria-hidden onStartShouldSetResponder={() => true} className="absolute inset-0" />;
}
