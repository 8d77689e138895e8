import { metresBetween, type RoutePoint } from '../geo';

/** After this much running, the track has left wherever it began. */
const UNDER_WAY_M = 100;
const JUMP = { longerThanM: 25, timesUsualStep: 5, fasterThanMPerSec: 10 };
const MOST_LANDINGS = 3;

interface Step {
  from: RoutePoint;
  to: RoutePoint;
  lengthM: number;
  isJump: boolean;
}

function stepsOf(points: readonly RoutePoint[]): Step[] {
  const lengths = points.slice(1).map((to, index) => metresBetween(points[index] ?? to, to));
  const usualM = Float64Array.from(lengths).sort()[lengths.length >> 1] ?? 0;
  return points.slice(1).map((to, index) => {
    const [from, lengthM] = [points[index] ?? to, lengths[index] ?? 0];
    const seconds = from.t === undefined || to.t === undefined ? 0 : (to.t - from.t) / 1000;
    const wasNotRun =
      to.gap === true ||
      lengthM > usualM * JUMP.timesUsualStep ||
      (seconds > 0 && lengthM / seconds > JUMP.fasterThanMPerSec);
    return { from, to, lengthM, isJump: wasNotRun && lengthM > JUMP.longerThanM };
  });
}

function jumpsBeforeUnderWay(steps: readonly Step[]): Step[] {
  const jumps: Step[] = [];
  let runM = 0;
  for (const step of steps) {
    if (step.isJump) jumps.push(step);
    else if ((runM += step.lengthM) > UNDER_WAY_M) break;
  }
  return jumps.slice(-MOST_LANDINGS);
}

/**
 * Everywhere that a run may really have begun or ended. A watch's first fix can be a stale one from
 * far away, and a paused watch is often stopped later and elsewhere; the door is then at the other
 * side of that jump. Nothing tells which side is right, so both count.
 */
export function possibleEnds(points: readonly RoutePoint[]): RoutePoint[] {
  const steps = stepsOf(points);
  return [
    ...points.slice(0, 1),
    ...jumpsBeforeUnderWay(steps).map(({ to }) => to),
    ...jumpsBeforeUnderWay(steps.reverse()).map(({ from }) => from),
    ...points.slice(-1),
  ];
}
