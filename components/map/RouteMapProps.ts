import type { Coordinates } from '@/domain/model';

export interface MapStop extends Coordinates {
  id: string;
  /** Its place in the run, from 1. */
  position: number;
}

/** A map fills its parent. */
export interface RouteMapProps {
  driver: Coordinates | null;
  destination: MapStop;
  /** The run's other open stops. */
  others: MapStop[];
  /** Empty when there is no route. */
  line: Coordinates[];
}
