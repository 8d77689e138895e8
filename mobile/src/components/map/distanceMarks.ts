import { distancesAlong, type LatLng, type RoutePoint } from '@running-routes/core/geo';
import { metresToUnits, type Units } from '@running-routes/core/units';

const MOST_MARKS = 12;
const STEPS = [1, 2, 5, 10, 20];
const LONGEST_STEP = 50;

/** Where a line passes its whole kilometres or miles; on a long one, only every few. */
export function distanceMarks(
  points: readonly RoutePoint[],
  units: Units,
): { position: LatLng; distance: number }[] {
  const along = distancesAlong(points).map((metres) => metresToUnits(metres, units));
  const total = along.at(-1) ?? 0;
  const step = STEPS.find((size) => total / size <= MOST_MARKS) ?? LONGEST_STEP;
  const stepsTo = (index: number): number => Math.floor((along[index] ?? 0) / step);
  return points.flatMap((position, index) =>
    stepsTo(index) > stepsTo(index - 1) ? [{ position, distance: stepsTo(index) * step }] : [],
  );
}
