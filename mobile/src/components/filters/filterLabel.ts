import type { FilterName, FilterState } from '@running-routes/core/filters';
import { parseISO } from 'date-fns/parseISO';
import type { Catalogue, Figures } from '../../i18n';

function distanceLabel({ minM, maxM }: FilterState, text: Catalogue, figures: Figures): string {
  const withUnits = (metres = 0): string => `${figures.bareDistance(metres)} ${figures.units}`;
  if (minM === undefined) return text.filters.atMost(withUnits(maxM));
  if (maxM === undefined) return text.filters.atLeast(withUnits(minM));
  return `${figures.bareDistance(minM)}–${withUnits(maxM)}`;
}

function datesLabel({ from, to }: FilterState, text: Catalogue, figures: Figures): string {
  const day = (iso = ''): string => figures.date(parseISO(iso), 'day');
  if (!from) return text.filters.until(day(to));
  if (!to) return text.filters.since(day(from));
  return from === to ? day(from) : `${day(from)} – ${day(to)}`;
}

/** What an active filter's chip says. */
export function filterLabel(
  name: FilterName,
  filters: FilterState,
  text: Catalogue,
  figures: Figures,
): string {
  switch (name) {
    case 'distance':
      return distanceLabel(filters, text, figures);
    case 'dates':
      return datesLabel(filters, text, figures);
    case 'rating':
      return text.filters.ratingChip(filters.minRating ?? 1);
    case 'terrain':
      return filters.terrain ? text.filters.terrains[filters.terrain] : text.filters.any;
    case 'loop':
      return text.common.loop;
    case 'favourites':
      return text.filters.favourites;
  }
}
