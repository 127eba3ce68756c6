import type { DriverCore } from '@/services/driverCore';
import type { TrackingService } from '@/services/tracking/trackingService';
import type { WorkService } from '@/services/work/workService';

export type RouteService = object;

export function createRoutes(
  _core: DriverCore,
  _work: WorkService,
  _tracking: TrackingService,
): RouteService {
  return {};
}
