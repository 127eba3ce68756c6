import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, type Colour } from '@/theme/palette';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  colour?: Colour;
}

export function ProgressBar({
  label,
  value,
  max,
  colour = 'primary',
}: ProgressBarProps): ReactElement {
  const percent = value >= max ? 100 : Math.round((value / max) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-raised"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: palette[colour] }}
      />
    </View>
  );
}
