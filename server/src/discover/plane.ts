import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type LatLng } from '@running-routes/core/geo';

/*
 * PostgreSQL's built-in geometry is flat, so the index holds each start on a stereographic map:
 * the north pole is the origin and the south pole is infinitely far away. That map has no
 * antimeridian, and it turns every circle on the globe into an exact circle.
 */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface Disc {
  centre: PlanePoint;
  radius: number;
  /** The circle on the globe holds the south pole, so its inside is this disc's outside. */
  isInverted: boolean;
}

function fromNorthPole(lat: number): number {
  return (90 - lat) * RADIANS_PER_DEGREE;
}

function alongMeridian(lng: number, length: number): PlanePoint {
  const angle = lng * RADIANS_PER_DEGREE;
  return { x: length * Math.cos(angle), y: length * Math.sin(angle) };
}

/** The same as `plane_point` in SQL. */
export function toPlane({ lat, lng }: LatLng): PlanePoint {
  return alongMeridian(lng, Math.tan(fromNorthPole(lat) / 2));
}

export function planeDistance(a: PlanePoint, b: PlanePoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Its diameter lies on the centre's meridian, between the circle's two crossings of that. */
export function discAround({ lat, lng }: LatLng, radiusM: number): Disc {
  const angle = Math.min(Math.PI, radiusM / EARTH_RADIUS_M);
  const northern = Math.tan((fromNorthPole(lat) - angle) / 2);
  const southern = Math.tan((fromNorthPole(lat) + angle) / 2);
  return {
    centre: alongMeridian(lng, (northern + southern) / 2),
    radius: Math.abs(southern - northern) / 2,
    isInverted: fromNorthPole(lat) + angle > Math.PI,
  };
}
