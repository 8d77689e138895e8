import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapLng } from './distance';
import type { LatLng, RoutePoint } from './point';

/** `west` exceeds `east` when the box lies across the antimeridian. */
export type Bbox = [west: number, south: number, east: number, north: number];

export function bboxWidth([west, , east]: Bbox): number {
  return east >= west ? east - west : east - west + 360;
}

export function bboxCentre(bbox: Bbox): LatLng {
  const [west, south, , north] = bbox;
  return { lat: (south + north) / 2, lng: wrapLng(west + bboxWidth(bbox) / 2) };
}

export function bboxContains([west, south, east, north]: Bbox, { lat, lng }: LatLng): boolean {
  const inLngRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return inLngRange && lat >= south && lat <= north;
}

/** One box, or two when it lies across the antimeridian; in each, `west <= east`. */
export function splitAtAntimeridian(bbox: Bbox): Bbox[] {
  const [west, south, east, north] = bbox;
  if (west <= east) return [bbox];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

/** A box from edges that may lie past ±180° or the poles, as a panned map reports them. */
export function bboxFromEdges(west: number, south: number, east: number, north: number): Bbox {
  const [bottom, top] = [Math.max(-90, south), Math.min(90, north)];
  return east - west >= 360
    ? [-180, bottom, 180, top]
    : [wrapLng(west), bottom, wrapLng(east), top];
}

/** The smallest box that holds every point within `radiusM` of `centre`. */
export function bboxAround({ lat, lng }: LatLng, radiusM: number): Bbox {
  const angle = radiusM / EARTH_RADIUS_M;
  const latReach = angle / RADIANS_PER_DEGREE;
  const holdsPole = Math.abs(lat) + latReach >= 90;
  const lngReach = holdsPole
    ? 360
    : Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return bboxFromEdges(lng - lngReach, lat - latReach, lng + lngReach, lat + latReach);
}

/** The box around a line of at least one point. Each step goes the short way round the globe. */
export function bboxOf(points: readonly LatLng[]): Bbox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  let unwrapped = points[0]?.lng ?? 0;
  for (const { lat, lng } of points) {
    unwrapped = lng + 360 * Math.round((unwrapped - lng) / 360);
    west = Math.min(west, unwrapped);
    east = Math.max(east, unwrapped);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return bboxFromEdges(west, south, east, north);
}

/** Whether any drawn part of the line lies in the box. */
export function lineTouchesBbox(points: readonly RoutePoint[], bbox: Bbox): boolean {
  const centre = bboxCentre(bbox);
  const halfWidth = bboxWidth(bbox) / 2;
  const halfHeight = (bbox[3] - bbox[1]) / 2;
  return points.some((point, index) => {
    if (bboxContains(bbox, point)) return true;
    const previous = points[index - 1];
    if (!previous || point.gap) return false;
    // A step misses the box only if they lie apart east-west, north-south or across the step.
    const halfLng = wrapLng(point.lng - previous.lng) / 2;
    const halfLat = (point.lat - previous.lat) / 2;
    const midLng = wrapLng(previous.lng + halfLng - centre.lng);
    const midLat = previous.lat + halfLat - centre.lat;
    return (
      Math.abs(midLng) <= halfWidth + Math.abs(halfLng) &&
      Math.abs(midLat) <= halfHeight + Math.abs(halfLat) &&
      Math.abs(halfLng * midLat - halfLat * midLng) <=
        halfWidth * Math.abs(halfLat) + halfHeight * Math.abs(halfLng)
    );
  });
}
