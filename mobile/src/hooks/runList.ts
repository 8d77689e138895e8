import { selectRuns, type FilterState } from '@running-routes/core/filters';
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

/** The runs that are not hidden and match, in order. None without `filters`. */
export function useMatchingRuns(runs: Runs, filters: FilterState | null): Run[] {
  // A star must not sort the list again unless the list depends on it.
  const favouriteIds = useFavourites(({ runIds }) => (filters?.favouritesOnly ? runIds : null));
  return useMemo(() => {
    if (!runs || !filters) return [];
    const visible = runs.filter(({ hidden }) => !hidden);
    return selectRuns(visible, filters, new Set(favouriteIds));
  }, [runs, filters, favouriteIds]);
}
