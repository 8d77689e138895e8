import type { RouteQuery } from '@running-routes/core/contract';

export const routeKeys = {
  all: ['routes'] as const,
  /** Every query under this key holds `RouteResults`, so a new rating can be written into each. */
  searches: ['routes', 'search'] as const,
  search: (query: RouteQuery) => [...routeKeys.searches, query] as const,
  full: (routeId: string) => ['routes', 'full', routeId] as const,
  mine: ['routes', 'mine'] as const,
};
