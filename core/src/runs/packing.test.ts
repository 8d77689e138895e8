import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packPoints, unpackPoints } from '.';
import { finished, straightRun, watchRun } from './testing';

const LINE = [
  { lat: -16.8, lng: 179.999999, altM: -12.34, t: 1_777_789_800_123 },
  { lat: -16.800001, lng: -180, gap: true },
];

test('gives back any points at their stored precision', () => {
  const steps = (reach: number, per: number) =>
    fc.integer({ min: -reach * per, max: reach * per }).map((n) => n / per);
  const point = fc.record(
    {
      lat: steps(90, 1e6),
      lng: steps(180, 1e6),
      altM: steps(9000, 100),
      t: fc.integer({ min: 0, max: 2 ** 43 }),
      gap: fc.constant(true),
    },
    { requiredKeys: ['lat', 'lng'] },
  );
  fc.assert(
    fc.property(
      fc.array(point),
      (points) => void expect(unpackPoints(packPoints(points))).toEqual(points),
    ),
    { seed: 1 },
  );
});

test('reads what version 1 wrote, also from the middle of a larger buffer', () => {
  const stored = Buffer.from('ff01f99f968001fed3d4ab01a313f6babcc8bd6707fda7a9d702ef63ae65', 'hex');
  expect(unpackPoints(stored.subarray(1))).toEqual(LINE);
});

test('takes 12 bytes a point or less, however far apart the points are', () => {
  for (const line of [watchRun(1, 5000), straightRun(36_000, { everySec: 120, slope: 0.05 })]) {
    expect(packPoints(finished(line).points).length / line.length).toBeLessThanOrEqual(12);
  }
});

test('throws for every truncation and every flipped bit', () => {
  const bytes = packPoints(LINE);
  bytes.forEach((byte, index) => {
    expect(() => unpackPoints(bytes.subarray(0, index))).toThrow('damaged');
    for (let bit = 0; bit < 8; bit++) {
      expect(() => unpackPoints(bytes.with(index, byte ^ (1 << bit)))).toThrow('damaged');
    }
  });
});
