import { refusal, type Refusal } from '@/domain/errors';

// As SQLite, Android, iOS and a browser word it. Expo passes on their words, and not their codes.
const OUT_OF_SPACE = /disk is full|no space|out of space|enough space|quota/i;

export function isOutOfSpace(error: unknown): boolean {
  return OUT_OF_SPACE.test(String(error));
}

/** Why something that the driver did is not on disk. */
export function notSaved(error: unknown): Refusal {
  if (isOutOfSpace(error)) return refusal('phone_full');
  console.warn(error);
  return refusal('not_saved');
}
