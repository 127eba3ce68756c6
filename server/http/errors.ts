import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ApiError } from './apiError';

/** What may be told of any error. Other errors' words can quote a password, so they stay here. */
export function toApiError(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  // Express and its body parser mark the client's own faults with a status.
  const status = cause instanceof Error && 'status' in cause ? Number(cause.status) : 500;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('too_large');
  if (status >= 400 && status < 500) return new ApiError('malformed_request');
  return new ApiError('internal_error', undefined, { cause });
}

export const notFound: RequestHandler = () => {
  throw new ApiError('not_found');
};

export const answerError: ErrorRequestHandler = (cause, _req, res, _next) => {
  const error = toApiError(cause);
  if (error.status >= 500) res.err = error;
  if (res.headersSent) res.destroy();
  else res.status(error.status).type('json').json(error.refusal);
};
