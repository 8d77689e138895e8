import { MAX_RESULTS } from '@running-routes/core/contract';
import { startOf, type SearchableRoute } from '@running-routes/core/filters';
import { metresBetween, type LatLng } from '@running-routes/core/geo';
import { sql } from 'kysely';
import { allOf, startsInCircle, type Sql } from './conditions';
import { planeKey } from './keys';
import { discAround, planeDistance, toPlane } from './plane';
import { sortAll, walk, type Candidates } from './queries';

/** A few more than are listed, because the flat map's order is not quite the globe's. */
const FETCHED = MAX_RESULTS + 4;
/** Covers rounding, which differs between here and the database. */
const MARGIN_M = 0.01;

/** Routes among which are the nearest `MAX_RESULTS`, and more than that when more match. */
export async function findNearest(
  candidates: Candidates,
  areas: readonly Sql[],
  origin: LatLng,
  exactKey: Sql,
): Promise<SearchableRoute[]> {
  const from = toPlane(origin);
  const found = await walk(candidates, areas, planeKey(from), FETCHED);
  const last = found[FETCHED - 1];
  if (!last) return found;

  // No route that is listed can lie further away than this.
  const distances = found.map((route) => metresBetween(origin, startOf(route)));
  const reachM = (distances.sort((a, b) => a - b)[MAX_RESULTS] ?? Infinity) + MARGIN_M;
  const disc = discAround(origin, reachM);
  const searched = planeDistance(from, toPlane(startOf(last)));
  if (!disc.isInverted && planeDistance(from, disc.centre) + disc.radius < searched) return found;

  const inArea = sql`(${sql.join([...areas], sql` or `)})`;
  return sortAll(candidates, allOf(startsInCircle(origin, reachM), inArea), exactKey, FETCHED);
}
