import { MAX_RESULTS } from '@running-routes/core/contract';
import { startOf, type SearchableRoute } from '@running-routes/core/filters';
import { metresBetween, type LatLng } from '@running-routes/core/geo';
import { allOf, anyOf, startsInCircle, type Sql } from './conditions';
import { planeKey } from './keys';
import { discAround, planeDistance, toPlane, type PlanePoint } from './plane';
import { sortAll, walk, type Candidates } from './queries';

/** A few more than are listed, because the flat map's order is not quite the globe's. */
export const FETCHED = MAX_RESULTS + 4;
/** Covers rounding, which differs between here and the database. */
const MARGIN_M = 0.01;
/** The second walk nearly always settles it. No number would when over 100 routes share a start. */
const MOST_WALKS = 3;
/** With the nearest routes this far round the globe, another walk would narrow nothing down. */
const FAR_SIDE_M = 13_000_000;
const SOUTH_POLE: LatLng = { lat: -90, lng: 0 };

/** No route that is listed can lie further away than the first of `found` that is not. */
function reachOf(found: readonly SearchableRoute[], origin: LatLng): number {
  const distances = found.map((route) => metresBetween(origin, startOf(route)));
  return (distances.sort((a, b) => a - b)[MAX_RESULTS] ?? Infinity) + MARGIN_M;
}

/**
 * The point from which the flat map's order agrees with the globe's at about `reachM`. It moves off
 * to infinity as the circle nears the south pole.
 */
function viewpoint(origin: LatLng, reachM: number): PlanePoint {
  return discAround(origin, Math.min(reachM, 0.8 * metresBetween(origin, SOUTH_POLE))).centre;
}

/** Routes among which are the nearest `MAX_RESULTS`, and more than that when more match. */
export async function findNearest(
  candidates: Candidates,
  areas: readonly Sql[],
  origin: LatLng,
  exactKey: Sql,
): Promise<SearchableRoute[]> {
  let reachM = 0;
  for (let walks = 0; walks < MOST_WALKS && reachM < FAR_SIDE_M; walks++) {
    const from = viewpoint(origin, reachM);
    const found = await walk(candidates, areas, planeKey(from), FETCHED);
    const last = found[FETCHED - 1];
    if (!last) return found;

    reachM = reachOf(found, origin);
    const disc = discAround(origin, reachM);
    const searched = planeDistance(from, toPlane(startOf(last)));
    if (!disc.isInverted && planeDistance(from, disc.centre) + disc.radius < searched) return found;
  }
  const inReach = allOf(startsInCircle(origin, reachM), anyOf(areas));
  return sortAll(candidates, inReach, exactKey, FETCHED);
}
