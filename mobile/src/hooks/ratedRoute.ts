import {
  withMyRating,
  type FullRoute,
  type RatingSummary,
  type RouteResults,
} from '@running-routes/core/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api, failedWith } from '../api';
import { showToast } from '../components/ui';
import { currentText, failureMessage } from '../i18n';
import { queryClient } from './queryClient';
import { routeKeys } from './routeKeys';

async function rememberRating(routeId: string, summary: RatingSummary): Promise<void> {
  // An answer that is still on its way would bring the old rating back.
  await queryClient.cancelQueries({ queryKey: routeKeys.full(routeId) });
  queryClient.setQueryData<FullRoute>(
    routeKeys.full(routeId),
    (route) => route && { ...route, ...summary },
  );

  const { ratingAvg, ratingCount } = summary;
  queryClient.setQueriesData<RouteResults>(
    { queryKey: routeKeys.searches },
    (results) =>
      results && {
        ...results,
        routes: results.routes.map((route) =>
          route.id === routeId ? { ...route, ratingAvg, ratingCount } : route,
        ),
      },
  );
  // The route may now belong elsewhere in a list, or in another list.
  void queryClient.invalidateQueries({ queryKey: routeKeys.searches });
}

export interface RatedRoute {
  /** With the user's latest stars counted in, even before the server has them. */
  route: FullRoute | undefined;
  error: Error | null;
  reload(): void;
  /** Null removes the rating. */
  rate(stars: number | null): void;
}

/** The cache holds only what the server confirmed, so a failed rating rolls back by itself. */
export function useRatedRoute(routeId: string): RatedRoute {
  const { data, error, refetch } = useQuery({
    queryKey: routeKeys.full(routeId),
    queryFn: ({ signal }) => api.routes.get(routeId, signal),
  });
  const rating = useMutation({
    mutationFn: (stars: number | null) => api.ratings.set(routeId, stars),
    // Quick changes of mind reach the server in the order in which they were made.
    scope: { id: `rating ${routeId}` },
    meta: { showsOwnError: true },
    onSuccess: (summary) => rememberRating(routeId, summary),
    onError: (cause) =>
      showToast({ tone: 'error', message: currentText().ratings.notSaved(failureMessage(cause)) }),
  });

  const known = failedWith(error, 'route_not_found') ? undefined : data;
  return {
    route:
      known && rating.isPending ? { ...known, ...withMyRating(known, rating.variables) } : known,
    error,
    reload: () => void refetch(),
    rate: rating.mutate,
  };
}
