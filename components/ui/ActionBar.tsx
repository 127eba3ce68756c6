import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';

/** A screen's main buttons, under the thumb. Give each `grow`: they stack when they don't fit. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row flex-wrap gap-2.5 border-t border-raised bg-bar px-4 pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      <DoubleTapGuard>{children}</DoubleTapGuard>
    </View>
  );
}
