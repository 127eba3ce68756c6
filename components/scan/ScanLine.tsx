import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { SyncStatePill } from '@/components/ui/SyncStatePill';
import { Text } from '@/components/ui/Text';
import type { KegState } from '@/domain/model';
import type { ScanRow } from '@/domain/work/view';

const KEG_STATE_NAMES: Record<KegState, string> = {
  at_dairy: 'At dairy',
  in_transit: 'In transit',
  at_venue: 'At venue',
  returning: 'Returning',
  retired: 'Retired',
};

interface ScanLineProps {
  scan: ScanRow;
  /** Left out where the run does not allow it. */
  onUndo?: (eventId: string) => void;
}

export function ScanLine({ scan, onUndo }: ScanLineProps): ReactElement {
  const { id, syncState, rejectReason, counted, canUndo } = scan;
  const { code, capacityLitres, state } = scan.keg;
  return (
    <View role="group" aria-label={`Keg ${code}`} className="py-1">
      <View className="min-h-12 flex-row items-center gap-1.5">
        <View className="flex-1">
          <Text variant="strong" colour={counted ? 'ink' : 'muted'}>
            {code}
          </Text>
          <Text variant="caption">
            {capacityLitres} L · {KEG_STATE_NAMES[state]}
          </Text>
        </View>
        <SyncStatePill state={syncState} />
        {canUndo && onUndo && (
          <DoubleTapGuard>
            <IconButton
              icon="arrow-undo"
              colour="soft"
              label={`Undo ${code}`}
              onPress={() => onUndo(id)}
              className="-mr-2"
            />
          </DoubleTapGuard>
        )}
      </View>
      {!counted && (
        <Text variant="detail" colour="bad" className="pb-2">
          {rejectReason ?? 'Not counted: this keg’s record has changed since the scan.'}
        </Text>
      )}
    </View>
  );
}
