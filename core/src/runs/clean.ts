import { sampledMedian, type RoutePoint } from '../geo';
import { STEPS_PER_DEGREE, STEPS_PER_METRE } from './packing';
import { markPauses, withoutStatedPauses } from './pauses';
import type { Recording } from './recording';
import { withoutSpikes } from './spikes';
import { typicalStep } from './steps';

/** The Dead Sea and Everest. FIT writes -500 m for "unknown". */
const ALTITUDE_M = { lowest: -450, highest: 9000 };
const NEAR_SEA_LEVEL_M = 30;
export const LATEST_TIME = Date.UTC(2200, 0);

/** Copies of the real fixes, rounded as they will be stored. A watch without a fix writes 0,0. */
function realFixes(points: readonly RoutePoint[]): RoutePoint[] {
  const fixes: RoutePoint[] = [];
  let isAfterGap = false;
  for (const { lat, lng, altM = NaN, t = NaN, gap } of points) {
    if (gap) isAfterGap = true;
    if (!(lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180)) continue;
    // Adding 0 turns -0 into 0.
    const fix: RoutePoint = {
      lat: Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE + 0,
      lng: Math.round(lng * STEPS_PER_DEGREE) / STEPS_PER_DEGREE + 0,
    };
    if (fix.lat === 0 && fix.lng === 0) continue;
    if (altM >= ALTITUDE_M.lowest && altM <= ALTITUDE_M.highest) {
      fix.altM = Math.round(altM * STEPS_PER_METRE) / STEPS_PER_METRE + 0;
    }
    if (t >= 0 && t < LATEST_TIME) fix.t = Math.round(t) + 0;
    if (isAfterGap) fix.gap = true;
    isAfterGap = false;
    fixes.push(fix);
  }
  return fixes;
}

/** A file that was merged or synced twice holds a stretch again, and its times jump back to it. */
function withoutRepeats(fixes: RoutePoint[]): RoutePoint[] {
  if (!fixes.some(({ t = NaN }, index) => t < (fixes[index - 1]?.t ?? NaN))) return fixes;
  const seen = new Set<string>();
  return fixes.filter(({ lat, lng, t }) => {
    const key = `${t} ${lat} ${lng}`;
    return t === undefined || (!seen.has(key) && seen.add(key));
  });
}

/** Apps that must write an altitude write 0, and route planners give every point one time. */
function dropFillers(fixes: readonly RoutePoint[]): void {
  const firstTime = fixes.find(({ t }) => t !== undefined)?.t;
  const typicalAltM = sampledMedian(fixes.length, (index) => fixes[index]?.altM || NaN);
  if (!(Math.abs(typicalAltM) < NEAR_SEA_LEVEL_M)) {
    for (const fix of fixes) if (fix.altM === 0) delete fix.altM;
  }
  if (fixes.every(({ t = firstTime }) => t === firstTime)) fixes.forEach((fix) => delete fix.t);
}

/** The points that were really run, with `gap` after every pause. */
export function cleanPoints({ points, pauses = [] }: Recording): RoutePoint[] {
  const fixes = withoutStatedPauses(withoutRepeats(realFixes(points)), pauses);
  dropFillers(fixes);
  const typical = typicalStep(fixes);
  // Before, as a bad fix beside a pause shows only then; and after, as a spike leaves a silence.
  markPauses(fixes, typical);
  const cleaned = withoutSpikes(fixes, typical);
  markPauses(cleaned, typical);
  return cleaned;
}
