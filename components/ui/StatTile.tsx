import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string | number;
  /** Small text after the figure, such as "min". */
  unit?: string;
  /** Smaller type, so that three values with their units fit across a small phone. */
  compact?: boolean;
  className?: string;
}

/** Tiles share a `flex-row flex-wrap gap-2` row, and wrap when the text is large. */
export function StatTile({
  label,
  value,
  unit,
  compact = false,
  className = '',
}: StatTileProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
      className={`min-w-[28%] grow rounded-2xl border border-line px-2.5 pb-1.5 pt-2.5 ${className}`}
    >
      <Text variant="label">{label}</Text>
      <View className="flex-row items-baseline gap-1">
        <Text variant={compact ? 'title' : 'figure'}>{value}</Text>
        {unit ? <Text variant="detail">{unit}</Text> : null}
      </View>
    </View>
  );
}
