import type { FastifyReply, FastifyRequest } from 'fastify';
import { describeError } from './logging';
import { Refusal } from './refusal';

interface ForeignError extends Error {
  code?: string;
  statusCode?: number;
  /** From PostgreSQL. */
  constraint?: string;
}

function refusalFor(error: ForeignError): Refusal {
  if (error instanceof Refusal) return error;
  // The account was deleted while this request was under way.
  if (/_(user|owner)_id_fkey$/.test(error.constraint ?? '')) return new Refusal('signed_out');
  if (error.statusCode === 413) return new Refusal('body_too_large');
  if (error.code?.startsWith('FST_ERR_CTP_')) return new Refusal('invalid_json');
  if (error.statusCode === 403 || error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_input');
  return new Refusal('internal_error', { cause: error });
}

export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, body, cause, retryAfterSec } = refusalFor(error);
  if (status >= 500) request.log.error({ error: describeError(cause) }, code);
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  reply.status(status).send(body);
}
