import {
  fullRouteSchema,
  ownRoutesQuerySchema,
  ownRoutesSchema,
  ROUTE_LIMITS,
  routeIdParamsSchema as params,
  routeUploadSchema,
  sharedRouteSchema,
} from '@running-routes/core/contract';
import type { Dependencies } from '../dependencies';
import { requireDiscover } from '../http/access';
import { Refusal } from '../http/refusal';
import { NO_CONTENT, type App } from '../http/types';
import { countDownload, deleteRoute } from './changes';
import { listOwnRoutes, readFullRoute } from './queries';
import { uploadRoute } from './upload';

/** zod checks every element before the length, which for a megabyte of bad ones takes seconds. */
async function refuseEndlessLine({ body }: { body: unknown }): Promise<void> {
  const { points } = (body ?? {}) as { points?: unknown };
  if (Array.isArray(points) && points.length > ROUTE_LIMITS.maxPoints) {
    throw new Refusal('too_many_points', { field: 'points' });
  }
}

export function routeEndpoints(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.post(
    '/routes',
    {
      preValidation: refuseEndlessLine,
      schema: { body: routeUploadSchema, response: { 201: sharedRouteSchema } },
    },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await uploadRoute(dependencies, caller.id, body)),
  );

  app.get('/routes/:id', { schema: { params, response: { 200: fullRouteSchema } } }, (request) =>
    readFullRoute(db, request.caller, request.params.id),
  );

  app.delete(
    '/routes/:id',
    { schema: { params, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteRoute(db, request.caller.id, request.params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/routes/:id/download',
    { onRequest: requireDiscover, schema: { params, response: NO_CONTENT } },
    async (request, reply) => {
      await countDownload(db, request.caller.id, request.params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/me/routes',
    { schema: { querystring: ownRoutesQuerySchema, response: { 200: ownRoutesSchema } } },
    async ({ caller, query }) => ({
      routes: await listOwnRoutes(db, caller.id, query.workoutHash),
    }),
  );
}
