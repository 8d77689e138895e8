import { NEARBY_RADIUS_KM, type RouteQuery } from '@running-routes/core/contract';
import { filterQuery, type FilterState } from '@running-routes/core/filters';
import {
  bboxAround,
  bboxContains,
  coarsePosition,
  type Bbox,
  type LatLng,
} from '@running-routes/core/geo';

/** Where Discover looks for routes. `from` is the user's position, as far as the server is told. */
export type Area =
  | { kind: 'nearby'; from: LatLng }
  | { kind: 'view'; bbox: Bbox; from?: LatLng }
  | { kind: 'world'; from?: undefined };

export const NEARBY_RADIUS_M = NEARBY_RADIUS_KM * 1000;

const WORLD: Bbox = [-180, -90, 180, 90];
/** Within about 70 m: as exact as "0.6 km away" is, and not a front door. */
const SENT_DECIMALS = 3;

export function nearbyArea(position: LatLng): Area & { kind: 'nearby' } {
  return { kind: 'nearby', from: coarsePosition(position, SENT_DECIMALS) };
}

/** "Nearest" means nearest to a user who is in view. Anywhere else their position is not sent. */
export function viewArea(bbox: Bbox, position: LatLng | undefined): Area {
  const isInView = position && bboxContains(bbox, position);
  return { kind: 'view', bbox, from: isInView ? nearbyArea(position).from : undefined };
}

export function areaBbox(area: Area): Bbox {
  if (area.kind === 'nearby') return bboxAround(area.from, NEARBY_RADIUS_M);
  return area.kind === 'view' ? area.bbox : WORLD;
}

/** With the whole world in view, nothing is nearest, so the best come first. */
export function showsWorldsBest(area: Area, filters: FilterState): boolean {
  return area.kind === 'world' && filters.sort === 'nearest';
}

export function areaQuery(area: Area, filters: FilterState): RouteQuery {
  return {
    ...area.from,
    ...(area.kind !== 'nearby' && { bbox: areaBbox(area) }),
    ...filterQuery(showsWorldsBest(area, filters) ? { ...filters, sort: 'rating' } : filters),
  };
}
