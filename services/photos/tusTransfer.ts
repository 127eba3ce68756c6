import { Upload, type DetailedError, type HttpResponse } from 'tus-js-client';
import { RESUMABLE_PATH } from '@/domain/photos/wire';
import { errorFromAnswer, NoAnswerError } from '@/services/api/errors';
import { PHOTO_STALL_MS, type Sending } from './requests';

interface Transfer extends Sending {
  apiUrl: string;
  accessToken: string;
  source: Upload['file'];
  /** Whether the server already holds the start of it. */
  resume: boolean;
}

function errorFrom(response: HttpResponse | null | undefined): Error {
  try {
    return errorFromAnswer(response?.getStatus() ?? 0, JSON.parse(response?.getBody() ?? ''));
  } catch (cause) {
    return new NoAnswerError(cause);
  }
}

/** Sends the rest of a file. It fails once it gains no ground, and leaves backing off to the lane. */
export function transferRest({
  apiUrl,
  accessToken,
  photo: { id, sha256 },
  source,
  resume,
  signal,
  onProgress,
}: Transfer): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new NoAnswerError();
    const endpoint = apiUrl + RESUMABLE_PATH;
    let stall: ReturnType<typeof setTimeout> | null = setTimeout(giveUp, PHOTO_STALL_MS);

    const upload = new Upload(source, {
      // Given both, tus would start again from nothing after any error, an expired token included.
      ...(resume ? { uploadUrl: `${endpoint}/${id}` } : { endpoint }),
      metadata: { id, sha256 },
      headers: { Authorization: `Bearer ${accessToken}` },
      uploadDataDuringCreation: true,
      storeFingerprintForResuming: false,
      // tus resumes at once for as long as each try gains ground. A cut creation it would start anew.
      retryDelays: resume ? [0] : null,
      // tus overlooks an abort that comes while it is opening the file.
      onBeforeRequest() {
        if (stall === null) throw new NoAnswerError();
      },
      onProgress(sent, total) {
        if (stall === null) return;
        clearTimeout(stall);
        stall = setTimeout(giveUp, PHOTO_STALL_MS);
        onProgress(sent / total);
      },
      onSuccess: () => end(),
      onError: (error) => end(errorFrom((error as DetailedError).originalResponse)),
    });

    function end(error?: Error): void {
      if (stall !== null) clearTimeout(stall);
      stall = null;
      signal.removeEventListener('abort', giveUp);
      if (error) reject(error);
      else resolve();
    }

    function giveUp(): void {
      void upload.abort();
      end(new NoAnswerError());
    }

    signal.addEventListener('abort', giveUp);
    upload.start();
  });
}
