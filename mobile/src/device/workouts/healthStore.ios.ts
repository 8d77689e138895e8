import { pausesBetween, utcOffsetInZone, type Pause } from '@running-routes/core/runs';
import { unitsToMetres } from '@running-routes/core/units';
import * as Linking from 'expo-linking';
import { healthKit, type HealthKitWorkout } from './healthKit';
import type { Workout, WorkoutSource } from './workoutSource';

const RUNNING = 37;

/** Dates end in `+0200`, where the standard, and so Hermes, wants `+02:00`. */
function timeOf(date: string): number {
  return Date.parse(date.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

function pausesOf({ workoutEvents }: HealthKitWorkout): Pause[] {
  const events = workoutEvents
    .filter(({ eventType }) => eventType === 'pause' || eventType === 'resume')
    .map(({ eventType, startDate }) => ({
      isStop: eventType === 'pause',
      time: timeOf(startDate),
    }));
  return pausesBetween(events);
}

function isOutdoorRun({ activityId, tracked, metadata }: HealthKitWorkout): boolean {
  return activityId === RUNNING && tracked && !metadata.HKIndoorWorkout;
}

function toWorkout(workout: HealthKitWorkout): Workout {
  const startedAt = timeOf(workout.start);
  // The offset in the dates is the phone's zone today, not the zone of the run.
  const zone = workout.metadata.HKTimeZone;
  return {
    healthWorkoutId: workout.id,
    startedAt,
    utcOffsetMin: zone ? utcOffsetInZone(zone, startedAt) : undefined,
    distanceM: unitsToMetres(workout.distance, 'mi'),
    durationSec: Math.round(workout.duration),
    pauses: pausesOf(workout),
  };
}

/** Apple Health. */
export const healthStore: WorkoutSource = {
  async requestAccess() {
    if (await healthKit.isAvailable()) await healthKit.authorise();
  },

  async checkAccess() {
    if (!(await healthKit.isAvailable())) return 'unavailable';
    return (await healthKit.access()) === 'granted' ? 'granted' : 'denied';
  },

  async openSettings() {
    // Health has no switch for an app until its dialog has been answered.
    if ((await healthKit.access()) === 'unanswered') await healthKit.authorise();
    else await Linking.openSettings();
  },

  async *list(cursor) {
    const { anchor, data } = await healthKit.workouts(cursor ? { anchor: cursor } : {});
    yield { workouts: data.filter(isOutdoorRun).map(toWorkout), cursor: anchor, hasMore: false };
  },

  async read(workout) {
    const locations = await healthKit.locations(workout.healthWorkoutId);
    const points = locations.map(({ latitude, longitude, altitude, timestamp }) => ({
      lat: latitude,
      lng: longitude,
      altM: altitude,
      t: timeOf(timestamp),
    }));
    return { ...workout, points: points.sort((a, b) => a.t - b.t) };
  },
};
