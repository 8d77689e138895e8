import {
  geocodeQuerySchema,
  placeLabelSchema,
  placesInViewQuerySchema,
  placesSchema,
  reverseQuerySchema,
} from '@running-routes/core/contract';
import type { Dependencies } from '../dependencies';
import type { App } from '../http/types';

/** None of these is behind the Discover lock: the upload form that opens it needs them too. */
export function placeEndpoints(app: App, { gazetteer }: Dependencies): void {
  app.get(
    '/geocode',
    { schema: { querystring: geocodeQuerySchema, response: { 200: placesSchema } } },
    async ({ query }) => ({ places: gazetteer.search(query) }),
  );

  app.get(
    '/reverse',
    { schema: { querystring: reverseQuerySchema, response: { 200: placeLabelSchema } } },
    async ({ query }) => gazetteer.label(query, query.lang),
  );

  app.get(
    '/places',
    { schema: { querystring: placesInViewQuerySchema, response: { 200: placesSchema } } },
    async ({ query }) => ({ places: gazetteer.inView(query) }),
  );
}
