import { DAY_MS, phone, type WatchWorkout } from './phone';

const ORIGIN = 'com.example.watch';
const CHANGES_PER_PAGE = 4;
const EXERCISE_TYPES = { running: 56, treadmill: 57, cycling: 8 };

const iso = (time: number) => new Date(time).toISOString();
const rejection = (code: string) => Object.assign(new Error(code), { code });

let isInitialised = false;
beforeEach(() => void (isInitialised = false));

function checkReadable() {
  if (!isInitialised) throw rejection('CLIENT_NOT_INITIALIZED');
  if (!phone.isAllowed) throw rejection('PERMISSION_ERROR');
  if (phone.isFailing) throw rejection('UNDERLYING_ERROR');
}

function describeRoute({ id, points }: WatchWorkout) {
  phone.routeReads.push(id);
  return points.map(({ lat, lng, altM, t }) => ({
    time: iso(t!),
    latitude: lat,
    longitude: lng,
    altitude: { inMeters: altM ?? 0 },
  }));
}

function routeResult(workout: WatchWorkout) {
  if (workout.points.length === 0) return { type: 'NO_DATA', route: [] };
  if (!phone.areRoutesAllowed) return { type: 'CONSENT_REQUIRED', route: [] };
  return { type: 'DATA', route: describeRoute(workout) };
}

function describeSession(workout: WatchWorkout) {
  const { id, sport, start, end, pauses, zone } = workout;
  return {
    startTime: iso(start),
    endTime: iso(end),
    startZoneOffset: zone ? { totalSeconds: zone.offsetMin * 60 } : null,
    exerciseType: EXERCISE_TYPES[sport],
    segments: pauses.map(({ from, to }) => ({
      startTime: iso(from),
      endTime: iso(to),
      segmentType: 39,
    })),
    exerciseRoute: routeResult(workout),
    metadata: { id, dataOrigin: ORIGIN },
  };
}

function startingIn({ startTime, endTime }: { startTime: string; endTime: string }) {
  const [from, to] = [Date.parse(startTime), Date.parse(endTime)];
  if (from >= to) throw rejection('ARGUMENT_VALIDATION_ERROR');
  return [...phone.workouts.values()].filter(({ start }) => start >= from && start < to);
}

/** The native side of react-native-health-connect 4.1.3, written from its source. */
export const HealthConnect = {
  getSdkStatus: async () => (phone.hasHealthStore ? 3 : 2),
  openHealthConnectSettings: jest.fn(),

  async initialize() {
    if (!phone.hasHealthStore) throw rejection('SERVICE_UNAVAILABLE');
    return (isInitialised = true);
  },

  async requestPermission(permissions: { recordType: string }[]) {
    if (!isInitialised) throw rejection('CLIENT_NOT_INITIALIZED');
    if (permissions.some(({ recordType }) => recordType === 'ExerciseRoute')) {
      throw new Error('The app has crashed: Record type is not valid');
    }
    phone.isAllowed = phone.willAllow;
    return this.getGrantedPermissions();
  },

  /** The history grant is never listed. */
  async getGrantedPermissions() {
    if (!isInitialised) throw rejection('CLIENT_NOT_INITIALIZED');
    const types = [phone.isAllowed && 'ExerciseSession', phone.isDistanceAllowed && 'Distance'];
    return types.filter(Boolean).map((recordType) => ({ accessType: 'read', recordType }));
  },

  async readRecords(_type: string, options: any) {
    checkReadable();
    const { timeRangeFilter, ascendingOrder = true, pageSize = 1000, pageToken } = options;
    const isOld = Date.parse(timeRangeFilter.startTime) < Date.now() - 31 * DAY_MS;
    if (isOld && !phone.isHistoryAllowed) throw rejection('PERMISSION_ERROR');
    const found = startingIn(timeRangeFilter).sort(
      (a, b) => (a.start - b.start) * (ascendingOrder ? 1 : -1),
    );
    const end = Number(pageToken ?? 0) + pageSize;
    return {
      records: found.slice(end - pageSize, end).map(describeSession),
      pageToken: end < found.length ? String(end) : '',
    };
  },

  async readRecord(_type: string, id: string) {
    checkReadable();
    const workout = phone.workouts.get(id);
    if (!workout) throw rejection('UNDERLYING_ERROR');
    return describeSession(workout);
  },

  async getChanges({ changesToken }: { changesToken?: string }) {
    checkReadable();
    const from = Number(changesToken ?? phone.changes.length);
    const ids = phone.changes.slice(from, from + CHANGES_PER_PAGE);
    return {
      upsertionChanges: ids
        .flatMap((id) => phone.workouts.get(id) ?? [])
        .map((workout) => ({ record: describeSession(workout) })),
      deletionChanges: ids.filter((id) => !phone.workouts.has(id)).map((id) => ({ recordId: id })),
      nextChangesToken: String(from + ids.length),
      hasMore: from + ids.length < phone.changes.length,
      changesTokenExpired: from < phone.oldestValidChange,
    };
  },

  async aggregateRecord({ timeRangeFilter, dataOriginFilter }: any) {
    checkReadable();
    if (!phone.isDistanceAllowed) throw rejection('PERMISSION_ERROR');
    const workout = startingIn(timeRangeFilter)[0]!;
    await phone.beforeRoute(workout.id);
    if (workout.fault) throw rejection('UNDERLYING_ERROR');
    // The phone's own step counter measured the same run.
    const countedBy = dataOriginFilter.includes(ORIGIN) ? 1 : 2;
    return { DISTANCE: { inMeters: workout.distanceM * countedBy } };
  },

  async requestExerciseRoute(id: string) {
    phone.routeDialogCount += 1;
    if (phone.routeDialog === 'decline') throw rejection('UNKNOWN_ERROR');
    phone.areRoutesAllowed = phone.routeDialog === 'always';
    return describeRoute(phone.workouts.get(id)!);
  },
};
