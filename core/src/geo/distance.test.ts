import { expect, test } from 'vitest';
import {
  endsWhereItStarts,
  keepPoints,
  metresBetween,
  moveBy,
  offsetFrom,
  pathLengthM,
  splitAtGaps,
} from '.';

const HERE = { lat: 52.52, lng: 13.405 };
const north = (northM: number) => moveBy(HERE, { eastM: 0, northM });

test('measures great circles, across the antimeridian and to the antipode', () => {
  expect(metresBetween(HERE, { lat: 48.8566, lng: 2.3522 }) / 1000).toBeCloseTo(877.5, 0);
  expect(metresBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(
    111.2,
    1,
  );
  expect(metresBetween({ lat: 10, lng: 20 }, { lat: -10, lng: -160 }) / 1000).toBeCloseTo(
    20_015,
    0,
  );
});

test('moveBy and offsetFrom undo each other across the antimeridian', () => {
  const origin = { lat: -16.8, lng: 179.999 };
  const moved = moveBy(origin, { eastM: 500, northM: -300 });
  expect(moved.lng).toBeLessThan(-179.9);
  expect(offsetFrom(origin, moved).eastM).toBeCloseTo(500, 5);
  expect(offsetFrom(origin, moved).northM).toBeCloseTo(-300, 5);
});

test('a gap adds no length and splits the line', () => {
  const line = [north(0), north(100), { ...north(900), gap: true }, north(950)];
  expect(pathLengthM(line)).toBeCloseTo(150);
  expect(splitAtGaps(line)).toEqual([line.slice(0, 2), line.slice(2)]);
  expect(pathLengthM([])).toBe(0);
});

test("a dropped point's gap passes to the next kept one, unless that is the first", () => {
  const line = [north(0), { ...north(1), gap: true }, north(2), north(3)];
  expect(keepPoints(line, (_, index) => index !== 1).map(({ gap }) => gap)).toEqual([
    undefined,
    true,
    undefined,
  ]);
  expect(keepPoints(line, (_, index) => index > 1)).toEqual(line.slice(2));
});

test('a loop ends within 200 m of its start', () => {
  expect(endsWhereItStarts([HERE, north(900), north(199)])).toBe(true);
  expect(endsWhereItStarts([HERE, north(900), north(201)])).toBe(false);
});
