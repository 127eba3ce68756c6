import Mapbox, { Camera, LineLayer, MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import type { Coordinates } from '@/domain/model';
import { palette } from '@/theme/palette';
import { FRAME_MARGIN, frameOf } from './framing';
import { markersOf } from './MapMarkers';
import { MapUnavailable } from './MapUnavailable';
import type { RouteMapProps } from './RouteMapProps';

const LINE_STYLE = {
  lineColor: palette.primary,
  lineWidth: 5,
  lineCap: 'round',
  lineJoin: 'round',
} as const;
const PADDING = {
  paddingTop: FRAME_MARGIN,
  paddingRight: FRAME_MARGIN,
  paddingBottom: FRAME_MARGIN,
  paddingLeft: FRAME_MARGIN,
};

const longitudeFirst = ({ lat, lng }: Coordinates): [number, number] => [lng, lat];

export async function prepareMapbox(token: string): Promise<void> {
  await Mapbox.setAccessToken(token);
  // Only after the token: on Android this call builds a map.
  Mapbox.setTelemetryEnabled(false);
}

/** Keeps the whole way in view, until the driver moves the map by hand. */
export function MapboxRouteMap(props: RouteMapProps): ReactElement {
  const [mapStyle, setMapStyle] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [following, setFollowing] = useState(true);
  if (mapStyle === 'failed') return <MapUnavailable onRetry={() => setMapStyle('loading')} />;

  const { minLat, minLng, maxLat, maxLng } = frameOf(props);
  const framed = { bounds: { ne: [maxLng, maxLat], sw: [minLng, minLat] }, padding: PADDING };
  const coordinates = props.line.map(longitudeFirst);

  return (
    <View className="flex-1">
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={Mapbox.StyleURL.Dark}
        scaleBarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onCameraChanged={({ gestures }) => gestures.isGestureActive && setFollowing(false)}
        onDidFinishLoadingStyle={() => setMapStyle('loaded')}
        // One missing tile is reported this way too, and a map that has its style can do without.
        onMapLoadingError={() => setMapStyle((was) => (was === 'loading' ? 'failed' : was))}
      >
        <Camera defaultSettings={framed} {...(following && framed)} animationDuration={600} />
        {coordinates.length > 1 && (
          <ShapeSource id="route" shape={{ type: 'LineString', coordinates }}>
            <LineLayer id="route-line" style={LINE_STYLE} />
          </ShapeSource>
        )}
        {markersOf(props).map(({ key, place, view }) => (
          <MarkerView
            key={key}
            coordinate={longitudeFirst(place)}
            allowOverlap
            pointerEvents="none"
          >
            {view}
          </MarkerView>
        ))}
      </MapView>
      {!following && (
        <IconButton
          icon="locate"
          label="Show the whole route"
          variant="overlay"
          onPress={() => setFollowing(true)}
          className="absolute right-2 top-2"
        />
      )}
    </View>
  );
}
