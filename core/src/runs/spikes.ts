import { keepPoints, metresBetween, type RoutePoint } from '../geo';
import { secondsBetween, type TypicalStep } from './steps';

const GPS_WOBBLE_M = 10;
/** A sprint. Twice the recording's own speed is allowed too, so that a ride stays whole. */
const TOP_SPEED_M_PER_SEC = 8;
/** Without times, only a step far longer than the others is suspect. */
const UNTIMED_STEP = { atLeastM: 500, timesTypical: 20 };
const LONGEST_SPIKE_POINTS = 60;
/** Less is a fix that froze and caught up, over ground that was run. A plan has long straights. */
const SMALLEST_JUMP_M = { timed: 200, untimed: 20_000 };
const STRAY_PIECE = { mostPoints: 10, shareOfAll: 0.25 };

/** How much further apart two points are than anyone could have run; negative when they could. */
type Overreach = (a: RoutePoint, b: RoutePoint) => number;

function overreachIn(typical: TypicalStep): Overreach {
  const topSpeed = Math.max(TOP_SPEED_M_PER_SEC, 2 * typical.metresPerSec || 0);
  const untimedM = Math.max(UNTIMED_STEP.atLeastM, UNTIMED_STEP.timesTypical * typical.metres || 0);
  return (a, b) =>
    metresBetween(a, b) - (GPS_WOBBLE_M + topSpeed * Math.abs(secondsBetween(a, b)) || untimedM);
}

function smallestJumpM(a: RoutePoint, b: RoutePoint): number {
  return Number.isNaN(secondsBetween(a, b)) ? SMALLEST_JUMP_M.untimed : SMALLEST_JUMP_M.timed;
}

/** Where the track leaps back after leaping away from `origin` at `start`; -1 if it does not. */
function endOfSpike(
  points: readonly RoutePoint[],
  origin: RoutePoint,
  start: number,
  overreachM: Overreach,
): number {
  let previous = points[start] ?? origin;
  const outM = metresBetween(origin, previous);
  for (let index = start + 1; index <= start + LONGEST_SPIKE_POINTS; index++) {
    const point = points[index];
    if (!point || point.gap) break;
    const isBack =
      overreachM(previous, point) > 0 &&
      overreachM(origin, point) <= 0 &&
      metresBetween(origin, point) < (outM + metresBetween(previous, point)) / 2;
    if (isBack) return index;
    previous = point;
  }
  return -1;
}

/** Such as the first fixes of a watch that still believes itself to be where it was last used. */
function dropStrayPieces(points: RoutePoint[], jumps: ReadonlySet<RoutePoint>): RoutePoint[] {
  const mostPoints = Math.min(STRAY_PIECE.mostPoints, points.length * STRAY_PIECE.shareOfAll);
  const strays = new Set<RoutePoint>();
  let start = 0;
  points.forEach((_, index) => {
    const next = points[index + 1];
    if (next && !next.gap) return;
    const piece = points.slice(start, index + 1);
    const bordersJump = [piece[0], next].some((point) => point && jumps.has(point));
    if (bordersJump && piece.length <= mostPoints) piece.forEach((point) => strays.add(point));
    start = index + 1;
  });
  // When most of a track is in pieces, its times are wrong and not its places.
  return strays.size > points.length / 2
    ? points
    : keepPoints(points, (point) => !strays.has(point));
}

/** Drops the points that leap away and back. A leap that stays away becomes a gap. */
export function withoutSpikes(points: readonly RoutePoint[], typical: TypicalStep): RoutePoint[] {
  const overreachM = overreachIn(typical);
  const kept: RoutePoint[] = [];
  const jumps = new Set<RoutePoint>();
  let last: RoutePoint | undefined;
  for (let index = 0, point; (point = points[index]); index++) {
    const beyondM = last && !point.gap ? overreachM(last, point) : 0;
    if (last && beyondM > 0) {
      const end = endOfSpike(points, last, index, overreachM);
      if (end >= 0) {
        index = end - 1;
        continue;
      }
      const beforeLast = last.gap ? undefined : kept.at(-2);
      if (beforeLast && metresBetween(beforeLast, point) < metresBetween(last, point) / 2) {
        // This is the leap back. The way out took long enough to pass for running.
        kept.pop();
      } else if (beyondM > smallestJumpM(last, point)) {
        jumps.add((point = { ...point, gap: true }));
      }
    }
    kept.push((last = point));
  }
  return jumps.size > 0 ? dropStrayPieces(kept, jumps) : kept;
}
