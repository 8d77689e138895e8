import { TERRAINS, type Terrain } from '@running-routes/core/contract';
import type { RouteSearch, SearchArea } from '@running-routes/core/filters';
import { bboxAround, splitAtAntimeridian, type Bbox, type LatLng } from '@running-routes/core/geo';
import { sql, type RawBuilder } from 'kysely';
import { boxLiteral, circleLiteral } from './literals';
import { discAround } from './plane';
import { wordsQuery } from './words';

export type Sql = RawBuilder<unknown>;

export const PLANE_START = sql`plane_point(start_lat, start_lng)`;
export const LENGTH = sql`point(distance_m, 0)`;
export const TERRAIN_AND_STARS = sql`terrain_and_stars(distance_m, elevation_gain_m, rating_sum, rating_count)`;

export function allOf(...conditions: (Sql | false | undefined)[]): Sql {
  const present = conditions.filter((condition) => !!condition);
  return present.length > 0 ? sql.join(present, sql` and `) : sql`true`;
}

export function anyOf(conditions: readonly Sql[]): Sql {
  return sql`(${sql.join(conditions, sql` or `)})`;
}

function within(point: Sql, box: Bbox): Sql {
  return sql`${point} <@ ${boxLiteral(box)}::box`;
}

/** For a box that does not cross the antimeridian. */
function startsInBox(box: Bbox): Sql {
  return within(sql`point(start_lng, start_lat)`, box);
}

export function startsInCircle(centre: LatLng, radiusM: number): Sql {
  const disc = discAround(centre, radiusM);
  const inDisc = sql`${PLANE_START} <@ ${circleLiteral(disc)}::circle`;
  if (!disc.isInverted) return inDisc;
  return sql`${startsInBox(bboxAround(centre, radiusM))} and not ${inDisc}`;
}

/** Disjoint conditions, each of which the index can scan in order. */
export function startAreas(area: SearchArea): Sql[] {
  if (area.kind === 'view') return splitAtAntimeridian(area.bbox).map(startsInBox);
  return [area.kind === 'circle' ? startsInCircle(area.centre, area.radiusM) : allOf()];
}

/** True for every line that touches the view, and for some that only come near it. */
export function mayTouch(view: Bbox): Sql {
  const parts = splitAtAntimeridian(view).map((part) => {
    const box = sql`${boxLiteral(part)}::box`;
    return sql`line_bounds(west, south, east, north) && ${box} and ${box} && any(cover)`;
  });
  return anyOf(parts);
}

/** The x of `terrain_and_stars`. */
export function terrainCode(terrain: Terrain): number {
  return TERRAINS.indexOf(terrain) + 1;
}

/** All that a route must satisfy, apart from where it is. */
export function matchesFilters(search: RouteSearch, blockedAuthorIds: readonly string[]): Sql {
  const { minM, maxM, terrain, minRating, loopOnly, words } = search;
  const code = terrain && terrainCode(terrain);
  const accepted: Bbox = [code ?? 0, minRating ?? 0, code ?? TERRAINS.length, 5];
  return allOf(
    sql`status = 'active'`,
    (minM ?? maxM) !== undefined && within(LENGTH, [minM ?? 0, 0, maxM ?? Number.MAX_VALUE, 0]),
    (terrain ?? minRating) !== undefined && within(TERRAIN_AND_STARS, accepted),
    loopOnly && sql`is_loop`,
    words && sql`words @@ ${wordsQuery(words)}::tsquery`,
    sql`owner_id <> all(${blockedAuthorIds}::uuid[])`,
  );
}
