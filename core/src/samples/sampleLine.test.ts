import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ascentM, metresBetween, pathLengthM } from '../geo';
import { sampleLine } from './sampleLine';

const start = { lat: 53.552, lng: 9.935 };

it('has the start, length, shape and climb that were asked for, and can be uploaded', () => {
  const options = fc.record({
    seed: fc.integer(),
    lengthM: fc.integer({ min: 2000, max: 90_000 }),
    isLoop: fc.boolean(),
    ascentPerKm: fc.integer({ min: 10, max: 50 }),
  });
  fc.assert(
    fc.property(options, (asked) => {
      const line = sampleLine({ ...asked, start });
      expect(line[0]).toMatchObject(start);
      expect(line.length).toBeLessThanOrEqual(2000);
      expect(pathLengthM(line) / asked.lengthM).toBeCloseTo(1, 1);
      expect(metresBetween(start, line.at(-1)!) < 1).toBe(asked.isLoop);
      const climb = (ascentM(line)! * 1000) / asked.lengthM / asked.ascentPerKm;
      expect(Math.abs(climb - 1)).toBeLessThan(0.2);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('depends on the seed alone', () => {
  const line = (seed: number) => sampleLine({ seed, start, lengthM: 3000, isLoop: true });
  expect(line(7)).toEqual(line(7));
  expect(line(7)).not.toEqual(line(8));
});
