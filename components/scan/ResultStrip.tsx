import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { codeOf, isRepeat, type LoggedScan } from '@/domain/work/scanLog';
import { SCAN_VERBS } from '@/domain/work/wording';
import { resultLook } from './looks';

interface ResultStripProps {
  result: LoggedScan | null;
  /** Shown until there is a result. */
  hint: string;
}

export function ResultStrip({ result, hint }: ResultStripProps): ReactElement {
  const look = result && resultLook(result);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-2xl px-3 py-1.5 ${look?.fill ?? 'bg-bar/80'}`}
    >
      {look && <Icon name={look.icon} size={22} colour="page" />}
      {!result && (
        <Text variant="detail" colour="ink" className="shrink text-center">
          {hint}
        </Text>
      )}
      {result?.accepted === true && (
        <Text variant="action" colour="page" className="shrink">
          {result.keg.code} {SCAN_VERBS[result.target.kind]}
        </Text>
      )}
      {result?.accepted === false && (
        <View className="shrink">
          <Text variant="action" colour="page">
            {result.refusal.message}
          </Text>
          {/* Any other refusal has its code on a card below. */}
          {isRepeat(result) && (
            <Text variant="tag" colour="page" numberOfLines={1}>
              {codeOf(result)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
