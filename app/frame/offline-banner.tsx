import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';

/** One slim line, since a driver may have it on screen for most of a morning. */
export function OfflineBanner(): ReactElement | null {
  const online = useOnline();
  if (online) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 border-b border-waiting/40 bg-waiting/10 px-4 py-2"
    >
      <Icon name="cloud-offline" size={16} colour="waiting" />
      <Text variant="tag" colour="waiting" className="flex-1">
        No signal. Your work is saved on this phone.
      </Text>
    </View>
  );
}
