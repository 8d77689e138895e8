import type { RoutePoint } from '@running-routes/core/geo';
import { phone, type WatchWorkout } from './phone';

type Callback = (error: { message: string } | null, result?: unknown) => void;

const NO_ROUTE = 'error getting samples. Activity possibly does not have a route.';
const UNDETERMINED = 'Error Domain=com.apple.healthkit Code=5 "Authorization not determined"';
const LOCKED = 'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"';

/** In the phone's own zone, here UTC+2, with no colon in the offset. */
const dateOf = (time: number) => new Date(time + 7200_000).toISOString().replace('Z', '+0200');

function describeWorkout({ id, sport, start, end, distanceM, pauses, zone }: WatchWorkout) {
  const event = (eventType: string, time: number) => ({ eventType, startDate: dateOf(time) });
  return {
    id,
    activityId: sport === 'cycling' ? 13 : 37,
    distance: distanceM / 1609.344,
    duration: pauses.reduce((ms, { from, to }) => ms - (to - from), end - start) / 1000,
    start: dateOf(start),
    end: dateOf(end),
    tracked: true,
    metadata: {
      HKTimeZone: zone?.name,
      HKIndoorWorkout: sport === 'treadmill' ? 1 : 0,
      HKElevationAscended: undefined,
    },
    workoutEvents: [
      event('segment', start),
      ...pauses.map(({ from }) => event('pause', from)),
      ...pauses.filter(({ to }) => to < end).map(({ to }) => event('resume', to)),
    ],
  };
}

function describeRoute(points: RoutePoint[]) {
  // A route of several samples is gathered in whatever order they finish.
  const middle = Math.floor(points.length / 2);
  return [...points.slice(middle), ...points.slice(0, middle)].map(({ lat, lng, altM, t }) => ({
    latitude: lat,
    longitude: lng,
    altitude: altM ?? 0,
    timestamp: dateOf(t!),
  }));
}

/**
 * The native side of react-native-health 1.19.0 with our patch, written from its source. It is a
 * class because the real module's methods are on its prototype too.
 */
export class AppleHealthKit {
  isAvailable(callback: Callback) {
    callback(null, phone.hasHealthStore);
  }

  initHealthKit({ permissions }: { permissions: { read: string[] } }, callback: Callback) {
    if (!phone.hasHealthStore) return callback({ message: 'HealthKit data is not available' });
    phone.isUndetermined = phone.isDialogFailing;
    if (phone.isDialogFailing) return callback({ message: 'Error with HealthKit authorization' });
    phone.isAllowed = phone.willAllow && permissions.read.includes('Workout');
    phone.areRoutesAllowed &&= permissions.read.includes('WorkoutRoute');
    callback(null, true);
  }

  getAnchoredWorkouts({ anchor, limit }: { anchor?: string; limit?: number }, callback: Callback) {
    if (phone.isFailing) return callback({ message: `error getting samples${LOCKED}` });
    if (phone.isUndetermined) return callback({ message: `error getting samples${UNDETERMINED}` });
    // A route that arrives later is a sample of its own, and does not list its workout again.
    const added = [...new Set(phone.changes)];
    const unseen = phone.isAllowed ? added.slice(Number(anchor ?? 0)) : [];
    // The library discards deletions after HealthKit has applied the limit.
    const data = unseen.slice(0, limit).flatMap((id) => phone.workouts.get(id) ?? []);
    callback(null, { anchor: String(added.length), data: data.map(describeWorkout) });
  }

  async getWorkoutRouteSamples({ id }: { id: string }, callback: Callback) {
    phone.routeReads.push(id);
    await phone.beforeRoute(id);
    const workout = phone.isAllowed && phone.areRoutesAllowed ? phone.workouts.get(id) : undefined;
    if (workout?.fault === 'silence') return;
    if (workout?.fault === 'error') return callback({ message: NO_ROUTE + LOCKED });
    if (!workout?.points.length) return callback({ message: NO_ROUTE });
    const locations = describeRoute(workout.points);
    callback(null, { anchor: 'route-anchor', data: { id: `route-of-${id}`, locations } });
  }
}
