import { PHOTO_TITLES } from '@/domain/photos/target';
import type { PhotoState, PhotoView } from '@/domain/photos/view';
import { needsAttention, type UnsyncedItem } from '@/domain/unsynced';
import type { Activity } from './activity';
import { fileName, type Album } from './album';
import type { IssueWatch } from './issueWatch';

const STATES = { pending: 'waiting', synced: 'uploaded', rejected: 'rejected' } as const;

export function viewPhotos(
  { items, folder }: Album,
  issues: IssueWatch,
  activity: Activity,
): PhotoView[] {
  const attempts = Object.values(activity.getState());
  return items
    .getState()
    .filter(({ payload }) => !payload.removed)
    .map(({ id, syncState, rejectReason, payload: { target, takenAt, sha256, storagePath } }) => {
      const attempt = syncState === 'pending' ? attempts.find((each) => each?.id === id) : null;
      const state: PhotoState = attempt?.progress === undefined ? STATES[syncState] : 'uploading';
      return {
        id,
        target,
        takenAt,
        state,
        progress: attempt?.progress ?? 0,
        problem: rejectReason ?? attempt?.problem ?? null,
        stray: state === 'rejected' && issues.isStray(target),
        thumbnailUri: folder.uriOf(fileName(id, sha256 ? 'thumbnail' : 'original')),
        fullUri: storagePath ? null : folder.uriOf(fileName(id, sha256 ? 'upload' : 'original')),
        storagePath,
      };
    });
}

/** A message's photo is left out, since the message lane lists it. */
export function listUnsynced({ items }: Album): UnsyncedItem[] {
  return items
    .getState()
    .filter((item) => needsAttention(item) && item.payload.target.kind !== 'chat')
    .map(({ id, rejectReason, payload: { removed, target, place, takenAt } }) => ({
      id,
      lane: 'photos',
      title: removed ? 'Photo removed' : PHOTO_TITLES[target.kind],
      place,
      at: takenAt,
      rejectReason,
    }));
}
