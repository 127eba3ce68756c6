import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { StopView } from '@/domain/work/view';

interface StopLinksProps {
  stops: StopView[];
  onOpen: (stopId: string) => void;
}

export function StopLinks({ stops, onOpen }: StopLinksProps): ReactElement {
  return (
    <View>
      {stops.map(({ id, position, venue }) => (
        <Pressable
          key={id}
          role="button"
          onPress={() => onOpen(id)}
          className="min-h-14 flex-row items-center gap-3 border-t border-raised py-2 active:opacity-60"
        >
          <Avatar name={venue.name} url={venue.avatarUrl} size="small" />
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {position}. {venue.name}
          </Text>
          <Icon name="chevron-forward" colour="muted" />
        </Pressable>
      ))}
    </View>
  );
}
