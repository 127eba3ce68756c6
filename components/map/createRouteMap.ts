import type { NativeViews } from '@/components/NativeViewsContext';

export function createRouteMap(_mapboxToken: string | undefined): NativeViews['RouteMap'] {
  return null;
}
