import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ScanResult } from '@/domain/work/scanResult';
import type { ScanRow } from '@/domain/work/view';
import { ScanLine } from './ScanLine';

interface ScanListProps {
  rows: ScanRow[];
  /** Each new one brings the top of the list back into view. */
  latest: ScanResult | null;
  refusals: ReactElement[];
  onUndo: (eventId: string) => void;
}

export function ScanList({ rows, latest, refusals, onUndo }: ScanListProps): ReactElement {
  const list = useRef<FlatList<ScanRow>>(null);
  useEffect(() => {
    if (latest) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latest]);

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={rows}
      renderItem={({ item }) => <ScanLine scan={item} onUndo={onUndo} />}
      // Every drawn row is drawn again at each scan, so few are kept beyond those in view.
      initialNumToRender={6}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-3"
      ItemSeparatorComponent={Rule}
      ListHeaderComponent={<>{refusals}</>}
      ListEmptyComponent={refusals.length > 0 ? null : NoScans}
    />
  );
}

function NoScans(): ReactElement {
  return (
    <Text variant="detail" colour="muted" className="py-6 text-center">
      Each keg that you scan is listed here.
    </Text>
  );
}

function Rule(): ReactElement {
  return <View className="h-px bg-raised" />;
}
