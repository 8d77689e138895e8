import type { RouteSearch, SearchArea } from '@running-routes/core/filters';
import { bboxWidth, METRES_PER_DEGREE } from '@running-routes/core/geo';
import { sql } from 'kysely';
import { runPrepared, type Database } from '../database';
import { hasTraits, type Sql } from './conditions';

/** With more matches than this, a walk through the search index soon meets enough of them. */
export const LONGEST_SHORTLIST = 4000;
/** In square degrees. A smaller area can be walked from end to end. */
const LARGE_AREA = 100;

export interface Shortlist {
  source: Sql;
  /** Otherwise the search is sorted by length, and these are the routes that come first. */
  isComplete: boolean;
}

function squareDegrees(area: SearchArea): number {
  if (area.kind === 'everywhere') return Infinity;
  if (area.kind === 'circle') return Math.PI * (area.radiusM / METRES_PER_DEGREE) ** 2;
  return bboxWidth(area.bbox) * (area.bbox[3] - area.bbox[1]);
}

/**
 * The search index is laid out by place, so each part of it holds every length. In a large area,
 * finding a rare length, or the shortest above a bound, would read most of it.
 */
export async function shortlistByLength(
  db: Database,
  search: RouteSearch,
): Promise<Shortlist | undefined> {
  const { minM, maxM, area, sort, order } = search;
  if ((minM ?? maxM) === undefined || squareDegrees(area) < LARGE_AREA) return undefined;
  const byLength = order === 'desc' ? sql`order by distance_m desc` : sql`order by distance_m`;
  const isComplete = sql`count(*) < ${sql.lit(LONGEST_SHORTLIST)}`;
  const [found] = await runPrepared<{ ids: string | null; isComplete: boolean }>(
    db,
    sql`
      select array_agg(id)::text as ids, ${isComplete} as is_complete from (
        select id from (
          select * from routes where status = 'active'
            and distance_m between ${Math.ceil(minM ?? 0)} and ${Math.floor(maxM ?? 1e9)}
          ${byLength} offset 0
        ) in_range where ${hasTraits(search)}
        ${byLength} fetch first ${sql.lit(LONGEST_SHORTLIST)} rows with ties
      ) matching having ${isComplete} or ${sort === 'distance'}`,
  );
  if (!found) return undefined;
  const source = sql`(select * from routes where id = any(${found.ids}::uuid[]) offset 0) routes`;
  return { source, isComplete: found.isComplete };
}
