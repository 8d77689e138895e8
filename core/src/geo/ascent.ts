import { distancesAlong } from './distance';
import { sampledMedian } from './median';
import type { RoutePoint } from './point';

// Raw altitudes jitter, and summing them overstates a climb by more than half.
const SMOOTHING_WINDOW_M = 30;
const SMALLEST_CLIMB_M = 1;
/** GPS altitudes jitter more than a barometer's, so a climb must also stand out from the jitter. */
const JITTER = { timesLarger: 5, largestThresholdM: 12, measurableWithinM: 50 };
/** A step this much higher than it is long is the altimeter correcting itself. */
const CLIFF_M = 20;

export interface ProfilePoint {
  /** Distance from the start. */
  atM: number;
  altM: number;
}

function rawStretches(points: readonly RoutePoint[]): ProfilePoint[][] {
  const distances = distancesAlong(points);
  const stretches: ProfilePoint[][] = [];
  let stretch: ProfilePoint[] = [];
  let last: ProfilePoint | undefined;
  points.forEach(({ altM, gap }, index) => {
    if (gap) last = undefined;
    if (altM === undefined) return;
    const atM = distances[index] ?? 0;
    if (!last || Math.abs(altM - last.altM) > CLIFF_M + atM - last.atM) {
      stretches.push((stretch = []));
    }
    stretch.push((last = { atM, altM }));
  });
  return stretches.filter(({ length }) => length > 1);
}

function smooth(profile: readonly ProfilePoint[]): ProfilePoint[] {
  const reachM = SMOOTHING_WINDOW_M / 2;
  let [first, next, sum] = [0, 0, 0];
  return profile.map(({ atM }) => {
    for (let p = profile[next]; p && p.atM <= atM + reachM; p = profile[++next]) sum += p.altM;
    for (let p = profile[first]; p && p.atM < atM - reachM; p = profile[++first]) sum -= p.altM;
    return { atM, altM: sum / (next - first) };
  });
}

/** Between points that are far apart, a change of altitude is the land's and not jitter. */
function smallestClimbM(raw: readonly ProfilePoint[]): number {
  const spacingM = ((raw.at(-1)?.atM ?? 0) - (raw[0]?.atM ?? 0)) / (raw.length - 1);
  if (raw.length < 10 || spacingM > JITTER.measurableWithinM) return SMALLEST_CLIMB_M;
  const altitude = (index: number): number => raw[index]?.altM ?? NaN;
  const jitterM = sampledMedian(raw.length - 2, (index) =>
    Math.abs(altitude(index + 1) - (altitude(index) + altitude(index + 2)) / 2),
  );
  const leftAfterSmoothingM = jitterM / Math.sqrt(Math.max(1, SMOOTHING_WINDOW_M / spacingM));
  const thresholdM = Math.min(JITTER.timesLarger * leftAfterSmoothingM, JITTER.largestThresholdM);
  return Math.max(SMALLEST_CLIMB_M, thresholdM);
}

function climbedM(raw: readonly ProfilePoint[]): number {
  const thresholdM = smallestClimbM(raw);
  const profile = smooth(raw);
  let level = profile[0]?.altM ?? 0;
  let climbed = 0;
  for (const { altM } of profile) {
    const rise = altM - level;
    if (rise >= thresholdM) climbed += rise;
    if (rise >= thresholdM || rise <= -thresholdM) level = altM;
  }
  return climbed;
}

/** Smoothed altitudes by distance: a list of two or more for each stretch without a break. */
export function elevationProfile(points: readonly RoutePoint[]): ProfilePoint[][] {
  return rawStretches(points).map(smooth);
}

/** Metres climbed, or null when the line has no altitudes. */
export function ascentM(points: readonly RoutePoint[]): number | null {
  const stretches = rawStretches(points);
  return stretches.length === 0 ? null : stretches.reduce((sum, raw) => sum + climbedM(raw), 0);
}
