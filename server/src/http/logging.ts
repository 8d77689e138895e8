import type { FastifyReply, FastifyRequest } from 'fastify';

/** An error without its message, in which PostgreSQL and mail servers quote what users sent. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return {};
  const { name, message, stack = '', code, cause } = error as NodeJS.ErrnoException;
  const frames = stack.replace(message, '').match(/(?<=^\s+at ).+/gm);
  return { name, code, frames, cause: cause ? describeError(cause) : undefined };
}

/** Logs the endpoint's pattern, since a URL holds positions and search text. */
export function logAnswer(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info(
    {
      method: request.method,
      endpoint: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'request',
  );
  done();
}
