import { unfiltered, type FilterState } from '@running-routes/core/filters';
import { persistedStore } from './persistedStore';

export const DEFAULT_FILTERS = { runs: unfiltered('date'), discover: unfiltered('nearest') };
export type FilterTab = keyof typeof DEFAULT_FILTERS;

const useStoredFilters = persistedStore('filters', DEFAULT_FILTERS);

export function useFilters(tab: FilterTab): FilterState {
  return useStoredFilters((filters) => filters[tab]);
}

/** A filter holds even when a full device can't store it. */
export function setFilters(tab: FilterTab, filters: FilterState): void {
  void Promise.allSettled([useStoredFilters.setState({ [tab]: filters })]);
}

/** Keeps the sort, which hides nothing. */
export function clearFilters(tab: FilterTab): void {
  const { sort, order } = useStoredFilters.getState()[tab];
  setFilters(tab, unfiltered(sort, order));
}
