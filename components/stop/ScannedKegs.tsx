import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScanLine } from '@/components/scan/ScanLine';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { KegEventKind } from '@/domain/model';
import type { ScanRow } from '@/domain/work/view';
import { SCAN_VERBS } from '@/domain/work/wording';

interface ScannedKegsProps {
  kind: KegEventKind;
  scans: ScanRow[];
  onUndo?: (eventId: string) => void;
}

export function ScannedKegs({ kind, scans, onUndo }: ScannedKegsProps): ReactElement | null {
  const rows = scans.filter((scan) => scan.kind === kind);
  if (rows.length === 0) return null;
  return (
    <Card>
      <Text variant="label">Kegs {SCAN_VERBS[kind]}</Text>
      <View className="-mb-3">
        {rows.map((scan, index) => (
          <View key={scan.id} className={index > 0 ? 'border-t border-raised' : ''}>
            <ScanLine scan={scan} onUndo={onUndo} />
          </View>
        ))}
      </View>
    </Card>
  );
}
