import type { Run } from '@/domain/model';
import type { StopView } from '@/domain/work/view';
import type { PhotoTarget } from './target';

export type PhotoState = 'waiting' | 'uploading' | 'uploaded' | 'rejected';

/** A photo taken on this phone, as screens read it. */
export interface PhotoView {
  id: string;
  target: PhotoTarget;
  takenAt: string;
  state: PhotoState;
  /** From 0 to 1, while it is uploading. */
  progress: number;
  /** Why it was rejected, or why the last attempt left it waiting. */
  problem: string | null;
  /** It was taken for a problem that was never saved, and may be attached to another. */
  stray: boolean;
  thumbnailUri: string;
  /** Null once the server has it and the phone has freed its copy. */
  fullUri: string | null;
  storagePath: string | null;
}

/** A rejected photo stays on show, but takes up none of a limit. */
export function countHeld(photos: readonly PhotoView[]): number {
  return photos.filter(({ state }) => state !== 'rejected').length;
}

/** Only the phone asks this: a removal made in time can reach the server after the Confirm. */
export function canRemove({ state, target }: PhotoView, stop: StopView | undefined): boolean {
  if (target.kind === 'chat') return false;
  if (state === 'rejected') return true;
  if (!stop) return false;
  if (!stop.completedAt) return true;
  // A problem can be written after the Confirm, and its photos are free until it is saved.
  return target.kind === 'issue' && !stop.issues.some(({ id }) => id === target.issueId);
}

export function invitesPickupPhotos(stop: StopView, runStatus: Run['status'] | undefined): boolean {
  return runStatus === 'active' && !stop.completedAt;
}
