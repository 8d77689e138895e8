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
  // Where nothing strays, the longest span is halved, which keeps a straight line even and quick.
  const span = { first, last, furthest: (first + last) >> 1, squaredStray: (last - first) * 1e-12 };
  for (let index = first + 1; index < last; index++) {
    const point = flat[index] ?? ORIGIN;
    const x = point.eastM - startX;
    const y = point.northM - startY;
    const projected = (x * chordX + y * chordY) / squaredChord;
    const along = projected < 0 ? 0 : projected > 1 ? 1 : projected;
    const strayX = x - along * chordX;
    const strayY = y - along * chordY;
    const squaredStray = strayX * strayX + strayY * strayY;
    if (squaredStray > span.squaredStray) {
      span.furthest = index;
      span.squaredStray = squaredStray;
    }
  }
  return span;
}

function insertInOrder(spans: Span[], span: Span): void {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((spans[middle]?.squaredStray ?? 0) < span.squaredStray) low = middle + 1;
    else high = middle;
  }
  spans.splice(low, 0, span);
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
  const worstLast: Span[] = [];
  const consider = (first: number, last: number): void => {
    if (last - first > 1) insertInOrder(worstLast, measureSpan(flat, first, last));
  };
  anchors.forEach((anchor, index) => consider(anchors[index - 1] ?? anchor, anchor));
  for (let worst; kept.size < maxPoints && (worst = worstLast.pop());) {
    kept.add(worst.furthest);
    consider(worst.first, worst.furthest);
    consider(worst.furthest, worst.last);
  }
  return keepPoints(points, (_, index) => kept.has(index));
}
