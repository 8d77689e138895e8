import { metresBetween, moveBy, type LatLng, type RoutePoint } from '../../geo';
import { sampleLine, seededRandom } from '../../samples';
import { finishRun } from '../finishRun';
import type { ImportedRun, Recording } from '../recording';

export const START: LatLng = { lat: 47.37, lng: 8.54 };
export const START_TIME = Date.UTC(2026, 4, 3, 6, 30);

interface StraightOptions {
  from?: RoutePoint;
  metresPerSec?: number;
  everySec?: number;
  /** Metres climbed for each metre run. */
  slope?: number;
}

/** A run due north, with a point at its start and then one every second. */
export function straightRun(seconds: number, options: StraightOptions = {}): RoutePoint[] {
  const { from, metresPerSec = 3, everySec = 1, slope = 0 } = options;
  return Array.from({ length: seconds / everySec + 1 }, (_, index) => {
    const northM = index * everySec * metresPerSec;
    return {
      ...moveBy(from ?? START, { eastM: 0, northM }),
      altM: (from?.altM ?? 400) + northM * slope,
      t: (from?.t ?? START_TIME) + index * everySec * 1000,
    };
  });
}

/** The point moved east, up and later. */
export function shifted(point: RoutePoint, eastM: number, upM = 0, seconds = 0): RoutePoint {
  return {
    ...moveBy(point, { eastM, northM: 0 }),
    altM: (point.altM ?? 0) + upM,
    t: (point.t ?? 0) + seconds * 1000,
  };
}

/** A hilly loop as a watch records it: a point every second, each a little off. */
export function watchRun(seed: number, lengthM: number): RoutePoint[] {
  const random = seededRandom(seed);
  const line = sampleLine({ seed, start: START, lengthM, isLoop: true, ascentPerKm: 12 });
  const points: RoutePoint[] = [];
  line.slice(1).forEach((to, index) => {
    const from = line[index] ?? to;
    const steps = Math.max(1, Math.round(metresBetween(from, to) / 3));
    for (let step = 0; step < steps; step++) {
      const between = (a = 0, b = 0): number => a + ((b - a) * step) / steps;
      const exact = { lat: between(from.lat, to.lat), lng: between(from.lng, to.lng) };
      points.push({
        ...moveBy(exact, { eastM: (random() - 0.5) / 2, northM: (random() - 0.5) / 2 }),
        altM: between(from.altM, to.altM) + random() - 0.5,
        t: START_TIME + seed * 86_400_000 + points.length * 1000,
      });
    }
  });
  return points;
}

export function finished(points: RoutePoint[], stated: Partial<Recording> = {}): ImportedRun {
  const outcome = finishRun({ points, ...stated });
  if (outcome.status === 'skipped') throw new Error(outcome.message);
  return outcome;
}
