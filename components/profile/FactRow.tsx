import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string;
}

export function FactRow({ icon, label, value }: FactRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-2xl bg-primary/10">
        <Icon name={icon} size={22} colour="primary" />
      </View>
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text variant="heading">{value}</Text>
      </View>
    </View>
  );
}
