import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { codeOf, type RefusedScan } from '@/domain/work/scanLog';
import { tones } from '@/theme/tones';

const offers = {
  load_and_deliver: { label: 'Load and deliver', icon: 'arrow-down-circle' },
  log_problem: { label: 'Log problem', icon: 'warning' },
} as const;

interface RefusedCardProps {
  scan: RefusedScan;
  /** The strip above is giving this scan's reason. */
  isLatest: boolean;
  problemLogged: boolean;
  onOffer: () => void;
  onDismiss: () => void;
}

export function RefusedCard({
  scan,
  isLatest,
  problemLogged,
  onOffer,
  onDismiss,
}: RefusedCardProps): ReactElement {
  const code = codeOf(scan);
  return (
    <View
      role="group"
      aria-label={`Not counted: ${code}`}
      className={`mt-2 rounded-2xl border ${tones.bad.tint}`}
    >
      <View className="flex-row items-center gap-2.5 pl-3">
        <Icon name="close-circle" colour="bad" />
        <View className="flex-1 py-2">
          <Text variant="strong" numberOfLines={1}>
            {code}
          </Text>
          <Text variant="detail" colour="bad">
            {isLatest ? 'Not counted' : scan.refusal.message}
          </Text>
        </View>
        <IconButton icon="close" colour="soft" label={`Dismiss ${code}`} onPress={onDismiss} />
      </View>
      {scan.offer && (
        <View className="px-3 pb-3">
          {problemLogged && scan.offer === 'log_problem' ? (
            <Pill label="Problem logged" icon="checkmark-circle" className="self-start" />
          ) : (
            <Button compact variant="outline" {...offers[scan.offer]} onPress={onOffer} />
          )}
        </View>
      )}
    </View>
  );
}
