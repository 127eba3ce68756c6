import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { timeWindow } from '@/components/format';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useGuardedPress } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { RunStatus } from '@/domain/model';
import { countOf } from '@/domain/plurals';
import { countsDiffer, isOverdueOn } from '@/domain/work/stopRules';
import type { StopView } from '@/domain/work/view';
import { StopStatusPill } from './StatusPills';
import { WarningLine } from './WarningLine';

interface StopCardProps {
  stop: StopView;
  runStatus: RunStatus;
  isNext: boolean;
  now: Date;
  onOpen: () => void;
  onLogOverdue: () => void;
}

function warningFor(stop: StopView): string | null {
  const rejected = stop.scans.filter(({ syncState }) => syncState === 'rejected').length;
  if (rejected > 0) return `${countOf(rejected, 'scan')} rejected`;
  if (!stop.completedAt || !countsDiffer(stop, stop)) return null;
  return `${stop.delivered} delivered, ${stop.collected} collected`;
}

export function StopCard({
  stop,
  runStatus,
  isNext,
  now,
  onOpen,
  onLogOverdue,
}: StopCardProps): ReactElement {
  const open = useGuardedPress(onOpen);
  const overdue = isOverdueOn(runStatus, stop, now);
  const warning = warningFor(stop);
  const calmTone = isNext ? 'primary' : 'neutral';

  return (
    <Card tone={overdue ? 'bad' : calmTone} className="gap-3">
      <Pressable role="button" {...open} className="-m-4 gap-2 p-4 active:opacity-60">
        <View className="flex-row items-center gap-3">
          <Avatar name={stop.venue.name} url={stop.venue.avatarUrl} />
          <View className="flex-1">
            {isNext && (
              <Text variant="label" colour="primary">
                Next stop
              </Text>
            )}
            <Text variant="heading" numberOfLines={2}>
              {stop.position}. {stop.venue.name}
            </Text>
            <Text variant="detail" colour={overdue ? 'bad' : 'soft'}>
              {timeWindow(stop.windowStart, stop.windowEnd)}
            </Text>
          </View>
          <Icon name="chevron-forward" colour="muted" />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <View className="flex-row items-center gap-1">
            <Icon name="arrow-down-circle" size={18} colour="primary" />
            <Text variant="detail">{stop.plannedDeliver} deliver</Text>
          </View>
          <View className="grow flex-row items-center gap-1">
            <Icon name="arrow-up-circle" size={18} colour="good" />
            <Text variant="detail">{stop.plannedCollect} collect</Text>
          </View>
          <StopStatusPill stop={stop} runStatus={runStatus} now={now} />
        </View>
        {warning && <WarningLine message={warning} />}
      </Pressable>
      {overdue && runStatus === 'active' && (
        <Button
          compact
          variant="danger"
          icon="warning"
          label="Log overdue"
          aria-label={`Log overdue for ${stop.venue.name}`}
          onPress={onLogOverdue}
        />
      )}
    </Card>
  );
}
