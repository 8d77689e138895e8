import type { RouteSearch, SearchArea } from '@running-routes/core/filters';
import { bboxWidth, METRES_PER_DEGREE } from '@running-routes/core/geo';
import { sql } from 'kysely';
import { runPrepared, type Database } from '../database';
import { hasTraits, type Sql } from './conditions';

/** With more matches than this, a walk through the search index soon meets enough of them. */
export const LONGEST_SHORTLIST = 4000;
/** In square degrees. A smaller area can be walked from end to end. */
const LARGE_AREA = 100;

function squareDegrees(area: SearchArea): number {
  if (area.kind === 'everywhere') return Infinity;
  if (area.kind === 'circle') return Math.PI * (area.radiusM / METRES_PER_DEGREE) ** 2;
  return bboxWidth(area.bbox) * (area.bbox[3] - area.bbox[1]);
}

/**
 * What a search selects from. The search index is laid out by place, so finding a rare length
 * in a large area would read most of it. Such routes are listed by length instead.
 */
export async function chooseSource(db: Database, search: RouteSearch): Promise<Sql> {
  const { minM, maxM, area } = search;
  if ((minM ?? maxM) === undefined || squareDegrees(area) < LARGE_AREA) return sql`routes`;
  const [shortlist] = await runPrepared<{ ids: string | null }>(
    db,
    sql`
      select array_agg(id)::text as ids from (
        select * from (
          select * from routes where status = 'active'
            and distance_m between ${Math.ceil(minM ?? 0)} and ${Math.floor(maxM ?? 1e9)}
          order by distance_m offset 0
        ) by_length where ${hasTraits(search)} limit ${sql.lit(LONGEST_SHORTLIST + 1)}
      ) matching having count(*) <= ${sql.lit(LONGEST_SHORTLIST)}`,
  );
  if (!shortlist) return sql`routes`;
  return sql`(select * from routes where id = any(${shortlist.ids}::uuid[]) offset 0) routes`;
}
