import { orderOf, type FilterState } from '@running-routes/core/filters';
import type { Catalogue } from '../../i18n';
import type { FilterTab } from '../../stores/filters';
import type { ChoiceProps } from '../ui';

/** A sort together with its direction, which is how people think of it. */
type Sorting = keyof Catalogue['filters']['sortings'];

const SORTINGS: Record<Sorting, Pick<FilterState, 'sort' | 'order'>> = {
  nearest: { sort: 'nearest', order: undefined },
  bestRated: { sort: 'rating', order: undefined },
  shortest: { sort: 'distance', order: undefined },
  longest: { sort: 'distance', order: 'desc' },
  newest: { sort: 'date', order: undefined },
  oldest: { sort: 'date', order: 'asc' },
};

const OFFERED: Record<FilterTab, [Sorting, ...Sorting[]]> = {
  runs: ['newest', 'oldest', 'shortest', 'longest'],
  discover: ['nearest', 'bestRated', 'shortest', 'longest', 'newest', 'oldest'],
};

/** The choice of sort, for the sheet's picker and the list's menu alike. */
export function sortingChoice(
  tab: FilterTab,
  filters: FilterState,
  onChange: (filters: FilterState) => void,
  text: Catalogue,
): ChoiceProps<Sorting> {
  const isCurrent = (sorting: Sorting): boolean => {
    const { sort, order } = SORTINGS[sorting];
    return sort === filters.sort && orderOf(sort, order) === orderOf(sort, filters.order);
  };
  return {
    label: text.filters.sortBy,
    choices: OFFERED[tab].map((value) => ({ value, label: text.filters.sortings[value] })),
    value: OFFERED[tab].find(isCurrent) ?? OFFERED[tab][0],
    onChange: (sorting) => onChange({ ...filters, ...SORTINGS[sorting] }),
  };
}
