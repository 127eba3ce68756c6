import type { PhotoDevice } from '@/services/device/photos';

export function createTestPhotoDevice(_directory: string): PhotoDevice {
  return {};
}
