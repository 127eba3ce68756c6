import type { DriverCore } from '@/services/driverCore';
import type { WorkService } from '@/services/work/workService';

export type HistoryService = object;

export function createHistory(_core: DriverCore, _work: WorkService): HistoryService {
  return {};
}
