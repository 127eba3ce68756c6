import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  good: 'checkmark-circle',
  waiting: 'warning',
  bad: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({
  message,
  title,
  tone = 'waiting',
  icon,
  action,
  className = '',
}: BannerProps): ReactElement {
  const { colour, tint } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-2xl border px-3 ${tint} ${className}`}
    >
      <Icon name={icon ?? icons[tone]} colour={colour} />
      <View className="flex-1 py-2.5">
        {title ? (
          <Text variant="strong" colour={colour}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" colour={colour}>
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-12 min-w-12 max-w-[35%] items-center justify-center active:opacity-60"
        >
          <Text variant="strong" maxFontSizeMultiplier={1.3} className="text-center underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
