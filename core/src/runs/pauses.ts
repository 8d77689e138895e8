import { metresBetween, type RoutePoint } from '../geo';
import type { Pause } from './recording';
import { secondsBetween, type TypicalStep } from './steps';

/** Some apps begin a new segment at every lap. A break no longer than a usual step is no pause. */
const LAP_BREAK = { atLeastSec: 2, atMostSec: 15, timesTypical: 1.5, metresPerSec: 10 };
/** A silence this long is a pause or a loss of signal. */
const SILENCE = { atLeastSec: 60, timesTypical: 5 };
/** A loss of signal is brief, and crossed at about the pace of the rest of the run. */
const TUNNEL = { extraSec: 180, slowest: 0.6, fastest: 1.5, steepestMPerSec: 0.5 };

/** Drops what was recorded while the timer was stopped, and marks the point that follows. */
export function withoutStatedPauses(points: RoutePoint[], pauses: readonly Pause[]): RoutePoint[] {
  if (pauses.length === 0) return points;
  const upcoming = pauses.filter(({ from, to }) => to > from).sort((a, b) => b.from - a.from);
  const kept: RoutePoint[] = [];
  for (const point of points) {
    const time = point.t ?? NaN;
    let followsPause = false;
    for (; time >= (upcoming.at(-1)?.to ?? Infinity); upcoming.pop()) followsPause = true;
    if (time > (upcoming.at(-1)?.from ?? Infinity)) continue;
    kept.push(followsPause ? { ...point, gap: true } : point);
  }
  return kept;
}

function isTunnel(a: RoutePoint, b: RoutePoint, typical: TypicalStep, silenceSec: number): boolean {
  const seconds = secondsBetween(a, b);
  const paceRatio = metresBetween(a, b) / seconds / typical.metresPerSec;
  const riseM = Math.abs((b.altM ?? NaN) - (a.altM ?? NaN)) || 0;
  return (
    seconds <= silenceSec + TUNNEL.extraSec &&
    paceRatio >= TUNNEL.slowest &&
    paceRatio <= TUNNEL.fastest &&
    riseM / seconds <= TUNNEL.steepestMPerSec
  );
}

function isLapBreak(a: RoutePoint, b: RoutePoint, typical: TypicalStep): boolean {
  const { atLeastSec, atMostSec, timesTypical, metresPerSec } = LAP_BREAK;
  const longestSec = Math.min(Math.max(atLeastSec, timesTypical * typical.seconds || 0), atMostSec);
  const seconds = secondsBetween(a, b);
  return seconds >= 0 && seconds <= longestSec && metresBetween(a, b) <= longestSec * metresPerSec;
}

/** Settles `gap` in place. Most GPX files show a pause only as a silence between two points. */
export function markPauses(points: readonly RoutePoint[], typical: TypicalStep): void {
  const silenceSec = Math.max(SILENCE.atLeastSec, SILENCE.timesTypical * typical.seconds || 0);
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (point.gap) {
      if (!previous || isLapBreak(previous, point, typical)) delete point.gap;
    } else if (previous && Math.abs(secondsBetween(previous, point)) > silenceSec) {
      if (!isTunnel(previous, point, typical, silenceSec)) point.gap = true;
    }
  });
}
