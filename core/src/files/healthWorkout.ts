import { pausesBetween, utcOffsetInZone, type TimerEvent } from '../runs';
import { checkLimit } from './refusal';
import { sportNamed, type Sport } from './sports';
import { numberIn, timeIn } from './values';
import type { Workout } from './workout';
import type { Attributes, XmlReader } from './xml';

export interface RunningLeg {
  startedAt: number;
  endedAt: number;
  durationSec?: number;
  distanceM: number;
}

/** Its points are inline in old exports, and in route files in newer ones. */
export interface HealthWorkout extends Workout {
  routePaths: Set<string>;
  /** Of a multisport workout. */
  runningLegs: RunningLeg[];
}

/** An interval, or a leg of a multisport workout. It names no sport. */
interface Activity {
  stated: Attributes;
  onFootM?: number;
  hasOtherDistance?: boolean;
}

const MULTISPORT = 'HKWorkoutActivityTypeSwimBikeRun';
const ON_FOOT = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
/** Less may be the way through the transition area. */
const SHORTEST_LEG_M = 1000;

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

function asRunningLeg({ stated, onFootM = 0, hasOtherDistance }: Activity): RunningLeg[] {
  const [startedAt, endedAt] = [timeIn(stated.startDate), timeIn(stated.endDate)];
  if (!startedAt || !endedAt || hasOtherDistance || onFootM < SHORTEST_LEG_M) return [];
  const durationSec = quantity(SECONDS, stated.duration, stated.durationUnit);
  return [{ startedAt, endedAt, durationSec, distanceM: onFootM }];
}

/** Reads one `<Workout>` element of Apple Health's `export.xml`. */
export function healthWorkoutReader(): XmlReader<HealthWorkout> {
  const workout: HealthWorkout = { points: [], routePaths: new Set(), runningLegs: [] };
  const timerEvents: TimerEvent[] = [];
  const activities: Activity[] = [];
  let isMultisport = false;

  function readTotals(stated: Attributes): void {
    workout.sport = sportOf(stated.workoutActivityType);
    isMultisport = stated.workoutActivityType === MULTISPORT;
    workout.startedAt = timeIn(stated.startDate);
    workout.durationSec = quantity(SECONDS, stated.duration, stated.durationUnit);
    workout.distanceM = quantity(METRES, stated.totalDistance, stated.totalDistanceUnit);
  }

  function readStatistic({ type, sum, unit }: Attributes): void {
    if (type === ON_FOOT) workout.distanceM ||= quantity(METRES, sum, unit);
  }

  function readActivityStatistic({ type, sum, unit }: Attributes): void {
    const [activity, metres] = [activities.at(-1), quantity(METRES, sum, unit)];
    if (!activity || !metres || !type?.includes('Distance')) return;
    if (type === ON_FOOT) activity.onFootM = metres;
    else activity.hasOtherDistance = true;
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
    const [isStop, time] = [type === 'HKWorkoutEventTypePause', timeIn(date)];
    if (time && (isStop || type === 'HKWorkoutEventTypeResume')) timerEvents.push({ isStop, time });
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
      if (name === 'WorkoutActivity') activities.push({ stated: attributes });
      if (name === 'WorkoutStatistics' && parent === 'WorkoutActivity') {
        readActivityStatistic(attributes);
      }
      // Activities repeat these elements one level down, with figures of their own.
      if (parent !== 'Workout') return;
      if (name === 'WorkoutStatistics') readStatistic(attributes);
      if (name === 'MetadataEntry') readMetadata(attributes);
      if (name === 'WorkoutEvent') readEvent(attributes);
    },
    result: () => ({
      ...workout,
      pauses: pausesBetween(timerEvents),
      runningLegs: isMultisport ? activities.flatMap(asRunningLeg) : [],
    }),
  };
}
