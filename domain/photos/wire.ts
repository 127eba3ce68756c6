import { z } from 'zod';
import { idField, instantField } from '@/domain/fields';
import { ackSchema } from '@/domain/work/records';
import type { PhotoTarget } from './target';

export const RESUMABLE_PATH = '/photo-uploads';

/** What is said about a photo, whichever way its bytes travel. */
export interface PhotoDetails {
  id: string;
  takenAt: string;
  sha256: string;
  target: PhotoTarget;
}

// A form has no null, so a field left blank counts as left out.
const optionalId = z.preprocess((value) => (value === '' ? null : value), idField.nullish());

export const photoFieldsSchema = z
  .object({
    id: idField,
    takenAt: instantField,
    sha256: z.hash('sha256').toLowerCase(),
    stopId: optionalId,
    issueId: optionalId,
    conversationId: optionalId,
  })
  .transform(({ stopId, issueId, conversationId, ...photo }, context): PhotoDetails => {
    if (conversationId && !stopId && !issueId) {
      return { ...photo, target: { kind: 'chat', conversationId } };
    }
    if (stopId && !conversationId) {
      const target: PhotoTarget = issueId
        ? { kind: 'issue', stopId, issueId }
        : { kind: 'pickup', stopId };
      return { ...photo, target };
    }
    context.addIssue('Give either stopId, with issueId for a problem’s photo, or conversationId.');
    return z.NEVER;
  });

export function fieldsOf({ target, ...photo }: PhotoDetails): Record<string, string> {
  const { kind, ...ids } = target;
  return { ...photo, ...ids };
}

export const photoAckSchema = ackSchema.extend({ storagePath: z.string() });
export type PhotoAck = z.infer<typeof photoAckSchema>;

/** Finishing a resumable upload gives the ack, or else how many bytes the server has. */
export const finishAnswerSchema = z.discriminatedUnion('syncState', [
  photoAckSchema,
  z.object({ id: z.string(), syncState: z.literal('pending'), received: z.number() }),
]);
export type FinishAnswer = z.infer<typeof finishAnswerSchema>;

/** A stored photo's file name begins with its id. */
export function photoIdOf(idOrPath: string): string {
  return idOrPath.slice(idOrPath.lastIndexOf('/') + 1).slice(0, 36);
}

export function beginsAsJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}
