import { refusal, statusOf, type ErrorCode, type Refusal } from '@/domain/errors';

/** Thrown anywhere under a route, it becomes that route's answer. */
export class ApiError extends Error {
  readonly status: number;
  readonly refusal: Refusal;

  constructor(code: ErrorCode, message?: string, options?: ErrorOptions) {
    const answer = refusal(code, message);
    super(answer.message, options);
    this.status = statusOf(code);
    this.refusal = answer;
  }
}
