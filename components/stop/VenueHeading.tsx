import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeWindow } from '@/components/format';
import { StopStatusPill } from '@/components/run/StatusPills';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { isOverdue } from '@/domain/work/stopRules';
import type { StopView } from '@/domain/work/view';

export function VenueHeading({ stop, now }: { stop: StopView; now: Date }): ReactElement {
  const { venue } = stop;
  return (
    <View className="flex-row items-start gap-3">
      <Avatar size="large" name={venue.name} url={venue.avatarUrl} />
      <View className="flex-1">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.15}>
          {venue.name}
        </Text>
        <Text variant="detail">{venue.address}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pt-1">
          <Text variant="detail" colour={isOverdue(stop, now) ? 'bad' : 'soft'}>
            {timeWindow(stop.windowStart, stop.windowEnd)}
          </Text>
          <StopStatusPill stop={stop} now={now} />
        </View>
      </View>
    </View>
  );
}
