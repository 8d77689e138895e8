import { DEFAULT_ORDERS, type Order, type RouteQuery, type Sort, type Terrain } from '../contract';
import { metresToUnits, unitsToMetres, type Units } from '../units';

/** What the Filter Sheet edits, for My Runs and Discover alike. Bounds are inclusive. */
export interface FilterState {
  minM?: number;
  maxM?: number;
  /** Discover only. */
  minRating?: number;
  terrain?: Terrain;
  loopOnly: boolean;
  /** My Runs only, as are `from` and `to`. */
  favouritesOnly: boolean;
  /** Local days, as `2027-01-31`. */
  from?: string;
  to?: string;
  sort: Sort;
  /** Left out for the sort's default order. */
  order?: Order;
}

/** The fields that each filter sets, with the values that switch it off. */
const FILTERS_OFF = {
  distance: { minM: undefined, maxM: undefined },
  rating: { minRating: undefined },
  terrain: { terrain: undefined },
  loop: { loopOnly: false },
  favourites: { favouritesOnly: false },
  dates: { from: undefined, to: undefined },
} as const satisfies Record<string, Partial<FilterState>>;

export type FilterName = keyof typeof FILTERS_OFF;

export function unfiltered(sort: Sort, order?: Order): FilterState {
  return { loopOnly: false, favouritesOnly: false, sort, order };
}

export function activeFilters(filters: FilterState): FilterName[] {
  return (Object.keys(FILTERS_OFF) as FilterName[]).filter((name) =>
    Object.entries(FILTERS_OFF[name]).some(
      ([field, off]) => filters[field as keyof FilterState] !== off,
    ),
  );
}

export function withoutFilter(filters: FilterState, name: FilterName): FilterState {
  return { ...filters, ...FILTERS_OFF[name] };
}

/** The part of a `GET /routes` query that the filters decide. */
export function filterQuery(filters: FilterState): RouteQuery {
  const { minM, maxM, minRating, terrain, loopOnly, sort, order } = filters;
  return {
    minKm: minM === undefined ? undefined : metresToUnits(minM, 'km'),
    maxKm: maxM === undefined ? undefined : metresToUnits(maxM, 'km'),
    minRating,
    terrain,
    loop: loopOnly || undefined,
    sort,
    order: DEFAULT_ORDERS[sort] && order,
  };
}

export const DISTANCE_PRESETS = ['short', 'medium', 'halfMarathon'] as const;
export type DistancePreset = (typeof DISTANCE_PRESETS)[number];

// Wide, because the privacy trim takes about 300 m off a run.
const PRESET_RANGES: Record<Units, Record<DistancePreset, [min: number, max: number]>> = {
  km: { short: [4, 6], medium: [8, 12], halfMarathon: [19, 23] },
  mi: { short: [2.5, 3.5], medium: [5, 7], halfMarathon: [12, 14] },
};

export function presetRange(preset: DistancePreset, units: Units): { minM: number; maxM: number } {
  const [min, max] = PRESET_RANGES[units][preset];
  return { minM: unitsToMetres(min, units), maxM: unitsToMetres(max, units) };
}
