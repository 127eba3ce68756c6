import { useKeepAwake } from 'expo-keep-awake';
import { Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNativeViews } from '@/components/NativeViewsContext';
import { Icon } from '@/components/ui/Icon';
import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/domain/model';
import { decodeLine } from '@/domain/navigation/route';
import type { StopView } from '@/domain/work/view';
import type { MapStop } from './RouteMapProps';

interface MapPanelProps {
  driver: Coordinates | null;
  stop: StopView;
  openStops: StopView[];
  polyline?: string;
}

function onMap({ id, position, venue }: StopView): MapStop {
  return { id, position, lat: venue.lat, lng: venue.lng };
}

/** The top of Navigate: the map, or one line that says there is none. */
export function MapPanel({ driver, stop, openStops, polyline = '' }: MapPanelProps): ReactElement {
  // A driver at the wheel may not touch the phone to wake it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { RouteMap } = useNativeViews();
  if (!RouteMap) {
    return (
      <View className="flex-row items-center gap-2 border-b border-raised bg-card px-4 py-2">
        <Icon name="map" size={16} colour="muted" />
        <Text variant="caption" className="flex-1">
          The map isn’t set up in this copy of Kegaroo.
        </Text>
      </View>
    );
  }
  return (
    <View
      role="group"
      aria-label={`Map of the way to ${stop.venue.name}`}
      className="h-[38%] overflow-hidden border-b border-line bg-card"
    >
      <Suspense fallback={<Loading label="Loading the map" />}>
        <RouteMap
          driver={driver}
          destination={onMap(stop)}
          others={openStops.filter(({ id }) => id !== stop.id).map(onMap)}
          line={decodeLine(polyline)}
        />
      </Suspense>
    </View>
  );
}
