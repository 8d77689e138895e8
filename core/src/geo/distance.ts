import type { LatLng, RoutePoint } from './point';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const LOOP_ENDS_WITHIN_M = 200;

/** Great-circle distance, by the haversine formula. */
export function metresBetween(a: LatLng, b: LatLng): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosines * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The distance run up to each point. */
export function distancesAlong(points: readonly RoutePoint[]): number[] {
  let total = 0;
  return points.map((point, index) => {
    const previous = points[index - 1];
    if (previous && !point.gap) total += metresBetween(previous, point);
    return total;
  });
}

export function pathLengthM(points: readonly RoutePoint[]): number {
  return distancesAlong(points).at(-1) ?? 0;
}

export function endsWhereItStarts(points: readonly LatLng[]): boolean {
  const [start, finish] = [points[0], points.at(-1)];
  return !!start && !!finish && metresBetween(start, finish) <= LOOP_ENDS_WITHIN_M;
}

/** The same meridian, between -180 and 180. */
export function wrapLng(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export interface Offset {
  eastM: number;
  northM: number;
}

/** Where a point lies on a flat map centred on `origin`. Exact enough over the length of a run. */
export function offsetFrom(origin: LatLng, point: LatLng): Offset {
  const metresPerLng = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    eastM: wrapLng(point.lng - origin.lng) * metresPerLng,
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `offsetFrom`. */
export function moveBy(origin: LatLng, { eastM, northM }: Offset): LatLng {
  const metresPerLng = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: wrapLng(origin.lng + eastM / metresPerLng),
  };
}
