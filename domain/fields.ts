import { z } from 'zod';

export const idField = z.guid().toLowerCase();

/** Always UTC with milliseconds once parsed, so that instants compare as text. */
export const instantField = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine((instant) => instant >= '1970', 'Must be between 1970 and 9999.');

export const dateField = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '9999', 'Must be between 1970 and 9998.');

export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** For text that nobody typed, and so nobody can be asked to correct. */
export function storableText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(UNSTORABLE, '\ufffd');
}

export function textField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => text.search(UNSTORABLE) < 0, 'This holds a character that can’t be saved.');
}
