import type { RouteSearch } from '@running-routes/core/filters';
import type { LatLng } from '@running-routes/core/geo';
import { sql } from 'kysely';
import { LENGTH, PLANE_START, type Sql } from './conditions';
import { pointLiteral } from './literals';
import type { PlanePoint } from './plane';

/*
 * A GiST can only order by distance from a point. So each sort key is a point on the x axis, and
 * a sort is the distance from 0 or, descending, from a ceiling that no key exceeds.
 */
const AXES = {
  rating: { key: sql`rating_key(rating_sum, rating_count, id)`, ceiling: 5 },
  distance: { key: LENGTH, ceiling: 1e9 },
  date: { key: sql`date_key(created_at)`, ceiling: 1e11 },
};

function distanceBetween(key: Sql, from: PlanePoint): Sql {
  return sql`${key} <-> ${pointLiteral(from)}::point`;
}

/** Close to the order of `nearest`, and one that the index can give. */
export function planeKey(from: PlanePoint): Sql {
  return distanceBetween(PLANE_START, from);
}

/** The haversine, which grows with the great-circle distance. */
function nearestKey({ lat, lng }: LatLng): Sql {
  return sql`
    sin(radians(start_lat - ${lat}) / 2) ^ 2 +
    cos(radians(${lat})) * cos(radians(start_lat)) * sin(radians(start_lng - ${lng}) / 2) ^ 2`;
}

/** Lowest for the route that comes first. The index can give every order but `nearest`. */
export function sortKey({ sort, order, origin }: RouteSearch): Sql {
  if (sort === 'nearest') return origin ? nearestKey(origin) : sql`0::float8`;
  const { key, ceiling } = AXES[sort];
  return distanceBetween(key, { x: order === 'asc' ? 0 : ceiling, y: 0 });
}
