import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ScrollAreaProps {
  contentClassName: string;
  children: ReactNode;
}

/** As tall as its content, and scrolls only once that no longer fits. */
export function ScrollArea({ contentClassName, children }: ScrollAreaProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className="shrink grow-0"
      contentContainerClassName={contentClassName}
    >
      {children}
    </ScrollView>
  );
}
