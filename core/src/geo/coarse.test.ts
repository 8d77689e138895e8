import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bboxAround, bboxContains } from './bbox';
import { coarseBbox, coarsePosition } from './coarse';

test('a coarse position keeps only the decimals asked for', () => {
  expect(coarsePosition({ lat: 53.55249, lng: -9.93551 }, 3)).toEqual({ lat: 53.552, lng: -9.936 });
});

test('views of different streets in a town give one coarse box', () => {
  const around = (lat: number, lng: number) => coarseBbox(bboxAround({ lat, lng }, 800));
  expect(around(53.545, 9.92)).toEqual(around(53.58, 9.96));
});

test('a coarse box holds the view, across the antimeridian too', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(-80, 80), between(-180, 180), between(50, 900_000), (lat, lng, radiusM) => {
      const view = bboxAround({ lat, lng }, radiusM);
      const [west, south, east, north] = view;
      expect(bboxContains(coarseBbox(view), { lat: south, lng: west })).toBe(true);
      expect(bboxContains(coarseBbox(view), { lat: north, lng: east })).toBe(true);
    }),
    { seed: 1 },
  );
});
