import type { PublishedPoint } from '@running-routes/core/contract';
import { sql, type RawBuilder } from 'kysely';

/** The first byte. A new layout takes the next number, and `unpackGeometry` then reads both. */
const FORMAT = 1;
/** Latitude, longitude and altitude (NaN for none) as doubles, then 1 for a gap. */
const POINT_BYTES = 25;

/** Lossless, half the size of JSON, and quick enough for search to read a hundred lines. */
export function packGeometry(points: readonly PublishedPoint[]): Buffer {
  const bytes = Buffer.alloc(1 + points.length * POINT_BYTES);
  let at = bytes.writeUInt8(FORMAT);
  for (const { lat, lng, altM = NaN, gap } of points) {
    at = bytes.writeDoubleLE(lat, at);
    at = bytes.writeDoubleLE(lng, at);
    at = bytes.writeDoubleLE(altM, at);
    at = bytes.writeUInt8(gap ? 1 : 0, at);
  }
  return bytes;
}

export function unpackGeometry(bytes: Buffer): PublishedPoint[] {
  if (bytes[0] !== FORMAT) throw new Error(`Unknown geometry format ${bytes[0]}`);
  return unpackPoints(bytes.subarray(1));
}

export function unpackPoints(bytes: Buffer): PublishedPoint[] {
  const points: PublishedPoint[] = [];
  for (let at = 0; at < bytes.length; at += POINT_BYTES) {
    const point: PublishedPoint = { lat: bytes.readDoubleLE(at), lng: bytes.readDoubleLE(at + 8) };
    const altM = bytes.readDoubleLE(at + 16);
    if (!Number.isNaN(altM)) point.altM = altM;
    if (bytes[at + 24]) point.gap = true;
    points.push(point);
  }
  return points;
}

/** In SQL: how many points `geometries.points` holds. */
export const POINT_COUNT = sql<number>`(octet_length(points) / ${sql.lit(POINT_BYTES)})`;

/** In SQL: some consecutive points of `geometries.points`, for `unpackPoints`. */
export function sliceGeometry(
  first: RawBuilder<unknown>,
  count: RawBuilder<unknown>,
): RawBuilder<Buffer> {
  const bytes = sql.lit(POINT_BYTES);
  return sql`substr(points, 2 + (${first}) * ${bytes}, (${count}) * ${bytes})`;
}
