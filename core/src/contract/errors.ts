import { z } from 'zod';

/** Every refusal, with its English message. The app translates by code. */
export const ERROR_MESSAGES = {
  invalid_input: 'The request is not valid',
  invalid_json: 'The request body is not valid JSON',
  body_too_large: 'The request body is over 1 MB',
  too_many_requests: 'Too many requests, try again later',
  signed_out: 'Sign in to continue',
  forbidden: 'You are not allowed to do this',
  not_found: 'Not found',
  unavailable: 'The server is unavailable, try again shortly',
  internal_error: 'Something went wrong on the server',

  invalid_text: 'The text holds characters that cannot be stored',
  invalid_email: 'Enter a valid e-mail address',
  wrong_code: 'That code is wrong or has expired',
  display_name_length: 'Name must be 2 to 30 characters',

  title_length: 'Title must be 3 to 60 characters',
  description_length: 'Description must be at most 500 characters',
  place_name_length: 'Place must be at most 100 characters',
  route_too_short: 'Route must be at least 0.5 km',
  route_too_long: 'Route must be at most 100 km',
  too_few_points: 'Route must have at least 10 points',
  too_many_points: 'Route must have at most 2,000 points',
  trimmed_too_short: 'The privacy trim leaves less than 0.5 km of this route',
  trimmed_too_few_points: 'The privacy trim leaves fewer than 10 points of this route',
  duplicate_route: 'You have already uploaded this run',
  route_not_found: 'This route is no longer available',
  not_your_route: 'Only its author can delete a route',
  own_route: 'You cannot rate or report your own route',
  discover_locked: 'Upload one route or get Pro to unlock',

  store_not_configured: 'Purchases from this store are not set up',
  invalid_receipt: 'The store did not confirm this purchase',
  receipt_in_use: 'This purchase belongs to another account',
  receipt_refunded: 'This purchase was refunded',
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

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

export function errorStatus(code: ErrorCode): number {
  return STATUSES[code] ?? 422;
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_MESSAGES, value);
}

/** Options for a zod check whose message is an error code, for the form or the server to word. */
export function refusedAs(code: ErrorCode): { error: ErrorCode } {
  return { error: code };
}

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** The invalid parameter or field, with a 422. */
    field: z.string().optional(),
    /** The earlier upload, with `duplicate_route`. */
    routeId: z.uuid().optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
