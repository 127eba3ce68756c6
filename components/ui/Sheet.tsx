import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Called by the close button, the scrim and Android's back button. */
  onClose: () => void;
  /** Buttons, stacked and pinned under the content. */
  actions: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({
  title,
  onClose,
  actions,
  scroll = true,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} placement="bottom">
      <View
        className="shrink rounded-t-[32px] border border-b-0 border-line bg-bar"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3 pt-3">
          <Text role="heading" variant="title" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label="Close" colour="soft" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollArea contentClassName="gap-3.5 px-5 py-1">{children}</ScrollArea>
        ) : (
          children
        )}
        <View className="gap-2.5 px-5 pt-3">
          <DoubleTapGuard>{actions}</DoubleTapGuard>
        </View>
      </View>
    </Overlay>
  );
}
