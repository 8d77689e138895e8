import { ERROR_MESSAGES, type ErrorBody, type ErrorCode } from '@running-routes/core/contract';

/** Every other code is a 422. */
const STATUSES: Partial<Record<ErrorCode, number>> = {
  invalid_json: 400,
  signed_out: 401,
  forbidden: 403,
  not_your_route: 403,
  own_route: 403,
  discover_locked: 403,
  not_found: 404,
  route_not_found: 404,
  duplicate_route: 409,
  receipt_in_use: 409,
  body_too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
  unavailable: 503,
};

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
    this.status = STATUSES[code] ?? 422;
    this.body = { error: { code, message, ...details } };
    this.retryAfterSec = retryAfterSec;
  }
}
