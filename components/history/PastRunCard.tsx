import type { ReactElement } from 'react';
import { View } from 'react-native';
import { runTimes } from '@/components/format';
import { RunStatusPill } from '@/components/run/StatusPills';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { PastRun } from '@/domain/history/stats';
import { countOf } from '@/domain/plurals';
import type { Colour } from '@/theme/palette';

interface FactProps {
  icon: IconName;
  colour: Colour;
  text: string;
}

function Fact({ icon, colour, text }: FactProps): ReactElement {
  return (
    <View className="min-w-[50%] flex-row items-center gap-1.5 py-0.5 pr-1">
      <Icon name={icon} size={16} colour={colour} />
      <Text variant="detail">{text}</Text>
    </View>
  );
}

export function PastRunCard({ run }: { run: PastRun }): ReactElement {
  const { stopsCompleted, kegsDelivered, kegsCollected, problemCount } = run;
  const { onTimePercent: onTime, averageMinutesPerStop: minutes } = run;
  const stops = `${stopsCompleted} of ${countOf(run.stopCount, 'stop')}`;
  const wasWorked = stopsCompleted + kegsDelivered + kegsCollected + problemCount > 0;
  return (
    <Card role="group" aria-label={run.name} className="gap-2.5">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="heading">{run.name}</Text>
          <Text variant="detail">{runTimes(run) ?? 'Not started'}</Text>
        </View>
        <RunStatusPill status={run.status} />
      </View>
      {wasWorked && (
        <View className="flex-row flex-wrap border-t border-raised pt-2.5">
          <Fact icon="location" colour="muted" text={stops} />
          <Fact
            icon="warning"
            colour={problemCount > 0 ? 'waiting' : 'muted'}
            text={countOf(problemCount, 'problem')}
          />
          <Fact icon="arrow-down-circle" colour="primary" text={`${kegsDelivered} delivered`} />
          <Fact icon="arrow-up-circle" colour="good" text={`${kegsCollected} collected`} />
          {onTime !== null && <Fact icon="time" colour="muted" text={`${onTime}% on time`} />}
          {minutes !== null && (
            <Fact icon="stopwatch" colour="muted" text={`${minutes} min a stop`} />
          )}
        </View>
      )}
    </Card>
  );
}
