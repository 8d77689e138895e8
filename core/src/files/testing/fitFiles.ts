import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { pathLengthM, type RoutePoint } from '../../geo';
import type { Pause } from '../../runs';

const SPORTS = { generic: 0, running: 1, cycling: 2, transition: 3, swimming: 5, golf: 25 };
const MESSAGE = { session: 18, record: 20, event: 21, activity: 34 };
const TIMESTAMP = 253;

export interface FitLeg {
  sport: keyof typeof SPORTS;
  points: RoutePoint[];
  ascentM?: number;
}

function field(
  number: number,
  size: number,
  baseType: FitBaseType,
  value: number,
): FitEncoderField {
  return { number, size, baseType, value: Math.round(value) };
}

function time(number: number, ms = 0): FitEncoderField {
  return field(number, 4, FitBaseType.Uint32, FitEncoder.toFitTimestamp(new Date(ms)));
}

function degrees(number: number, value: number): FitEncoderField {
  return field(number, 4, FitBaseType.Sint32, (value * 2 ** 31) / 180);
}

/** Each leg's stated distance is 1% more than its points give. */
export function fitFile(
  legs: FitLeg[],
  extra: { pauses?: Pause[]; lastStops?: number[]; utcOffsetMin?: number } = {},
): Uint8Array {
  const encoder = new FitEncoder();
  const timer = (ms: number, type: number): FitEncoder =>
    encoder.writeMessage(MESSAGE.event, [
      time(TIMESTAMP, ms),
      field(0, 1, FitBaseType.Enum, 0),
      field(1, 1, FitBaseType.Enum, type),
    ]);
  for (const { from, to } of extra.pauses ?? []) {
    timer(from, 4);
    timer(to, 0);
  }
  for (const stop of extra.lastStops ?? []) timer(stop, 4);
  for (const { sport, points, ascentM = 0xffff } of legs) {
    for (const { lat, lng, altM = 0, t } of points) {
      const altitude = field(2, 2, FitBaseType.Uint16, (altM + 500) * 5);
      const heartRate = field(3, 1, FitBaseType.Uint8, 151);
      const record = [time(TIMESTAMP, t), degrees(0, lat), degrees(1, lng), altitude, heartRate];
      encoder.writeMessage(MESSAGE.record, record, 1);
    }
    encoder.writeMessage(MESSAGE.session, [
      time(2, points[0]?.t),
      field(5, 1, FitBaseType.Enum, SPORTS[sport]),
      field(8, 4, FitBaseType.Uint32, (points.length - 1) * 1000),
      field(9, 4, FitBaseType.Uint32, pathLengthM(points) * 101),
      field(22, 2, FitBaseType.Uint16, ascentM),
    ]);
  }
  const end = legs.at(-1)?.points.at(-1)?.t ?? 0;
  const local = end + (extra.utcOffsetMin ?? 0) * 60_000;
  return encoder.writeMessage(MESSAGE.activity, [time(TIMESTAMP, end), time(5, local)]).close();
}
