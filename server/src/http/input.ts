import { isErrorCode } from '@running-routes/core/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Refusal } from './refusal';

function refusalFor([issue]: z.core.$ZodIssue[], part = 'body'): Refusal {
  const field = issue?.path.join('.') || part;
  return isErrorCode(issue?.message)
    ? new Refusal(issue.message, { field })
    : new Refusal('invalid_input', { field, message: `${field}: ${issue?.message}` });
}

/** Bodies are JSON, and each part of a request is parsed by its zod schema. */
export function acceptInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    // Clients send a content type with no body too.
    if (body === '') return done(null, undefined);
    if (/^application\/json\b/i.test(request.headers['content-type'] ?? '')) {
      return parseJson(request, body, done);
    }
    done(new Refusal('invalid_json', { message: 'Send the body as application/json' }));
  });

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    const compiled = z.compile(schema);
    return (input) => {
      const { data, error } = compiled.safeParse(input);
      return error ? { error: refusalFor(error.issues, httpPart) } : { value: data };
    };
  });
}
