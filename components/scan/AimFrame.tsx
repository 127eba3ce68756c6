import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScanResult } from '@/domain/work/scanResult';
import { resultLook } from './looks';

const GLOW_MS = 1_500;

/** Takes each result's colour only briefly, or a label that was never read would look accepted. */
export function AimFrame({ result }: { result: ScanResult | null }): ReactElement {
  const [faded, setFaded] = useState(result);
  useEffect(() => {
    const timer = setTimeout(() => setFaded(result), GLOW_MS);
    return () => clearTimeout(timer);
  }, [result]);

  const border = result && result !== faded ? resultLook(result).frame : 'border-ink/70';
  return (
    <View className="flex-1 items-center justify-center">
      <View className={`aspect-square max-h-52 flex-1 rounded-[28px] border-4 ${border}`} />
    </View>
  );
}
