import {
  fullRouteSchema,
  ownRoutesSchema,
  routeResultsSchema,
  sharedRouteSchema,
  type FullRoute,
  type RouteQuery,
  type RouteResults,
  type RouteUpload,
  type SharedRoute,
} from '@running-routes/core/contract';
import type { Http } from '../http';

/** An id can come from a link, so it must not be able to name another path. */
export function routeUrl(id: string): string {
  return `/routes/${encodeURIComponent(id)}`;
}

export class RoutesService {
  constructor(private readonly http: Http) {}

  search(query: RouteQuery, signal?: AbortSignal): Promise<RouteResults> {
    const params = { ...query, bbox: query.bbox?.join() };
    return this.http.ask(routeResultsSchema, { url: '/routes', params, signal });
  }

  get(id: string, signal?: AbortSignal): Promise<FullRoute> {
    return this.http.ask(fullRouteSchema, { url: routeUrl(id), signal });
  }

  async mine(workoutHash?: string): Promise<SharedRoute[]> {
    const params = { workoutHash };
    return (await this.http.ask(ownRoutesSchema, { url: '/me/routes', params })).routes;
  }

  upload(data: RouteUpload): Promise<SharedRoute> {
    return this.http.ask(sharedRouteSchema, { method: 'POST', url: '/routes', data });
  }

  delete(id: string): Promise<void> {
    return this.http.tell({ method: 'DELETE', url: routeUrl(id) });
  }

  countDownload(id: string): Promise<void> {
    return this.http.tell({ method: 'POST', url: `${routeUrl(id)}/download` });
  }
}
