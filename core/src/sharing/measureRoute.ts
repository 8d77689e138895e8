import type { PublishedPoint, SharedRoute } from '../contract';
import { ascentM, bboxOf, encodePreview, pathLengthM } from '../geo';

export type RouteFigures = Pick<
  SharedRoute,
  'distanceM' | 'elevationGainM' | 'startLat' | 'startLng' | 'bbox' | 'preview'
>;

/** Every figure of a shared route comes from its published points alone; the uploader states none. */
export function measureRoute(points: readonly PublishedPoint[]): RouteFigures {
  const [start] = points;
  if (!start) throw new RangeError('A route needs a point');
  const ascent = ascentM(points);
  return {
    distanceM: Math.round(pathLengthM(points)),
    elevationGainM: ascent === null ? null : Math.round(ascent),
    startLat: start.lat,
    startLng: start.lng,
    bbox: bboxOf(points),
    preview: encodePreview(points),
  };
}
