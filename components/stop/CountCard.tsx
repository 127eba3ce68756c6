import type { ReactElement } from 'react';
import { View } from 'react-native';
import { kindLooks } from '@/components/scan/looks';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Tally } from '@/domain/work/stopProgress';
import { SCAN_VERBS } from '@/domain/work/wording';

interface CountCardProps extends Tally {
  isNext: boolean;
  onScan?: () => void;
}

export function CountCard({
  kind,
  scanned,
  expected,
  isNext,
  onScan,
}: CountCardProps): ReactElement {
  const { name, icon, colour } = kindLooks[kind];
  return (
    <View
      role="group"
      aria-label={name}
      className={`flex-1 rounded-3xl border bg-card p-1 ${isNext ? 'border-primary/70' : 'border-line'}`}
    >
      <View className="gap-0.5 px-3 py-2.5">
        <View className="flex-row items-center justify-between">
          <Text variant="label">{name}</Text>
          <Icon name={icon} colour={colour} />
        </View>
        <Text variant="figure" colour={colour}>
          {scanned}
          <Text colour="soft"> of {expected}</Text>
        </Text>
        <ProgressBar
          label={`Kegs ${SCAN_VERBS[kind]}`}
          value={scanned}
          max={expected}
          colour={colour}
        />
      </View>
      {onScan && (
        <Button
          compact
          variant="outline"
          label={`Scan to ${kind}`}
          onPress={onScan}
          className="mx-0.5 mb-1.5"
        />
      )}
    </View>
  );
}
