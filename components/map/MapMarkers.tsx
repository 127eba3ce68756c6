import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/domain/model';
import type { RouteMapProps } from './RouteMapProps';

interface Marker {
  key: string;
  place: Coordinates;
  view: ReactElement;
}

function StopMarker({ position, isNext }: { position: number; isNext: boolean }): ReactElement {
  const look = isNext
    ? 'h-9 w-9 border-2 border-ink bg-primary'
    : 'h-7 w-7 border border-muted bg-raised';
  return (
    <View className={`items-center justify-center rounded-full ${look}`}>
      <Text
        variant={isNext ? 'action' : 'tag'}
        colour={isNext ? 'page' : 'soft'}
        allowFontScaling={false}
      >
        {position}
      </Text>
    </View>
  );
}

function DriverMarker(): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-good/25">
      <View className="h-4 w-4 rounded-full border-2 border-ink bg-good" />
    </View>
  );
}

/** In drawing order, with what matters most on top. */
export function markersOf({ driver, destination, others }: RouteMapProps): Marker[] {
  const stops = [...others, destination].map((stop) => ({
    key: stop.id,
    place: stop,
    view: <StopMarker position={stop.position} isNext={stop === destination} />,
  }));
  return driver ? [...stops, { key: 'driver', place: driver, view: <DriverMarker /> }] : stops;
}
