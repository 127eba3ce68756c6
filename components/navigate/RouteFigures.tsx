import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '@/components/format';
import { Text } from '@/components/ui/Text';
import type { Route } from '@/domain/navigation/route';
import { distanceText, durationText } from './measures';

/** An earlier route's ETA is no longer true, so it shows when it was saved instead. */
export function RouteFigures({ route, fresh }: { route: Route; fresh: boolean }): ReactElement {
  const figures = [
    ['Distance', distanceText(route.distanceMetres)],
    ['Drive', durationText(route.durationSeconds)],
    fresh ? ['ETA', timeOfDay(route.eta)] : ['Saved at', timeOfDay(route.plannedAt)],
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow rounded-2xl border border-line px-2.5 py-2"
        >
          <Text variant="label">{label}</Text>
          <Text variant="title">{value}</Text>
        </View>
      ))}
    </View>
  );
}
