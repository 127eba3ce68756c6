import { getBounds, getBoundsOfDistance } from 'geolib';
import type { RouteMapProps } from './RouteMapProps';

// So that the map does not zoom in without end as the van pulls up.
const SURROUNDINGS_METRES = 100;

/** Points between the frame and the map's edge, which leave room for a marker. */
export const FRAME_MARGIN = 24;

/** What a map must show: the driver, the way, and the streets around the destination. */
export function frameOf({
  driver,
  destination,
  line,
}: RouteMapProps): ReturnType<typeof getBounds> {
  const surroundings = getBoundsOfDistance(destination, SURROUNDINGS_METRES);
  return getBounds([...surroundings, ...line, driver ?? destination]);
}
