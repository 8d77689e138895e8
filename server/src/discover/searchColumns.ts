import { bboxOf, type Bbox, type LatLng } from '@running-routes/core/geo';
import type { RoutesTable } from '../database';
import { boxArrayLiteral } from './literals';
import { wordsVector } from './words';

export const COVER_PIECES = 16;

/** One box for each piece of the line. A piece ends where the next begins. */
function coverOf(points: readonly LatLng[]): Bbox[] {
  const steps = Math.ceil(points.length / COVER_PIECES);
  const boxes: Bbox[] = [];
  for (let first = 0; first < points.length - 1; first += steps) {
    const [west, south, east, north] = bboxOf(points.slice(first, first + steps + 1));
    boxes.push(west <= east ? [west, south, east, north] : [-180, south, 180, north]);
  }
  return boxes;
}

/** The columns of a new route that only search reads. */
export function searchColumns(
  route: Pick<RoutesTable, 'title' | 'placeName'>,
  points: readonly LatLng[],
): Pick<RoutesTable, 'words' | 'cover'> {
  return { words: wordsVector(route), cover: boxArrayLiteral(coverOf(points)) };
}
