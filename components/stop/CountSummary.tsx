import type { ReactElement } from 'react';
import { View } from 'react-native';
import { kindLooks } from '@/components/scan/looks';
import { Icon } from '@/components/ui/Icon';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Tally } from '@/domain/work/stopProgress';

function verdict({ expected, scanned }: Tally): PillProps {
  if (scanned === expected) return { label: 'Match', icon: 'checkmark-circle', tone: 'good' };
  const label = `${Math.abs(expected - scanned)} ${scanned < expected ? 'short' : 'extra'}`;
  return { label, icon: 'alert-circle', tone: 'waiting' };
}

export function CountSummary({ tallies }: { tallies: Tally[] }): ReactElement {
  return (
    <View className="gap-2.5">
      {tallies.map((tally) => {
        const { name, icon, colour } = kindLooks[tally.kind];
        return (
          <View key={name} accessible className="flex-row items-center gap-2.5">
            <Icon name={icon} size={26} colour={colour} />
            <View className="flex-1">
              <Text variant="strong">{name}</Text>
              <Text variant="detail">
                {tally.expected}&nbsp;expected · {tally.scanned}&nbsp;scanned
              </Text>
            </View>
            <Pill {...verdict(tally)} />
          </View>
        );
      })}
    </View>
  );
}
