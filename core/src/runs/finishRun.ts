import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { ascentM, encodePreview, endsWhereItStarts, pathLengthM } from '../geo';
import { packPoints } from './packing';
import type { ImportOutcome, Recording } from './recording';
import { skipped } from './skipping';

/** Cleans a recording and works out all that the app stores of it. */
export function finishRun(recording: Recording): ImportOutcome {
  const { healthWorkoutId } = recording;
  const points = recording.points.filter(({ lat, lng }) => lat !== 0 || lng !== 0);
  if (points.length < 2) return skipped({ kind: 'no_gps' });
  const [start, end] = [points[0]?.t, points.at(-1)?.t];
  const identity = healthWorkoutId ? utf8ToBytes(healthWorkoutId) : packPoints(points);
  return {
    status: 'imported',
    points,
    facts: {
      healthWorkoutId: healthWorkoutId ?? null,
      workoutHash: bytesToHex(sha256(identity)),
      title: recording.title ?? null,
      startedAt: recording.startedAt ?? start ?? null,
      utcOffsetMin: recording.utcOffsetMin ?? null,
      distanceM: recording.distanceM || pathLengthM(points),
      durationSec:
        recording.durationSec || (start && end ? Math.round((end - start) / 1000) : null),
      elevationGainM: recording.elevationGainM ?? ascentM(points),
      isLoop: endsWhereItStarts(points),
      pointCount: points.length,
      preview: encodePreview(points),
    },
  };
}
