import { distancesAlong } from './distance';
import { splitAtGaps, type RoutePoint } from './point';

// Raw altitudes jitter, and summing them overstates a climb by more than half.
const SMOOTHING_WINDOW_M = 30;
const SMALLEST_CLIMB_M = 1;

export interface ProfilePoint {
  /** Distance from the start. */
  atM: number;
  altM: number;
}

function smooth(profile: readonly ProfilePoint[]): ProfilePoint[] {
  let [first, next, sum] = [0, 0, 0];
  return profile.map(({ atM }) => {
    for (let p = profile[next]; p && p.atM <= atM + SMOOTHING_WINDOW_M / 2; p = profile[++next]) {
      sum += p.altM;
    }
    for (let p = profile[first]; p && p.atM < atM - SMOOTHING_WINDOW_M / 2; p = profile[++first]) {
      sum -= p.altM;
    }
    return { atM, altM: sum / (next - first) };
  });
}

/** Smoothed altitudes by distance, one list for each stretch that was run without a break. */
export function elevationProfile(points: readonly RoutePoint[]): ProfilePoint[][] {
  const distances = distancesAlong(points);
  let index = 0;
  return splitAtGaps(points).map((stretch) => {
    const profile: ProfilePoint[] = [];
    for (const { altM } of stretch) {
      const atM = distances[index++] ?? 0;
      if (altM !== undefined) profile.push({ atM, altM });
    }
    return smooth(profile);
  });
}

/** Metres climbed, or null when the line has no altitudes. */
export function ascentM(points: readonly RoutePoint[]): number | null {
  const stretches = elevationProfile(points).filter((stretch) => stretch.length > 1);
  if (stretches.length === 0) return null;
  let climbed = 0;
  for (const stretch of stretches) {
    let level = stretch[0]?.altM ?? 0;
    for (const { altM } of stretch) {
      if (Math.abs(altM - level) < SMALLEST_CLIMB_M) continue;
      climbed += Math.max(0, altM - level);
      level = altM;
    }
  }
  return climbed;
}
