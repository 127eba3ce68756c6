import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

const borders = {
  neutral: 'border-line',
  primary: 'border-primary/70',
  good: 'border-good/60',
  bad: 'border-alarm',
};

interface CardProps extends ViewProps {
  tone?: keyof typeof borders;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
}

export function Card({
  tone = 'neutral',
  onPress,
  className = '',
  ...rest
}: CardProps): ReactElement {
  const classes = `rounded-3xl border bg-card p-4 ${borders[tone]} ${className}`;
  if (!onPress) return <View className={classes} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:bg-raised ${classes}`}
      {...rest}
    />
  );
}
