import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Colour } from '@/theme/palette';
import { useGuardedPress } from './DoubleTapGuard';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

const variants = {
  plain: { classes: '', colour: 'ink' },
  outline: { classes: 'border border-control', colour: 'ink' },
  primary: { classes: 'bg-primary', colour: 'page' },
  /** Over a camera, photo or map. */
  overlay: { classes: 'bg-scrim/60', colour: 'ink' },
} satisfies Record<string, { classes: string; colour: Colour }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  colour?: Colour;
  /** 56 across instead of 48. */
  large?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  colour,
  large = false,
  disabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  const look = variants[variant];
  const press = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...press}
      className={`items-center justify-center overflow-hidden rounded-full active:opacity-60 ${large ? 'h-14 w-14' : 'h-12 w-12'} ${disabled ? 'opacity-40' : ''} ${look.classes} ${className}`}
    >
      {variant === 'primary' && <GradientFill />}
      <Icon name={icon} size={24} colour={colour ?? look.colour} />
    </Pressable>
  );
}
