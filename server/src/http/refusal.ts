import {
  ERROR_MESSAGES,
  errorStatus,
  type ErrorBody,
  type ErrorCode,
} from '@running-routes/core/contract';

interface Details extends Partial<Omit<ErrorBody['error'], 'code'>> {
  retryAfterSec?: number;
  /** For the log only. */
  cause?: unknown;
}

/** Thrown anywhere in a request, it becomes the answer. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly retryAfterSec?: number;

  constructor(
    readonly code: ErrorCode,
    { cause, retryAfterSec, message = ERROR_MESSAGES[code], ...details }: Details = {},
  ) {
    super(message, { cause });
    this.status = errorStatus(code);
    this.body = { error: { code, message, ...details } };
    this.retryAfterSec = retryAfterSec;
  }
}
