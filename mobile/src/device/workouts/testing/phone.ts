import type { RoutePoint } from '@running-routes/core/geo';
import type { Pause } from '@running-routes/core/runs';
import { sampleLine } from '@running-routes/core/samples';

export const DAY_MS = 24 * 3600_000;

export interface WatchWorkout {
  id: string;
  sport: 'running' | 'treadmill' | 'cycling';
  start: number;
  end: number;
  /** As the watch measured it. */
  distanceM: number;
  points: RoutePoint[];
  pauses: Pause[];
  zone?: { name: string; offsetMin: number };
  /** How reading its route goes wrong. */
  fault?: 'error' | 'silence';
}

function newPhone() {
  return {
    hasHealthStore: true,
    isAllowed: false,
    /** What the user will choose in the permission dialog. */
    willAllow: true,
    /** The permission dialog ends in an error, as when it times out. */
    isDialogFailing: false,
    /** Apple Health has no answer on record, and so no switch for the app. */
    isUndetermined: false,
    /** The store refuses every query, as on a locked phone. */
    isFailing: false,
    workouts: new Map<string, WatchWorkout>(),
    /** The id of each workout that was written or deleted, in order. */
    changes: [] as string[],
    /** The id of each workout whose route crossed over from the native side. */
    routeReads: [] as string[],
    /** Awaited before a route is handed over. */
    beforeRoute: (async () => {}) as (id: string) => Promise<void>,
    /** Apple Health has a switch of its own for routes; Health Connect asks for each. */
    areRoutesAllowed: true,
    routeDialog: 'always' as 'always' | 'once' | 'decline',
    routeDialogCount: 0,
    isDistanceAllowed: true,
    isHistoryAllowed: true,
    oldestValidChange: 0,
  };
}

/** What both doubles of a health store serve. */
export const phone = newPhone();
beforeEach(() => void Object.assign(phone, newPhone()));

/** A line of 2 km, run in ten minutes. Recording an id again changes that workout. */
export function record(id: string, daysAgo: number, changes: Partial<WatchWorkout> = {}) {
  const start = changes.start ?? Math.floor(Date.now() / DAY_MS - daysAgo) * DAY_MS;
  const line = sampleLine({ seed: 1, start: { lat: 48, lng: 11 }, lengthM: 2000, isLoop: false });
  const workout: WatchWorkout = {
    id,
    sport: 'running',
    start,
    end: start + 600_000,
    distanceM: 2030,
    points: line.map((point, at) => ({
      ...point,
      t: start + Math.round((600_000 * at) / (line.length - 1)),
    })),
    pauses: [],
    ...changes,
  };
  phone.workouts.set(id, workout);
  phone.changes.push(id);
  return workout;
}

export function erase(id: string) {
  phone.workouts.delete(id);
  phone.changes.push(id);
}
