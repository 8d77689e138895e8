import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { UNITS, unitsToMetres } from '../units';
import {
  activeFilters,
  filterQuery,
  presetRange,
  unfiltered,
  withoutFilter,
  type FilterState,
} from './filterState';
import { resolveSearch } from './routeSearch';

const EVERYTHING: FilterState = {
  minM: 0,
  maxM: 7500,
  minRating: 4,
  terrain: 'flat',
  loopOnly: true,
  favouritesOnly: true,
  from: '2027-01-01',
  to: '2027-01-31',
  sort: 'distance',
  order: 'desc',
};

describe('active filters', () => {
  it('count a range once, even with one bound, and never the sort', () => {
    expect(activeFilters(unfiltered('date', 'asc'))).toEqual([]);
    expect(activeFilters({ ...unfiltered('date'), minM: 0, to: '2027-01-31' })).toEqual([
      'distance',
      'dates',
    ]);
  });

  it('are removed one at a time, which leaves the order', () => {
    const names = activeFilters(EVERYTHING);
    expect(activeFilters(withoutFilter(EVERYTHING, 'distance'))).toEqual(names.slice(1));
    expect(names.reduce(withoutFilter, EVERYTHING)).toEqual(unfiltered('distance', 'desc'));
  });
});

describe('filterQuery', () => {
  it('sends what Discover filters by, in km', () => {
    expect(filterQuery(EVERYTHING)).toEqual({
      minKm: 0,
      maxKm: 7.5,
      minRating: 4,
      terrain: 'flat',
      loop: true,
      sort: 'distance',
      order: 'desc',
    });
  });

  it('drops an order that the sort does not take', () => {
    expect(filterQuery(unfiltered('rating', 'asc'))).toEqual({ sort: 'rating' });
  });

  it('carries a typed bound to the server without drift', () => {
    fc.assert(
      fc.property(fc.nat(100_000), fc.constantFrom(...UNITS), (thousandths, units) => {
        const maxM = unitsToMetres(thousandths / 1000, units);
        return resolveSearch(filterQuery({ ...unfiltered('date'), maxM })).maxM === maxM;
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it('has presets that are round in either unit', () => {
  expect(presetRange('medium', 'km')).toEqual({ minM: 8000, maxM: 12_000 });
  expect(presetRange('medium', 'mi')).toEqual({ minM: 8046.72, maxM: 11_265.408 });
});
