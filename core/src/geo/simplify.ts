import { metresBetween, offsetFrom, type Offset } from './distance';
import { keepPoints, type RoutePoint } from './point';

/** Part of a line between two kept points, and the point that strays furthest from their chord. */
interface Span {
  first: number;
  last: number;
  furthest: number;
  squaredStray: number;
}

const ORIGIN: Offset = { eastM: 0, northM: 0 };

function measureSpan(flat: readonly Offset[], first: number, last: number): Span {
  const { eastM: startX, northM: startY } = flat[first] ?? ORIGIN;
  const { eastM: endX, northM: endY } = flat[last] ?? ORIGIN;
  const [chordX, chordY] = [endX - startX, endY - startY];
  const squaredChord = chordX * chordX + chordY * chordY || 1;
  const span = { first, last, furthest: first, squaredStray: -1 };
  for (let index = first + 1; index < last; index++) {
    const point = flat[index] ?? ORIGIN;
    const x = point.eastM - startX;
    const y = point.northM - startY;
    const along = Math.max(0, Math.min(1, (x * chordX + y * chordY) / squaredChord));
    const squaredStray = (x - along * chordX) ** 2 + (y - along * chordY) ** 2;
    if (squaredStray > span.squaredStray) {
      span.furthest = index;
      span.squaredStray = squaredStray;
    }
  }
  return span;
}

/** Both ends of the longest gaps. A gap swallows the way back to the kept point before it. */
function endsOfLongestGaps(points: readonly RoutePoint[], count: number): number[] {
  const gaps: { index: number; lengthM: number }[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (point.gap && previous) gaps.push({ index, lengthM: metresBetween(previous, point) });
  });
  gaps.sort((a, b) => b.lengthM - a.lengthM);
  return gaps.slice(0, count).flatMap(({ index }) => [index - 1, index]);
}

/** The `maxPoints` points that keep the line's shape best: Douglas-Peucker, worst span first. */
export function simplifyTo(points: readonly RoutePoint[], maxPoints: number): RoutePoint[] {
  const [start] = points;
  if (!start || points.length <= maxPoints) return [...points];
  const flat = points.map((point) => offsetFrom(start, point));
  const kept = new Set([0, points.length - 1, ...endsOfLongestGaps(points, maxPoints >> 2)]);
  const anchors = [...kept].sort((a, b) => a - b);
  const spans = anchors.slice(1).map((last, index) => measureSpan(flat, anchors[index] ?? 0, last));
  while (kept.size < maxPoints) {
    const worst = spans.reduce((a, b) => (b.squaredStray > a.squaredStray ? b : a));
    kept.add(worst.furthest);
    spans.push(measureSpan(flat, worst.furthest, worst.last));
    Object.assign(worst, measureSpan(flat, worst.first, worst.furthest));
  }
  return keepPoints(points, (_, index) => kept.has(index));
}
