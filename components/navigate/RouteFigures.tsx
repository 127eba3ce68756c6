import { getDistance, getGreatCircleBearing } from 'geolib';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeOfDay } from '@/components/format';
import { StatTile } from '@/components/ui/StatTile';
import type { Coordinates } from '@/domain/model';
import type { Route } from '@/domain/navigation/route';
import { compassText, distanceText, durationText } from './measures';

/** An earlier route's ETA is no longer true, so it shows when it was saved instead. */
export function RouteFigures({ route, fresh }: { route: Route; fresh: boolean }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile compact label="Distance" value={distanceText(route.distanceMetres)} />
      <StatTile compact label="Drive" value={durationText(route.durationSeconds)} />
      <StatTile
        compact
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
      <StatTile compact label="Straight line" value={distanceText(getDistance(from, to))} />
      <StatTile compact label="Direction" value={compassText(getGreatCircleBearing(from, to))} />
    </View>
  );
}
