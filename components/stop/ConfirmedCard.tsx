import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '@/components/format';
import { Card } from '@/components/ui/Card';
import { SyncStatePill } from '@/components/ui/SyncStatePill';
import { Text } from '@/components/ui/Text';
import { confirmSyncState } from '@/domain/work/stopProgress';
import type { StopView } from '@/domain/work/view';
import { SILENT_DELIVERY } from '@/domain/work/wording';

export function ConfirmedCard({ stop }: { stop: StopView }): ReactElement | null {
  if (!stop.completedAt) return null;
  const state = confirmSyncState(stop);
  const notice =
    state === 'synced' ? 'The venue was sent a notice.' : 'The venue is told once this has synced.';
  return (
    <Card tone="good" role="group" aria-label="Confirmation" className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="flex-1">
          Confirmed {timeOfDay(stop.completedAt)}
        </Text>
        <SyncStatePill state={state} />
      </View>
      <Text variant="detail">{stop.silent ? SILENT_DELIVERY : notice}</Text>
    </Card>
  );
}
