import polyline from '@mapbox/polyline';
import { metresBetween } from './distance';
import { splitAtGaps, type RoutePoint } from './point';
import { simplifyTo } from './simplify';

const PREVIEW_POINTS = 48;
/** Choosing from more would take longer and look the same. */
const CANDIDATE_POINTS = 600;
/** A pause at the lights is invisible at this size, and would use up two of the few points. */
const SMALLEST_VISIBLE_GAP_M = 150;
/** Not in the polyline alphabet. */
const STRETCH_SEPARATOR = ' ';

/** A line's rough shape in about 200 characters: one encoded polyline for each stretch. */
export function encodePreview(points: readonly RoutePoint[]): string {
  const stride = Math.ceil(points.length / CANDIDATE_POINTS);
  // Every stride-th point, and both ends of every stretch.
  const candidates = points.filter(
    (point, index) => index % stride === 0 || point.gap || (points[index + 1] ?? { gap: true }).gap,
  );
  const visible = candidates.map((point, index) =>
    point.gap && metresBetween(candidates[index - 1] ?? point, point) < SMALLEST_VISIBLE_GAP_M
      ? { lat: point.lat, lng: point.lng }
      : point,
  );
  return splitAtGaps(simplifyTo(visible, PREVIEW_POINTS))
    .map((stretch) => polyline.encode(stretch.map(({ lat, lng }) => [lat, lng])))
    .join(STRETCH_SEPARATOR);
}

export function decodePreview(preview: string): RoutePoint[] {
  return preview
    .split(STRETCH_SEPARATOR)
    .flatMap((stretch, stretchIndex) =>
      polyline
        .decode(stretch)
        .map(([lat, lng], index) =>
          index === 0 && stretchIndex > 0 ? { lat, lng, gap: true } : { lat, lng },
        ),
    );
}
