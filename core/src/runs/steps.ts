import { metresBetween, sampledMedian, type RoutePoint } from '../geo';

/** How a recording usually gets from one point to the next. NaN where it has no times. */
export interface TypicalStep {
  metres: number;
  seconds: number;
  metresPerSec: number;
}

/** Slower than this is standing, and GPS drift. */
export const SLOWEST_MOVE_M_PER_SEC = 0.5;

/** NaN when either has no time. */
export function secondsBetween(a: RoutePoint, b: RoutePoint): number {
  return ((b.t ?? NaN) - (a.t ?? NaN)) / 1000;
}

export function typicalStep(points: readonly RoutePoint[]): TypicalStep {
  const medianOf = (measure: (a: RoutePoint, b: RoutePoint) => number): number =>
    sampledMedian(points.length - 1, (index) => {
      const a = points[index];
      const b = points[index + 1];
      return a && b ? measure(a, b) : NaN;
    });
  return {
    metres: medianOf(metresBetween),
    seconds: medianOf(secondsBetween),
    metresPerSec: medianOf((a, b) => {
      const speed = metresBetween(a, b) / secondsBetween(a, b);
      return speed >= SLOWEST_MOVE_M_PER_SEC && speed < Infinity ? speed : NaN;
    }),
  };
}
