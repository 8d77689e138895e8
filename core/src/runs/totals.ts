import { ascentM, metresBetween, type RoutePoint } from '../geo';
import type { Recording, RunFacts } from './recording';
import { recordMetresPerSec } from './runnersSpeed';
import { secondsBetween, SLOWEST_MOVE_M_PER_SEC } from './steps';

/** What the points alone say. Gaps count for nothing. */
export interface Measured {
  distanceM: number;
  /** 0 without times. */
  durationSec: number;
  /** With standing left out. NaN without times. */
  movingMetresPerSec: number;
}

/** A footpod and GPS disagree by a tenth, never by a factor of two. */
const LARGEST_DISAGREEMENT = 2;
const SLOWEST_M_PER_SEC = 0.05;
/** How long a watch might go on timing a run after it has lost GPS for good. */
const LONGEST_UNRECORDED_SEC = 24 * 3600;
/** A stated ascent of 0 is believed unless the altitudes show more than this. */
const FLAT = { ascentM: 20, ascentPerM: 0.005 };

export function measure(points: readonly RoutePoint[]): Measured {
  let [distanceM, durationSec, movingM, movingSec] = [0, 0, 0, 0];
  let previous: RoutePoint | undefined;
  let lastTimed: RoutePoint | undefined;
  let sinceTimedM = 0;
  for (const point of points) {
    if (point.gap) previous = lastTimed = undefined;
    const metres = previous ? metresBetween(previous, point) : 0;
    distanceM += metres;
    sinceTimedM += metres;
    previous = point;
    if (point.t === undefined) continue;
    const seconds = lastTimed ? secondsBetween(lastTimed, point) : 0;
    durationSec += seconds;
    if (lastTimed && sinceTimedM >= seconds * SLOWEST_MOVE_M_PER_SEC) {
      movingM += sinceTimedM;
      movingSec += seconds;
    }
    lastTimed = point;
    sinceTimedM = 0;
  }
  return {
    distanceM,
    durationSec: Math.max(0, durationSec),
    movingMetresPerSec: movingSec > 0 ? movingM / movingSec : NaN,
  };
}

/** The device may have gone on counting where it had no GPS, so more is believed than less. */
function distanceOf({ distanceM = 0, durationSec = 0 }: Recording, measured: Measured): number {
  const unrecordedSec = durationSec - measured.durationSec;
  const unrecordedM =
    unrecordedSec > 0 && unrecordedSec <= LONGEST_UNRECORDED_SEC
      ? unrecordedSec * recordMetresPerSec(distanceM)
      : 0;
  const isBelievable =
    distanceM > measured.distanceM / LARGEST_DISAGREEMENT &&
    distanceM <= measured.distanceM * LARGEST_DISAGREEMENT + unrecordedM;
  return isBelievable ? distanceM : measured.distanceM;
}

function durationOf({ durationSec = 0 }: Recording, measured: Measured, distanceM: number): number {
  const speed = distanceM / durationSec;
  const isBelievable =
    durationSec <= measured.durationSec + LONGEST_UNRECORDED_SEC &&
    speed >= SLOWEST_M_PER_SEC &&
    (speed <= recordMetresPerSec(distanceM) ||
      speed <= measured.movingMetresPerSec * LARGEST_DISAGREEMENT);
  return isBelievable ? durationSec : measured.durationSec;
}

function ascentOf(
  { elevationGainM: stated = NaN }: Recording,
  points: readonly RoutePoint[],
  distanceM: number,
): number | null {
  if (stated > 0 && stated <= distanceM) return stated;
  const computed = ascentM(points);
  const isFlat = computed !== null && computed <= FLAT.ascentM + distanceM * FLAT.ascentPerM;
  return stated === 0 && isFlat ? 0 : computed;
}

function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/** The device's totals, and ours in place of any that is missing or absurd. */
export function totalsOf(
  recording: Recording,
  points: readonly RoutePoint[],
  measured: Measured,
): Pick<RunFacts, 'distanceM' | 'durationSec' | 'elevationGainM'> {
  const distanceM = distanceOf(recording, measured);
  const ascent = ascentOf(recording, points, distanceM);
  return {
    distanceM: toTenths(distanceM),
    durationSec: Math.round(durationOf(recording, measured, distanceM)) || null,
    elevationGainM: ascent === null ? null : toTenths(ascent),
  };
}
