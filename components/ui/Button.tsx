import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { palette, type Colour } from '@/theme/palette';
import { useGuardedPress } from './DoubleTapGuard';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { classes: 'bg-primary', colour: 'page' },
  outline: { classes: 'border border-control', colour: 'ink' },
  danger: { classes: 'border border-alarm/60 bg-alarm/10', colour: 'bad' },
  quiet: { classes: '', colour: 'primary' },
} satisfies Record<string, { classes: string; colour: Colour }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** 48 high instead of 56, for a button inside a row or card. */
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  disabled = false,
  busy = false,
  'aria-label': spokenLabel,
  className = '',
}: ButtonProps): ReactElement {
  const { classes, colour } = variants[variant];
  const press = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...press}
      className={`max-w-full flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full px-3.5 py-2 active:opacity-70 ${compact ? 'min-h-12' : 'min-h-14'} ${disabled ? 'opacity-40' : ''} ${classes} ${className}`}
    >
      {variant === 'primary' && <GradientFill />}
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <Text
        variant={variant === 'primary' ? 'action' : 'strong'}
        colour={colour}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
