import type { ReactElement } from 'react';
import { View } from 'react-native';
import { vanLoad } from '@/components/format';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { KegEventKind } from '@/domain/model';
import { countOf } from '@/domain/plurals';
import type { WorkView } from '@/domain/work/view';
import { SCAN_VERBS } from '@/domain/work/wording';
import { kindLooks } from './looks';

interface ScanTallyProps {
  kind: KegEventKind;
  scanned: number;
  expected: number;
  van?: WorkView['van'];
}

function remainder(scanned: number, expected: number): string {
  if (scanned < expected) return `${expected - scanned} to go`;
  if (scanned > expected) return `${scanned - expected} extra`;
  return expected === 0 ? 'None expected' : 'All scanned';
}

export function ScanTally({ kind, scanned, expected, van }: ScanTallyProps): ReactElement {
  const { colour } = kindLooks[kind];
  return (
    <View className="gap-1.5 px-4 pb-1 pt-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="figure" colour={colour}>
          {scanned}
          <Text colour="soft"> of {countOf(expected, 'keg')}</Text>
        </Text>
        <Text variant="detail" colour={scanned > expected ? 'waiting' : 'soft'}>
          {remainder(scanned, expected)}
        </Text>
      </View>
      <ProgressBar
        label={`Kegs ${SCAN_VERBS[kind]}`}
        value={scanned}
        max={expected}
        colour={colour}
      />
      {van && (
        <Text variant="detail" className="pt-1">
          On the van: {vanLoad(van)}
        </Text>
      )}
    </View>
  );
}
