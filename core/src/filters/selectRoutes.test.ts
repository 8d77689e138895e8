import { describe, expect, it } from 'vitest';
import type { RouteQuery } from '../contract';
import { bboxAround, moveBy, type RoutePoint } from '../geo';
import { resolveSearch } from './routeSearch';
import { selectRoutes, startOf, type SearchableRoute } from './selectRoutes';

const HERE = { lat: 53.55, lng: 10 };

type Route = SearchableRoute & { line?: RoutePoint[] };

function route(id: string, northM: number, rest: Partial<Route> = {}): Route {
  const start = moveBy(HERE, { eastM: 0, northM });
  return {
    id,
    title: 'Loop',
    placeName: null,
    distanceM: 5000,
    elevationGainM: null,
    isLoop: true,
    startLat: start.lat,
    startLng: start.lng,
    ratingAvg: 0,
    ratingCount: 0,
    isSample: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    preview: '',
    ...rest,
  };
}

const many = (count: number, rest?: Partial<Route>): Route[] =>
  Array.from({ length: count }, (_, index) => route(`n${index}`, index + 1, rest));
const search = (routes: Route[], query: RouteQuery) =>
  selectRoutes(routes, resolveSearch(query), (found) => found.line ?? [startOf(found)]);
const ids = (routes: Route[], query: RouteQuery): string[] =>
  search(routes, query).routes.map(({ id }) => id);

describe('the area', () => {
  const routes = [route('far', 10_010), route('edge', 9990), route('near', -20)];

  it('is 10 km around a position, or the given radius, nearest first', () => {
    expect(search(routes, HERE).routes).toMatchObject([
      { id: 'near', awayM: 20 },
      { id: 'edge', awayM: 9990 },
    ]);
    expect(ids(routes, { ...HERE, radiusKm: 11 })).toEqual(['near', 'edge', 'far']);
  });

  it('is everywhere for words, unless a radius or a box is given', () => {
    expect(ids(routes, { ...HERE, q: 'loop' })).toHaveLength(3);
    expect(ids(routes, { ...HERE, q: 'loop', radiusKm: 1 })).toEqual(['near']);
    expect(search(routes, { q: 'loop' }).routes[0]?.awayM).toBeNull();
  });

  it('is the box when there is one, measured from its centre or from the position', () => {
    const bbox = bboxAround(HERE, 20_000);
    expect(ids(routes, { bbox })).toEqual(['near', 'edge', 'far']);
    expect(ids(routes, { bbox, lat: 80, lng: 10 })).toEqual(['far', 'edge', 'near']);
  });
});

describe('a line that passes through the view', () => {
  const bbox = bboxAround(HERE, 500);
  const passing = route('passing', 2000, { line: [HERE], distanceM: 1000 });

  it('joins the one order while fewer than 100 start there', () => {
    expect(ids([...many(99), passing], { bbox, sort: 'distance' })[0]).toBe('passing');
    expect(ids([...many(100), passing], { bbox, sort: 'distance' })).not.toContain('passing');
  });

  it('is let in by the count after filters', () => {
    expect(ids([...many(100), passing], { bbox, maxKm: 2 })).toEqual(['passing']);
  });
});

describe('ratings', () => {
  const routes = [
    route('unrated', 1),
    route('one vote', 2, { ratingAvg: 5, ratingCount: 1 }),
    route('awful', 3, { ratingAvg: 1, ratingCount: 50 }),
    route('popular', 4, { ratingAvg: 4.9, ratingCount: 200 }),
  ];

  it('put many good votes above one perfect one, and unrated routes last', () => {
    expect(ids(routes, { q: 'loop' })).toEqual(['popular', 'one vote', 'awful', 'unrated']);
  });

  it('filter by the plain average, without the unrated', () => {
    expect(ids(routes, { ...HERE, minRating: 5 })).toEqual(['one vote']);
    expect(ids(routes, { ...HERE, minRating: 1 })).not.toContain('unrated');
  });
});

describe('words', () => {
  const routes = [route('a', 0, { title: 'Große Isar-Runde', placeName: 'München' })];

  it.each(['gross', 'RUN is', 'munch', 'muenchen groß'])('%s finds the route', (q) => {
    expect(ids(routes, { q })).toEqual(['a']);
  });

  it.each(['sar', 'isar berlin', '%'])('%s does not', (q) => {
    expect(ids(routes, { q })).toEqual([]);
  });
});

describe('the limit', () => {
  it('is 100, and `more` says that it cut the list', () => {
    expect(search(many(100), HERE).more).toBe(false);
    expect(search(many(101), HERE)).toMatchObject({ more: true, routes: { length: 100 } });
  });

  it('applies after the filters', () => {
    const routes = [...many(150, { isLoop: false }), route('loop', 9000)];
    expect(ids(routes, { ...HERE, loop: true })).toEqual(['loop']);
  });
});

it('breaks ties by ascending id in either order', () => {
  const newer = route('c', 1, { createdAt: '2027-01-01T00:00:00.001Z' });
  const routes = [route('b', 2), newer, route('a', 3)];
  expect(ids(routes, { ...HERE, sort: 'date' })).toEqual(['c', 'a', 'b']);
  expect(ids(routes, { ...HERE, sort: 'date', order: 'asc' })).toEqual(['a', 'b', 'c']);
});
