import {
  keepPoints,
  metresBetween,
  moveBy,
  type LatLng,
  type Offset,
  type RoutePoint,
} from '../geo';
import { possibleEnds } from './possibleEnds';

/** No published point is this close to where a run began or ended. */
export const ALWAYS_HIDDEN_M = 100;
const CIRCLE_RADIUS_M = 150;
/** The half metre to spare covers the rounding of coordinates. */
const SHIFT_M = { least: 25, most: CIRCLE_RADIUS_M - ALWAYS_HIDDEN_M - 0.5 };

/**
 * Moves the hidden circles off the ends, so that fitting a circle to the published line does not
 * find the door. Draw it once and keep it: fresh shifts would average out over many uploads.
 */
export type SecretShift = Offset;

/** `fillRandom` must be a secure source, such as `crypto.getRandomValues`. */
export function drawSecretShift(
  fillRandom: (words: Uint32Array<ArrayBuffer>) => void,
): SecretShift {
  const words = new Uint32Array(2);
  fillRandom(words);
  const [turn = 0, reach = 0] = Array.from(words, (word) => word / 2 ** 32);
  // Even over the ring's area, so that no part of the ring is a better guess.
  const lengthM = Math.sqrt(SHIFT_M.least ** 2 + reach * (SHIFT_M.most ** 2 - SHIFT_M.least ** 2));
  const angle = 2 * Math.PI * turn;
  return { eastM: lengthM * Math.sin(angle), northM: lengthM * Math.cos(angle) };
}

export interface HiddenCircle {
  centre: LatLng;
  radiusM: number;
}

export interface TrimmedLine {
  /** A pass through a circle in mid-run is left as one straight step. */
  shown: RoutePoint[];
  /** What was cut, each piece joined to the shown points beside it. */
  hidden: RoutePoint[];
  circles: HiddenCircle[];
}

/** Cuts out every point near the start or the finish, wherever in the run it lies. */
export function trimEnds(points: readonly RoutePoint[], shift: SecretShift): TrimmedLine {
  const circles = possibleEnds(points).map((end) => ({
    centre: moveBy(end, shift),
    radiusM: CIRCLE_RADIUS_M,
  }));
  // Asked this way round, a centre that is not a number hides everything rather than nothing.
  const isCut = points.map(
    (point) => !circles.every(({ centre, radiusM }) => metresBetween(centre, point) > radiusM),
  );
  const hidden = points.flatMap((point, index) => {
    if (isCut[index] || isCut[index - 1]) return [point];
    return isCut[index + 1] ? [{ ...point, gap: true }] : [];
  });
  return { shown: keepPoints(points, (_, index) => !isCut[index]), hidden, circles };
}
