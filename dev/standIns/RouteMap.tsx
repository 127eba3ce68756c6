import type { ReactElement } from 'react';
import type { RouteMapProps } from '@/components/map/RouteMapProps';

export function RouteMap(_: RouteMapProps): ReactElement | null {
  return null;
}
