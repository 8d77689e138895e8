import type { Place, RouteSummary } from '@running-routes/core/contract';
import { coarsePosition, type LatLng } from '@running-routes/core/geo';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { useIsOnline } from '../device/connectivity';
import { useActiveLanguage } from '../i18n';
import { useDebounced } from './debounced';
import { routeSearch } from './discover';

/** Telling namesakes apart needs only the region. */
const NEAR_DECIMALS = 0;

export interface Suggestions {
  /** Until the answers for the typed text are in, these are for an earlier one. */
  places: Place[];
  routes: RouteSummary[];
  status: 'searching' | 'found' | 'failed' | 'offline';
  error: Error | null;
  retry(): void;
}

/** The places and routes that a text may mean, favouring those near a position. */
export function useSuggestions(typed: string, near: LatLng | undefined): Suggestions {
  const lang = useActiveLanguage();
  const isOnline = useIsOnline();
  const q = useDebounced(typed);
  const query = { q: q ?? '', ...(near && coarsePosition(near, NEAR_DECIMALS)) };
  const enabled = isOnline && !!q;
  const places = useQuery({
    queryKey: ['places', 'search', query, lang],
    queryFn: ({ signal }) => api.places.search({ ...query, lang }, signal),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const routes = useQuery({ ...routeSearch(query, enabled), placeholderData: keepPreviousData });

  const both = [places, routes];
  const error = places.error ?? routes.error;
  const status = (): Suggestions['status'] => {
    if (!isOnline) return 'offline';
    if (q !== typed || both.some(({ isFetching }) => isFetching)) return 'searching';
    return error ? 'failed' : 'found';
  };
  return {
    places: places.data ?? [],
    routes: routes.data?.routes ?? [],
    status: status(),
    error,
    retry: () => both.forEach(({ refetch }) => void refetch()),
  };
}
