import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Text } from '@/components/ui/Text';
import type { ScanResult } from '@/domain/work/scanResult';
import type { ScanRow } from '@/domain/work/view';
import { ScanLine } from './ScanLine';

const RECENT_ROWS = 12;
const EARLIER_ROWS = 50;

interface ScanListProps {
  rows: ScanRow[];
  /** Each new one brings the list back to its top and its recent rows. */
  latest: ScanResult | null;
  refusals: ReactElement[];
  onUndo: (eventId: string) => void;
}

/**
 * Draws only the recent rows unless asked, so the two hundredth scan costs what the twentieth did.
 * In a browser, a FlatList loses track of rows that are pushed down and can't be scrolled to them.
 */
export function ScanList({ rows, latest, refusals, onUndo }: ScanListProps): ReactElement {
  const list = useRef<ScrollView>(null);
  const [drawn, setDrawn] = useState({ count: RECENT_ROWS, since: latest });
  if (latest && latest !== drawn.since && drawn.count > RECENT_ROWS) {
    setDrawn({ count: RECENT_ROWS, since: latest });
  }
  useEffect(() => {
    if (latest) list.current?.scrollTo({ y: 0, animated: false });
  }, [latest]);

  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-3"
    >
      <DoubleTapGuard>{refusals}</DoubleTapGuard>
      {rows.slice(0, drawn.count).map((scan) => (
        <View key={scan.id} className="border-b border-raised">
          <ScanLine scan={scan} onUndo={onUndo} />
        </View>
      ))}
      {rows.length > drawn.count && (
        <Button
          compact
          variant="quiet"
          label="Show earlier scans"
          onPress={() => setDrawn({ count: drawn.count + EARLIER_ROWS, since: latest })}
          className="mt-2 self-center"
        />
      )}
      {rows.length + refusals.length === 0 && (
        <Text variant="detail" colour="muted" className="py-6 text-center">
          Each keg that you scan is listed here.
        </Text>
      )}
    </ScrollView>
  );
}
