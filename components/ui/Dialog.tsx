import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Called by the scrim and Android's back button, so it must be the harmless answer. */
  onClose: () => void;
  /** Buttons, stacked and pinned under the content. */
  actions: ReactNode;
  children?: ReactNode;
}

/** A question. Over a sheet, render it among that sheet's children, or iOS won't present it. */
export function Dialog({
  visible,
  title,
  message,
  onClose,
  actions,
  children,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} placement="centre">
      <View
        className="mx-4 shrink gap-4 rounded-[32px] border border-line bg-bar py-5"
        style={{ marginBottom: insets.bottom + 24 }}
      >
        <ScrollArea contentClassName="gap-2.5 px-5 pt-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text colour="soft">{message}</Text> : null}
          {children}
        </ScrollArea>
        <View className="gap-2.5 px-5">
          <DoubleTapGuard>{actions}</DoubleTapGuard>
        </View>
      </View>
    </Overlay>
  );
}
