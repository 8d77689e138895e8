import {
  bboxAround,
  bboxCentre,
  bboxFromEdges,
  bboxOf,
  bboxWidth,
  RADIANS_PER_DEGREE,
  wrapLng,
  type Bbox,
  type LatLng,
} from '@running-routes/core/geo';
import type { Cover } from './types';

export interface Size {
  width: number;
  height: number;
}

/** Where the Mercator projection, which every one of our maps uses, cuts off the poles. */
const MAX_LAT = 85.051;
const FRAME_MARGIN = 1.25;
const SMALLEST_FRAME_RADIUS_M = 200;

/** Mercator's northing, in units of one degree of longitude. */
function northing(lat: number): number {
  const radians = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

function latitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function drawnHeight([, south, , north]: Bbox): number {
  return northing(north) - northing(south);
}

/** The middle of a box as it is drawn, which is nearer the pole than its middle latitude. */
export function drawnCentre(bbox: Bbox): LatLng {
  const [, south, , north] = bbox;
  return { lat: latitude((northing(south) + northing(north)) / 2), lng: bboxCentre(bbox).lng };
}

function resized(bbox: Bbox, width: number, height: number): Bbox {
  const { lat, lng } = drawnCentre(bbox);
  const [south, north] = [northing(lat) - height / 2, northing(lat) + height / 2];
  return bboxFromEdges(lng - width / 2, latitude(south), lng + width / 2, latitude(north));
}

export function scaled(bbox: Bbox, factor: number): Bbox {
  return resized(bbox, bboxWidth(bbox) * factor, drawnHeight(bbox) * factor);
}

/** Shows these points with some room around them, and never closer than a few streets. */
export function frameAround(points: readonly LatLng[]): Bbox {
  const tight = bboxOf(points);
  const smallest = bboxWidth(bboxAround(bboxCentre(tight), SMALLEST_FRAME_RADIUS_M));
  const side = (length: number): number => Math.max(smallest, length * FRAME_MARGIN);
  return resized(tight, side(bboxWidth(tight)), side(drawnHeight(tight)));
}

export function uncovered({ width, height }: Size, { top, bottom }: Cover): Size {
  return { width, height: Math.max(1, height - top - bottom) };
}

/** The scale at which a box just fits, in degrees of longitude for each point on screen. */
export function degreesPerPoint(frame: Bbox, { width, height }: Size): number {
  return Math.max(bboxWidth(frame) / width, drawnHeight(frame) / height);
}

/** All that a map of this size shows once it has moved to a frame. */
export function viewOf(frame: Bbox, size: Size): Bbox {
  const scale = degreesPerPoint(frame, size);
  return resized(frame, size.width * scale, size.height * scale);
}

/** A view of this size, with the given number of points added below it. */
export function extendedDown(view: Bbox, size: Size, points: number): Bbox {
  const [west, south, east, north] = view;
  return [west, latitude(northing(south) - points * degreesPerPoint(view, size)), east, north];
}

/** Places positions on a map of this size that shows a frame, in points from its top left. */
export function projection(frame: Bbox, size: Size): (at: LatLng) => { x: number; y: number } {
  const centre = drawnCentre(frame);
  const scale = degreesPerPoint(frame, size);
  return ({ lat, lng }) => ({
    x: size.width / 2 + wrapLng(lng - centre.lng) / scale,
    y: size.height / 2 - (northing(lat) - northing(centre.lat)) / scale,
  });
}

/** Whether two views differ by no more than a slip of the finger. */
export function isSameView(a: Bbox, b: Bbox): boolean {
  const { x, y } = projection(a, { width: 1, height: 1 })(drawnCentre(b));
  const zoomChange = Math.abs(Math.log(bboxWidth(a) / bboxWidth(b)));
  return Math.hypot(x - 0.5, y - 0.5) < 0.04 && zoomChange < 0.1;
}
