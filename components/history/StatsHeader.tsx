import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { STAT_PERIODS, type PeriodStats, type StatPeriod } from '@/domain/history/stats';
import { FigureTiles } from './FigureTiles';

const CHOICES = STAT_PERIODS.map((days) => ({ value: days, label: `Last ${days} days` }));

export function StatsHeader({ periods }: { periods: PeriodStats[] }): ReactElement {
  const [days, setDays] = useState<StatPeriod>(STAT_PERIODS[0]);
  const stats = periods.find((period) => period.days === days);
  return (
    <View className="gap-3">
      <ChoiceChips hideLabel label="Period" choices={CHOICES} value={days} onChange={setDays} />
      {stats && <FigureTiles stats={stats} />}
    </View>
  );
}
