import { lazy, type ComponentType } from 'react';
import type { NativeViews } from '@/components/NativeViewsContext';
import { MapUnavailable } from './MapUnavailable';
import type { RouteMapProps } from './RouteMapProps';

async function loadMapbox(token: string): Promise<{ default: ComponentType<RouteMapProps> }> {
  try {
    const { prepareMapbox, MapboxRouteMap } = await import('./MapboxRouteMap');
    await prepareMapbox(token);
    return { default: MapboxRouteMap };
  } catch (error) {
    console.warn('Kegaroo could not start Mapbox.', error);
    return { default: () => <MapUnavailable /> };
  }
}

/** Mapbox loads when a map is first shown, and never without a token, which crashes it on Android. */
export function createRouteMap(mapboxToken: string | undefined): NativeViews['RouteMap'] {
  const token = mapboxToken?.trim();
  return token ? lazy(() => loadMapbox(token)) : null;
}
