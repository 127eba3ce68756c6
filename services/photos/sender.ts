/**
 * Sends one photo at a time. Multipart is a single round trip, so it is tried first; once an upload
 * has been interrupted, the rest of the backlog goes by resumable upload.
 */
import type { PhotoAck } from '@/domain/photos/wire';
import { ApiError, explain, isRejection, NoAnswerError } from '@/services/api/errors';
import type { DriverCore } from '@/services/driverCore';
import type { Activity } from './activity';
import { fileName, type Album, type PhotoItem } from './album';
import type { IssueWatch } from './issueWatch';
import { deletePhoto, finishUpload, postPhoto, type Sending } from './requests';
import { transferRest } from './tusTransfer';

const PROGRESS_STEPS = 20;

interface Sender {
  /** A step for a retry loop. */
  sendNext(): Promise<boolean>;
  /** Cuts short the upload under way: any, or only this photo's. */
  abort(id?: string): void;
}

export function createSender(
  { api, clock, device }: DriverCore,
  album: Album,
  issues: IssueWatch,
  activity: Activity,
): Sender {
  const { folder } = album;
  let resumable = album.pending().length > 0;
  let underWay: { id: string; controller: AbortController } | null = null;
  let furthest = { id: '', received: 0 };

  // The server would take a bad file for damage on the way, and ask for it again without end.
  async function soundFile({ photo: { id, sha256 } }: Sending): Promise<string | null> {
    return (await album.verify(id, sha256)) ? fileName(id, 'upload') : null;
  }

  async function sendWhole(sending: Sending): Promise<PhotoAck | null> {
    const file = await soundFile(sending);
    return file ? postPhoto(api, sending, await folder.formPart(file)) : null;
  }

  /** Null needs no backoff: the file was bad, or the link was cut while getting bytes through. */
  async function sendRest(sending: Sending): Promise<PhotoAck | null> {
    const before = await finishUpload(api, sending);
    if (before.syncState === 'synced') return before;
    const { id, received } = before;
    const advancing = furthest.id !== id || received > furthest.received;
    if (advancing) furthest = { id, received };

    const file = await soundFile(sending);
    if (!file) return null;
    const source = await folder.resumableSource(file);
    const transfer = { ...sending, apiUrl: device.apiUrl, source, resume: received > 0 };
    try {
      await api.authorised((accessToken) => transferRest({ ...transfer, accessToken }));
    } catch (error) {
      if (advancing && error instanceof NoAnswerError) return null;
      throw error;
    }
    const after = await finishUpload(api, sending);
    if (after.syncState === 'pending') throw new NoAnswerError();
    return after;
  }

  async function upload({ id, payload }: PhotoItem, sha256: string): Promise<void> {
    const controller = new AbortController();
    underWay = { id, controller };
    const sending: Sending = {
      photo: { id, sha256, takenAt: payload.takenAt, target: payload.target },
      signal: controller.signal,
      onProgress(fraction) {
        const progress = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
        const isNews = fraction > 0 && progress !== activity.getState().sending?.progress;
        if (isNews && underWay?.controller === controller)
          activity.setState({ sending: { id, progress } });
      },
    };

    let problem: string | undefined;
    try {
      const ack = await (resumable ? sendRest(sending) : sendWhole(sending));
      if (!ack) return;
      const settled = { storagePath: ack.storagePath, settledAt: clock.now().toISOString() };
      await album.change(id, { syncState: 'synced', payload: settled });
    } catch (error) {
      if (controller.signal.aborted) return;
      if (isRejection(error)) return await album.reject(id, error.message);
      if (!(error instanceof ApiError)) resumable = true;
      problem = explain(error);
      throw error;
    } finally {
      underWay = null;
      activity.setState({ sending: problem ? { id, problem } : null });
    }
  }

  async function sendRemoval(id: string): Promise<void> {
    await deletePhoto(api, id).catch((error: unknown) => {
      // It is refused only if the server holds no such photo of this driver's.
      if (!isRejection(error)) throw error;
    });
    await album.forget((item) => item.id === id);
  }

  return {
    async sendNext() {
      const pending = album.pending();
      if (pending.length === 0) resumable = false;
      // Removals go first, since each may free the place that a waiting photo needs.
      const removal = pending.find(({ payload }) => payload.removed);
      const next = pending.find(
        ({ payload }) => payload.sha256 && issues.statusFor(payload.target).syncState === 'synced',
      );
      if (removal) await sendRemoval(removal.id);
      else if (next?.payload.sha256) await upload(next, next.payload.sha256);
      return Boolean(removal ?? next);
    },
    abort(id) {
      if (!id || underWay?.id === id) underWay?.controller.abort();
    },
  };
}
