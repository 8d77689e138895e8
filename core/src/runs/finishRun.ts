import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { encodePreview, endsWhereItStarts, type RoutePoint } from '../geo';
import { cleanPoints, LATEST_TIME } from './clean';
import { packPoints } from './packing';
import type { ImportOutcome, Recording } from './recording';
import { KM_PER_HOUR, recordMetresPerSec } from './runnersSpeed';
import { IMPORT_LIMITS, skipped } from './skipping';
import { measure, totalsOf } from './totals';

/** A clock that was never set counts from 1970 or, in FIT, from 1989. */
const EARLIEST_START = Date.UTC(1995, 0);
/** A first fix this long before the next is one that the phone remembered from earlier. */
const STALE_FIX_MS = 3600_000;
const LONGEST_TITLE = 120;

function isRealTime(time = 0): boolean {
  return time >= EARLIEST_START && time < LATEST_TIME;
}

function startOf({ startedAt }: Recording, points: readonly RoutePoint[]): number | undefined {
  if (isRealTime(startedAt)) return startedAt;
  const index = points.findIndex(({ t }) => isRealTime(t));
  const [first, second] = [points[index]?.t, points[index + 1]?.t];
  return first && second && second - first > STALE_FIX_MS ? second : first;
}

function titleOf({ title = '' }: Recording): string | null {
  const oneLine = title
    .slice(0, 10 * LONGEST_TITLE)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return [...oneLine].slice(0, LONGEST_TITLE).join('') || null;
}

/** Cleans a recording, and works out all that the app stores of it. */
export function finishRun(recording: Recording): ImportOutcome {
  if (recording.points.length > IMPORT_LIMITS.points) {
    return skipped({ kind: 'over_limit', limit: 'points' });
  }
  const points = cleanPoints(recording);
  if (points.length < 2) return skipped({ kind: 'no_gps' });

  const measured = measure(points);
  const speed = measured.movingMetresPerSec;
  if (recording.isSportUnknown && speed > recordMetresPerSec(measured.distanceM)) {
    return skipped({ kind: 'too_fast', kmPerHour: Math.round(speed / KM_PER_HOUR) });
  }

  const { healthWorkoutId } = recording;
  const identity = healthWorkoutId ? utf8ToBytes(healthWorkoutId) : packPoints(points);
  return {
    status: 'imported',
    points,
    facts: {
      healthWorkoutId: healthWorkoutId ?? null,
      workoutHash: bytesToHex(sha256(identity)),
      title: titleOf(recording),
      startedAt: startOf(recording, points) ?? null,
      utcOffsetMin: recording.utcOffsetMin ?? null,
      ...totalsOf(recording, points, measured),
      isLoop: endsWhereItStarts(points),
      pointCount: points.length,
      preview: encodePreview(points),
    },
  };
}
