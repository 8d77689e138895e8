import { sql } from 'kysely';
import type { Database } from '../database';

/** Recounts from the rows all that the server keeps count of, and names what is off. */
export async function inconsistencies(db: Database): Promise<string[]> {
  const { rows } = await sql<{ problem: string }>`
    select 'no geometry: ' || id as problem from routes
    where not exists (select from geometries where geometry_key = routes.id)
    union all
    select 'no workout hash: ' || id from routes
    where not exists (select from uploaded_workouts where route_id = routes.id)
    union all
    select 'rating totals: ' || id from routes
    where (rating_count, rating_sum) <>
        (select count(*), coalesce(sum(stars), 0) from ratings where route_id = routes.id)
      or star_counts <> array(
        select (select count(*)::integer from ratings where route_id = routes.id and stars = star)
        from generate_series(1, 5) as star)
    union all
    select 'upload count: ' || id from users
    where upload_count <>
      (select count(*) from routes where owner_id = users.id and status <> 'deleted')
  `.execute(db);
  return rows.map(({ problem }) => problem);
}
