import { errorBodySchema, isPermanent, refusal, type ErrorBody } from '@/domain/errors';
import { isOutOfSpace } from '@/services/storage/faults';

/** Our server said no, in its own error shape. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, { error, message }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = error;
  }
}

/** Nothing came back that our server is known to have written. The request may have landed. */
export class NoAnswerError extends Error {
  constructor(cause?: unknown) {
    super('Can’t reach Kegaroo. Check your signal, then try again.', { cause });
  }
}

export function errorFromAnswer(status: number, body: unknown): ApiError | NoAnswerError {
  const { data } = errorBodySchema.safeParse(body);
  return data && status >= 400 ? new ApiError(status, data) : new NoAnswerError(status);
}

/** Whether a queued item should become rejected. After any other error it stays pending. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && isPermanent(error.status);
}

/** A failure in a driver's words. What is not the server's or the link's is the phone's own. */
export function explain(error: unknown): string {
  if (error instanceof ApiError || error instanceof NoAnswerError) return error.message;
  if (isOutOfSpace(error)) return refusal('phone_full').message;
  console.warn(error);
  return 'Something went wrong on your phone. Try again, or restart the phone.';
}
