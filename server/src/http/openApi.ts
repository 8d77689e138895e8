import swagger from '@fastify/swagger';
import { errorBodySchema } from '@running-routes/core/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from './types';

/** Describes every endpoint that is added after it, from the schemas that validate them. */
export async function describeEndpoints(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Running Routes', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, ...document }) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          security: document.route.config?.access === 'public' ? [] : [{ bearer: [] }],
          response: { ...(schema.response as object), default: errorBodySchema },
        },
      }),
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
