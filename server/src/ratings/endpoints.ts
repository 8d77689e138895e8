import {
  ratingRequestSchema,
  ratingSummarySchema,
  routeIdParamsSchema,
} from '@running-routes/core/contract';
import type { Dependencies } from '../dependencies';
import { requireDiscover } from '../http/access';
import type { App } from '../http/types';
import { rateRoute } from './ratings';

export function ratingEndpoints(app: App, { db }: Dependencies): void {
  const schema = { params: routeIdParamsSchema, response: { 200: ratingSummarySchema } };

  app.put(
    '/routes/:id/rating',
    { onRequest: requireDiscover, schema: { ...schema, body: ratingRequestSchema } },
    ({ caller, params, body }) =>
      rateRoute(db, { routeId: params.id, userId: caller.id }, body.stars),
  );

  app.delete('/routes/:id/rating', { onRequest: requireDiscover, schema }, ({ caller, params }) =>
    rateRoute(db, { routeId: params.id, userId: caller.id }, null),
  );
}
