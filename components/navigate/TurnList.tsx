import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Turn, TurnKind } from '@/domain/navigation/route';
import { distanceText } from './measures';

const icons: Record<TurnKind, IconName> = {
  depart: 'navigate',
  straight: 'arrow-up',
  left: 'arrow-back',
  right: 'arrow-forward',
  u_turn: 'return-down-back',
  roundabout: 'refresh',
  ferry: 'boat',
  arrive: 'flag',
  other: 'ellipse-outline',
};

export function TurnList({ turns }: { turns: Turn[] }): ReactElement {
  return (
    <View role="list" aria-label="Turns" className="rounded-3xl border border-line bg-card px-4">
      {turns.map(({ kind, instruction, distanceMetres }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          className={`flex-row items-center gap-3 py-3 ${index > 0 ? 'border-t border-raised' : ''}`}
        >
          <View className="h-10 w-10 items-center justify-center rounded-full bg-primary/15">
            <Icon name={icons[kind]} size={22} colour="primary" />
          </View>
          <View className="flex-1">
            <Text variant="strong">{instruction}</Text>
            {distanceMetres >= 5 && (
              <Text variant="caption">Go {distanceText(distanceMetres)}</Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
