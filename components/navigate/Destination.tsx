import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeWindow } from '@/components/format';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { isOverdue } from '@/domain/work/stopRules';
import type { StopView } from '@/domain/work/view';

export function Destination({ stop, now }: { stop: StopView; now: Date }): ReactElement {
  const { venue } = stop;
  const overdue = isOverdue(stop, now);
  return (
    <View className="flex-row items-start gap-3">
      <Avatar name={venue.name} url={venue.avatarUrl} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {venue.name}
        </Text>
        <Text variant="detail" selectable>
          {venue.address}
        </Text>
        <Text variant="caption" colour={overdue ? 'bad' : 'muted'}>
          {overdue ? 'Overdue · was due' : 'Due'} {timeWindow(stop.windowStart, stop.windowEnd)}
        </Text>
      </View>
    </View>
  );
}
