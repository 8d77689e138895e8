import type { SearchableRoute } from '@running-routes/core/filters';
import { sql } from 'kysely';
import { runPrepared, type Database } from '../database';
import type { Sql } from './conditions';

/** Named as the API names them, to be run without the plugin that would copy every row to do so. */
export const SUMMARY_COLUMNS = sql`
  id, title, distance_m as "distanceM", elevation_gain_m as "elevationGainM", is_loop as "isLoop",
  start_lat as "startLat", start_lng as "startLng", place_name as "placeName",
  rating_sum::float8 / greatest(rating_count, 1) as "ratingAvg", rating_count as "ratingCount",
  is_sample as "isSample", preview,
  to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"`;

/** The routes that a search may return, wherever they are. */
export interface Candidates {
  db: Database;
  filters: Sql;
  /** The ids of the only routes that `sortAll` need read. */
  shortlist?: string;
}

function firstOf(db: Database, keyed: Sql, count: number): Promise<SearchableRoute[]> {
  // Cut first, or the columns would be worked out for every route that is sorted.
  const first = sql`select * from (${keyed}) keyed order by key, id limit ${sql.lit(count)}`;
  return runPrepared<SearchableRoute>(
    db.withoutPlugins(),
    sql`select ${SUMMARY_COLUMNS} from (${first}) first order by key, id`,
  );
}

/**
 * The first `count` routes in any of the disjoint `areas`, by a key that the index can order.
 * Each scan stops once it has enough. The limit is a subquery so that the planner cannot read it:
 * it misjudges geometric conditions, and would otherwise fetch and sort a whole city.
 */
export function walk(
  { db, filters }: Candidates,
  areas: readonly Sql[],
  key: Sql,
  count: number,
): Promise<SearchableRoute[]> {
  const scans = areas.map(
    (area) => sql`(
      select *, ${key} as key from routes where ${filters} and ${area}
      order by key fetch first (select ${sql.lit(count)}) rows with ties)`,
  );
  return firstOf(db, sql.join(scans, sql` union all `), count);
}

/** The first `count` routes in `area` by any key. Reads all of them, so the area must be small. */
export function sortAll(
  { db, filters, shortlist }: Candidates,
  area: Sql,
  key: Sql,
  count: number,
): Promise<SearchableRoute[]> {
  // Each `offset 0` keeps the planner from walking the whole search index instead.
  const source = shortlist
    ? sql`(select * from routes where id = any(${shortlist}::uuid[]) offset 0) routes`
    : sql`routes`;
  const all = sql`select *, ${key} as key from ${source} where ${filters} and ${area} offset 0`;
  return firstOf(db, all, count);
}
