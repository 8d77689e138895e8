import { useFocusEffect } from '@react-navigation/native';
import type { RouteQuery, RouteResults } from '@running-routes/core/contract';
import { activeFilters, unfiltered, type FilterState } from '@running-routes/core/filters';
import type { RoutePoint } from '@running-routes/core/geo';
import { keepPreviousData, skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useDeferredValue, useEffect, useMemo } from 'react';
import { api, failedWith } from '../api';
import { useIsOnline } from '../device/connectivity';
import { lastRoutes } from '../stores/discover';
import { areaQuery, type Area } from '../stores/discoverArea';
import { isSameArea, selectCached, withAnswer } from '../stores/discoverCache';
import { refreshAccount } from './account';
import { useDebounced } from './debounced';
import { queryClient } from './queryClient';
import { routeKeys } from './routeKeys';

async function search(query: RouteQuery, signal: AbortSignal): Promise<RouteResults> {
  try {
    return await api.routes.search(query, signal);
  } catch (error) {
    // The account changed elsewhere: its last upload was deleted, or Pro was refunded.
    if (failedWith(error, 'discover_locked')) await Promise.allSettled([refreshAccount()]);
    throw error;
  }
}

export function routeSearch(query: RouteQuery, enabled: boolean): UseQueryOptions<RouteResults> {
  return {
    queryKey: routeKeys.search(query),
    queryFn: ({ signal }) => search(query, signal),
    enabled,
  };
}

export interface FoundRoutes {
  /** While a search is on its way, those of the one before. */
  results: RouteResults | undefined;
  /** The area that the results are for. Offline, that is the last one searched. */
  area: Area;
  status: 'searching' | 'found' | 'failed' | 'offline';
  error: Error | null;
  /** With no results: whether there would be some without the filters. */
  isFilteredOut: boolean;
  retry(): void;
}

export function isLocked({ error }: FoundRoutes): boolean {
  return failedWith(error, 'discover_locked');
}

function useRefreshOnReturn(): void {
  useFocusEffect(
    useCallback(() => {
      const shownAndStale = { queryKey: routeKeys.searches, type: 'active', stale: true } as const;
      void queryClient.refetchQueries(shownAndStale, { cancelRefetch: false });
    }, []),
  );
}

/** Stores an answer once it is on screen, since writing 300 routes would hold it up. */
function useCaching(area: Area, filters: FilterState, answer: RouteResults | undefined): void {
  const latest = useMemo(() => answer && { area, filters, answer }, [area, filters, answer]);
  const shown = useDeferredValue(latest);
  useEffect(() => {
    if (shown)
      lastRoutes.write(withAnswer(lastRoutes.read(), shown.area, shown.filters, shown.answer));
  }, [shown]);
}

/** The routes of an area: from the server, and from the cache when it can't be reached. */
export function useFoundRoutes(area: Area, filters: FilterState): FoundRoutes {
  const isOnline = useIsOnline();
  const filtered = useQuery({
    ...routeSearch(areaQuery(area, filters), isOnline),
    placeholderData: keepPreviousData,
  });
  const answer = filtered.isPlaceholderData ? undefined : filtered.data;
  const mayBeFilteredOut = answer?.routes.length === 0 && activeFilters(filters).length > 0;
  const all = useQuery(
    routeSearch(areaQuery(area, unfiltered(filters.sort)), isOnline && mayBeFilteredOut),
  );
  useRefreshOnReturn();

  useCaching(area, filters, answer);

  const needed = mayBeFilteredOut ? [filtered, all] : [filtered];
  const error = needed.find((query) => query.error && !query.isFetching)?.error ?? null;
  const cached = lastRoutes.use(!isOnline || !!error);
  const cachedResults = useMemo(
    () => (cached ? selectCached(cached, filters) : undefined),
    [cached, filters],
  );
  const retry = (): void => needed.forEach((query) => void query.refetch());
  if (!isOnline || error) {
    // A failure shows nothing from another area, which would pass for this one's routes.
    const usable = cached && (!isOnline || isSameArea(cached.area, area)) ? cached : undefined;
    return {
      results: usable && cachedResults,
      area: usable?.area ?? area,
      status: isOnline ? 'failed' : 'offline',
      error,
      isFilteredOut: !!usable?.routes.length,
      retry,
    };
  }
  return {
    results: filtered.data,
    area,
    status: answer && (!mayBeFilteredOut || all.data) ? 'found' : 'searching',
    error,
    isFilteredOut: mayBeFilteredOut && !!all.data?.routes.length,
    retry,
  };
}

/** How many routes the Filter Sheet's draft would give. Asking also makes Apply instant. */
export function useDraftMatches(
  area: Area,
  draft: FilterState | null,
): { count: number; more: boolean } | undefined {
  const isOnline = useIsOnline();
  const cached = lastRoutes.use(!isOnline);
  const isSettled = useDebounced(draft) === draft;
  const query = areaQuery(area, draft ?? unfiltered('nearest'));
  const { data } = useQuery(routeSearch(query, isOnline && !!draft && isSettled));
  if (!draft) return undefined;
  const results = isOnline ? data : cached && selectCached(cached, draft);
  return results ? { count: results.routes.length, more: results.more } : undefined;
}

/** A route's full line, which its detail screen then has at once. */
export function useFullLine(routeId: string | undefined): readonly RoutePoint[] | undefined {
  return useQuery({
    queryKey: routeKeys.full(routeId ?? ''),
    queryFn: routeId ? ({ signal }) => api.routes.get(routeId, signal) : skipToken,
  }).data?.points;
}
