import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/theme/palette';
import { Text } from './Text';

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-hidden size="large" color={palette.primary} />
      <Text variant="detail" className="text-center">
        {label}
      </Text>
    </View>
  );
}
