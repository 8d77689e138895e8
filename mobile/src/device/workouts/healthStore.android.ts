import type { RoutePoint } from '@running-routes/core/geo';
import {
  ExerciseSegmentType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecord,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { distanceOf, sessionPages, type Session } from './healthConnect';
import type { Workout, WorkoutSource } from './workoutSource';

/** As the native code sends it. The package's types have a numeric enum and other lengths. */
interface SessionRoute {
  type: 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED';
  route: { time: string; latitude: number; longitude: number; altitude: { inMeters: number } }[];
}

/** Sessions whose routes have just been handed over, so that `read` need not ask again. */
const atHand = new Map<string, Session>();

const idOf = (session: Session): string => session.metadata?.id ?? '';
const routeOf = (session: Session): SessionRoute => session.exerciseRoute as never;

async function connect(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/** A session that gets its route later is listed again, as a change. */
function isRunWithRoute(session: Session): boolean {
  return session.exerciseType === ExerciseType.RUNNING && routeOf(session).type !== 'NO_DATA';
}

function toWorkout(session: Session): Workout {
  const startedAt = Date.parse(session.startTime);
  const pauses = (session.segments ?? [])
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .map(({ startTime, endTime }) => ({ from: Date.parse(startTime), to: Date.parse(endTime) }));
  const pausedMs = pauses.reduce((sum, { from, to }) => sum + to - from, 0);
  const zone = session.startZoneOffset;
  return {
    healthWorkoutId: idOf(session),
    startedAt,
    utcOffsetMin: zone ? zone.totalSeconds / 60 : undefined,
    durationSec: Math.round((Date.parse(session.endTime) - startedAt - pausedMs) / 1000),
    pauses,
  };
}

function toPoints({ route }: SessionRoute): RoutePoint[] {
  return route.map(({ latitude, longitude, altitude, time }) => ({
    lat: latitude,
    lng: longitude,
    // A missing altitude arrives as 0.
    altM: altitude.inMeters || undefined,
    t: Date.parse(time),
  }));
}

/** Health Connect. */
export const healthStore: WorkoutSource = {
  async requestAccess() {
    if (!(await connect())) return;
    // Routes have a dialog of their own. Naming `ExerciseRoute` here would crash the library.
    await requestPermission([
      { accessType: 'read', recordType: 'ExerciseSession' },
      { accessType: 'read', recordType: 'Distance' },
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  },

  async checkAccess() {
    if (!(await connect())) return 'unavailable';
    const grants = await getGrantedPermissions();
    return grants.some(({ recordType }) => recordType === 'ExerciseSession') ? 'granted' : 'denied';
  },

  openSettings: async () => openHealthConnectSettings(),

  async *list(cursor) {
    const pages = sessionPages(cursor ? JSON.parse(cursor) : null);
    for await (const { sessions, deletedIds = [], ...page } of pages) {
      const runs = sessions.filter(isRunWithRoute);
      const others = sessions.filter((session) => !isRunWithRoute(session));
      for (const run of runs) if (!atHand.has(idOf(run))) atHand.set(idOf(run), run);
      try {
        yield {
          ...page,
          workouts: runs.map(toWorkout),
          droppedIds: [...deletedIds, ...others.map(idOf)],
          cursor: JSON.stringify(page.cursor),
        };
      } finally {
        for (const run of runs) atHand.delete(idOf(run));
      }
    }
  },

  async read(workout) {
    const id = workout.healthWorkoutId;
    const session = atHand.get(id) ?? (await readRecord('ExerciseSession', id));
    const route = routeOf(session);
    if (route.type === 'CONSENT_REQUIRED') return 'consent_needed';
    const distanceM = await distanceOf(session);
    // Only now, since a route that was consented to can't be read a second time.
    atHand.delete(id);
    return { ...workout, distanceM, points: toPoints(route) };
  },

  async requestRoute({ healthWorkoutId: id }) {
    const session = await readRecord('ExerciseSession', id);
    // It rejects when the user declines. Their consent covers this one answer, so keep it.
    const route = await requestExerciseRoute(id).catch(() => null);
    if (route) atHand.set(id, { ...session, exerciseRoute: { route } });
  },
};
