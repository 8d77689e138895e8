import type { FilterState } from './filterState';
import { matchesCourse, type Course } from './matching';
import { orderOf, sortedBy } from './ordering';

export interface FilterableRun extends Course {
  id: string;
  /** When it was run or, failing that, added; milliseconds since 1970. */
  datedAt: number;
  /** That moment's day on the runner's own calendar, as `2027-01-31`. */
  localDay: string;
}

/** The runs that match, in the order given. */
export function filterRuns<Run extends FilterableRun>(
  runs: readonly Run[],
  filters: FilterState,
  favouriteIds: ReadonlySet<string>,
): Run[] {
  const { favouritesOnly, from, to } = filters;
  return runs.filter(
    (run) =>
      (!favouritesOnly || favouriteIds.has(run.id)) &&
      (!from || run.localDay >= from) &&
      (!to || run.localDay <= to) &&
      matchesCourse(run, filters),
  );
}

/** The runs that My Runs lists, in order. */
export function selectRuns<Run extends FilterableRun>(
  runs: readonly Run[],
  filters: FilterState,
  favouriteIds: ReadonlySet<string>,
): Run[] {
  const { sort, order } = filters;
  const keyOf = (run: Run): number => (sort === 'distance' ? run.distanceM : run.datedAt);
  return sortedBy(filterRuns(runs, filters, favouriteIds), keyOf, orderOf(sort, order));
}
