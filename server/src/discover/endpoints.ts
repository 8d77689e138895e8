import { routeQuerySchema, routeResultsSchema } from '@running-routes/core/contract';
import { resolveSearch } from '@running-routes/core/filters';
import type { Dependencies } from '../dependencies';
import { requireDiscover } from '../http/access';
import type { App } from '../http/types';

export function discoverEndpoints(app: App, { db, searchRoutes }: Dependencies): void {
  app.get(
    '/routes',
    {
      onRequest: requireDiscover,
      schema: { querystring: routeQuerySchema, response: { 200: routeResultsSchema } },
    },
    ({ caller, query }) => searchRoutes(db, resolveSearch(query), caller.blockedAuthorIds),
  );
}
