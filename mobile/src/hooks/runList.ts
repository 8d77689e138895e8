import { filterRuns, selectRuns, unfiltered, type FilterState } from '@running-routes/core/filters';
import { useMemo } from 'react';
import { useFavourites } from '../stores/favourites';
import type { Run } from './runs';
import { useThrottled } from './useThrottled';

/** An import adds many runs a second, and the list must stay usable meanwhile. */
const REDRAW_EVERY_MS = 500;

export type SourceChoice = Run['source'] | 'all';

/** Undefined until the device has been read. */
type Runs = readonly Run[] | undefined;

/** The runs of one source, hidden ones included. */
export function useRunsFrom(runs: Runs, source: SourceChoice): Runs {
  const settled = useThrottled(runs, REDRAW_EVERY_MS);
  return useMemo(
    () => (source === 'all' ? settled : settled?.filter((run) => run.source === source)),
    [settled, source],
  );
}

/** The runs that are not hidden and match. None without `filters`. */
export function useMatchingRuns(runs: Runs, filters: FilterState | null): Run[] {
  // A star must not filter the list again unless the list depends on it.
  const favouriteIds = useFavourites(({ runIds }) => (filters?.favouritesOnly ? runIds : null));
  return useMemo(() => {
    if (!runs || !filters) return [];
    return filterRuns(runs, filters, new Set(favouriteIds)).filter(({ hidden }) => !hidden);
  }, [runs, filters, favouriteIds]);
}

/** The matching runs in order. Sorting is the slow part, so a change of filter keeps the order. */
export function useListedRuns(runs: readonly Run[], filters: FilterState): Run[] {
  const { sort, order } = filters;
  const sorted = useMemo(
    () => selectRuns(runs, unfiltered(sort, order), new Set()),
    [runs, sort, order],
  );
  return useMatchingRuns(sorted, filters);
}
