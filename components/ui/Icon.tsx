import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { palette, type Colour } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Decoration only: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, colour = 'ink' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={palette[colour]} />;
}
