import { refusal } from '@/domain/errors';
import { FREE_BYTES_MIN } from '@/domain/photos/sizes';
import type { PhotoDevice } from '@/services/device/photos';

export const PHONE_FULL = refusal(
  'phone_full',
  'Your phone is too full to keep this photo. Free some space, then try again.',
);
export const CAPTURE_FAILED = 'The camera didn’t take that photo. Try again.';
export const FILE_MISSING = 'This photo’s file is no longer on your phone. Take it again.';
export const FILE_DAMAGED = refusal('photo_damaged').message;

export async function isPhoneFull(device: PhotoDevice): Promise<boolean> {
  return (await device.freeBytes()) < FREE_BYTES_MIN;
}
