import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function WarningLine({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="alert-circle" size={18} colour="bad" />
      <Text variant="detail" colour="bad" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
