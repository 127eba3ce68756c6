import type { ReactElement } from 'react';
import { View } from 'react-native';
import { longDate, runTimes } from '@/components/format';
import { Text } from '@/components/ui/Text';
import type { RunView } from '@/domain/work/view';
import { missedOf, progressOf, RunProgress } from './RunProgress';
import { RunStatusPill } from './StatusPills';
import { WarningLine } from './WarningLine';

export function RunOverview({ run }: { run: RunView }): ReactElement {
  const missed = missedOf(run);
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">{runTimes(run) ?? longDate(run.date)}</Text>
          <Text variant="title">{progressOf(run)}</Text>
        </View>
        <RunStatusPill status={run.status} />
      </View>
      <RunProgress run={run} />
      {missed && <WarningLine message={missed} />}
    </View>
  );
}
