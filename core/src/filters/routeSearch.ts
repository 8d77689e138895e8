import { NEARBY_RADIUS_KM, type Order, type RouteQuery, type Sort } from '../contract';
import { bboxCentre, type Bbox, type LatLng } from '../geo';
import { soughtWords } from '../text';
import { unitsToMetres } from '../units';
import type { CourseFilters } from './matching';
import { orderOf } from './ordering';

export type SearchArea =
  | { kind: 'circle'; centre: LatLng; radiusM: number }
  | { kind: 'view'; bbox: Bbox }
  | { kind: 'everywhere' };

/** A `GET /routes` query with its defaults applied. The SQL and `selectRoutes` both start here. */
export interface RouteSearch extends CourseFilters {
  area: SearchArea;
  /** Where `awayM` is measured from. Always set when the sort is `nearest`. */
  origin: LatLng | null;
  minRating?: number;
  /** Each must begin a word of the title or place. Empty, for a `q` of only symbols, finds none. */
  words?: string[];
  sort: Sort;
  order: Order;
}

function areaOf({ bbox, radiusKm, q }: RouteQuery, position: LatLng | null): SearchArea {
  if (bbox) return { kind: 'view', bbox };
  if (!position || (q && !radiusKm)) return { kind: 'everywhere' };
  const radiusM = unitsToMetres(radiusKm ?? NEARBY_RADIUS_KM, 'km');
  return { kind: 'circle', centre: position, radiusM };
}

export function resolveSearch(query: RouteQuery): RouteSearch {
  const { lat, lng, bbox, minKm, maxKm, q } = query;
  const position = lat === undefined || lng === undefined ? null : { lat, lng };
  const origin = position ?? (bbox ? bboxCentre(bbox) : null);
  const sort = query.sort ?? (origin ? 'nearest' : 'rating');
  return {
    area: areaOf(query, position),
    origin,
    minM: minKm === undefined ? undefined : unitsToMetres(minKm, 'km'),
    maxM: maxKm === undefined ? undefined : unitsToMetres(maxKm, 'km'),
    minRating: query.minRating,
    terrain: query.terrain,
    loopOnly: query.loop ?? false,
    words: q === undefined ? undefined : soughtWords(q),
    sort,
    order: orderOf(sort, query.order),
  };
}
