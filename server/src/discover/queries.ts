import type { SearchableRoute } from '@running-routes/core/filters';
import { sql } from 'kysely';
import { runPrepared, type Database } from '../database';
import type { Sql } from './conditions';

export const SUMMARY_COLUMNS = sql`
  id, title, distance_m, elevation_gain_m, is_loop, start_lat, start_lng, place_name,
  rating_sum::float8 / greatest(rating_count, 1) as rating_avg, rating_count, is_sample, preview,
  to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as created_at`;

/** The routes that a search may return, wherever they are. */
export interface Candidates {
  db: Database;
  /** `routes`, or a subquery of that name. */
  source: Sql;
  filters: Sql;
}

function firstOf(db: Database, keyed: Sql, count: number): Promise<SearchableRoute[]> {
  return runPrepared<SearchableRoute>(
    db,
    sql`select ${SUMMARY_COLUMNS} from (${keyed}) keyed order by key, id limit ${sql.lit(count)}`,
  );
}

/**
 * The first `count` routes in any of the disjoint `areas`, by a key that the index can order.
 * Each scan stops once it has enough. The limit is a subquery so that the planner cannot read it:
 * it misjudges geometric conditions, and would otherwise fetch and sort a whole city.
 */
export function walk(
  { db, source, filters }: Candidates,
  areas: readonly Sql[],
  key: Sql,
  count: number,
): Promise<SearchableRoute[]> {
  const scans = areas.map(
    (area) => sql`(
      select *, ${key} as key from ${source} where ${filters} and ${area}
      order by key fetch first (select ${sql.lit(count)}) rows with ties)`,
  );
  return firstOf(db, sql.join(scans, sql` union all `), count);
}

/** The first `count` routes in `area` by any key. Reads all of them, so the area must be small. */
export function sortAll(
  { db, source, filters }: Candidates,
  area: Sql,
  key: Sql,
  count: number,
): Promise<SearchableRoute[]> {
  // `offset 0` keeps the planner from walking the whole index in the key's order.
  const all = sql`select *, ${key} as key from ${source} where ${filters} and ${area} offset 0`;
  return firstOf(db, all, count);
}
