import { bboxCentre, bboxOf, decodePreview, metresBetween, type LatLng } from '../geo';
import type { RunFacts } from './recording';

/** For a run that has a start but no duration. */
const ASSUMED_DURATION_SEC = 120;
/** Two devices on one wrist disagree by a few percent; an excerpt is much shorter. */
const SMALLEST_LENGTH_RATIO = 0.75;
const SAME_PLACE = { withinM: 100, plusShareOfLength: 0.05 };

function durationMs({ durationSec }: RunFacts): number {
  return (durationSec || ASSUMED_DURATION_SEC) * 1000;
}

function centreOf({ preview }: RunFacts): LatLng {
  return bboxCentre(bboxOf(decodePreview(preview)));
}

function coversSameGround(a: RunFacts, b: RunFacts): boolean {
  const longerM = Math.max(a.distanceM, b.distanceM);
  return (
    Math.min(a.distanceM, b.distanceM) >= longerM * SMALLEST_LENGTH_RATIO &&
    metresBetween(centreOf(a), centreOf(b)) <=
      SAME_PLACE.withinM + longerM * SAME_PLACE.plusShareOfLength
  );
}

/**
 * Whether two entries record one outing: at the same time, over the same ground. Where either has
 * no times, only the very same line is the same run.
 */
export function isSameRun(a: RunFacts, b: RunFacts): boolean {
  if (a.workoutHash === b.workoutHash) return true;
  if (a.startedAt === null || b.startedAt === null) {
    return a.pointCount === b.pointCount && a.preview === b.preview;
  }
  const overlapMs =
    Math.min(a.startedAt + durationMs(a), b.startedAt + durationMs(b)) -
    Math.max(a.startedAt, b.startedAt);
  if (overlapMs < Math.min(durationMs(a), durationMs(b)) / 2) return false;
  return a.preview === b.preview || coversSameGround(a, b);
}
