import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError, errorFromAnswer, NoAnswerError } from './errors';

const STALL_MS = 12_000;

export interface ApiRequest extends AxiosRequestConfig {
  /** How long it may go with no byte moving. A slow link is not a dead one, so there is no total. */
  stallMs?: number;
}

/** Gives the answer only if it fits `answer`, so a captive portal's 200 is no answer at all. */
export type Send = <Answer>(request: ApiRequest, answer: z.ZodType<Answer>) => Promise<Answer>;

export function createTransport(baseURL: string, reportReach: (reached: boolean) => void): Send {
  const http = axios.create({ baseURL, validateStatus: null });

  return async ({ stallMs = STALL_MS, signal, ...request }, answer) => {
    if (signal?.aborted) throw new NoAnswerError();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let stall: ReturnType<typeof setTimeout> | undefined = setTimeout(abort, stallMs);
    const progressed = (): void => {
      if (stall === undefined) return;
      clearTimeout(stall);
      stall = setTimeout(abort, stallMs);
    };
    signal?.addEventListener?.('abort', abort);

    try {
      const { status, data } = await http.request<unknown>({
        ...request,
        signal: controller.signal,
        onDownloadProgress: progressed,
        onUploadProgress(event) {
          progressed();
          request.onUploadProgress?.(event);
        },
      });
      if (status >= 300) throw errorFromAnswer(status, data);
      const parsed = answer.parse(data);
      reportReach(true);
      return parsed;
    } catch (error) {
      if (!signal?.aborted) reportReach(error instanceof ApiError);
      throw error instanceof ApiError ? error : new NoAnswerError(error);
    } finally {
      clearTimeout(stall);
      stall = undefined;
      signal?.removeEventListener?.('abort', abort);
    }
  };
}

export function withToken(request: ApiRequest, accessToken: string): ApiRequest {
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } };
}
