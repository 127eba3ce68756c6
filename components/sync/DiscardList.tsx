import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { UnsyncedItem } from '@/domain/unsynced';
import { laneLooks } from './laneLooks';

const NAMED_PER_KIND = 3;

/** One row for each kind, so that a long morning's scans can't push a photo out of sight. */
export function DiscardList({ items }: { items: readonly UnsyncedItem[] }): ReactNode {
  return Object.entries(laneLooks).map(([lane, { name, icon }]) => {
    const titles = items.filter((item) => item.lane === lane).map(({ title }) => title);
    if (titles.length === 0) return null;
    const unnamed = titles.length - NAMED_PER_KIND;
    return (
      <View key={lane} accessible className="flex-row gap-3 border-t border-raised pt-2.5">
        <Icon name={icon} colour="waiting" />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="detail">
            {titles.slice(0, NAMED_PER_KIND).join(' · ')}
            {unnamed > 0 && ` and ${unnamed} more`}
          </Text>
        </View>
      </View>
    );
  });
}
