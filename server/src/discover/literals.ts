import type { Bbox } from '@running-routes/core/geo';
import type { Disc, PlanePoint } from './plane';

// PostgreSQL's text forms of its geometric types, to be sent as parameters.

export function pointLiteral({ x, y }: PlanePoint): string {
  return `(${x},${y})`;
}

export function circleLiteral({ centre, radius }: Disc): string {
  return `<${pointLiteral(centre)},${radius}>`;
}

export function boxLiteral([left, bottom, right, top]: Bbox): string {
  return `(${left},${bottom}),(${right},${top})`;
}

export function boxArrayLiteral(boxes: readonly Bbox[]): string {
  return `{${boxes.map(boxLiteral).join(';')}}`;
}
