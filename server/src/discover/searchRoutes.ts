import { MAX_RESULTS, type RouteResults } from '@running-routes/core/contract';
import { rankRoutes, type RouteSearch, type SearchableRoute } from '@running-routes/core/filters';
import type { Database } from '../database';
import { anyOf, matchesFilters, startAreas } from './conditions';
import { sortKey } from './keys';
import { FETCHED, findNearest } from './nearest';
import { findPassing } from './passing';
import { sortAll, walk, type Candidates } from './queries';
import { findShortlist } from './shortlist';

export type SearchRoutes = typeof searchRoutes;

function findStarting(candidates: Candidates, search: RouteSearch): Promise<SearchableRoute[]> {
  const [areas, key] = [startAreas(search.area), sortKey(search)];
  if (candidates.shortlist) return sortAll(candidates, anyOf(areas), key, FETCHED);
  return search.sort === 'nearest' && search.origin
    ? findNearest(candidates, areas, search.origin, key)
    : walk(candidates, areas, key, MAX_RESULTS + 1);
}

/** Answers as `selectRoutes` in core would. docs/search.md explains how. */
export async function searchRoutes(
  db: Database,
  search: RouteSearch,
  blockedAuthorIds: readonly string[],
): Promise<RouteResults> {
  const { area, words } = search;
  if (words?.length === 0) return { routes: [], more: false };
  const filters = matchesFilters(search, blockedAuthorIds);
  const shortlist = await findShortlist(db, search);
  if (shortlist && !shortlist.isComplete) {
    const leading = await findStarting({ db, filters, shortlist: shortlist.ids }, search);
    if (leading.length > MAX_RESULTS) return rankRoutes(leading, search);
  }
  const candidates = { db, filters, shortlist: shortlist?.isComplete ? shortlist.ids : undefined };
  const starting = await findStarting(candidates, search);
  if (area.kind !== 'view' || starting.length >= MAX_RESULTS) return rankRoutes(starting, search);
  return rankRoutes(await findPassing(candidates, area.bbox, sortKey(search)), search);
}
