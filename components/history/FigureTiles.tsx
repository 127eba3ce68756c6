import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatTile } from '@/components/ui/StatTile';
import type { PeriodStats } from '@/domain/history/stats';

const NO_FIGURE = '–';

export function FigureTiles({ stats }: { stats: PeriodStats }): ReactElement {
  const { onTimePercent, averageMinutesPerStop } = stats;
  const tiles = [
    { label: 'Runs completed', value: stats.runsCompleted },
    { label: 'On-time stops', value: onTimePercent === null ? NO_FIGURE : `${onTimePercent}%` },
    { label: 'Kegs delivered', value: stats.kegsDelivered },
    { label: 'Kegs collected', value: stats.kegsCollected },
    { label: 'Problems', value: stats.problemCount },
    {
      label: 'Average stop',
      value: averageMinutesPerStop ?? NO_FIGURE,
      unit: averageMinutesPerStop === null ? undefined : 'min',
    },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map((tile) => (
        <StatTile key={tile.label} {...tile} className="basis-[45%] justify-between bg-card" />
      ))}
    </View>
  );
}
