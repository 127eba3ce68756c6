import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { palette, type Colour } from '@/theme/palette';

const variants = {
  figure: { classes: 'font-heavy text-[30px] leading-[38px]', colour: 'ink', maxScale: 1.3 },
  display: { classes: 'font-heavy text-[27px] leading-[34px]', colour: 'ink', maxScale: 1.4 },
  title: { classes: 'font-heavy text-[21px] leading-[27px]', colour: 'ink', maxScale: 1.5 },
  heading: { classes: 'font-strong text-[17px] leading-[23px]', colour: 'ink', maxScale: 2 },
  action: { classes: 'font-heavy text-[16px] leading-[21px]', colour: 'ink', maxScale: 1.5 },
  strong: { classes: 'font-strong text-[16px] leading-[22px]', colour: 'ink', maxScale: 2 },
  body: { classes: 'font-regular text-[16px] leading-[23px]', colour: 'ink', maxScale: 2 },
  detail: { classes: 'font-regular text-[15px] leading-[21px]', colour: 'soft', maxScale: 2 },
  caption: { classes: 'font-regular text-[13px] leading-[18px]', colour: 'muted', maxScale: 2 },
  tag: { classes: 'font-strong text-[13px] leading-[18px]', colour: 'soft', maxScale: 1.5 },
  label: {
    classes: 'font-strong text-[13px] uppercase leading-[18px] tracking-[0.6px]',
    colour: 'muted',
    maxScale: 1.5,
  },
} satisfies Record<string, { classes: string; colour: Colour; maxScale: number }>;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof variants;
  colour?: Colour;
}

/** All of the app's text. `className` is for layout; size and colour come from the props. */
export function Text({
  variant = 'body',
  colour,
  className = '',
  ...rest
}: TextProps): ReactElement {
  const look = variants[variant];
  return (
    <NativeText
      className={`${look.classes} ${className}`}
      style={{ color: palette[colour ?? look.colour] }}
      maxFontSizeMultiplier={look.maxScale}
      {...rest}
    />
  );
}
