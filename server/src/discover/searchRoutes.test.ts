import { routeQuerySchema, SORTS, TERRAINS, type RouteQuery } from '@running-routes/core/contract';
import { resolveSearch, selectRoutes } from '@running-routes/core/filters';
import { bboxAround, bboxFromEdges, type Bbox, type LatLng } from '@running-routes/core/geo';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../testing';
import { searchRoutes } from './searchRoutes';
import { SHORTLIST_SIZES } from './shortlist';
import { CROWDED, HUBS, seedWorld, WORDS, type World } from './testing/world';

// Scaled to this world, so that searches meet every kind of shortlist.
Object.assign(SHORTLIST_SIZES, { whole: 400, leading: 130, sorted: 2000 });

const server = useTestServer({}, { keepData: true });
let world: World;
beforeAll(async () => {
  world = await seedWorld(server);
});

const WORLD: Bbox = [-180, -90, 180, 90];

const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((step) => min + ((max - min) * step) / 1e6);
const sometimes = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary: value });
const scaled = (min: number, max: number) => between(Math.log(min), Math.log(max)).map(Math.exp);

const anywhere = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
const nearHub = fc
  .tuple(fc.constantFrom(...HUBS), between(-0.02, 0.02), between(-0.03, 0.03))
  .map(([{ lat, lng }, north, east]): LatLng => {
    const [west, south] = bboxFromEdges(lng + east, lat + north, lng + east, lat + north);
    return { lat: Math.min(90, south), lng: west };
  });
const position = fc.oneof(nearHub, nearHub, fc.constantFrom(...HUBS), anywhere);
const view = fc.oneof(
  fc.tuple(position, scaled(1, 3000)).map(([centre, metres]) => bboxAround(centre, metres)),
  fc.tuple(position, scaled(3000, 2e7)).map(([centre, metres]) => bboxAround(centre, metres)),
  fc
    .tuple(position, scaled(1e-6, 360), scaled(1e-6, 1))
    .map(([{ lat, lng }, width, height]) => bboxFromEdges(lng - width, lat, lng, lat + height)),
);
const typed = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.integer({ min: 1, max: 16 })), {
    minLength: 1,
    maxLength: 2,
  })
  .map((words) => words.map(([word, length]) => word.slice(0, length)).join(' '));

const area = fc.oneof(
  position,
  fc.tuple(position, scaled(0.05, 19_999)).map(([centre, radiusKm]) => ({ ...centre, radiusKm })),
  fc.record({ bbox: view }),
  fc.tuple(view, position).map(([bbox, origin]) => ({ bbox, ...origin })),
  fc.tuple(typed, fc.option(position)).map(([q, origin]) => ({ q, ...origin })),
);
const filters = fc.record({
  minKm: sometimes(fc.constantFrom(0, 0.9995, 2, 3)),
  maxKm: sometimes(fc.constantFrom(3, 3.0005, 4, 100)),
  minRating: sometimes(fc.integer({ min: 1, max: 5 })),
  loop: sometimes(fc.boolean()),
  terrain: sometimes(fc.constantFrom(...TERRAINS)),
  q: sometimes(typed),
  sort: fc.constantFrom(undefined, ...SORTS),
  order: fc.constantFrom(undefined, 'asc', 'desc'),
});
const query = fc.tuple(filters, area).map(([{ order, ...chosen }, where]) => ({
  ...chosen,
  ...where,
  order: chosen.sort === 'date' || chosen.sort === 'distance' ? order : undefined,
}));

function parse(given: object): RouteQuery | undefined {
  const entries = Object.entries(given).filter(([, value]) => value !== undefined);
  return routeQuerySchema.safeParse(Object.fromEntries(entries.map(([k, v]) => [k, String(v)])))
    .data;
}

/** Returns how many routes were listed. */
async function expectSameAsCore(given: RouteQuery, isBlocking = false): Promise<number> {
  const search = resolveSearch(given);
  const blocked = isBlocking ? [world.blockedAuthorId] : [];
  const visible = world.routes.filter(({ ownerId }) => !blocked.includes(ownerId));
  const expected = selectRoutes(visible, search, ({ points }) => points);

  const { routes, more } = await searchRoutes(server.db, search, blocked);

  const listed = ({ id, awayM }: { id: string; awayM: number | null }) => `${id} ${awayM}`;
  expect({ more, routes: routes.map(listed) }).toEqual({
    more: expected.more,
    routes: expected.routes.map(listed),
  });
  return routes.length;
}

async function holdsForRandomQueries(seed: number, numRuns: number): Promise<void> {
  const counts: number[] = [];
  await fc.assert(
    fc.asyncProperty(query.map(parse), fc.boolean(), async (given, isBlocking) => {
      fc.pre(given !== undefined);
      counts.push(await expectSameAsCore(given, isBlocking));
    }),
    { seed, numRuns, endOnFailure: true },
  );
  // Agreeing on empty lists would prove little.
  expect(counts.filter((count) => count === 100).length).toBeGreaterThan(numRuns / 5);
  expect(counts.filter((count) => count > 0 && count < 100).length).toBeGreaterThan(numRuns / 10);
}

describe('searchRoutes gives what core defines', () => {
  it('for random queries, before the planner has statistics', async () => {
    await holdsForRandomQueries(1, 250);
  });

  it('for random queries, once it has them', async () => {
    await sql`analyze routes`.execute(server.db);
    await holdsForRandomQueries(2, 250);
  });

  it.each<[string, RouteQuery]>([
    ['more than 100 routes that share a start', CROWDED],
    ['the nearest as seen from the north pole', { lat: 90, lng: 0, radiusKm: 9000 }],
    ['a circle that holds the south pole', { lat: -40, lng: 170, radiusKm: 7000 }],
    ['a circle across the antimeridian', { lat: -16.8, lng: -180, sort: 'date' }],
    ['a view across the antimeridian', { bbox: [179.99, -17, -179.99, -16], sort: 'rating' }],
    ['a length too common for a shortlist', { bbox: WORLD, maxKm: 100, sort: 'date' }],
    ['the first of a long list by length', { q: 'l', maxKm: 100, sort: 'distance', order: 'desc' }],
    ['a kind rare enough to list', { bbox: WORLD, minKm: 4, maxKm: 4, terrain: 'hilly' }],
    [
      'the newest of a kind few enough to sort',
      { bbox: WORLD, minKm: 0, terrain: 'flat', sort: 'date' },
    ],
    [
      'the best of them in the south',
      { bbox: [-180, -90, 180, -1], minKm: 0, minRating: 4, sort: 'rating' },
    ],
    ['the nearest as seen from an empty ocean', { bbox: WORLD, lat: -50, lng: -140 }],
  ])('for %s', async (_name, given) => {
    expect(await expectSameAsCore(given)).toBe(100);
  });

  it('for a view that hundreds of lines only just miss', async () => {
    const { missedView } = world;
    expect(await expectSameAsCore({ bbox: missedView, sort: 'distance' })).toBe(1);
  });
});
