import { describe, expect, it } from 'vitest';
import { unfiltered, type FilterState } from './filterState';
import { selectRuns, type FilterableRun } from './selectRuns';

function run(id: string, localDay: string, distanceM: number, rest = {}): FilterableRun {
  const plain = { elevationGainM: null, isLoop: false };
  return { id, localDay, datedAt: Date.parse(localDay), distanceM, ...plain, ...rest };
}

const RUNS = [
  run('c', '2027-01-02', 5000, { elevationGainM: 49 }),
  run('b', '2027-01-02', 10_000, { elevationGainM: 100, isLoop: true }),
  run('d', '2027-01-03', 8000, { elevationGainM: 200 }),
  run('a', '2027-01-01', 5000, { elevationGainM: 126, isLoop: true }),
  run('e', '2026-12-31', 3000),
];

describe('selectRuns', () => {
  it.each<[string, Partial<FilterState>, string]>([
    ['newest first, ties by id', {}, 'dbcae'],
    ['oldest first, ties still by id', { order: 'asc' }, 'eabcd'],
    ['shortest first', { sort: 'distance' }, 'eacdb'],
    ['longest first', { sort: 'distance', order: 'desc' }, 'bdace'],
    ['inclusive distance bounds', { minM: 5000, maxM: 8000 }, 'dca'],
    ['whole days', { from: '2027-01-01', to: '2027-01-02' }, 'bca'],
    ['favourites', { favouritesOnly: true }, 'c'],
    ['flat, which a run without altitudes is not', { terrain: 'flat' }, 'c'],
    ['rolling, from 10 to 25 m a km', { terrain: 'rolling' }, 'db'],
    ['hilly', { terrain: 'hilly' }, 'a'],
    ['several filters at once', { loopOnly: true, maxM: 9999 }, 'a'],
  ])('%s', (_name, filters, expected) => {
    const runs = selectRuns(RUNS, { ...unfiltered('date'), ...filters }, new Set(['c']));
    expect(runs.map(({ id }) => id).join('')).toBe(expected);
  });
});
