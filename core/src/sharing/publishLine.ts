import {
  lineRefusal,
  publishedPointSchema,
  ROUTE_LIMITS,
  type ErrorCode,
  type PublishedPoint,
} from '../contract';
import { keepPoints, metresBetween, simplifyTo, type RoutePoint } from '../geo';
import { trimEnds, type HiddenCircle, type SecretShift } from './privacyTrim';

const CLOSEST_POINTS_M = 5;

const BLAMING_THE_TRIM: Partial<Record<ErrorCode, ErrorCode>> = {
  route_too_short: 'trimmed_too_short',
  too_few_points: 'trimmed_too_few_points',
};

export interface PublishedLine {
  /** All of the line that may leave the device. */
  points: PublishedPoint[];
  /** Why it can't be shared. */
  refusal?: ErrorCode;
  /** For the preview only, as are the circles. */
  hiddenPoints: RoutePoint[];
  hiddenCircles: HiddenCircle[];
}

function atPublishedPrecision(point: RoutePoint): RoutePoint {
  const [lat, lng] = [Math.round(point.lat * 1e6) / 1e6, Math.round(point.lng * 1e6) / 1e6];
  return { ...point, lat, lng };
}

function spaceOut(points: readonly RoutePoint[]): RoutePoint[] {
  return keepPoints(
    points,
    (point, _, lastKept) => !lastKept || metresBetween(lastKept, point) >= CLOSEST_POINTS_M,
  );
}

/** Built field by field, so that nothing else that a point carries can get out. */
function toPublished({ lat, lng, altM, gap }: RoutePoint, index: number): PublishedPoint {
  const point: PublishedPoint = { lat, lng };
  if (altM !== undefined && publishedPointSchema.shape.altM.safeParse(altM).success) {
    point.altM = Math.round(altM * 10) / 10;
  }
  if (gap && index > 0) point.gap = true;
  return point;
}

/**
 * What others get to see of a run. A null `shift` turns the privacy trim off.
 *
 * Rounding comes before the trim, so it can't move a point into a circle. Thinning comes after it,
 * so the choice of points says nothing about the hidden ones.
 */
export function publishLine(run: readonly RoutePoint[], shift: SecretShift | null): PublishedLine {
  const whole = run.map(atPublishedPrecision);
  const { shown, hidden, circles } = shift
    ? trimEnds(whole, shift)
    : { shown: whole, hidden: [], circles: [] };
  const points = simplifyTo(spaceOut(shown), ROUTE_LIMITS.maxPoints).map(toPublished);
  const refusal = lineRefusal(points);
  return {
    points,
    refusal:
      lineRefusal(spaceOut(whole)) ??
      (refusal && ((shift && BLAMING_THE_TRIM[refusal]) ?? refusal)),
    hiddenPoints: spaceOut(hidden),
    hiddenCircles: circles,
  };
}
