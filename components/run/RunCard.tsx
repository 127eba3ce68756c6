import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { longDate } from '@/components/format';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { localDate } from '@/domain/dates';
import { countOf } from '@/domain/plurals';
import { isUnderWay } from '@/domain/work/runRules';
import { isOverdueOn } from '@/domain/work/stopRules';
import type { RunView, StopView } from '@/domain/work/view';
import { missedOf, progressOf, RunProgress } from './RunProgress';
import { RunStatusPill } from './StatusPills';
import { WarningLine } from './WarningLine';

interface RunCardProps {
  run: RunView;
  nextStop: StopView | null;
  now: Date;
  /** Whether its button is the screen's main one. */
  lead: boolean;
  onOpen: () => void;
  onStart: () => void;
}

export function RunCard({ run, nextStop, now, lead, onOpen, onStart }: RunCardProps): ReactElement {
  const { name, status, stops, plannedDeliver, plannedCollect } = run;
  const variant = lead ? 'primary' : 'outline';
  const late = stops.filter((stop) => isOverdueOn(status, stop, now)).length;
  const warning = late > 0 && `${countOf(late, 'stop')} overdue`;
  const missed = missedOf(run);
  const otherDay = run.date !== localDate(now) && longDate(run.date);
  const progress =
    isUnderWay(run) &&
    `${progressOf(run)} · ${nextStop ? `next: ${nextStop.venue.name}` : 'ready to finish'}`;

  return (
    <Card tone={status === 'active' ? 'primary' : 'neutral'} className="gap-3.5">
      <Pressable role="button" onPress={onOpen} className="-m-4 gap-3 p-4 active:opacity-60">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text variant="title" numberOfLines={3}>
              {name}
            </Text>
            {otherDay && <Text variant="detail">{otherDay}</Text>}
          </View>
          <RunStatusPill status={status} />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <StatTile label="Stops" value={stops.length} />
          <StatTile label="Kegs out" value={plannedDeliver} />
          <StatTile label="Collect" value={plannedCollect} />
        </View>
        {progress && (
          <>
            <RunProgress run={run} />
            <Text variant="detail" numberOfLines={2}>
              {progress}
            </Text>
          </>
        )}
        {warning && <WarningLine message={warning} />}
        {missed && <WarningLine message={missed} />}
      </Pressable>
      {status === 'planned' && (
        <Button variant={variant} icon="play" label="Start run" onPress={onStart} />
      )}
      {status === 'paused' && (
        <Button variant={variant} icon="play" label="Resume run" onPress={onStart} />
      )}
      {status === 'active' && (
        <Button variant={variant} icon="arrow-forward" label="Continue run" onPress={onOpen} />
      )}
    </Card>
  );
}
