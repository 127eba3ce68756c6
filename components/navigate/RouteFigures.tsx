import { getDistance, getGreatCircleBearing } from 'geolib';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '@/components/format';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/domain/model';
import type { Route } from '@/domain/navigation/route';
import { compassText, distanceText, durationText } from './measures';

// Smaller than a StatTile, so that three with their units fit across a small phone.
function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="grow rounded-2xl border border-line px-2.5 py-2"
    >
      <Text variant="label">{label}</Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}

/** An earlier route's ETA is no longer true, so it shows when it was saved instead. */
export function RouteFigures({ route, fresh }: { route: Route; fresh: boolean }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Figure label="Distance" value={distanceText(route.distanceMetres)} />
      <Figure label="Drive" value={durationText(route.durationSeconds)} />
      <Figure
        label={fresh ? 'ETA' : 'Saved at'}
        value={timeOfDay(fresh ? route.eta : route.plannedAt)}
      />
    </View>
  );
}

/** What can truly be said with no route. */
export function StraightLineFigures({
  from,
  to,
}: Record<'from' | 'to', Coordinates>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Figure label="Straight line" value={distanceText(getDistance(from, to))} />
      <Figure label="Direction" value={compassText(getGreatCircleBearing(from, to))} />
    </View>
  );
}
