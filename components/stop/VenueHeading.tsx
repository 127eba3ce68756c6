import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeWindow } from '@/components/format';
import { StopStatusPill } from '@/components/run/StatusPills';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import type { RunStatus } from '@/domain/model';
import { isOverdueOn } from '@/domain/work/stopRules';
import type { StopView } from '@/domain/work/view';

interface VenueHeadingProps {
  stop: StopView;
  runStatus: RunStatus;
  now: Date;
}

export function VenueHeading({ stop, runStatus, now }: VenueHeadingProps): ReactElement {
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
          <Text variant="detail" colour={isOverdueOn(runStatus, stop, now) ? 'bad' : 'soft'}>
            {timeWindow(stop.windowStart, stop.windowEnd)}
          </Text>
          <StopStatusPill stop={stop} runStatus={runStatus} now={now} />
        </View>
      </View>
    </View>
  );
}
