import { refusal, type Refusal } from '@/domain/errors';

/** What a photo is of. Only pickup photos count toward a stop's limit. */
export type PhotoTarget =
  | { kind: 'pickup'; stopId: string }
  | { kind: 'issue'; stopId: string; issueId: string }
  | { kind: 'chat'; conversationId: string };

export const PHOTOS_MAX = { pickup: 3, issue: 6, chat: Infinity } as const;

export const PHOTO_TITLES = {
  pickup: 'Pickup photo',
  issue: 'Problem photo',
  chat: 'Message photo',
} as const;

function subjectOf(target: PhotoTarget): string {
  if (target.kind === 'chat') return target.conversationId;
  return target.kind === 'issue' ? target.issueId : target.stopId;
}

export function isSameTarget(a: PhotoTarget, b: PhotoTarget): boolean {
  return a.kind === b.kind && subjectOf(a) === subjectOf(b);
}

export function refuseIfFull({ kind }: PhotoTarget, held: number): Refusal | null {
  if (held < PHOTOS_MAX[kind]) return null;
  return refusal(
    'photo_limit',
    kind === 'pickup'
      ? `This stop already has ${PHOTOS_MAX.pickup} pickup photos.`
      : `This problem already has ${PHOTOS_MAX.issue} photos.`,
  );
}
