import type { FullRoute } from '@running-routes/core/contract';
import type { RunFacts } from '@running-routes/core/runs';
import type { StoredRecording, StoredRun } from './run';

const SAMPLE_WORKOUT = /^sample-/;

/*
 * Ids come from the content, so two browser tabs can't store one run twice, and importing a run
 * again replaces its damaged entry.
 */
function uuidFrom(hash: string): string {
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

export function recordedRun(facts: RunFacts): StoredRecording {
  return {
    ...facts,
    id: uuidFrom(facts.workoutHash),
    source: 'recorded',
    addedAt: Date.now(),
    hidden: false,
    isSample: SAMPLE_WORKOUT.test(facts.healthWorkoutId ?? ''),
  };
}

export function downloadedRun(route: FullRoute): StoredRun {
  return {
    id: route.id,
    source: 'downloaded',
    sharedRouteId: route.id,
    addedAt: Date.now(),
    hidden: false,
    isSample: route.isSample,
    title: route.title,
    description: route.description,
    placeName: route.placeName,
    ownerDisplayName: route.ownerDisplayName,
    distanceM: route.distanceM,
    elevationGainM: route.elevationGainM,
    isLoop: route.isLoop,
    preview: route.preview,
  };
}

/**
 * One entry from two copies of a run. `line` is the copy whose points are kept, and so its totals;
 * the other fills in what it lacks. The id and the hash that the server knows never change.
 */
export function mergedRun(
  stored: StoredRecording,
  arriving: RunFacts,
  line: 'stored' | 'arriving',
): StoredRecording {
  const [main, other] = line === 'stored' ? [stored, arriving] : [arriving, stored];
  return {
    ...stored,
    ...main,
    workoutHash: stored.workoutHash,
    healthWorkoutId: stored.healthWorkoutId ?? arriving.healthWorkoutId,
    title: stored.title ?? arriving.title,
    startedAt: main.startedAt ?? other.startedAt,
    utcOffsetMin: main.utcOffsetMin ?? other.utcOffsetMin,
    durationSec: main.durationSec ?? other.durationSec,
    elevationGainM: main.elevationGainM ?? other.elevationGainM,
  };
}
