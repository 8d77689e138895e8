import { NativeModules } from 'react-native';

/** A query that HealthKit never answers must not hold up every later import. */
const TIMEOUT_MS = 60_000;
/** After a real failure, HealthKit's own error follows these words. */
const NO_ROUTE = 'error getting samples. Activity possibly does not have a route.';
/** HKErrorAuthorizationNotDetermined, which reaches us only as part of a message. */
const NO_ANSWER = /com\.apple\.healthkit Code=5\b/;

/** As react-native-health's native code sends it. Its own types differ, and leave fields out. */
export interface HealthKitWorkout {
  id: string;
  activityId: number;
  /** Miles, or 0. */
  distance: number;
  duration: number;
  start: string;
  /** False when it was typed in. */
  tracked: boolean;
  metadata: { HKTimeZone?: string; HKIndoorWorkout?: number | boolean };
  workoutEvents: { eventType: string; startDate: string }[];
}

export interface HealthKitLocation {
  latitude: number;
  longitude: number;
  altitude: number;
  timestamp: string;
}

// The package's own export copies the module with Object.assign, which loses all its methods.
function call<Result>(method: string, ...input: object[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[method](
      ...input,
      (error: { message: string } | null, result: Result) =>
        error ? reject(new Error(error.message)) : resolve(result),
    );
  });
}

function query<Result>(method: string, input: object): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`${method} did not answer`)), TIMEOUT_MS);
    call<Result>(method, input)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function hasWorkouts(input: { limit?: number }): Promise<boolean> {
  return (await healthKit.workouts(input)).data.length > 0;
}

export const healthKit = {
  isAvailable: (): Promise<boolean> => call('isAvailable'),

  /** Resolves in the same way whatever the user chose. */
  authorise: (): Promise<void> =>
    call('initHealthKit', { permissions: { read: ['Workout', 'WorkoutRoute'], write: [] } }),

  /**
   * HealthKit hides a refusal: it answers as if there were no workouts of any sport. There is no
   * answer at all after a dialog that failed, or a reset of the phone's privacy settings.
   */
  async access(): Promise<'granted' | 'denied' | 'unanswered'> {
    try {
      // A deleted workout can use up the limit, so an empty answer is checked without one.
      return (await hasWorkouts({ limit: 1 })) || (await hasWorkouts({})) ? 'granted' : 'denied';
    } catch (error) {
      if (error instanceof Error && NO_ANSWER.test(error.message)) return 'unanswered';
      throw error;
    }
  },

  /** Of every sport. */
  workouts: (input: {
    anchor?: string;
    limit?: number;
  }): Promise<{ anchor: string; data: HealthKitWorkout[] }> => query('getAnchoredWorkouts', input),

  /** The parts of an interval run arrive in no order. */
  async locations(id: string): Promise<HealthKitLocation[]> {
    try {
      type Route = { data: { locations: HealthKitLocation[] } };
      return (await query<Route>('getWorkoutRouteSamples', { id })).data.locations;
    } catch (error) {
      if (error instanceof Error && error.message === NO_ROUTE) return [];
      throw error;
    }
  },
};
