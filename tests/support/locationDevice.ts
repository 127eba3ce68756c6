import type { LocationDevice } from '@/services/device/location';

export function createTestLocation(): LocationDevice {
  return {};
}
