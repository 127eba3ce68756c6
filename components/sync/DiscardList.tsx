import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { LaneName, UnsyncedItem } from '@/domain/unsynced';
import { UnsyncedRow } from './UnsyncedRow';

const ROWS_PER_KIND = 5;

const kinds: Record<LaneName, string> = {
  work: 'Scans and run updates',
  photos: 'Photos',
  messages: 'Messages',
  pings: 'Van positions',
};

/** Grouped by kind, so that a long morning's scans can't push a photo out of the list. */
export function DiscardList({ items }: { items: readonly UnsyncedItem[] }): ReactNode {
  return Object.entries(kinds).map(([lane, name]) => {
    const rows = items.filter((item) => item.lane === lane);
    if (rows.length === 0) return null;
    return (
      <View key={lane} className="pt-1">
        <Text variant="label">{name}</Text>
        {rows.slice(0, ROWS_PER_KIND).map((item) => (
          <UnsyncedRow key={item.id} item={item} />
        ))}
        {rows.length > ROWS_PER_KIND && (
          <Text variant="strong" className="pt-2.5">
            and {rows.length - ROWS_PER_KIND} more
          </Text>
        )}
      </View>
    );
  });
}
