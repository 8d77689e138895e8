import type { SearchableRoute } from '@running-routes/core/filters';
import {
  bboxAround,
  moveBy,
  wrapLng,
  type Bbox,
  type LatLng,
  type RoutePoint,
} from '@running-routes/core/geo';
import { seededRandom } from '@running-routes/core/samples';
import { packGeometry } from '../../routes/geometry';
import { describeRoute } from '../../routes/upload';
import { anUpload, type TestServer } from '../../testing';

export const CROWDED = { lat: 48.15, lng: 11.58 };
export const HUBS: LatLng[] = [
  CROWDED,
  { lat: 0, lng: 0 },
  { lat: -16.8, lng: 180 },
  { lat: 66, lng: -179.99 },
  { lat: -33.9, lng: 151.2 },
  { lat: 90, lng: 0 },
  { lat: -90, lng: 0 },
];
export const WORDS = [
  'Lake',
  'lakeside',
  'Park',
  'Münster',
  'Muenster',
  'Río',
  'Uferpromenadenweg',
];

const SCATTERED = 4400;
const DETOURS = 350;
const DETOURED = { lat: 40, lng: -100 };

export interface World {
  /** The active ones. */
  routes: (SearchableRoute & { ownerId: string; points: RoutePoint[] })[];
  blockedAuthorId: string;
  /** One long line crosses it. The shorter ones have a pause there, or pass a few metres off. */
  missedView: Bbox;
}

const random = seededRandom(7);
const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)]!;
const around = (reach: number): number => (2 * random() - 1) * reach;

/** Folds a step past a pole back, and puts it on the other side. */
function onGlobe(lat: number, lng: number): LatLng {
  if (Math.abs(lat) <= 90) return { lat, lng: wrapLng(lng) };
  return { lat: Math.sign(lat) * 180 - lat, lng: wrapLng(lng + 180) };
}

function randomStart(): LatLng {
  const [kind, { lat, lng }] = [random(), pick(HUBS)];
  if (kind < 0.04) return CROWDED;
  if (kind < 0.06) return { lat, lng };
  if (kind < 0.3) return { lat: around(90), lng: around(180) };
  return onGlobe(lat + around(0.04), lng + around(Math.abs(lat) === 90 ? 180 : 0.05));
}

/** Some have more points than a preview keeps, and some have pauses. */
function randomLine(): RoutePoint[] {
  const points: RoutePoint[] = [randomStart()];
  for (let left = pick([10, 10, 10, 70]); left > 0; left--) {
    const { lat, lng } = points.at(-1)!;
    points.push({ ...onGlobe(lat + around(0.003), lng + around(0.004)), gap: random() < 0.05 });
  }
  return points;
}

function lineAcrossDetoured(offM: number, hasPause: boolean): RoutePoint[] {
  return [-500, -400, 400, 500].map((metres) => ({
    ...moveBy(DETOURED, { eastM: metres + offM, northM: metres }),
    gap: hasPause && metres === 400,
  }));
}

function randomId(): string {
  // Half share their first eight digits with another, which is all that the rating key holds.
  const head = random() < 0.5 ? pick(['00000000', '7fffffff', 'ffffffff']) : 'xxxxxxxx';
  return `${head}-xxxx-4xxx-8xxx-xxxxxxxxxxxx`.replace(/x/g, () => pick([...'0123456789abcdef']));
}

/** Few distinct values, so that every sort has long ties and every bound is met exactly. */
function randomFigures() {
  const ratingCount = pick([0, 0, 1, 1, 2, 3, 200]);
  const distanceM = pick([1000, 3000, 3000, 4000, Math.round(500 + random() * 5000)]);
  const ascentPerKm = pick([null, 0, 9.7, 10, 25, 25.4, 60]);
  return {
    distanceM,
    elevationGainM: ascentPerKm && Math.round((ascentPerKm * distanceM) / 1000),
    ratingCount,
    ratingSum: Math.round(ratingCount * pick([1, 3, 3.99, 4, 4.5, 5])),
    createdAt: new Date(Date.UTC(2027, 0, 1) + Math.floor(random() * pick([3, 1e10]))),
  };
}

/** Stores routes that crowd the awkward places of the globe, and returns them as core sees them. */
export async function seedWorld({ db, gazetteer, signIn }: TestServer): Promise<World> {
  const [author, blocked] = [await signIn(), await signIn()];
  const stored = (points: RoutePoint[], fixed = {}) => {
    const title = `${pick(WORDS)} ${pick(WORDS)}`;
    const placeName = pick([null, ...WORDS]);
    const upload = anUpload({ title, placeName, points, isLoop: random() < 0.6 });
    const row = {
      ...describeRoute(gazetteer, upload),
      ...randomFigures(),
      id: randomId(),
      ownerId: random() < 0.1 ? blocked.id : author.id,
      status: random() < 0.9 ? ('active' as const) : pick(['hidden', 'deleted'] as const),
      ...fixed,
    };
    return { row, points };
  };
  const all = [
    ...Array.from({ length: SCATTERED }, () => stored(randomLine())),
    ...Array.from({ length: DETOURS }, (_, index) =>
      stored(lineAcrossDetoured(index % 2 ? 0 : 30, index % 2 === 1), { status: 'active' }),
    ),
    stored(lineAcrossDetoured(0, false), { status: 'active', distanceM: 9000 }),
  ];

  for (let first = 0; first < all.length; first += 500) {
    const batch = all.slice(first, first + 500);
    const lines = batch.map(({ row, points }) => ({
      geometryKey: row.id,
      points: packGeometry(points),
    }));
    await db
      .insertInto('routes')
      .values(batch.map(({ row }) => row))
      .execute();
    await db.insertInto('geometries').values(lines).execute();
  }

  const routes = all
    .filter(({ row }) => row.status === 'active')
    .map(({ row, points }) => ({
      ...row,
      placeName: row.placeName ?? null,
      ratingAvg: row.ratingCount && row.ratingSum / row.ratingCount,
      isSample: false,
      createdAt: row.createdAt.toISOString(),
      points,
    }));
  return { routes, blockedAuthorId: blocked.id, missedView: bboxAround(DETOURED, 10) };
}
