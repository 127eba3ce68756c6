import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

// As much large type as fits beside the sync pill on a small phone.
const LARGE_TITLE_MAX_LENGTH = 15;

interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Shows a back arrow in place of the logo. */
  onBack?: () => void;
  right?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, right }: TitleBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const long = right !== undefined && title.length > LARGE_TITLE_MAX_LENGTH;
  return (
    <View className="border-b border-raised bg-bar" style={{ paddingTop: insets.top }}>
      <View className={`min-h-[60px] flex-row items-center pr-4 ${onBack ? 'pl-1' : 'pl-4'}`}>
        {onBack ? (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        ) : (
          <Logo size={36} />
        )}
        <View className={`flex-1 py-1 pr-1 ${onBack ? '' : 'pl-2.5'}`}>
          <Text
            role="heading"
            variant={long ? 'action' : 'title'}
            numberOfLines={subtitle ? 1 : 2}
            // Like the system's own bars: any larger, "Scan to deliver" would lose its last word.
            allowFontScaling={false}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {right}
      </View>
    </View>
  );
}
