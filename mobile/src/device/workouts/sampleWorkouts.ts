import { distancesAlong } from '@running-routes/core/geo';
import { FIXED_RUN_IDS, sampleLine } from '@running-routes/core/samples';
import { persistedStore } from '../../stores/persistedStore';
import { useWorkoutLedger } from '../../stores/workoutLedger';
import type { WorkoutSource } from './workoutSource';

const ALTONA = { lat: 53.552, lng: 9.935 };
const HAMBURG_SUMMER_OFFSET_MIN = 120;
const ALL_LISTED = 'all';

/** Each lies north of the Elbe. */
const FIXED_RUNS = [
  { at: '2025-10-05T07:12Z', lengthM: 5240, sec: 1661, isLoop: true, ascentPerKm: 9, bearing: 340 },
  {
    at: '2025-10-03T08:30Z',
    lengthM: 12_080,
    sec: 4095,
    isLoop: true,
    ascentPerKm: 14,
    bearing: 0,
  },
  {
    at: '2025-09-29T15:05Z',
    lengthM: 8310,
    sec: 2642,
    isLoop: false,
    ascentPerKm: 6,
    bearing: 290,
  },
  { at: '2025-09-26T04:45Z', lengthM: 3400, sec: 1156, isLoop: true, ascentPerKm: 4, bearing: 40 },
  { at: '2025-09-23T16:20Z', lengthM: 300, sec: 95, isLoop: false, ascentPerKm: 5, bearing: 20 },
];

/** Stands in for the answer that a phone keeps in its own settings. */
export const useSampleAccess = persistedStore('sample-access', { isAllowed: false });

/** The local version: the same few made-up runs for everyone. */
export const sampleWorkouts: WorkoutSource = {
  requestAccess: () => useSampleAccess.save({ isAllowed: true }),
  checkAccess: async () => (useSampleAccess.getState().isAllowed ? 'granted' : 'denied'),
  // It has no settings to open, so the permission screen comes back.
  openSettings: () => useWorkoutLedger.save({ access: 'unasked' }),

  async *list(cursor) {
    const workouts = FIXED_RUNS.map(({ at, lengthM, sec }, index) => ({
      healthWorkoutId: FIXED_RUN_IDS[index] ?? '',
      startedAt: Date.parse(at),
      utcOffsetMin: HAMBURG_SUMMER_OFFSET_MIN,
      distanceM: lengthM,
      durationSec: sec,
    }));
    yield { workouts: cursor === ALL_LISTED ? [] : workouts, cursor: ALL_LISTED, hasMore: false };
  },

  async read(workout) {
    const index = FIXED_RUN_IDS.indexOf(workout.healthWorkoutId);
    const run = FIXED_RUNS[index];
    if (!run) return { ...workout, points: [] };
    const line = sampleLine({ ...run, seed: 7100 + index, start: ALTONA });
    const times = distancesAlong(line).map(
      (metres) => workout.startedAt + 1000 * Math.round((run.sec * metres) / run.lengthM),
    );
    return { ...workout, points: line.map((point, at) => ({ ...point, t: times[at] })) };
  },
};
