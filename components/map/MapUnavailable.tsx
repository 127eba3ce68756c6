import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function MapUnavailable({ onRetry }: { onRetry?: () => void }): ReactElement {
  return (
    <View role="status" className="flex-1 items-center justify-center gap-1 bg-card px-4">
      <Icon name="map" size={32} colour="muted" />
      <Text variant="detail" className="text-center">
        The map couldn’t load. The address is below.
      </Text>
      {onRetry && <Button compact variant="quiet" label="Reload map" onPress={onRetry} />}
    </View>
  );
}
