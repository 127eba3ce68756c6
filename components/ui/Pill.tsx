import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  allowFontScaling?: boolean;
  className?: string;
}

/** A status as an icon and a word, so that it never rests on colour alone. */
export function Pill({
  label,
  icon,
  tone = 'neutral',
  allowFontScaling = true,
  className = '',
}: PillProps): ReactElement {
  const { colour, tint } = tones[tone];
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-full border px-2.5 py-1 ${tint} ${className}`}
    >
      <Icon name={icon} size={14} colour={colour} />
      <Text variant="tag" colour={colour} numberOfLines={1} allowFontScaling={allowFontScaling}>
        {label}
      </Text>
    </View>
  );
}
