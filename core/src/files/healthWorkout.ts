import { utcOffsetInZone } from '../runs';
import { checkLimit } from './refusal';
import { sportNamed, type Sport } from './sports';
import { numberIn, timeIn } from './values';
import type { Workout } from './workout';
import type { Attributes, XmlReader } from './xml';

/** Its points are inline in old exports, and in route files in newer ones. */
export interface HealthWorkout extends Workout {
  routePaths: Set<string>;
}

const METRES: Record<string, number> = {
  cm: 0.01,
  ft: 0.3048,
  yd: 0.9144,
  m: 1,
  km: 1000,
  mi: 1609.344,
};
const SECONDS: Record<string, number> = { s: 1, sec: 1, min: 60, h: 3600, hr: 3600 };

function quantity(units: Record<string, number>, value?: string, unit = ''): number | undefined {
  const amount = Number(numberIn(value)) * Number(units[unit]);
  return Number.isNaN(amount) ? undefined : amount;
}

/** Apple's sports are a closed list, so any that is not running is known to be another. */
function sportOf(activityType = ''): Sport | undefined {
  const name = activityType.replace('HKWorkoutActivityType', '');
  if (name === '' || name === 'Other') return undefined;
  if (name === 'Running' || name === 'TrackAndField') return 'running';
  return (name !== 'SwimBikeRun' && !name.startsWith('Wheelchair') && sportNamed(name)) || 'other';
}

/** Reads one `<Workout>` element of Apple Health's `export.xml`. */
export function healthWorkoutReader(): XmlReader<HealthWorkout> {
  const workout: HealthWorkout = { points: [], routePaths: new Set() };
  let pausedAt: number | undefined;

  function readTotals(stated: Attributes): void {
    workout.sport = sportOf(stated.workoutActivityType);
    workout.startedAt = timeIn(stated.startDate);
    workout.durationSec = quantity(SECONDS, stated.duration, stated.durationUnit);
    workout.distanceM = quantity(METRES, stated.totalDistance, stated.totalDistanceUnit);
  }

  function readStatistic({ type, sum, unit }: Attributes): void {
    if (type?.endsWith('DistanceWalkingRunning')) workout.distanceM ||= quantity(METRES, sum, unit);
  }

  function readMetadata({ key, value = '' }: Attributes): void {
    if (key === 'HKElevationAscended')
      workout.elevationGainM = quantity(METRES, ...value.split(' '));
    // The offset in an export's dates is the phone's on the day of the export, not the run's.
    if (key === 'HKTimeZone' && workout.startedAt) {
      workout.utcOffsetMin = utcOffsetInZone(value, workout.startedAt);
    }
  }

  function readEvent({ type, date }: Attributes): void {
    const time = timeIn(date);
    if (type === 'HKWorkoutEventTypePause') pausedAt ??= time;
    if (type !== 'HKWorkoutEventTypeResume') return;
    if (pausedAt && time) (workout.pauses ??= []).push({ from: pausedAt, to: time });
    pausedAt = undefined;
  }

  function readLocation({ latitude, longitude, altitude, date }: Attributes): void {
    const [lat = NaN, lng = NaN, altM] = [latitude, longitude, altitude].map(numberIn);
    checkLimit('points', workout.points.push({ lat, lng, altM, t: timeIn(date) }));
  }

  return {
    open(name, attributes, parent) {
      if (name === 'Workout') readTotals(attributes);
      if (name === 'Location') readLocation(attributes);
      if (name === 'FileReference' && attributes.path) workout.routePaths.add(attributes.path);
      // Intervals repeat these elements one level down, with figures of their own.
      if (parent !== 'Workout') return;
      if (name === 'WorkoutStatistics') readStatistic(attributes);
      if (name === 'MetadataEntry') readMetadata(attributes);
      if (name === 'WorkoutEvent') readEvent(attributes);
    },
    result: () => workout,
  };
}
