/** Mapbox needs native code, so a browser gets the demo's drawn streets as SVG. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { FRAME_MARGIN, frameOf } from '@/components/map/framing';
import { markersOf } from '@/components/map/MapMarkers';
import type { RouteMapProps } from '@/components/map/RouteMapProps';
import { coordinatesOf, STREETS } from '@/dev/streets/grid';
import type { Coordinates } from '@/domain/model';
import { palette } from '@/theme/palette';

type Project = (place: Coordinates) => [x: number, y: number];

const STREET_WIDTHS = { main: 5, little: 2.5, lane: 2 };
const DRAWN_STREETS = Object.entries(STREETS).map(([name, { from, to, kind }]) => ({
  name,
  ends: [from, to].map(coordinatesOf),
  width: STREET_WIDTHS[kind],
}));

/** North up, with the frame as large as fits. */
function projection(props: RouteMapProps, { width, height }: LayoutRectangle): Project {
  const { minLat, minLng, maxLat, maxLng } = frameOf(props);
  const centre = { lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2 };
  const narrowing = Math.cos((centre.lat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * FRAME_MARGIN) / ((maxLng - minLng) * narrowing),
    (height - 2 * FRAME_MARGIN) / (maxLat - minLat),
  );
  return ({ lat, lng }) => [
    width / 2 + (lng - centre.lng) * narrowing * scale,
    height / 2 - (lat - centre.lat) * scale,
  ];
}

function Drawing({ project, ...props }: RouteMapProps & { project: Project }): ReactElement {
  const pointsOf = (line: Coordinates[]): string => line.map(project).join(' ');
  return (
    <>
      <svg width="100%" height="100%" fill="none" strokeLinecap="round" strokeLinejoin="round">
        {DRAWN_STREETS.map(({ name, ends, width }) => (
          <polyline key={name} points={pointsOf(ends)} stroke={palette.line} strokeWidth={width} />
        ))}
        <polyline
          data-testid="route-line"
          points={pointsOf(props.line)}
          stroke={palette.primary}
          strokeWidth={5}
        />
      </svg>
      {markersOf(props).map(({ key, place, view }) => {
        const [left, top] = project(place);
        return (
          <div key={key} style={{ position: 'absolute', left, top, translate: '-50% -50%' }}>
            {view}
          </div>
        );
      })}
    </>
  );
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && <Drawing {...props} project={projection(props, size)} />}
    </View>
  );
}
