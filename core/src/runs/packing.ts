import type { RoutePoint } from '../geo';

/*
 * The stored form of a line: a version byte, the points, and a 32-bit checksum of both.
 * A point is its differences from the one before as zigzag varints: latitude (with the flags in
 * its low bits), longitude, and then altitude and time where it has them.
 */
const VERSION = 1;
const CHECKSUM_BYTES = 4;
const MOST_BYTES_PER_POINT = 32;

/** About 11 cm. */
export const STEPS_PER_DEGREE = 1e6;
export const STEPS_PER_METRE = 100;

const HAS_ALTITUDE = 1;
const HAS_TIME = 2;
const IS_GAP = 4;
const FLAG_VALUES = 8;

/** FNV-1a. */
function checksum(bytes: Uint8Array, length: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < length; index++) {
    hash = Math.imul(hash ^ (bytes[index] ?? 0), 0x01000193);
  }
  return hash >>> 0;
}

/** Keeps positions to a millionth of a degree, altitudes to the centimetre, times to the millisecond. */
export function packPoints(points: readonly RoutePoint[]): Uint8Array {
  const bytes = new Uint8Array(1 + points.length * MOST_BYTES_PER_POINT + CHECKSUM_BYTES);
  let length = 0;
  bytes[length++] = VERSION;

  // Arithmetic rather than shifts, because a time does not fit in 32 bits.
  const write = (value: number): void => {
    let rest = value < 0 ? -2 * value - 1 : 2 * value;
    for (; rest >= 128; rest = Math.floor(rest / 128)) bytes[length++] = (rest % 128) + 128;
    bytes[length++] = rest;
  };

  const last = { lat: 0, lng: 0, alt: 0, t: 0 };
  for (const { lat, lng, altM, t, gap } of points) {
    const flags =
      (altM === undefined ? 0 : HAS_ALTITUDE) |
      (t === undefined ? 0 : HAS_TIME) |
      (gap ? IS_GAP : 0);
    const latSteps = Math.round(lat * STEPS_PER_DEGREE);
    const lngSteps = Math.round(lng * STEPS_PER_DEGREE);
    write((latSteps - last.lat) * FLAG_VALUES + flags);
    write(lngSteps - last.lng);
    last.lat = latSteps;
    last.lng = lngSteps;
    if (altM !== undefined) {
      const altSteps = Math.round(altM * STEPS_PER_METRE);
      write(altSteps - last.alt);
      last.alt = altSteps;
    }
    if (t !== undefined) {
      const wholeMs = Math.round(t);
      write(wholeMs - last.t);
      last.t = wholeMs;
    }
  }
  new DataView(bytes.buffer).setUint32(length, checksum(bytes, length));
  return bytes.slice(0, length + CHECKSUM_BYTES);
}

/** Throws when the bytes are corrupt, cut short, or of a later version. */
export function unpackPoints(bytes: Uint8Array): RoutePoint[] {
  const end = bytes.length - CHECKSUM_BYTES;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (end < 1 || view.getUint32(end) !== checksum(bytes, end)) {
    throw new Error('The stored points are damaged.');
  }
  if (bytes[0] !== VERSION) throw new Error(`The stored points have unknown format ${bytes[0]}.`);

  let offset = 1;
  const read = (): number => {
    let value = 0;
    for (let scale = 1, byte = 128; byte >= 128; scale *= 128) {
      byte = bytes[offset++] ?? 0;
      value += (byte & 127) * scale;
    }
    return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
  };

  const points: RoutePoint[] = [];
  const last = { lat: 0, lng: 0, alt: 0, t: 0 };
  while (offset < end) {
    const latAndFlags = read();
    const flags = latAndFlags & (FLAG_VALUES - 1);
    last.lat += (latAndFlags - flags) / FLAG_VALUES;
    last.lng += read();
    const point: RoutePoint = {
      lat: last.lat / STEPS_PER_DEGREE,
      lng: last.lng / STEPS_PER_DEGREE,
    };
    if (flags & HAS_ALTITUDE) point.altM = (last.alt += read()) / STEPS_PER_METRE;
    if (flags & HAS_TIME) point.t = last.t += read();
    if (flags & IS_GAP) point.gap = true;
    points.push(point);
  }
  return points;
}
