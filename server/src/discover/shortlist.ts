import type { RouteSearch, SearchArea } from '@running-routes/core/filters';
import { bboxWidth, METRES_PER_DEGREE } from '@running-routes/core/geo';
import { sql } from 'kysely';
import { runPrepared, type Database } from '../database';
import { allOf, anyOf, startAreas, TERRAIN_AND_STARS, terrainCode, type Sql } from './conditions';
import { sortKey } from './keys';

/** In routes that match the filters. */
export const SHORTLIST_SIZES = {
  /** Up to this many are all listed. */
  whole: 4000,
  /** Of more, those that come first are. Some may still fail the words, or be blocked. */
  leading: 300,
  /** With more than this, a walk through the search index soon meets enough of them. */
  sorted: 30_000,
};
/** In square degrees. A smaller area can be walked from end to end. */
const LARGE_AREA = 100;

export interface Shortlist {
  /** As the text of a PostgreSQL array. */
  ids: string;
  /** Otherwise these are only the first of the routes that start in the area. */
  isComplete: boolean;
}

function squareDegrees(area: SearchArea): number {
  if (area.kind === 'everywhere') return Infinity;
  if (area.kind === 'circle') return Math.PI * (area.radiusM / METRES_PER_DEGREE) ** 2;
  return bboxWidth(area.bbox) * (area.bbox[3] - area.bbox[1]);
}

/** The filters, in the terms of `routes_by_length`. */
function matchesKeys({ minM = 0, maxM = 1e9, terrain, minRating, loopOnly }: RouteSearch): Sql {
  return allOf(
    sql`status = 'active' and distance_m between ${Math.ceil(minM)} and ${Math.floor(maxM)}`,
    terrain && sql`(${TERRAIN_AND_STARS})[0] = ${terrainCode(terrain)}`,
    minRating !== undefined && sql`(${TERRAIN_AND_STARS})[1] >= ${minRating}`,
    loopOnly && sql`is_loop`,
  );
}

/**
 * The search index is laid out by place, so each part of it holds routes of every kind. In a large
 * area, finding a rare kind, or the shortest above a bound, would read most of it.
 */
export async function findShortlist(
  db: Database,
  search: RouteSearch,
): Promise<Shortlist | undefined> {
  const { minM, maxM, area, sort, order } = search;
  if ((minM ?? maxM) === undefined || squareDegrees(area) < LARGE_AREA) return undefined;
  const { whole, leading, sorted } = SHORTLIST_SIZES;
  // A walk by rating or date reads a page for each route that it meets; the others read few.
  const most = sql.lit(sort === 'rating' || sort === 'date' ? sorted : whole + 1);
  const matching = sql`(
    select * from routes where ${matchesKeys(search)}
    order by distance_m ${sql.raw(order)} fetch first ${most} rows with ties) matching`;
  const isComplete = sql`count(*) <= ${sql.lit(whole)}`;
  const [found] = await runPrepared<{ ids: string | null; isComplete: boolean }>(
    db,
    sql`
      select ${isComplete} as is_complete, case
        when ${isComplete} then array(select id from ${matching})
        when count(*) < ${most} or ${sort === 'distance'} then array(
          select id from ${matching} where ${anyOf(startAreas(area))}
          order by ${sortKey(search)}, id limit ${sql.lit(leading)})
      end::text as ids from ${matching}`,
  );
  return found?.ids ? { ids: found.ids, isComplete: found.isComplete } : undefined;
}
