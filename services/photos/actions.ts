/** What a driver can do with photos. Each is on disk when it resolves, and none waits for signal. */
import { Mutex } from 'async-mutex';
import { refusal, type Refusal } from '@/domain/errors';
import { isSameTarget, refuseIfFull, type PhotoTarget } from '@/domain/photos/target';
import { canRemove, countHeld, type PhotoView } from '@/domain/photos/view';
import { EARLIER_RUN } from '@/domain/unsynced';
import type { StopView } from '@/domain/work/view';
import type { DriverCore } from '@/services/driverCore';
import { PENDING } from '@/services/outbox/queue';
import { notSaved } from '@/services/storage/faults';
import type { Readable } from '@/services/store';
import type { WorkService } from '@/services/work/workService';
import { fileName, type Album } from './album';
import { CAPTURE_FAILED, isPhoneFull, PHONE_FULL } from './faults';
import type { IssueWatch } from './issueWatch';

export interface PhotoActions {
  /** Takes over the camera's file. Compression and upload follow by themselves. */
  add(capturedUri: string, target: PhotoTarget, takenAt?: Date): Promise<{ id: string } | Refusal>;
  /** Deletes the camera's file, unless `add` has taken it. */
  discardCapture(capturedUri: string): Promise<unknown>;
  explainFailedCapture(): Promise<string>;
  remove(id: string): Promise<Refusal | null>;
  /** Queues a rejected photo again: as it was, or for another problem if it is a stray. */
  requeue(id: string, target?: PhotoTarget): Promise<Refusal | null>;
  /** Deletes the photos of a problem that the driver chose not to save. */
  discardForIssue(issueId: string): Promise<Refusal | null>;
}

interface ActionParts {
  work: WorkService;
  album: Album;
  issues: IssueWatch;
  all: Readable<readonly PhotoView[]>;
}

export function createActions(
  { clock, device }: DriverCore,
  { work, album, issues, all }: ActionParts,
): PhotoActions {
  // A limit is checked and used up in one turn, or two quick taps could both pass.
  const turn = new Mutex();
  const inTurn = <Result>(action: () => Promise<Result>): Promise<Result | Refusal> =>
    turn.runExclusive(action).catch(notSaved);
  /** A capture that was moved but got no row. Its old URI is dead, and the driver may try again. */
  let moved: { uri: string; id: string } | null = null;

  const find = (id: string): PhotoView | undefined =>
    all.getState().find((photo) => photo.id === id);
  const stopOf = (target: PhotoTarget): StopView | undefined =>
    target.kind === 'chat' ? undefined : work.view.getState().stops.get(target.stopId);

  function checkRoom(target: PhotoTarget): Refusal | null {
    const others = all.getState().filter((photo) => isSameTarget(photo.target, target));
    return refuseIfFull(target, countHeld(others));
  }

  return {
    add: (uri, target, takenAt = clock.now()) =>
      inTurn(async () => {
        const full = checkRoom(target);
        if (full) return full;
        if (await isPhoneFull(device.photos)) return PHONE_FULL;

        if (moved?.uri !== uri) {
          const id = device.newId();
          await album.folder.moveIn(uri, fileName(id, 'original'));
          moved = { uri, id };
        }
        const { id } = moved;
        const payload = {
          target,
          takenAt: takenAt.toISOString(),
          place: target.kind === 'chat' ? 'Messages' : (stopOf(target)?.venue.name ?? EARLIER_RUN),
          sha256: null,
          compressedAt: null,
          removed: false,
          storagePath: null,
          settledAt: null,
        };
        issues.expect(target);
        await album.add([{ id, payload }]);
        moved = null;
        return { id };
      }),

    discardCapture: (uri) => inTurn(() => device.photos.discard(uri)),

    explainFailedCapture: async () =>
      (await isPhoneFull(device.photos)) ? PHONE_FULL.message : CAPTURE_FAILED,

    remove: (id) =>
      inTurn(async () => {
        const photo = find(id);
        if (!photo) return null;
        if (!canRemove(photo, stopOf(photo.target))) return refusal('stop_confirmed');
        if (issues.isUnsaved(photo.target)) await album.forget((item) => item.id === id);
        // Even one that looks unsent may have landed with its ack lost, so the server is always told.
        else await album.change(id, { ...PENDING, payload: { removed: true, settledAt: null } });
        return null;
      }),

    requeue: (id, newTarget) =>
      inTurn(async () => {
        const photo = find(id);
        if (photo?.state !== 'rejected') return null;
        const adopted = photo.stray ? newTarget : undefined;
        const target = adopted ?? photo.target;
        const full = checkRoom(target);
        if (full) return full;
        if (adopted) issues.expect(adopted);
        await album.change(id, { ...PENDING, payload: { target, settledAt: null } });
        return null;
      }),

    discardForIssue: (issueId) =>
      inTurn(async () => {
        await album.forget(
          ({ payload: { target } }) =>
            target.kind === 'issue' && target.issueId === issueId && issues.isUnsaved(target),
        );
        return null;
      }),
  };
}
