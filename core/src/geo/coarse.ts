import { bboxCentre, bboxFromEdges, bboxWidth, type Bbox } from './bbox';
import type { LatLng } from './point';

/** About 7 km: enough to tell the town, and not the street. */
const FINEST_STEP_DEGREES = 1 / 16;

/** A position without its last decimals: 3 leave about 100 m, and 1 about 10 km. */
export function coarsePosition({ lat, lng }: LatLng, decimals: number): LatLng {
  return { lat: Number(lat.toFixed(decimals)), lng: Number(lng.toFixed(decimals)) };
}

function coarseRange(middle: number, length: number): [from: number, to: number] {
  const step = Math.max(FINEST_STEP_DEGREES, 2 ** Math.ceil(Math.log2(length / 8)));
  const snapped = Math.round(middle / step) * step;
  const reach = (Math.ceil(length / step) + 1) * (step / 2);
  return [snapped - reach, snapped + reach];
}

/**
 * A somewhat larger box that is the same for all the views near this one, so it does not give away
 * where in a town the view lies, and an answer for it can be used again.
 */
export function coarseBbox(view: Bbox): Bbox {
  const { lat, lng } = bboxCentre(view);
  const [west, east] = coarseRange(lng, bboxWidth(view));
  const [south, north] = coarseRange(lat, view[3] - view[1]);
  return bboxFromEdges(west, south, east, north);
}
