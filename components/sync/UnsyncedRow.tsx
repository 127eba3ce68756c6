import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '@/components/format';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isWaiting, type UnsyncedItem } from '@/domain/unsynced';
import { laneLooks } from './laneLooks';

interface UnsyncedRowProps {
  item: UnsyncedItem;
  onDismiss: () => void;
}

export function UnsyncedRow({ item, onDismiss }: UnsyncedRowProps): ReactElement {
  const rejected = !isWaiting(item);
  return (
    <View className="flex-row items-center gap-3 border-b border-raised py-2.5">
      <Icon
        name={rejected ? 'alert-circle' : laneLooks[item.lane].icon}
        colour={rejected ? 'bad' : 'waiting'}
      />
      <View accessible className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {timeOfDay(item.at)} · {item.place}
        </Text>
        {rejected && (
          <Text variant="detail" colour="bad">
            {item.rejectReason}
          </Text>
        )}
      </View>
      {rejected && (
        <DoubleTapGuard>
          <Button
            compact
            variant="outline"
            label="Dismiss"
            aria-label={`Dismiss ${item.title}`}
            onPress={onDismiss}
          />
        </DoubleTapGuard>
      )}
    </View>
  );
}
