import { MAX_RESULTS, type RouteResults, type RouteSummary } from '@running-routes/core/contract';
import {
  resolveSearch,
  selectRoutes,
  unfiltered,
  type FilterState,
} from '@running-routes/core/filters';
import { decodePreview } from '@running-routes/core/geo';
import { areaQuery, type Area } from './discoverArea';

/** What the server has said about the last area, under whichever filters. */
export interface CachedRoutes {
  area: Area;
  routes: RouteSummary[];
}

const MOST_CACHED = 3 * MAX_RESULTS;

export function isSameArea(a: Area, b: Area): boolean {
  const where = (area: Area): string => JSON.stringify(areaQuery(area, unfiltered('date')));
  return where(a) === where(b);
}

/** What the server would answer, as far as the cache knows. */
export function selectCached({ area, routes }: CachedRoutes, filters: FilterState): RouteResults {
  // The server has matched the area already, and by the full line, which the cache lacks.
  const search = {
    ...resolveSearch(areaQuery(area, filters)),
    area: { kind: 'everywhere' },
  } as const;
  return selectRoutes(routes, search, ({ preview }) => decodePreview(preview));
}

/** Earlier answers for the same area stay, so that a filter can be taken off again while offline. */
export function withAnswer(
  cached: CachedRoutes | null,
  area: Area,
  filters: FilterState,
  { routes, more }: RouteResults,
): CachedRoutes {
  if (!cached || !isSameArea(cached.area, area)) return { area, routes };
  // A route that a complete answer should have listed, and does not, is gone.
  const expected = more ? [] : selectCached(cached, filters).routes;
  const replaced = new Set([...routes, ...expected].map(({ id }) => id));
  const kept = cached.routes.filter(({ id }) => !replaced.has(id));
  return { area, routes: [...routes, ...kept].slice(0, MOST_CACHED) };
}
