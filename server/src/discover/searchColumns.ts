import { bboxOf, splitAtAntimeridian, type Bbox, type LatLng } from '@running-routes/core/geo';
import type { RoutesTable } from '../database';
import { boxArrayLiteral } from './literals';
import { wordsVector } from './words';

const COVER_PIECES = 16;

/** Small boxes that together hold the whole line. Each piece ends where the next begins. */
function coverOf(points: readonly LatLng[]): Bbox[] {
  const steps = Math.ceil(points.length / COVER_PIECES);
  const boxes: Bbox[] = [];
  for (let first = 0; first < points.length - 1; first += steps) {
    boxes.push(...splitAtAntimeridian(bboxOf(points.slice(first, first + steps + 1))));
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
