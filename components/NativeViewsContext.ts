import { createContext, use, type ComponentType } from 'react';
import type { RouteMapProps } from '@/components/map/RouteMapProps';

/** Views that need native code, which an entry point hands in. */
export interface NativeViews {
  /** Null in a build that has no map. */
  RouteMap: ComponentType<RouteMapProps> | null;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const views = use(NativeViewsContext);
  if (!views) throw new Error('useNativeViews needs the app’s root above it.');
  return views;
}
