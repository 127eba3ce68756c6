import type { ReactElement } from 'react';
import { View } from 'react-native';
import { vanLoad } from '@/components/format';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { WorkView } from '@/domain/work/view';

interface VanTallyProps {
  van: WorkView['van'];
  /** Leave out for a run that is over. */
  onScan?: (kind: 'load' | 'unload') => void;
}

export function VanTally({ van, onScan }: VanTallyProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View accessible className="grow">
        <Text variant="label">On the van</Text>
        <Text variant="strong">{vanLoad(van)}</Text>
      </View>
      {onScan && (
        <View className="flex-row gap-2">
          <Button
            compact
            variant="outline"
            label="Load"
            onPress={() => onScan('load')}
            className="min-w-20"
          />
          <Button compact variant="outline" label="Unload" onPress={() => onScan('unload')} />
        </View>
      )}
    </View>
  );
}
